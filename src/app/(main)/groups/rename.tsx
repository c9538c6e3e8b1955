export { RenameGroupScreen as default } from "@/groups/components/RenameGroupScreen";
