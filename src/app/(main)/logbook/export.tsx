export { ExportScreen as default } from "@/logbook/components/ExportScreen";
