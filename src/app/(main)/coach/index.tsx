export { CoachScreen as default } from "@/coach/components/CoachScreen";
