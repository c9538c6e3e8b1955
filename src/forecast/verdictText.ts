import type { TFunction } from "i18next";

import type { ReasonParams, Verdict } from "@/api/generated";
import { classifyPressureChange } from "@/forecast/conditionHours";
import { capitalizeText, type TimeFormatter } from "@/i18n/timeFormatter";
import type { UnitFormatter } from "@/units/unitFormatter";

export interface Formatters {
  t: TFunction<["forecast", "common"]>;
  time: TimeFormatter;
  units: UnitFormatter;
}

const LIGHT_WIND_LIMIT_KN = 10;
const WEEK_MS = 7 * 86_400_000;

/** "06:40–09:10", or null for a day without a window. */
export function formatWindow(verdict: Verdict, time: TimeFormatter): string | null {
  const { bestStart, bestEnd, utcOffsetMinutes } = verdict;
  return bestStart && bestEnd && time.formatTimeRange(bestStart, bestEnd, utcOffsetMinutes);
}

/** "06:40–09:10, flood", or for a No, "Friday is the day". */
export function describeHeadline(verdict: Verdict, { t, time }: Formatters): string {
  const { tideStage, reason } = verdict;
  const window = formatWindow(verdict, time);
  if (window) {
    const isTideRelevant = tideStage && reason.params.tideTrend !== "negligible";
    return isTideRelevant
      ? `${window}, ${t(`common:tideStages.${tideStage}`).toLowerCase()}`
      : window;
  }
  if (verdict.result !== "no") return t("headline.notSaved");
  const { betterDate } = reason.params;
  if (!betterDate) return t("headline.noBetterDay");
  // A weekday alone is ambiguous from a week ahead.
  const isFarAhead = Date.parse(betterDate) - Date.parse(verdict.date) >= WEEK_MS;
  const day = time.formatDate(betterDate, isFarAhead ? "full" : "weekday");
  return capitalizeText(t("headline.betterDay", { day }));
}

function describeGoodConditions(params: ReasonParams, t: Formatters["t"]): string {
  const { tideTrend = "negligible", windKn = 0, effectiveWindKn = 0, pressureChangeHpa } = params;
  const windPart = effectiveWindKn <= LIGHT_WIND_LIMIT_KN ? "shelteredWind" : "moderateWind";
  const parts = [
    t(`goodParts.${tideTrend}`),
    t(`goodParts.${windKn <= LIGHT_WIND_LIMIT_KN ? "lightWind" : windPart}`),
  ];
  if (classifyPressureChange(pressureChangeHpa ?? 0) === "fallingSlowly") {
    parts.push(t("goodParts.pressureEasing"));
  }
  return `${capitalizeText(parts.join(", "))}.`;
}

/** Null for a locked day, whose reason has no numbers. */
export function describeReason(
  verdict: Pick<Verdict, "reason" | "isLocked">,
  { t, units }: Formatters,
): string | null {
  const { code, params } = verdict.reason;
  if (verdict.isLocked) return null;
  if (code === "good_conditions") return describeGoodConditions(params, t);
  return t(`reasons.${code}`, {
    wind: units.formatQuantity("speed", params.windKn).text,
    gust: units.formatQuantity("speed", params.gustKn).text,
    swell: units.formatQuantity("height", params.swellM).text,
    coefficient: params.coefficient,
  });
}
