export { SpotScreen as default } from "@/spots/components/SpotScreen";
