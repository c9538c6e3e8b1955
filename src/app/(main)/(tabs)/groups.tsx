export { GroupsScreen as default } from "@/groups/components/GroupsScreen";
