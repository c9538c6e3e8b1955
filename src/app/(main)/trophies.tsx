export { TrophiesScreen as default } from "@/trophies/components/TrophiesScreen";
