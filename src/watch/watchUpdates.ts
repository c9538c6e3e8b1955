/** Sends the timeline and the running activities to the watch, and receives its messages. */
import { Mutex } from "async-mutex";
import { snapshot, subscribe } from "valtio";

import { accountState, isProAt } from "@/account/accountState";
import { readDatabase } from "@/database/accountStorage";
import { getDefaultTravelMode, getForecastStyle } from "@/forecast/styleChoice";
import { guidanceState } from "@/guidance/guidanceState";
import { lockState } from "@/guidance/positionLock";
import { findCurrentFix, fixHistory } from "@/location/locationFeed";
import { getServices } from "@/services/services";
import { findRecording } from "@/sessions/queries";
import { recordingState } from "@/sessions/recordingState";
import { createCoalescedTask } from "@/state/coalescedTask";
import { type ActivitySource, buildWatchActivity, type WatchActivity } from "@/watch/watchActivity";
import { renewWatchLocation, updateWatchLocation } from "@/watch/watchLocation";
import { handleWatchPayload } from "@/watch/watchMessages";
import type { TimelineEntry } from "@/widgets/timelineEntry";

/** Keeps a new catch and its acknowledgement in one update, so the watch never counts it twice. */
const mutex = new Mutex();

let timelineJson = "[]";
let acknowledgedIds: string[] = [];
let sentContextKey: string | undefined;

function findNavigation(): ActivitySource["navigation"] {
  const { user } = accountState;
  const { destination, mode } = snapshot(guidanceState);
  if (!user || !destination || !isProAt(user, getServices().clock.getTime())) return null;
  const defaultMode = getDefaultTravelMode(getForecastStyle(user));
  return { destination, mode: mode ?? defaultMode, fix: findCurrentFix() };
}

async function loadActivity(): Promise<WatchActivity> {
  const accountId = accountState.user?.id ?? null;
  const recording = accountId ? await readDatabase(findRecording) : null;
  const source = { accountId, recording, navigation: findNavigation(), acknowledgedIds };
  return buildWatchActivity({ ...source, ...snapshot(lockState) }, getServices().clock.getTime());
}

/** Omits the values that change with each fix, which only a watch in the foreground needs. */
function getContextKey({ time, navigation, lock, ...stableFields }: WatchActivity): string {
  return JSON.stringify([stableFields, navigation?.name, lock?.isAlerting]);
}

const publishActivity = createCoalescedTask(async () => {
  const { watch } = getServices();
  if (!(await watch.isInstalled())) return updateWatchLocation(false);
  const activity = await loadActivity();
  const activityJson = JSON.stringify(activity);
  const contextKey = getContextKey(activity);
  if (contextKey !== sentContextKey) {
    watch.setContext({ timeline: timelineJson, activity: activityJson });
    sentContextKey = contextKey;
  }
  await watch.sendMessage({ activity: activityJson });
  await updateWatchLocation(activity.navigation !== null);
}, mutex);

export function setWatchTimeline(timeline: TimelineEntry[]): Promise<void> {
  timelineJson = JSON.stringify(timeline);
  sentContextKey = undefined;
  return publishActivity();
}

function handleConnection(): Promise<void> {
  renewWatchLocation();
  sentContextKey = undefined;
  return publishActivity();
}

async function receivePayload(payload: unknown): Promise<void> {
  await mutex
    .runExclusive(async () => (acknowledgedIds = await handleWatchPayload(payload)))
    .catch(console.warn);
  await handleConnection();
}

/** Returns the function that stops following. */
export function followWatch(): () => void {
  sentContextKey = undefined;
  const unsubscribers = [
    getServices().watch.subscribe({ onPayload: receivePayload, onConnect: handleConnection }),
    subscribe(recordingState, publishActivity),
    subscribe(lockState, publishActivity),
    subscribe(guidanceState, handleConnection),
    subscribe(fixHistory, () => guidanceState.destination && publishActivity()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
