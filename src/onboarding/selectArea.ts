import { router } from "expo-router";
import { snapshot } from "valtio";

import type { Area } from "@/api/generated";
import {
  completeOnboarding,
  onboardingState,
  updateOnboarding,
} from "@/onboarding/onboardingState";

/** Continues to the account step, unless the user signed in before the questions. */
export function selectArea(area: Area): void {
  updateOnboarding({ area });
  const { credentials } = snapshot(onboardingState);
  if (credentials) void completeOnboarding(credentials);
  else router.push("/onboarding/account");
}
