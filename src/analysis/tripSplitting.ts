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

function listHourIntervals(
  { conditions }: AnalysedTrip,
  offsetMs: number,
  getKey: (hour: RecordedConditions) => string | null,
): Interval[] {
  return conditions.map((hour) => {
    const start = Date.parse(hour.time) + offsetMs;
    return { start, end: start + millisecondsInHour, key: getKey(hour) };
  });
}

function listTackleIntervals({ tackleChanges }: AnalysedTrip, kind: "bait" | "technique") {
  const times = tackleChanges.map(({ time }) => Date.parse(time));
  return tackleChanges.map((change, index) => ({
    start: times[index],
    end: times.at(index + 1) ?? Infinity,
    key: change[kind],
  }));
}

/** Tide stage and light are sampled on the hour. A score describes the hour that follows. */
function listIntervals(trip: AnalysedTrip, dimension: Dimension): Interval[] {
  switch (dimension) {
    case "tide":
      return listHourIntervals(trip, -millisecondsInHour / 2, (hour) => hour.tideStage);
    case "light":
      return listHourIntervals(trip, -millisecondsInHour / 2, (hour) => hour.light);
    case "verdict":
      return listHourIntervals(trip, 0, (hour) =>
        hour.windKn === null ? null : getScoreResult(hour.score),
      );
    default:
      return listTackleIntervals(trip, dimension);
  }
}

function measureFishingMs({ pauses }: AnalysedTrip, start: number, end: number): number {
  if (pauses.length === 0) return end - start;
  return computeFishingMs({ start: new Date(start).toISOString(), end: null, pauses }, end);
}

/** A fish counts only in a bucket that also gets the time at which it was caught. */
export function splitTrip(trip: AnalysedTrip, dimension: Dimension): Map<string, Tally> {
  const tallies = new Map<string, Tally>();
  if (!trip.start || !trip.end) return tallies;
  const [tripStart, tripEnd] = [Date.parse(trip.start), Date.parse(trip.end)];
  // After an edit of the trip's times, a catch can lie outside them.
  const catchTimes = trip.catches.map(({ time }) =>
    Math.max(tripStart, Math.min(Date.parse(time), tripEnd - 1)),
  );
  const isTackle = dimension === "bait" || dimension === "technique";

  for (const { key, ...interval } of listIntervals(trip, dimension)) {
    const [start, end] = [Math.max(interval.start, tripStart), Math.min(interval.end, tripEnd)];
    if (key === null || end <= start) continue;
    const tally = tallies.get(key) ?? { fishCount: 0, fishingMs: 0 };
    tally.fishingMs += measureFishingMs(trip, start, end);
    trip.catches.forEach((record, index) => {
      const hasOtherTackle = isTackle && (record[dimension] ?? key) !== key;
      if (catchTimes[index] >= start && catchTimes[index] < end && !hasOtherTackle) {
        tally.fishCount += record.quantity;
      }
    });
    tallies.set(key, tally);
  }
  return tallies;
}
