import { useLiveQuery } from "@/database/useLiveQuery";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { selectCurveMarkers } from "@/tides/markerQueries";
import type { HeightMarker } from "@/tides/tables";

/** The markers to draw on the curve of `useTideTable(areaId)`, lowest first. */
export function useHeightMarkers(areaId: string, spotId?: string): HeightMarker[] {
  const stationId = useTideTable(areaId).data?.station?.id ?? "";
  const { data, isLoading } = useLiveQuery(selectCurveMarkers, areaId, stationId, spotId);
  return (!isLoading && data) || [];
}
