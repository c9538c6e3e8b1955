import { parseDecimal } from "@/units/parseDecimal";
import type { UnitFormatter } from "@/units/unitFormatter";

export const MAX_NAME_LENGTH = 60;
export const DEFAULT_MARGIN_MINUTES = 30;
export const MARGIN_CHOICES_MINUTES = [15, 30, 45, 60, 90];
/** Wider than the tide at any bundled station, and within the server's limits. */
export const HEIGHT_LIMITS_M = { min: -5, max: 20 };

export function formatMarkerHeight(heightM: number | null, units: UnitFormatter): string {
  return heightM === null ? "" : units.formatQuantity("height", heightM, 2).value;
}

/** Returns null for NaN and for a height outside `HEIGHT_LIMITS_M`. */
export function validateMarkerHeight(heightM: number): number | null {
  const isValid = heightM >= HEIGHT_LIMITS_M.min && heightM <= HEIGHT_LIMITS_M.max;
  return isValid ? Number(heightM.toFixed(3)) : null;
}

/** Converts `text` in the user's unit to metres. Returns null unless it is a valid height. */
export function parseMarkerHeight(text: string, units: UnitFormatter): number | null {
  return validateMarkerHeight(units.convertForStorage("height", parseDecimal(text) ?? NaN));
}
