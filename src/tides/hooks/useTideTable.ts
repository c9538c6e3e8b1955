import { useQuery } from "@tanstack/react-query";

import { createTideTableQuery } from "@/tides/queries";
import { useChosenStationId } from "@/tides/stationChoice";

const RETRY_INTERVAL_MS = 15_000;

/** The year of tides at the area's chosen station. It works offline once it has loaded. */
export function useTideTable(areaId: string) {
  return useQuery({
    ...createTideTableQuery(areaId, useChosenStationId(areaId)),
    // On a weak signal this large response can time out while the verdict arrives.
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
  });
}
