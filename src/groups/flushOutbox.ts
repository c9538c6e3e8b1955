import { readDatabase } from "@/database/accountStorage";
import { syncNow } from "@/sync/accountSync";
import { selectSyncProgress } from "@/sync/outbox";

/** Throws while edits are unsent: a private mark among them may be the reason to hide a share. */
export async function flushOutbox(): Promise<void> {
  await syncNow();
  if ((await readDatabase(selectSyncProgress)).hasPendingChanges) {
    throw new Error("The outbox still has pending changes after a sync.");
  }
}
