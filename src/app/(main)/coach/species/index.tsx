export { SpeciesGuideScreen as default } from "@/coach/components/SpeciesGuideScreen";
