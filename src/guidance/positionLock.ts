/** The position lock's store and actions. They run without React and never check the tier. */
import { Mutex } from "async-mutex";
import { snapshot } from "valtio";

import {
  checkDrift,
  createLock,
  DRIFT_RADIUS_M,
  isGpsLost,
  isUsableFix,
  type PositionLock,
} from "@/guidance/drift";
import {
  clearDriftAlert,
  clearGpsLostAlert,
  raiseDriftAlert,
  scheduleGpsLostAlert,
} from "@/guidance/lockAlerts";
import { findCurrentFix, setLocationConsumer } from "@/location/locationFeed";
import { clampValue } from "@/map/camera";
import type { LocationFix } from "@/services/location";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/state/persistedState";

export const lockState = createPersistedState<{ lock: PositionLock | null; radiusM: number }>(
  "positionLock",
  "account",
  { lock: null, radiusM: DRIFT_RADIUS_M.initial },
);

/** Keeps a fix that is being handled from raising an alert after a dismissal or an unlock. */
const mutex = new Mutex();

async function applyFixes(fixes: LocationFix[]): Promise<void> {
  const { lock: previous, radiusM } = snapshot(lockState);
  if (!previous) return;
  const lock = fixes.reduce((current, fix) => checkDrift(current, fix, radiusM), previous);
  if (lock === previous) return;
  lockState.lock = lock;
  const wasChecked = lock.lastCheckTime !== previous.lastCheckTime;
  if (lock.phase === "alerting" && wasChecked) await raiseDriftAlert(lock);
  if (isGpsLost(previous, lock.lastFixTime)) await clearGpsLostAlert();
  await scheduleGpsLostAlert(lock);
}

function startChecking(): Promise<void> {
  // Updates that start in the foreground continue without the "always" permission.
  return setLocationConsumer("lock", {
    background: "always",
    handleFixes: (fixes) => mutex.runExclusive(() => applyFixes(fixes)),
  });
}

/** Locks the current position, or moves the lock to it. False when there is no usable fix. */
export function lockPosition(): Promise<boolean> {
  return mutex.runExclusive(async () => {
    const fix = findCurrentFix();
    if (!fix || !isUsableFix(fix, lockState.radiusM)) return false;
    const lock = createLock(fix);
    lockState.lock = lock;
    await Promise.all([startChecking(), scheduleGpsLostAlert(lock), clearDriftAlert()]);
    return true;
  });
}

export function unlockPosition(): Promise<void> {
  return mutex.runExclusive(async () => {
    lockState.lock = null;
    await Promise.all([clearDriftAlert(), clearGpsLostAlert(), setLocationConsumer("lock", null)]);
  });
}

export function dismissDriftAlert(): Promise<void> {
  return mutex.runExclusive(async () => {
    if (lockState.lock?.phase === "alerting") lockState.lock.phase = "silenced";
    await clearDriftAlert();
  });
}

/** Continues a lock that was on when the app was last killed. */
export async function resumeLock(): Promise<void> {
  const { lock } = snapshot(lockState);
  if (!lock) return;
  await startChecking();
  if (lock.phase === "alerting") await raiseDriftAlert(lock);
}

export function setDriftRadius(radiusM: number): void {
  lockState.radiusM = clampValue(Math.round(radiusM), DRIFT_RADIUS_M.min, DRIFT_RADIUS_M.max);
}

export async function playTestSound(): Promise<void> {
  await getServices().alarm.start({ isLooping: lockState.lock?.phase === "alerting" });
}
