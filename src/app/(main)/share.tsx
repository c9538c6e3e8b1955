export { ShareScreen as default } from "@/groups/components/ShareScreen";
