import { proxy, snapshot } from "valtio";

import { enterAccount } from "@/account/accountState";
import { updateProfile } from "@/account/profile";
import {
  type Area,
  createDeviceAccount,
  type Credentials,
  type FishingStyle,
  getArea,
  type Level,
  verifySignInCode,
} from "@/api/generated";
import { languageState } from "@/i18n/language";
import { startTour } from "@/tour/tourState";
import { setUnits, unitChoicesState } from "@/units/unitChoices";

interface OnboardingState {
  level: Level;
  style: FishingStyle;
  area: Area | null;
  /** Set from the verification of a code until the account has a home area. */
  credentials: Credentials | null;
}

const INITIAL_STATE: OnboardingState = {
  level: "intermediate",
  style: "shore",
  area: null,
  credentials: null,
};

export const onboardingState = proxy({ ...INITIAL_STATE });

export function updateOnboarding(changes: Partial<OnboardingState>): void {
  Object.assign(onboardingState, changes);
}

/**
 * Enters the account. The answers given in onboarding win over the account's stored preferences.
 * Resolves to false when neither has a home area, so that the questions must be asked first.
 */
export async function completeOnboarding(credentials: Credentials): Promise<boolean> {
  onboardingState.credentials = credentials;
  const { level, style, area } = snapshot(onboardingState);
  const { homeAreaId, units } = credentials.user;
  const homeArea = area ?? (homeAreaId && (await getArea({ path: { id: homeAreaId } })).data);
  if (!homeArea) return false;

  if (homeAreaId) setUnits(units);
  await enterAccount(credentials, { ...homeArea, distanceKm: null });
  updateProfile({
    language: languageState.language,
    units: { ...unitChoicesState },
    ...(area && { level, style, homeAreaId: area.id }),
  });
  if (area) startTour();
  updateOnboarding(INITIAL_STATE);
  return true;
}

export async function signInWithoutEmail(): Promise<void> {
  await completeOnboarding((await createDeviceAccount()).data);
}

/** Resolves as `completeOnboarding` does. */
export async function signInWithCode(email: string, code: string): Promise<boolean> {
  // A code works once, so a retry after a later request failed must not verify it again.
  const { credentials } = snapshot(onboardingState);
  if (credentials?.user.email === email) return completeOnboarding(credentials);
  return completeOnboarding((await verifySignInCode({ body: { email, code } })).data);
}
