export { MarkScreen as default } from "@/spots/components/MarkScreen";
