import { queryOptions } from "@tanstack/react-query";

import { listTrophies } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { ESSENTIAL_QUERY } from "@/api/queryPersistence";

export const TROPHIES_QUERY = queryOptions({
  ...ESSENTIAL_QUERY,
  queryKey: ["trophies"],
  queryFn: async () => (await listTrophies()).data.trophies,
});

export function invalidateTrophies(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TROPHIES_QUERY.queryKey });
}
