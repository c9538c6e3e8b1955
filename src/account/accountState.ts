import { proxy } from "valtio";

import type { Area, Credentials, User } from "@/api/generated";
import { clearQueryCache } from "@/api/queryPersistence";
import { clearTokens, saveTokens, tokenState } from "@/api/tokens";
import { MAP_DIRECTORY } from "@/map/storedResponses";
import { getServices } from "@/services/services";
import { createPersistedState, resetPersistedStates } from "@/state/persistedState";
import { useCurrentTime } from "@/state/useCurrentTime";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

export const accountState = createPersistedState<{ user: User | null; homeArea: Area | null }>(
  "account",
  "account",
  { user: null, homeArea: null },
);

/** Set when the user postpones signing in again, to use the data that is on the phone. */
const offlineAccessState = proxy({ isGranted: false });

export function setOfflineAccess(isGranted: boolean): void {
  offlineAccessState.isGranted = isGranted;
}

/** Leaves the account's screens and clears its caches. Its database and photos are kept. */
export async function leaveAccount(): Promise<void> {
  setOfflineAccess(false);
  await clearTokens();
  await resetPersistedStates("account");
  await clearQueryCache();
  const { files, notifications } = getServices();
  await files.removeDirectory(MAP_DIRECTORY);
  await files.clearCache();
  await Promise.all((await notifications.listScheduledIds()).map((id) => notifications.cancel(id)));
  await notifications.dismissAll();
}

export async function enterAccount(credentials: Credentials, homeArea: Area): Promise<void> {
  if (accountState.user && accountState.user.id !== credentials.user.id) await leaveAccount();
  await saveTokens(credentials);
  setOfflineAccess(false);
  accountState.homeArea = homeArea;
  accountState.user = credentials.user;
}

export function useIsSignedIn(): boolean {
  const { user, homeArea } = useStoreSnapshot(accountState);
  const { hasTokens } = useStoreSnapshot(tokenState);
  const { isGranted } = useStoreSnapshot(offlineAccessState);
  return (hasTokens || isGranted) && user !== null && homeArea !== null;
}

/** For the screens under `(main)`, which render only while signed in. */
export function useUser(): User {
  const { user } = useStoreSnapshot(accountState);
  if (!user) throw new Error("useUser() was called while accountState.user is null.");
  return user;
}

/** For the screens under `(main)`, which render only while signed in. */
export function useHomeArea(): Area {
  const { homeArea } = useStoreSnapshot(accountState);
  if (!homeArea) throw new Error("useHomeArea() was called while accountState.homeArea is null.");
  return homeArea;
}

/** Pro lasts until `proUntil`, offline too. */
export function isProAt({ proUntil }: Pick<User, "proUntil">, time: number): boolean {
  return proUntil !== null && Date.parse(proUntil) > time;
}

export function useIsPro(): boolean {
  return isProAt(useUser(), useCurrentTime());
}
