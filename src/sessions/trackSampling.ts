import { getDistance } from "geolib";

import type { TrackPoint } from "@/api/generated";
import { isAccurateTo } from "@/location/fixFilter";
import type { LocationFix } from "@/services/location";

const INTERVAL_MS = 20_000;
const DISTANCE_M = 15;
const MAX_ERROR_M = 50;

function isDue(previous: TrackPoint, fix: LocationFix): boolean {
  const elapsedMs = fix.time - previous.t;
  // A move smaller than the fix's error is noise, which would otherwise be stored every second.
  const minDistanceM = Math.max(DISTANCE_M, fix.accuracyM ?? 0);
  return elapsedMs >= INTERVAL_MS || (elapsedMs > 0 && getDistance(previous, fix) >= minDistanceM);
}

/** The points to store after `lastPoint`: one every 20 s or 15 m, whichever is first. */
export function sampleTrackPoints(lastPoint: TrackPoint | null, fixes: LocationFix[]) {
  const points: TrackPoint[] = [];
  for (const fix of fixes) {
    const previous = points.at(-1) ?? lastPoint;
    if (isAccurateTo(fix, MAX_ERROR_M) && (!previous || isDue(previous, fix))) {
      points.push({ lat: fix.lat, lon: fix.lon, t: fix.time });
    }
  }
  return points;
}
