export { MySpotsScreen as default } from "@/spots/components/MySpotsScreen";
