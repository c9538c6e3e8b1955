export { HomeAreaScreen as default } from "@/account/components/HomeAreaScreen";
