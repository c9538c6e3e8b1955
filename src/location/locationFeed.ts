/** The one location subscription that recording, navigation and the position lock share. */
import { Mutex } from "async-mutex";
import i18next from "i18next";
import { proxy, snapshot } from "valtio";

import { filterFix, type FixHistory } from "@/location/fixFilter";
import type { FixHandler, LocationFix } from "@/services/location";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/state/persistedState";

interface LocationConsumer {
  /** `ifPermitted` runs in the background only with the "always" permission. */
  background: "never" | "ifPermitted" | "always";
  handleFixes?: FixHandler;
}

type FeedStatus = "off" | "foreground" | "background" | "noPermission" | "unavailable";

export const feedState = proxy<{ status: FeedStatus }>({ status: "off" });

/** Persisted, because Android can restart the app for each batch of background fixes. */
export const fixHistory = createPersistedState<FixHistory>("fixHistory", "account", {
  latestFix: null,
  candidateFix: null,
});

export const MAX_FIX_AGE_MS = 20_000;

const consumers = new Map<string, LocationConsumer>();
const subscriptionMutex = new Mutex();

async function chooseStatus(): Promise<FeedStatus> {
  const { location } = getServices();
  if (consumers.size === 0) return "off";
  if ((await location.getPermission()) !== "granted") return "noPermission";
  const needs = [...consumers.values()].map(({ background }) => background);
  const runsInBackground =
    needs.includes("always") ||
    (needs.includes("ifPermitted") && (await location.getBackgroundPermission()) === "granted");
  return runsInBackground ? "background" : "foreground";
}

async function applyStatus(status: FeedStatus): Promise<void> {
  const { location } = getServices();
  if (status === "foreground") return location.startUpdates(null);
  if (status !== "background") return location.stopUpdates();
  return location.startUpdates({
    title: i18next.t("sessions:location.serviceTitle"),
    body: i18next.t("sessions:location.serviceBody"),
  });
}

/** Matches the subscription to the consumers and permissions. `isForced` restarts a running one. */
export function updateLocationFeed({ isForced = false } = {}): Promise<void> {
  return subscriptionMutex.runExclusive(async () => {
    try {
      const status = await chooseStatus();
      if (isForced || status !== feedState.status) await applyStatus(status);
      feedState.status = status;
    } catch {
      feedState.status = "unavailable";
    }
  });
}

/** Adds the consumer called `name`, or removes it when `consumer` is null. */
export function setLocationConsumer(name: string, consumer: LocationConsumer | null) {
  if (consumer) consumers.set(name, consumer);
  else if (!consumers.delete(name)) return Promise.resolve();
  return updateLocationFeed();
}

/** Passes the plausible `fixes` to every consumer. One consumer's failure affects no other. */
export async function deliverFixes(fixes: LocationFix[]): Promise<void> {
  let history: FixHistory = snapshot(fixHistory);
  const acceptedFixes = [...fixes]
    .sort((first, second) => first.time - second.time)
    .filter((fix) => (history = filterFix(history, fix)).latestFix === fix);
  Object.assign(fixHistory, history);
  if (acceptedFixes.length === 0) return;
  if (feedState.status === "unavailable") await updateLocationFeed();
  await Promise.all(
    [...consumers.values()].map(({ handleFixes }) =>
      handleFixes?.(acceptedFixes).catch(console.warn),
    ),
  );
}

/** Returns `fix`, or null when it is too old to stand for the phone's position. */
export function discardStaleFix(fix: LocationFix | null, currentTime: number): LocationFix | null {
  return fix && currentTime - fix.time <= MAX_FIX_AGE_MS ? fix : null;
}

export function findCurrentFix(): LocationFix | null {
  return discardStaleFix(snapshot(fixHistory).latestFix, getServices().clock.getTime());
}

export async function requestLocationPermission(): Promise<boolean> {
  const isGranted = (await getServices().location.requestPermission()) === "granted";
  await updateLocationFeed();
  return isGranted;
}
