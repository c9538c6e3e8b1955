export { MarkerScreen as default } from "@/tides/components/MarkerScreen";
