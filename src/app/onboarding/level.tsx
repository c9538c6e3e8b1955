export { LevelStepScreen as default } from "@/onboarding/components/LevelStepScreen";
