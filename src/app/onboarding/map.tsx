export { MapStepScreen as default } from "@/onboarding/components/MapStepScreen";
