export { DayDetailScreen as default } from "@/forecast/components/DayDetailScreen";
