import { useQuery } from "@tanstack/react-query";

import { useIsPro } from "@/account/accountState";
import { getSpot } from "@/api/generated";
import { useLiveQuery } from "@/database/useLiveQuery";
import { useMapTime } from "@/map/hooks/useMapTime";
import { useTilesAt } from "@/map/hooks/useSpotTiles";
import { applyMarks, createUnknownReading, listSpotReadings } from "@/map/spotReadings";
import { getLatestVersion, selectMySpots } from "@/spots/queries";

/** One spot at the current hour. A mark or a saved spot needs no signal. */
export function useSpotReading(id: string) {
  const { currentTime } = useMapTime();
  const isPro = useIsPro();
  const { data: mySpots } = useLiveQuery(selectMySpots);
  const mySpot = mySpots?.find((spot) => spot.id === id);
  const marks = mySpots?.filter(({ type }) => type === "mark") ?? [];

  const query = useQuery({
    queryKey: ["spot", id, isPro],
    queryFn: async () => (await getSpot({ path: { id } })).data,
    enabled: !!mySpots && mySpot?.type !== "mark",
  });
  const storedTiles = useTilesAt(mySpot ?? null, {
    time: currentTime,
    isPro,
    markVersion: getLatestVersion(marks),
  });

  const responses = query.data ? [{ ...query.data, spots: [query.data.spot] }] : storedTiles;
  const reading =
    applyMarks(listSpotReadings(responses, currentTime, currentTime), marks).find(
      ({ spot }) => spot.id === id,
    ) ??
    (mySpot && createUnknownReading(mySpot));
  return { reading, query, currentTime };
}
