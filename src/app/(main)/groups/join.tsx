export { JoinGroupScreen as default } from "@/groups/components/JoinGroupScreen";
