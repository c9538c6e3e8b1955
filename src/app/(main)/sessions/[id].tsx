export { TripScreen as default } from "@/logbook/components/TripScreen";
