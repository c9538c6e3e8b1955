import { useQuery } from "@tanstack/react-query";

import { createTideTableQuery } from "@/tides/queries";
import type { HeightMarker } from "@/tides/tables";

/** A marker is valid only on the curve of its own station, whichever station is chosen now. */
export function useMarkerTable({ areaId, stationId }: Pick<HeightMarker, "areaId" | "stationId">) {
  return useQuery({ ...createTideTableQuery(areaId ?? "", stationId), enabled: areaId !== null });
}
