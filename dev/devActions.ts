import { router } from "expo-router";

import { enterAccount } from "@/account/accountState";
import {
  createDeviceAccount,
  type Credentials,
  getArea,
  getNearestArea,
  updateMe,
} from "@/api/generated";
import { httpClient } from "@/api/httpClient";
import { queryClient } from "@/api/queryClient";
import { addDemoGroup } from "@/dev/demoGroup";
import { addDemoLogbook } from "@/dev/demoLogbook";
import { devServices } from "@/dev/devServices";
import { devState } from "@/dev/devState";
import { setLanguage } from "@/i18n/language";
import { setThemeChoice } from "@/theme/theme";
import { setUnits } from "@/units/unitChoices";

type Tier = "free" | "pro";

export async function signInAsTestLogin(tier: Tier): Promise<void> {
  const { data: tokens } = await httpClient.post<Credentials>(
    `${devServices.apiUrl}/dev/test-logins/${tier}`,
  );
  const { data: area } = await getArea({ path: { id: tokens.user.homeAreaId ?? "" } });
  await enterAccount(tokens, area);
}

/** Skips onboarding: creates a device account at a position and returns its tokens and area. */
async function signInAsNewAccount(tier: Tier, lat: number, lon: number) {
  const { data: area } = await getNearestArea({ query: { lat, lon } });
  const { data: tokens } = await createDeviceAccount();
  const options = { headers: { Authorization: `Bearer ${tokens.access}` } };
  if (tier === "pro") await httpClient.post(`${devServices.apiUrl}/dev/pro`, {}, options);
  const body = { homeLat: lat, homeLon: lon, homeAreaId: area.id };
  const { data: user } = await updateMe({ body, ...options });
  await enterAccount({ ...tokens, user }, area);
  return { ...tokens, user, area };
}

export function setAirplaneMode(isOn: boolean): void {
  devState.isAirplaneMode = isOn;
}

export function setClockOffset(offsetMs: number): void {
  devState.clockOffsetMs = offsetMs;
  void queryClient.invalidateQueries();
}

export function advanceClock(durationMs: number): void {
  setClockOffset(devState.clockOffsetMs + durationMs);
}

/** End-to-end tests call these as `leemark.<name>` in the page. */
export const devActions = {
  addDemoGroup,
  addDemoLogbook,
  advanceClock,
  router,
  services: devServices,
  setAirplaneMode,
  setClockOffset,
  setLanguage,
  setThemeChoice,
  setUnits,
  signInAsNewAccount,
};
