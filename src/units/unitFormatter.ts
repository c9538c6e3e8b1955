import i18next from "i18next";

import { getLocaleTag, type Language, languageState } from "@/i18n/language";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import {
  getUnitDefinition,
  OUNCES_PER_POUND,
  type Quantity,
  type UnitChoices,
} from "@/units/quantities";
import { unitChoicesState } from "@/units/unitChoices";

/** `value` and `unit` for a large reading; `text` joins them for a sentence. */
interface Measurement {
  value: string;
  unit: string;
  text: string;
}

export const UNKNOWN_VALUE = "–";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
const SHORT_DISTANCE_LIMIT_KM = 0.5;

function createMeasurement(value: string, unit: string): Measurement {
  return { value, unit, text: value === UNKNOWN_VALUE ? value : `${value}\u00A0${unit}` };
}

export function createUnitFormatter(language: Language, choices: UnitChoices) {
  const t = i18next.getFixedT(getLocaleTag(language), "common");
  const decimalSeparator = language === "en" ? "." : ",";

  function formatNumber(value: number, decimals = 0): string {
    // The second rounding removes the sign from a value such as -0.04.
    return Number(value.toFixed(decimals)).toFixed(decimals).replace(".", decimalSeparator);
  }

  function getSymbol(quantity: Quantity): string {
    const { symbol } = getUnitDefinition(quantity, choices);
    return symbol === "kn" ? t("knots") : symbol;
  }

  function convertForDisplay(quantity: Quantity, storedValue: number): number {
    const { factor, offset = 0 } = getUnitDefinition(quantity, choices);
    return storedValue * factor + offset;
  }

  function convertForStorage(quantity: Quantity, displayedValue: number): number {
    const { factor, offset = 0 } = getUnitDefinition(quantity, choices);
    return (displayedValue - offset) / factor;
  }

  function formatPoundsAndOunces(weightKg: number): Measurement {
    const exactOunces = convertForDisplay("weight", weightKg) * OUNCES_PER_POUND;
    const totalOunces = Math.round(exactOunces);
    if (totalOunces === 0) return createMeasurement(formatNumber(exactOunces, 1), "oz");
    const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
    const ounces = totalOunces % OUNCES_PER_POUND;
    if (pounds === 0) return createMeasurement(String(ounces), "oz");
    return createMeasurement(String(pounds), ounces === 0 ? "lb" : `lb\u00A0${ounces}\u00A0oz`);
  }

  /** Formats a value in the stored unit. Null is shown as unknown. */
  function formatQuantity(
    quantity: Quantity,
    storedValue: number | null | undefined,
    decimals?: number,
  ): Measurement {
    if (storedValue == null) return createMeasurement(UNKNOWN_VALUE, getSymbol(quantity));
    if (quantity === "weight" && choices.weight === "lb") return formatPoundsAndOunces(storedValue);
    const displayedValue = convertForDisplay(quantity, storedValue);
    const value = formatNumber(
      displayedValue,
      decimals ?? getUnitDefinition(quantity, choices).decimals,
    );
    // A fish is "42 cm", not "42.0 cm". Other quantities keep their zeros to align in columns.
    const isFishSize = quantity === "length" || quantity === "weight";
    return createMeasurement(
      isFishSize ? value.replace(/[.,]0+$|([.,]\d*[1-9])0+$/, "$1") : value,
      getSymbol(quantity),
    );
  }

  /** Uses metres or feet for a short distance, and no decimals for a long one. */
  function formatDistance(distanceKm: number): Measurement {
    if (distanceKm < SHORT_DISTANCE_LIMIT_KM) return formatQuantity("height", distanceKm * 1000, 0);
    const isLong = convertForDisplay("distance", distanceKm) >= 10;
    return formatQuantity("distance", distanceKm, isLong ? 0 : 1);
  }

  function formatCompassPoint(bearingDeg: number): string {
    return t(`compassPoints.${COMPASS_POINTS[(Math.round(bearingDeg / 45) + 8) % 8]}`);
  }

  return {
    choices,
    convertForDisplay,
    convertForStorage,
    formatCompassPoint,
    formatDistance,
    formatNumber,
    formatQuantity,
    getSymbol,
  };
}

export type UnitFormatter = ReturnType<typeof createUnitFormatter>;

/** With `isNautical`, a user whose speeds are in knots gets distances in nautical miles. */
export function useUnitFormatter({ isNautical = false } = {}): UnitFormatter {
  const { language } = useStoreSnapshot(languageState);
  const choices = useStoreSnapshot(unitChoicesState);
  const distance = isNautical && choices.speed === "kn" ? "nmi" : choices.distance;
  return createUnitFormatter(language, { ...choices, distance });
}

/** For code outside React, such as notifications and widgets. */
export function getUnitFormatter(): UnitFormatter {
  return createUnitFormatter(languageState.language, { ...unitChoicesState });
}
