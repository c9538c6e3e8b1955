import { useQuery } from "@tanstack/react-query";

import { useHomeArea, useIsPro } from "@/account/accountState";
import { prefetchMapAround } from "@/map/prefetch";

const HOME_RADIUS_M = 20_000;

/** Keeps the map around home on the phone. It runs again on reconnect and on app focus. */
export function useHomePrefetch(): void {
  const homeArea = useHomeArea();
  useQuery({
    queryKey: ["homeMapPrefetch", homeArea.id, useIsPro()],
    queryFn: () => prefetchMapAround(homeArea, HOME_RADIUS_M).then(() => null),
  });
}
