import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import { Image } from "expo-image";

import {
  type Audience,
  getFeed,
  getGroup,
  type GroupSummary,
  listAudiences,
  listBlockedAnglers,
  listGroups,
  previewShare,
} from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { ESSENTIAL_QUERY, PERSISTED_QUERY } from "@/api/queryPersistence";
import { flushOutbox } from "@/groups/flushOutbox";

export type SharedRecord = Pick<Audience, "recordType" | "recordId">;

/** The prefix of every query key of this feature. */
const ROOT_KEY = "groups";
const GROUPS_QUERY_KEY = [ROOT_KEY, "list"];

/** The prefix of one group's queries. Null is the public feed. */
const getGroupKey = (groupId: string | null) => [ROOT_KEY, "group", groupId] as const;

/** Deletes the cached posts and photos of the groups that the user is no longer in. */
function removeFormerGroups(groups: GroupSummary[]): void {
  const previousGroups = queryClient.getQueryData<GroupSummary[]>(GROUPS_QUERY_KEY) ?? [];
  const formerGroups = previousGroups.filter(({ id }) => !groups.some((group) => group.id === id));
  for (const { id } of formerGroups) {
    void queryClient.resetQueries({ queryKey: getGroupKey(id) });
  }
  if (formerGroups.length > 0) void Image.clearDiskCache();
}

export const GROUPS_QUERY = queryOptions({
  ...ESSENTIAL_QUERY,
  queryKey: GROUPS_QUERY_KEY,
  async queryFn() {
    const { groups } = (await listGroups()).data;
    removeFormerGroups(groups);
    return groups;
  },
});

export const AUDIENCES_QUERY = queryOptions({
  ...ESSENTIAL_QUERY,
  queryKey: [ROOT_KEY, "audiences"],
  queryFn: async () => (await listAudiences()).data.audiences,
});

export const BLOCKED_ANGLERS_QUERY = queryOptions({
  queryKey: [ROOT_KEY, "blocks"],
  queryFn: async () => (await listBlockedAnglers()).data.anglers,
});

export function createGroupQuery(groupId: string) {
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: [...getGroupKey(groupId), "details"],
    queryFn: async () => (await getGroup({ path: { groupId } })).data,
  });
}

export function createFeedQuery(groupId: string | null) {
  return infiniteQueryOptions({
    ...PERSISTED_QUERY,
    queryKey: [...getGroupKey(groupId), "feed"],
    initialPageParam: null as number | null,
    async queryFn({ pageParam }) {
      const query = { groupId: groupId ?? undefined, cursor: pageParam ?? undefined };
      return (await getFeed({ query })).data;
    },
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function createPreviewQuery(record: SharedRecord, hideLocation: boolean) {
  return queryOptions({
    queryKey: [ROOT_KEY, "preview", record, hideLocation],
    async queryFn() {
      await flushOutbox();
      return (await previewShare({ query: { ...record, hideLocation } })).data;
    },
    // A preview from before an edit must never be shown or exported.
    gcTime: 0,
  });
}

export function invalidateGroup(groupId: string | null): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getGroupKey(groupId) });
}

export function invalidateAllGroups(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}
