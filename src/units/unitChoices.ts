import { getLocales } from "expo-localization";

import { createPersistedState } from "@/state/persistedState";
import type { UnitChoices } from "@/units/quantities";

const METRIC_UNITS: UnitChoices = {
  height: "m",
  distance: "km",
  speed: "kn",
  temperature: "c",
  pressure: "hpa",
  length: "cm",
  weight: "kg",
};

const UNITS_BY_COUNTRY: Record<string, Partial<UnitChoices>> = {
  GB: { distance: "mi", weight: "lb" },
  US: {
    height: "ft",
    distance: "mi",
    temperature: "f",
    pressure: "inhg",
    length: "in",
    weight: "lb",
  },
};

export function getDefaultUnits(countryCode: string | null): UnitChoices {
  return { ...METRIC_UNITS, ...UNITS_BY_COUNTRY[countryCode ?? ""] };
}

export const unitChoicesState = createPersistedState(
  "units",
  "device",
  getDefaultUnits(getLocales()[0].regionCode),
);

export function setUnits(choices: Partial<UnitChoices>): void {
  Object.assign(unitChoicesState, choices);
}
