export { EmailSignInScreen as default } from "@/onboarding/components/EmailSignInScreen";
