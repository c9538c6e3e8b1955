/** Converts a fish's size between the form's text fields and the stored units. */
import { parseDecimal } from "@/units/parseDecimal";
import { OUNCES_PER_POUND } from "@/units/quantities";
import type { UnitFormatter } from "@/units/unitFormatter";

/** `ounces` is used only when the weight unit is pounds. */
export interface MeasurementTexts {
  length: string;
  weight: string;
  ounces: string;
}

export interface Measurements {
  lengthCm: number | null;
  weightKg: number | null;
}

type MeasurementError = "notANumber" | "outOfRange";
type ParsedMeasurement = { value: number | null; error: MeasurementError | null };

export const MEASUREMENT_RANGES = {
  length: { min: 1, max: 300 },
  weight: { min: 0.01, max: 200 },
};
const STORED_DECIMALS = 4;

export function formatMeasurements(
  { lengthCm, weightKg }: Measurements,
  units: UnitFormatter,
): MeasurementTexts {
  const length = lengthCm === null ? "" : units.formatQuantity("length", lengthCm).value;
  if (weightKg === null) return { length, weight: "", ounces: "" };
  if (units.choices.weight === "kg") {
    return { length, weight: units.formatQuantity("weight", weightKg).value, ounces: "" };
  }
  const totalOunces = +(units.convertForDisplay("weight", weightKg) * OUNCES_PER_POUND).toFixed(1);
  const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
  const ounces = totalOunces % OUNCES_PER_POUND;
  return {
    length,
    weight: pounds ? String(pounds) : "",
    ounces: ounces ? units.formatNumber(ounces, Number.isInteger(ounces) ? 0 : 1) : "",
  };
}

function validateMeasurement(
  quantity: keyof typeof MEASUREMENT_RANGES,
  displayedValue: number | null,
  units: UnitFormatter,
): ParsedMeasurement {
  if (displayedValue === null) return { value: null, error: null };
  if (Number.isNaN(displayedValue)) return { value: null, error: "notANumber" };
  const value = +units.convertForStorage(quantity, displayedValue).toFixed(STORED_DECIMALS);
  const { min, max } = MEASUREMENT_RANGES[quantity];
  return value < min || value > max ? { value: null, error: "outOfRange" } : { value, error: null };
}

function parseWeight(texts: MeasurementTexts): number | null {
  const [weight, ounces] = [parseDecimal(texts.weight), parseDecimal(texts.ounces)];
  if (ounces === null) return weight;
  return Math.min(weight ?? 0, ounces) < 0 ? NaN : (weight ?? 0) + ounces / OUNCES_PER_POUND;
}

/** An unchanged text keeps the `stored` value, which has more digits than the text shows. */
export function parseMeasurements(
  texts: MeasurementTexts,
  stored: Measurements,
  units: UnitFormatter,
): Record<"length" | "weight", ParsedMeasurement> {
  const initial = formatMeasurements(stored, units);
  return {
    length:
      texts.length === initial.length
        ? { value: stored.lengthCm, error: null }
        : validateMeasurement("length", parseDecimal(texts.length), units),
    weight:
      texts.weight === initial.weight && texts.ounces === initial.ounces
        ? { value: stored.weightKg, error: null }
        : validateMeasurement("weight", parseWeight(texts), units),
  };
}
