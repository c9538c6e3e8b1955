export { EditTripScreen as default } from "@/logbook/components/EditTripScreen";
