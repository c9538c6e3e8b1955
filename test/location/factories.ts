import { computeDestinationPoint } from "geolib";

import type { LocationFix } from "@/services/location";

export const ORIGIN = { lat: 50.7785, lon: -1.0877 };
export const START_TIME = Date.parse("2027-05-17T06:00:00Z");

export function getPositionEast(distanceM: number) {
  const { latitude, longitude } = computeDestinationPoint(ORIGIN, distanceM, 90);
  return { lat: latitude, lon: longitude };
}

/** A fix `eastM` east of `ORIGIN`, `seconds` after `START_TIME`. */
export function buildFix(seconds: number, eastM = 0, overrides: Partial<LocationFix> = {}) {
  const time = START_TIME + seconds * 1000;
  const motion = { speedMps: null, courseDeg: null };
  return { ...getPositionEast(eastM), ...motion, accuracyM: 5, time, ...overrides };
}
