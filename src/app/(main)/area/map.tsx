export { HomeAreaMapScreen as default } from "@/account/components/HomeAreaMapScreen";
