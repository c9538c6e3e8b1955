import { useQuery } from "@tanstack/react-query";

import { createTideTableQuery } from "@/tides/queries";
import { useChosenStationId } from "@/tides/stationChoice";

/** The year of tides at the area's chosen station. It works offline once it has loaded. */
export function useTideTable(areaId: string) {
  return useQuery(createTideTableQuery(areaId, useChosenStationId(areaId)));
}
