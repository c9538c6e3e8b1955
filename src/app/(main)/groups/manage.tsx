export { ManageGroupsScreen as default } from "@/groups/components/ManageGroupsScreen";
