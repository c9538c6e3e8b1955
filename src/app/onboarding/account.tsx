export { AccountStepScreen as default } from "@/onboarding/components/AccountStepScreen";
