export { AreaStepScreen as default } from "@/onboarding/components/AreaStepScreen";
