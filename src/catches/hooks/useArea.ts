import { skipToken, useQuery } from "@tanstack/react-query";

import { useHomeArea } from "@/account/accountState";
import { type Area, getArea } from "@/api/generated";
import { PERSISTED_QUERY } from "@/api/queryPersistence";

/** Null until an area other than the home area has been fetched once. */
export function useArea(id: string | null): Area | null {
  const homeArea = useHomeArea();
  const isHome = id === homeArea.id;
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: ["area", id],
    queryFn: id && !isHome ? async () => (await getArea({ path: { id } })).data : skipToken,
    staleTime: Infinity,
  });
  return isHome ? homeArea : (data ?? null);
}
