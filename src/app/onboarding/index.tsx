export { StartScreen as default } from "@/onboarding/components/StartScreen";
