export { InviteLinkScreen as default } from "@/groups/components/InviteLinkScreen";
