/** Splits one trip's fishing time and fish across the buckets of each dimension. */
import { millisecondsInHour } from "date-fns/constants";

import type { AnalysedTrip } from "@/analysis/queries";
import type { RecordedConditions } from "@/api/generated";
import { getScoreResult } from "@/forecast/verdictDays";
import { computeFishingMs } from "@/sessions/fishingTime";

export const DIMENSIONS = ["tide", "light", "bait", "technique", "verdict"] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export interface Tally {
  fishCount: number;
  fishingMs: number;
}

/** A half-open interval in Unix milliseconds. `key` is null when the bucket is unknown. */
interface Interval {
  start: number;
  end: number;
  key: string | null;
}

/** A trip with its instants in Unix milliseconds, parsed once for all dimensions. */
export interface ParsedTrip {
  trip: AnalysedTrip;
  start: number;
  end: number;
  hourTimes: number[];
  tackleTimes: number[];
  catchTimes: number[];
}

const parseTimes = (entries: { time: string }[]) => entries.map(({ time }) => Date.parse(time));

/** A trip without both of its times has no duration, and so is in no bucket. */
export function parseTrip(trip: AnalysedTrip): ParsedTrip {
  const start = trip.start ? Date.parse(trip.start) : 0;
  const end = trip.start && trip.end ? Date.parse(trip.end) : start;
  return {
    trip,
    start,
    end,
    hourTimes: parseTimes(trip.conditions),
    tackleTimes: parseTimes(trip.tackleChanges),
    // After an edit of the trip's times, a catch can lie outside them.
    catchTimes: parseTimes(trip.catches).map((time) => Math.max(start, Math.min(time, end - 1))),
  };
}

function listHourIntervals(
  { trip, hourTimes }: ParsedTrip,
  offsetMs: number,
  getKey: (hour: RecordedConditions) => string | null,
): Interval[] {
  return trip.conditions.map((hour, index) => {
    const start = hourTimes[index] + offsetMs;
    return { start, end: start + millisecondsInHour, key: getKey(hour) };
  });
}

function listTackleIntervals({ trip, tackleTimes, end }: ParsedTrip, kind: "bait" | "technique") {
  return trip.tackleChanges.map((change, index) => ({
    start: tackleTimes[index],
    end: tackleTimes.at(index + 1) ?? end,
    key: change[kind],
  }));
}

/** Tide stage and light are sampled on the hour. A score describes the hour that follows. */
function listIntervals(parsedTrip: ParsedTrip, dimension: Dimension): Interval[] {
  switch (dimension) {
    case "tide":
      return listHourIntervals(parsedTrip, -millisecondsInHour / 2, (hour) => hour.tideStage);
    case "light":
      return listHourIntervals(parsedTrip, -millisecondsInHour / 2, (hour) => hour.light);
    case "verdict":
      return listHourIntervals(parsedTrip, 0, (hour) =>
        hour.windKn === null ? null : getScoreResult(hour.score),
      );
    default:
      return listTackleIntervals(parsedTrip, dimension);
  }
}

function measureFishingMs({ pauses }: AnalysedTrip, start: number, end: number): number {
  if (pauses.length === 0) return end - start;
  return computeFishingMs({ start: new Date(start).toISOString(), end: null, pauses }, end);
}

/** A fish counts only in a bucket that also gets the time at which it was caught. */
export function splitTrip(parsedTrip: ParsedTrip, dimension: Dimension): Map<string, Tally> {
  const { trip, catchTimes } = parsedTrip;
  const tallies = new Map<string, Tally>();
  const isTackle = dimension === "bait" || dimension === "technique";

  for (const interval of listIntervals(parsedTrip, dimension)) {
    const { key } = interval;
    const start = Math.max(interval.start, parsedTrip.start);
    const end = Math.min(interval.end, parsedTrip.end);
    if (key === null || end <= start) continue;
    const tally = tallies.get(key) ?? { fishCount: 0, fishingMs: 0 };
    tally.fishingMs += measureFishingMs(trip, start, end);
    catchTimes.forEach((time, index) => {
      if (time < start || time >= end) return;
      const record = trip.catches[index];
      const hasOtherTackle = isTackle && (record[dimension] ?? key) !== key;
      if (!hasOtherTackle) tally.fishCount += record.quantity;
    });
    tallies.set(key, tally);
  }
  return tallies;
}
