import type { Area, Credentials, User } from "@/api/generated";
import { saveTokens, tokenState } from "@/api/tokens";
import { createPersistedState } from "@/state/persistedState";
import { useCurrentTime } from "@/state/useCurrentTime";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

export const accountState = createPersistedState<{ user: User | null; homeArea: Area | null }>(
  "account",
  "account",
  { user: null, homeArea: null },
);

export async function enterAccount(tokens: Credentials, homeArea: Area): Promise<void> {
  await saveTokens(tokens);
  accountState.homeArea = homeArea;
  accountState.user = tokens.user;
}

export function useIsSignedIn(): boolean {
  const { user, homeArea } = useStoreSnapshot(accountState);
  const { hasTokens } = useStoreSnapshot(tokenState);
  return hasTokens && user !== null && homeArea !== null;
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
export function useIsPro(): boolean {
  const { proUntil } = useUser();
  const currentTime = useCurrentTime();
  return proUntil !== null && Date.parse(proUntil) > currentTime;
}
