import { max, min } from "d3-array";

import type { TideExtreme, TideTable, TideTableDay } from "@/api/generated";
import { getDayRange, selectEventsInRange } from "@/tides/tableLookup";

export interface DaySummary {
  day: TideTableDay;
  extremes: TideExtreme[];
  /** Those of the day's high waters, in order. Empty where the tide is negligible. */
  coefficients: number[];
  lowestM: number | undefined;
  highestM: number | undefined;
}

/** Returns `YYYY-MM`. */
export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function isTideNegligible({ station }: TideTable): boolean {
  return station?.isTideNegligible ?? false;
}

export function listMonths(table: TideTable): string[] {
  return [...new Set(table.days.map(({ date }) => getMonth(date)))];
}

export function summarizeMonth(table: TideTable, month: string): DaySummary[] {
  return table.days
    .filter(({ date }) => getMonth(date) === month)
    .map((day) => {
      const extremes = selectEventsInRange(table.extremes, getDayRange(day));
      const highWaters = isTideNegligible(table)
        ? []
        : extremes.filter(({ type }) => type === "high");
      return {
        day,
        extremes,
        coefficients: highWaters.map(({ coefficient }) => coefficient),
        lowestM: min(extremes, ({ heightM }) => heightM),
        highestM: max(extremes, ({ heightM }) => heightM),
      };
    });
}
