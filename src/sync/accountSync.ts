/** Schedules sync for the signed-in account: on start, reconnect, foreground, edit and message. */
import { onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { getAccessToken } from "@/api/tokens";
import { getAccountStorage } from "@/database/accountStorage";
import { getServices } from "@/services/services";
import type { AccountStorage } from "@/sync/copyUnsyncedData";
import { exchangeChanges } from "@/sync/exchangeChanges";
import { LiveUpdateSocket } from "@/sync/LiveUpdateSocket";
import { selectSyncProgress } from "@/sync/outbox";
import { RetryingTask } from "@/sync/RetryingTask";

/** Joins the edits of one form into one request. */
const EDIT_DELAY_MS = 500;

export const liveUpdates = new LiveUpdateSocket();

let activeSync: { controller: AbortController; runNow: Promise<() => Promise<void>> } | undefined;

function createTasks({ database, photos }: AccountStorage, signal: AbortSignal) {
  // Photos have their own task, so that a slow upload does not delay the records.
  const photoTask = new RetryingTask(async () => {
    if (onlineManager.isOnline()) await photos.uploadPhotos({ signal });
    await photos.deleteUnusedPhotos();
  }, signal);
  const recordTask = new RetryingTask(async () => {
    if (!onlineManager.isOnline()) return;
    await exchangeChanges(database, { signal });
    photoTask.schedule(0);
  }, signal);
  return { photoTask, recordTask };
}

function scheduleSync(storage: AccountStorage, signal: AbortSignal): () => Promise<void> {
  const { database } = storage;
  const { photoTask, recordTask } = createTasks(storage, signal);
  const runNow = () => recordTask.runNow().then(() => photoTask.runNow());
  if (signal.aborted) return runNow;

  const url = `${getServices().apiUrl.replace(/^http/, "ws")}/live-updates`;
  const updateConnection = () => {
    const isInBackground = AppState.currentState === "background";
    if (onlineManager.isOnline() && !isInBackground) liveUpdates.connect({ url, getAccessToken });
    else liveUpdates.disconnect();
    void runNow();
  };
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state !== "inactive") updateConnection();
  });
  const cleanups = [
    () => appStateSubscription.remove(),
    () => liveUpdates.disconnect(),
    onlineManager.subscribe(updateConnection),
    database.watch(
      selectSyncProgress,
      ({ hasPendingChanges }) => hasPendingChanges && recordTask.schedule(EDIT_DELAY_MS),
      console.warn,
    ),
    liveUpdates.addListener("ready", () => void recordTask.runNow()),
    liveUpdates.addListener("recordsChanged", ({ revision }) => {
      // The message for this phone's own upload can arrive before the response to it.
      recordTask
        .waitUntilIdle()
        .then(() => database.read(selectSyncProgress))
        .then(({ cursor }) => (revision > cursor ? recordTask.runNow() : undefined), console.warn);
    }),
  ];
  signal.addEventListener("abort", () => cleanups.forEach((cleanUp) => cleanUp()));
  updateConnection();
  return runNow;
}

export function startAccountSync(accountId: string): void {
  stopAccountSync();
  const controller = new AbortController();
  const runNow = getAccountStorage(accountId).then((storage) =>
    scheduleSync(storage, controller.signal),
  );
  runNow.catch(console.warn);
  activeSync = { controller, runNow };
}

/** Also aborts the requests in flight. Call it before the tokens become another account's. */
export function stopAccountSync(): void {
  activeSync?.controller.abort();
  activeSync = undefined;
}

/** Resolves when an attempt to sync records and photos has ended, whether or not it succeeded. */
export async function syncNow(): Promise<void> {
  const runNow = await activeSync?.runNow;
  await runNow?.();
}

/** As `syncNow`, also in a background task, where no layout has started the sync. */
export async function syncAccountOnce(accountId: string): Promise<void> {
  const isTemporary = !activeSync;
  if (isTemporary) startAccountSync(accountId);
  const startedSync = activeSync;
  try {
    await syncNow();
  } finally {
    if (isTemporary && activeSync === startedSync) stopAccountSync();
  }
}
