export { SpeciesScreen as default } from "@/coach/components/SpeciesScreen";
