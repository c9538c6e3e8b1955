export { DisplayNameScreen as default } from "@/settings/components/DisplayNameScreen";
