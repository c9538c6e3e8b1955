/** Decides from each fix's own timestamp, since the system suspends timers in the background. */
import { getDistance } from "geolib";

import { isAccurateTo } from "@/location/fixFilter";
import type { Position } from "@/map/camera";
import type { LocationFix } from "@/services/location";

export interface PositionLock {
  center: Position;
  /** `silenced` lasts from a dismissal until a check finds the phone inside the radius. */
  phase: "watching" | "alerting" | "silenced";
  /** The distance from `center` and the time of the newest usable fix. */
  distanceM: number;
  lastFixTime: number;
  lastCheckTime: number;
  wasOutside: boolean;
}

export const DRIFT_RADIUS_M = { min: 10, max: 200, initial: 30 };
export const GPS_LOST_MS = 60_000;
const CHECK_INTERVAL_MS = 15_000;
const RECHECK_INTERVAL_MS = 5000;
const TOLERATED_ERROR_M = 25;

export function isUsableFix(fix: LocationFix, radiusM: number): boolean {
  return isAccurateTo(fix, Math.max(radiusM, TOLERATED_ERROR_M));
}

export function createLock({ lat, lon, time }: LocationFix): PositionLock {
  return {
    center: { lat, lon },
    phase: "watching",
    distanceM: 0,
    lastFixTime: time,
    lastCheckTime: time,
    wasOutside: false,
  };
}

function getNextPhase({ phase, wasOutside }: PositionLock, isOutside: boolean) {
  if (phase === "watching" && wasOutside && isOutside) return "alerting";
  return phase === "silenced" && !isOutside ? "watching" : phase;
}

/** Returns the lock after `fix`. Two consecutive checks outside `radiusM` raise the alert. */
export function checkDrift(lock: PositionLock, fix: LocationFix, radiusM: number): PositionLock {
  if (!isUsableFix(fix, radiusM)) return lock;
  const measured = { ...lock, distanceM: getDistance(lock.center, fix), lastFixTime: fix.time };
  const isRecheck = lock.phase === "watching" && lock.wasOutside;
  // The absolute value keeps the checks running after the phone's clock is set back.
  const elapsedMs = Math.abs(fix.time - lock.lastCheckTime);
  if (elapsedMs < (isRecheck ? RECHECK_INTERVAL_MS : CHECK_INTERVAL_MS)) return measured;
  const isOutside = measured.distanceM > radiusM;
  return {
    ...measured,
    phase: getNextPhase(lock, isOutside),
    lastCheckTime: fix.time,
    wasOutside: isOutside,
  };
}

export function isGpsLost(lock: PositionLock, currentTime: number): boolean {
  return currentTime - lock.lastFixTime >= GPS_LOST_MS;
}
