import { greatest, sum } from "d3-array";
import { millisecondsInHour } from "date-fns/constants";

import type { AnalysedTrip } from "@/analysis/queries";
import { computeZScore } from "@/analysis/rateComparison";
import {
  type Dimension,
  DIMENSIONS,
  type ParsedTrip,
  parseTrip,
  splitTrip,
  type Tally,
} from "@/analysis/tripSplitting";
import { computeFishingMs } from "@/sessions/fishingTime";

export interface AnalysisFilter {
  species?: string;
  spotName?: string;
}

export interface Bucket extends Tally {
  key: string;
  /** Fish per hour. Null under `MIN_BUCKET_MS`. */
  rate: number | null;
}

export interface Pattern {
  dimension: Dimension;
  key: string;
  rate: number;
  otherRate: number;
  zScore: number;
}

export interface Breakdown {
  dimension: Dimension;
  buckets: Bucket[];
  /** The fish that are in no bucket. */
  omittedFishCount: number;
  pattern: Pattern | undefined;
}

export const MIN_TRIP_COUNT = 3;

const MIN_BUCKET_MS = 2 * millisecondsInHour;
// A one-sided p of 0.003: 5% with a Bonferroni correction for a typical 16 buckets.
const MIN_Z_SCORE = 2.75;
const MIN_RATE_RATIO = 1.3;
const FIXED_KEYS: Partial<Record<Dimension, string[]>> = {
  tide: ["flood", "high", "ebb", "low"],
  light: ["dawn", "day", "dusk", "night"],
  verdict: ["go", "marginal", "no"],
};

function sumTallies(tallies: Iterable<Tally | undefined>): Tally {
  const total = { fishCount: 0, fishingMs: 0 };
  for (const tally of tallies) {
    total.fishCount += tally?.fishCount ?? 0;
    total.fishingMs += tally?.fishingMs ?? 0;
  }
  return total;
}

function computeRate({ fishCount, fishingMs }: Tally): number | null {
  return fishingMs >= MIN_BUCKET_MS ? (fishCount * millisecondsInHour) / fishingMs : null;
}

function buildBreakdown(trips: ParsedTrip[], dimension: Dimension, fishCount: number): Breakdown {
  const splits = trips.map((trip) => splitTrip(trip, dimension));
  const tripTotals = splits.map((split) => sumTallies(split.values()));
  const total = sumTallies(tripTotals);
  const fixedKeys = total.fishingMs > 0 ? FIXED_KEYS[dimension] : [];
  const keys = fixedKeys ?? [...new Set(splits.flatMap((split) => [...split.keys()]))];
  const buckets = keys.map((key) => {
    const tally = sumTallies(splits.map((split) => split.get(key)));
    return { key, ...tally, rate: computeRate(tally) };
  });
  if (!fixedKeys) buckets.sort((first, second) => (second.rate ?? -1) - (first.rate ?? -1));

  function findPattern(): Pattern | undefined {
    const best = greatest(buckets, ({ rate }) => rate ?? -1);
    if (!best?.rate) return undefined;
    const { key, rate } = best;
    const otherRate = computeRate({
      fishCount: total.fishCount - best.fishCount,
      fishingMs: total.fishingMs - best.fishingMs,
    });
    if (otherRate === null || rate < MIN_RATE_RATIO * otherRate) return undefined;
    const zScore = computeZScore(
      splits.map((split, index) => ({ bucket: split.get(key), total: tripTotals[index] })),
    );
    return zScore >= MIN_Z_SCORE ? { dimension, key, rate, otherRate, zScore } : undefined;
  }

  const omittedFishCount = fishCount - total.fishCount;
  return { dimension, buckets, omittedFishCount, pattern: findPattern() };
}

/** A species filter keeps every trip, because the hours without that species count too. */
function filterTrips(trips: AnalysedTrip[], { species, spotName }: AnalysisFilter) {
  const spotTrips = spotName ? trips.filter((trip) => trip.spotName === spotName) : trips;
  if (!species) return spotTrips;
  return spotTrips.map((trip) => ({
    ...trip,
    catches: trip.catches.filter((record) => record.species === species),
  }));
}

export function analyseTrips(allTrips: AnalysedTrip[], filter: AnalysisFilter = {}) {
  const trips = filterTrips(allTrips, filter);
  const fishCount = sum(trips, (trip) => sum(trip.catches, ({ quantity }) => quantity));
  const parsedTrips = trips.map(parseTrip);
  const breakdowns = DIMENSIONS.map((dimension) =>
    buildBreakdown(parsedTrips, dimension, fishCount),
  );
  // The verdict grades the app and is no habit of the angler's, so it is not the headline.
  const patterns = breakdowns.flatMap(({ dimension, pattern }) =>
    pattern && dimension !== "verdict" ? [pattern] : [],
  );
  return {
    tripCount: trips.length,
    fishCount,
    fishingMs: sum(trips, (trip) => computeFishingMs(trip, 0)),
    hasSampleWeather: trips.some((trip) => trip.conditions.some((hour) => hour.isSample)),
    breakdowns,
    pattern: greatest(patterns, ({ zScore }) => zScore),
  };
}
