export { ReportScreen as default } from "@/groups/components/ReportScreen";
