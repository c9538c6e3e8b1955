import { Image } from "expo-image";

import { queryClient } from "@/api/queryClient";
import { createFeedQuery, GROUPS_QUERY } from "@/groups/queries";
import { api } from "@/test/environment";

test("the posts and photos of a former group leave the cache", async () => {
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  const groups = ["kept", "former"].map((id) => ({ id, name: id, memberCount: 2 }));
  queryClient.setQueryData(GROUPS_QUERY.queryKey, groups);
  api.setResponse("GET /feed", { items: [], nextCursor: null });
  for (const { id } of groups) await queryClient.fetchInfiniteQuery(createFeedQuery(id));
  api.setResponse("GET /groups", { groups: [groups[0]] });

  await queryClient.fetchQuery({ ...GROUPS_QUERY, staleTime: 0 });

  const cachedGroups = groups.filter(({ id }) =>
    queryClient.getQueryData(createFeedQuery(id).queryKey),
  );
  expect(cachedGroups).toEqual([groups[0]]);
  expect(clearDiskCache).toHaveBeenCalled();
});
