export { StationsScreen as default } from "@/tides/components/StationsScreen";
