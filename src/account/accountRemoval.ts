import { accountState, leaveAccount } from "@/account/accountState";
import { hasPendingProfileChanges, synchronizeProfile } from "@/account/profile";
import { deleteMe, signOut } from "@/api/generated";
import { loadTokens } from "@/api/tokens";
import { eraseAccountStorage, readDatabase } from "@/database/accountStorage";
import { unlockPosition } from "@/guidance/positionLock";
import { getServices } from "@/services/services";
import { stopRecording } from "@/sessions/recordingActions";
import { resetPersistedStates } from "@/state/persistedState";
import { stopAccountSync, syncNow } from "@/sync/accountSync";
import { countUnsyncedRecords } from "@/sync/syncState";

/** Tries to sync, then reports whether anything exists only on this phone. */
export async function checkForUnsyncedData(): Promise<boolean> {
  await Promise.all([syncNow(), synchronizeProfile()]);
  return hasPendingProfileChanges() || (await readDatabase(countUnsyncedRecords)) > 0;
}

async function eraseLocalAccount(): Promise<void> {
  const accountId = accountState.user?.id;
  await unlockPosition();
  stopAccountSync();
  // Offline, the server keeps the push token. This fails in a build without push configuration.
  getServices()
    .push.unregister()
    .catch(() => {});
  await leaveAccount();
  if (accountId) await eraseAccountStorage(accountId);
}

/** Works offline: a refresh token that is not revoked expires on the server by itself. */
export async function signOutOfAccount(): Promise<void> {
  if (await stopRecording()) await syncNow();
  const refresh = (await loadTokens())?.refresh;
  if (refresh) signOut({ body: { refresh }, security: [] }).catch(() => {});
  await eraseLocalAccount();
}

/** Rejects, and erases nothing, unless the server confirms the deletion. */
export async function deleteAccount(): Promise<void> {
  await deleteMe();
  await eraseLocalAccount();
  await resetPersistedStates();
}
