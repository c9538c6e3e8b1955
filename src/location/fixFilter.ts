/** Rejects the impossible jumps that a GPS receiver reports, whatever accuracy it claims. */
import { getDistance } from "geolib";

import type { LocationFix } from "@/services/location";

export interface FixHistory {
  /** The newest accepted fix. */
  latestFix: LocationFix | null;
  /** The first of a run of rejected fixes that agree with each other. */
  candidateFix: LocationFix | null;
}

/** 97 knots. */
const MAX_SPEED_MPS = 50;
const NOISE_M = 100;
/** An older fix is within reach of too large an area to confirm a new one. */
const MAX_REFERENCE_AGE_MS = 5 * 60_000;
/** A run of rejected fixes that lasts this long shows that `latestFix` was the wrong one. */
const RECOVERY_MS = 45_000;

function isReachable(from: LocationFix, to: LocationFix): boolean {
  const elapsedMs = to.time - from.time;
  const errorM = NOISE_M + (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
  return elapsedMs > 0 && getDistance(from, to) <= errorM + (MAX_SPEED_MPS * elapsedMs) / 1000;
}

/** Returns the history after `fix`. The fix was accepted if it is the result's `latestFix`. */
export function filterFix(history: FixHistory, fix: LocationFix): FixHistory {
  // Some receivers report 0°N 0°E when they have no position.
  if (fix.lat === 0 && fix.lon === 0) return history;
  const [reference, candidate] = [history.latestFix, history.candidateFix].map((earlier) =>
    earlier && Math.abs(fix.time - earlier.time) <= MAX_REFERENCE_AGE_MS ? earlier : null,
  );
  const accepted = { latestFix: fix, candidateFix: null };
  if (reference && isReachable(reference, fix)) return accepted;
  if (!candidate || !isReachable(candidate, fix)) return { ...history, candidateFix: fix };
  return !reference || fix.time - candidate.time >= RECOVERY_MS ? accepted : history;
}

/** A fix of unknown accuracy counts as accurate. */
export function isAccurateTo(fix: LocationFix, limitM: number): boolean {
  return (fix.accuracyM ?? 0) <= limitM;
}
