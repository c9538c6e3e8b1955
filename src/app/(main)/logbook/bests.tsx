export { PersonalBestsScreen as default } from "@/logbook/components/PersonalBestsScreen";
