/** Audience changes wait here until the server has them. The queue survives a restart. */
import { onlineManager } from "@tanstack/react-query";
import i18next from "i18next";
import { snapshot, subscribe } from "valtio";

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

const REFUSAL_STATUSES = [400, 404, 409];

/** The latest change of each record, by record id. */
export const shareQueueState = createPersistedState<{
  changes: Record<string, AudienceChangeRequest>;
}>("shareQueue", "account", { changes: {} });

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

async function sendChange(recordId: string, signal: AbortSignal): Promise<void> {
  const change = snapshot(shareQueueState).changes[recordId];
  try {
    await setAudience({ body: { ...change, groupIds: [...change.groupIds] }, signal });
  } catch (error) {
    if (!REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0)) throw error;
    if (isShared(change)) showToast(i18next.t("groups:share.refused"), "danger");
  }
  await invalidateAllGroups();
  // A change that was queued during the request replaced the object, and the next run sends it.
  if (snapshot(shareQueueState).changes[recordId] === change) {
    delete shareQueueState.changes[recordId];
  }
}

async function sendQueuedChanges(signal: AbortSignal): Promise<void> {
  if (!onlineManager.isOnline()) return;
  const changes = Object.values(snapshot(shareQueueState).changes);
  for (const { recordId } of changes.filter((change) => !isShared(change))) {
    await sendChange(recordId, signal);
  }
  const shares = changes.filter(isShared);
  if (shares.length === 0) return;
  if (hasPendingProfileChanges()) await synchronizeProfile();
  await flushOutbox();
  for (const { recordId } of shares) await sendChange(recordId, signal);
}

/** Sends queued changes now, after each new one and on reconnect. Returns the stop function. */
export function startShareQueue(): () => void {
  const controller = new AbortController();
  const task = new RetryingTask(() => sendQueuedChanges(controller.signal), controller.signal);
  const runTask = () => void task.runNow();
  const cleanups = [subscribe(shareQueueState, runTask), onlineManager.subscribe(runTask)];
  runTask();
  return () => {
    controller.abort();
    cleanups.forEach((cleanUp) => cleanUp());
  };
}
