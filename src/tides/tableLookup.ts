/** Reads a served tide table at an instant. Times are milliseconds since the Unix epoch. */
import { bisector } from "d3-array";
import { millisecondsInMinute } from "date-fns/constants";

import type { TideStage, TideTable, TideTableDay } from "@/api/generated";
import type { TimeRange } from "@/tides/curveGeometry";

const startBisector = bisector((entry: { start: string }) => Date.parse(entry.start));
const timeBisector = bisector((event: { time: string }) => Date.parse(event.time));

function findLatestEntry<Entry extends { start: string }>(entries: Entry[], time: number) {
  return entries[Math.max(startBisector.right(entries, time) - 1, 0)] as Entry | undefined;
}

export function getDayRange(day: TideTableDay): TimeRange {
  return { start: Date.parse(day.start), end: Date.parse(day.end) };
}

export function findDayAt(table: TideTable, time: number): TideTableDay | undefined {
  const day = findLatestEntry(table.days, time);
  return day && time >= Date.parse(day.start) && time < Date.parse(day.end) ? day : undefined;
}

export function getUtcOffsetAt(table: TideTable, time: number): number {
  return findLatestEntry(table.utcOffsets, time)?.minutes ?? 0;
}

/** Returns a Catmull-Rom spline through the samples, which gives null outside the table. */
export function createHeightInterpolator(table: TideTable): (time: number) => number | null {
  const { heights } = table;
  const start = Date.parse(table.days[0].start);
  return (time) => {
    const position = (time - start) / (table.heightStepMinutes * millisecondsInMinute);
    if (position < 0 || position > heights.length - 1) return null;
    const index = Math.min(Math.floor(position), heights.length - 2);
    const x = position - index;
    const rise = heights[index + 1] - heights[index];
    const startSlope = index > 0 ? (heights[index + 1] - heights[index - 1]) / 2 : rise;
    const endSlope = index + 2 < heights.length ? (heights[index + 2] - heights[index]) / 2 : rise;
    const curvature = x * (1 - x) * ((1 - x) * (startSlope - rise) - x * (endSlope - rise));
    return heights[index] + x * rise + curvature;
  };
}

export function getHeightAt(table: TideTable, time: number): number | null {
  return createHeightInterpolator(table)(time);
}

export function getStageAt(table: TideTable, time: number): TideStage | null {
  return (findDayAt(table, time) && findLatestEntry(table.stages, time)?.stage) ?? null;
}

/** `events` must be in order of time. The end of `range` is excluded. */
export function selectEventsInRange<Event extends { time: string }>(
  events: Event[],
  range: TimeRange,
): Event[] {
  return events.slice(timeBisector.left(events, range.start), timeBisector.left(events, range.end));
}
