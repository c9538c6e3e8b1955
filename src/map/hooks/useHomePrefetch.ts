import { useQuery } from "@tanstack/react-query";

import { useHomeArea, useIsPro } from "@/account/accountState";
import { useLiveQuery } from "@/database/useLiveQuery";
import { prefetchOfflineMap } from "@/map/prefetch";
import { getLatestVersion, selectMySpots } from "@/spots/queries";

/**
 * Keeps the map around home and the user's spots on the phone. It runs again on reconnect, on app
 * focus and when a spot has synced.
 */
export function useHomePrefetch(): void {
  const homeArea = useHomeArea();
  const { data: spots } = useLiveQuery(selectMySpots);
  useQuery({
    queryKey: ["homeMapPrefetch", homeArea.id, useIsPro(), getLatestVersion(spots ?? [])],
    queryFn: ({ signal }) => prefetchOfflineMap(homeArea, spots ?? [], signal).then(() => null),
    enabled: !!spots,
  });
}
