export { StyleStepScreen as default } from "@/onboarding/components/StyleStepScreen";
