export { MarkersScreen as default } from "@/tides/components/MarkersScreen";
