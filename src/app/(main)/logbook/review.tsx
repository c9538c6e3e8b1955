export { ReviewScreen as default } from "@/logbook/components/ReviewScreen";
