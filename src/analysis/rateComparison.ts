import { sum } from "d3-array";

import type { Tally } from "@/analysis/tripSplitting";

/** One trip's tally in a bucket, and in all buckets of that dimension. */
interface TripTallies {
  bucket: Tally | undefined;
  total: Tally;
}

/**
 * The score test of two Poisson rates: a bucket against the rest of its dimension. Fish come in
 * shoals, so the variance is the larger of the Poisson one and the one clustered by trip.
 */
export function computeZScore(trips: TripTallies[]): number {
  const totalMs = sum(trips, ({ total }) => total.fishingMs);
  const fishCount = sum(trips, ({ total }) => total.fishCount);
  const timeShare = sum(trips, ({ bucket }) => bucket?.fishingMs) / totalMs;
  const getResidual = (tally?: Tally) =>
    tally ? tally.fishCount - (fishCount / totalMs) * tally.fishingMs : 0;
  const scores = trips.map(
    ({ bucket, total }) => getResidual(bucket) - timeShare * getResidual(total),
  );
  const variance = Math.max(
    fishCount * timeShare * (1 - timeShare),
    sum(scores, (score) => score ** 2),
  );
  return variance > 0 ? sum(scores) / Math.sqrt(variance) : 0;
}
