/** Audience changes wait here until the server has them. The queue survives a restart. */
import { onlineManager } from "@tanstack/react-query";
import i18next from "i18next";
import { type Snapshot, snapshot, subscribe } from "valtio";

import { hasPendingProfileChanges, synchronizeProfile } from "@/account/profile";
import { getErrorStatus } from "@/api/errors";
import { type Audience, type AudienceChangeRequest, setAudience } from "@/api/generated";
import { writeDatabase } from "@/database/accountStorage";
import { flushOutbox } from "@/groups/flushOutbox";
import { invalidateAllGroups, type SharedRecord } from "@/groups/queries";
import { createPersistedState } from "@/state/persistedState";
import { updateRecord } from "@/sync/records";
import { RetryingTask } from "@/sync/RetryingTask";
import { showToast } from "@/ui/Toast";

const REJECTION_STATUSES = [400, 404, 409];

/** The latest change of each record, by record id. */
export const shareQueueState = createPersistedState<{
  changes: Record<string, AudienceChangeRequest>;
}>("shareQueue", "account", { changes: {} });

let sendTask: RetryingTask | undefined;

export function isShared(audience: Pick<Audience, "isPublic"> & { groupIds: readonly string[] }) {
  return audience.isPublic || audience.groupIds.length > 0;
}

/** `hideLocation` belongs to the session, so it also applies to the session's other shares. */
export async function queueShare(change: AudienceChangeRequest, sessionId: string): Promise<void> {
  const { hideLocation } = change;
  await writeDatabase((transaction) =>
    updateRecord(transaction, "sessions", sessionId, { hideLocation }),
  );
  shareQueueState.changes[change.recordId] = { ...change, groupIds: [...change.groupIds] };
}

export function queueUnshare(record: SharedRecord): void {
  const change = { ...record, groupIds: [], isPublic: false, hideLocation: false };
  shareQueueState.changes[record.recordId] = change;
}

async function sendChange(change: Snapshot<AudienceChangeRequest>, signal: AbortSignal) {
  // A newer change of the record replaces the object, and the next run sends it.
  const isLatest = () => snapshot(shareQueueState).changes[change.recordId] === change;
  if (!isLatest()) return;
  try {
    await setAudience({ body: { ...change, groupIds: [...change.groupIds] }, signal });
  } catch (error) {
    if (!REJECTION_STATUSES.includes(getErrorStatus(error) ?? 0)) throw error;
    if (isShared(change)) showToast(i18next.t("groups:share.refused"), "danger");
  }
  await invalidateAllGroups();
  if (isLatest()) delete shareQueueState.changes[change.recordId];
}

async function sendQueuedChanges(signal: AbortSignal): Promise<void> {
  if (!onlineManager.isOnline()) return;
  const changes = Object.values(snapshot(shareQueueState).changes);
  const unshares = changes.filter((change) => !isShared(change));
  for (const change of unshares) await sendChange(change, signal);
  const shares = changes.filter(isShared);
  if (shares.length === 0) return;
  if (hasPendingProfileChanges()) await synchronizeProfile();
  await flushOutbox();
  for (const change of shares) await sendChange(change, signal);
}

/** Sends queued changes now, after each new one and on reconnect. Returns the stop function. */
export function startShareQueue(): () => void {
  const controller = new AbortController();
  sendTask = new RetryingTask(() => sendQueuedChanges(controller.signal), controller.signal);
  const runTask = () => void sendTask?.runNow();
  const cleanups = [subscribe(shareQueueState, runTask), onlineManager.subscribe(runTask)];
  runTask();
  return () => {
    controller.abort();
    cleanups.forEach((cleanUp) => cleanUp());
  };
}

/** Tries to send the queue without waiting for a retry, then reports whether changes remain. */
export async function checkForUnsentShares(): Promise<boolean> {
  await sendTask?.runNow();
  return Object.keys(shareQueueState.changes).length > 0;
}
