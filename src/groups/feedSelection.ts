import type { GroupSummary } from "@/api/generated";
import { createPersistedState } from "@/state/persistedState";

interface FeedSelection {
  groupId: string | null;
  isPublic: boolean;
}

export const feedSelectionState = createPersistedState<FeedSelection>("feed", "account", {
  groupId: null,
  isPublic: false,
});

/** Null selects the public feed. */
export function selectFeed(groupId: string | null): void {
  Object.assign(feedSelectionState, { groupId, isPublic: groupId === null });
}

/** Falls back to the first group, and without groups to the public feed, which is null. */
export function findSelectedGroup(selection: FeedSelection, groups: GroupSummary[]) {
  if (selection.isPublic) return null;
  return groups.find(({ id }) => id === selection.groupId) ?? groups.at(0) ?? null;
}
