import { Mutex } from "async-mutex";
import { isAxiosError } from "axios";
import { snapshot } from "valtio";

import { accountState } from "@/account/accountState";
import { getErrorStatus } from "@/api/errors";
import { type Area, getArea, getMe, updateMe, type User } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { tokenState } from "@/api/tokens";
import { createPersistedState } from "@/state/persistedState";

type ProfileChanges = Partial<
  Pick<
    User,
    "alertsOn" | "displayName" | "fishesAtNight" | "language" | "level" | "style" | "units"
  >
> & { homeAreaId?: string };

const RECENT_AREA_LIMIT = 4;
const REJECTION_STATUSES = [400, 404];

export const profileState = createPersistedState<{
  pendingChanges: ProfileChanges;
  recentAreas: Area[];
}>("profile", "account", { pendingChanges: {}, recentAreas: [] });

const requestMutex = new Mutex();

export function hasPendingProfileChanges(): boolean {
  return Object.keys(profileState.pendingChanges).length > 0;
}

/** Stores the server's copy of the user, with the edits that are not sent yet on top. */
export function applyServerUser(user: User): void {
  const previousUser = accountState.user;
  if (previousUser?.id !== user.id) return;
  accountState.user = { ...user, ...snapshot(profileState).pendingChanges };
  if (previousUser.tier !== user.tier) void queryClient.invalidateQueries();
}

/** Applies `changes` at once, and sends them when the server is reachable. */
export function updateProfile(changes: ProfileChanges): void {
  if (!accountState.user) return;
  Object.assign(accountState.user, changes);
  profileState.pendingChanges = { ...profileState.pendingChanges, ...changes };
  void synchronizeProfile();
}

export function setHomeArea(area: Area): void {
  const { homeArea } = snapshot(accountState);
  const previousAreas = [...(homeArea ? [homeArea] : []), ...snapshot(profileState).recentAreas];
  profileState.recentAreas = previousAreas
    .filter(({ id }) => id !== area.id)
    .slice(0, RECENT_AREA_LIMIT);
  accountState.homeArea = { ...area, distanceKm: null };
  updateProfile({ homeAreaId: area.id });
}

async function sendPendingChanges(): Promise<User> {
  const changes = snapshot(profileState).pendingChanges;
  const clearSentChanges = () => {
    // An edit made during the request replaced the object, and the next request sends it.
    if (snapshot(profileState).pendingChanges === changes) profileState.pendingChanges = {};
  };
  try {
    const { data: user } = await updateMe({ body: changes });
    clearSentChanges();
    // The server computes verdicts and advice from the stored preferences.
    if ("fishesAtNight" in changes || "level" in changes || "style" in changes) {
      void queryClient.invalidateQueries();
    }
    return user;
  } catch (error) {
    if (!REJECTION_STATUSES.includes(getErrorStatus(error) ?? 0)) throw error;
    clearSentChanges();
    return (await getMe()).data;
  }
}

/** Loads the home area after another device has changed it. */
async function loadHomeArea(): Promise<void> {
  const id = accountState.user?.homeAreaId;
  if (!id || id === accountState.homeArea?.id) return;
  const { data: area } = await getArea({ path: { id } });
  if (accountState.user?.homeAreaId === id) accountState.homeArea = area;
}

/** Sends pending edits, or else fetches the user. After a failure the edits stay pending. */
export async function synchronizeProfile(): Promise<void> {
  try {
    await requestMutex.runExclusive(async () => {
      if (!tokenState.hasTokens || !accountState.user) return;
      applyServerUser(
        hasPendingProfileChanges() ? await sendPendingChanges() : (await getMe()).data,
      );
      await loadHomeArea();
    });
  } catch (error) {
    if (!isAxiosError(error)) throw error;
  }
}
