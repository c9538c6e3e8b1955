import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useHomeArea, useUser } from "@/account/accountState";
import { getSpotWindows } from "@/api/generated";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useForecastStyle } from "@/forecast/styleChoice";
import { selectNearest } from "@/spots/nearestSpots";
import { getLatestVersion, type MySpot } from "@/spots/queries";

/** The server's limit for one request. */
const MAX_SPOT_COUNT = 200;

/** The next window of the spots that are nearest to home. */
export function useSpotWindows(spots: MySpot[]) {
  const homeArea = useHomeArea();
  const style = useForecastStyle();
  const { tier, fishesAtNight } = useUser();
  const locatedSpots = spots.filter(({ areaId }) => areaId !== null);

  const query = useQuery({
    ...PERSISTED_QUERY,
    // The ids are not in the key, so that an edit without signal keeps the stored windows.
    queryKey: ["spotWindows", style, tier, fishesAtNight],
    queryFn: async () => {
      const spotIds = selectNearest(locatedSpots, homeArea, MAX_SPOT_COUNT).map(({ id }) => id);
      const { data } = await getSpotWindows({ body: { spotIds, style } });
      return { windows: data.windows, version: getLatestVersion(locatedSpots) };
    },
    enabled: locatedSpots.length > 0,
  });

  const { data, refetch, isSuccess, fetchStatus } = query;
  const isOutdated = isSuccess && !!data && data.version < getLatestVersion(locatedSpots);
  useEffect(() => {
    if (isOutdated && fetchStatus === "idle") void refetch();
  }, [isOutdated, fetchStatus, refetch]);

  return query;
}
