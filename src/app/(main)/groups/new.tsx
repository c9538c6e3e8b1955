export { NewGroupScreen as default } from "@/groups/components/NewGroupScreen";
