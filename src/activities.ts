/** Keeps the recording and the position lock running for the account that is on this phone. */
import { Mutex } from "async-mutex";
import { AppState } from "react-native";
import { subscribe } from "valtio";

import { accountState } from "@/account/accountState";
import { lockState, resumeLock, unlockPosition } from "@/guidance/positionLock";
import { updateLocationFeed } from "@/location/locationFeed";
import { followRecording } from "@/sessions/recordingState";

/**
 * Resumes what ran when the app was killed. A refused token or an expired subscription keeps
 * `accountState.user`, and so stops nothing. Resolves to the function that stops following.
 */
export async function followActivities(): Promise<() => Promise<void>> {
  const mutex = new Mutex();
  let accountId: string | undefined;
  let stopFollowingRecording: (() => Promise<void>) | undefined;

  async function switchAccount(nextAccountId: string | undefined): Promise<void> {
    if (nextAccountId === accountId) return;
    // A merge changes the account's id and keeps its stores, while leaving it clears `lockState`.
    const isLockKept = !!nextAccountId && !!lockState.lock;
    if (accountId) await Promise.all([isLockKept || unlockPosition(), stopFollowingRecording?.()]);
    accountId = nextAccountId;
    if (!accountId) return;
    await resumeLock();
    stopFollowingRecording = await followRecording(accountId);
  }

  const followAccount = () =>
    mutex.runExclusive(() => switchAccount(accountState.user?.id)).catch(console.warn);

  await followAccount();
  // This also stops updates that an earlier run left on.
  await updateLocationFeed({ isForced: true });
  const unsubscribe = subscribe(accountState, followAccount);
  // The user can change the location settings while the app is in the background.
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void updateLocationFeed({ isForced: true });
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
    return mutex.runExclusive(() => switchAccount(undefined));
  };
}
