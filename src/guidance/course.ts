import { getDistance, getGreatCircleBearing } from "geolib";

import type { TravelMode } from "@/api/generated";
import { isAccurateTo } from "@/location/fixFilter";
import type { Position } from "@/map/camera";
import type { LocationFix } from "@/services/location";

export interface Course {
  /** Degrees true. */
  bearingDeg: number;
  distanceM: number;
  remainingMs: number;
  /** The speed behind `remainingMs` while the phone is at rest, and otherwise null. */
  assumedSpeedKn: number | null;
  hasArrived: boolean;
}

const MPS_PER_KNOT = 1852 / 3600;
const MIN_MOVING_SPEED_MPS = 0.5;
const WEAK_GPS_ERROR_M = 30;
const MODES = {
  foot: { speedKn: 2, arrivalRadiusM: 15 },
  boat: { speedKn: 10, arrivalRadiusM: 30 },
};

export function isWeakFix(fix: LocationFix): boolean {
  return !isAccurateTo(fix, WEAK_GPS_ERROR_M);
}

/** The measured speed, or null at rest, where a receiver's speed and direction are noise. */
export function getMovingSpeed({ speedMps }: LocationFix): number | null {
  return speedMps !== null && speedMps >= MIN_MOVING_SPEED_MPS ? speedMps : null;
}

export function computeCourse(fix: LocationFix, destination: Position, mode: TravelMode): Course {
  const { speedKn, arrivalRadiusM } = MODES[mode];
  const distanceM = getDistance(fix, destination);
  const speedMps = getMovingSpeed(fix);
  return {
    bearingDeg: getGreatCircleBearing(fix, destination),
    distanceM,
    remainingMs: (1000 * distanceM) / (speedMps ?? speedKn * MPS_PER_KNOT),
    assumedSpeedKn: speedMps === null ? speedKn : null,
    hasArrived: distanceM <= arrivalRadiusM && !isWeakFix(fix),
  };
}

/** Returns the angle equal to `targetDeg` that is nearest to `currentDeg`: 360 for 0 after 359. */
export function unwrapAngle(currentDeg: number, targetDeg: number): number {
  return targetDeg + 360 * Math.round((currentDeg - targetDeg) / 360);
}

/** "007°". */
export function formatThreeFigureBearing(bearingDeg: number): string {
  return `${String(Math.round(bearingDeg) % 360).padStart(3, "0")}°`;
}
