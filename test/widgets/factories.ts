import "@/i18n/language";

import { buildForecast, buildVerdictList, DAY_START, HOUR_MS } from "@/test/forecast/factories";
import { buildTideTable } from "@/test/tides/factories";
import { getTimelineFormatters } from "@/widgets/homeTimeline";
import { buildTimeline, type TimelineSource } from "@/widgets/timeline";

/** Local hours from Monday 17 May 2027, 00:00. */
export const getHourTime = (hour: number) => DAY_START + hour * HOUR_MS;

export function buildSource(overrides: Partial<TimelineSource> = {}): TimelineSource {
  return {
    areaName: "Southsea",
    verdictList: buildVerdictList(),
    forecast: buildForecast(),
    table: buildTideTable(),
    ...overrides,
  };
}

export function buildTimelineAt(hour: number, overrides: Partial<TimelineSource> = {}) {
  return buildTimeline(buildSource(overrides), getHourTime(hour), getTimelineFormatters());
}

export const buildEntry = (overrides: Partial<TimelineSource> = {}) =>
  buildTimelineAt(6, overrides)[0];
