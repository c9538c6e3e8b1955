export { GroupScreen as default } from "@/groups/components/GroupScreen";
