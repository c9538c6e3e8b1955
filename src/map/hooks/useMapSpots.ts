import { useIsPro } from "@/account/accountState";
import { useIsOnline } from "@/api/queryClient";
import { useLiveQuery } from "@/database/useLiveQuery";
import { convertPositionToScreen, isOnScreen, type Position, type Viewport } from "@/map/camera";
import type { MapTime } from "@/map/hooks/useMapTime";
import { useSpotTiles, useTilesAt } from "@/map/hooks/useSpotTiles";
import { getSpotStatus } from "@/map/mapStatus";
import { applyMarks, findHourIndex, listSpotReadings, type SpotReading } from "@/map/spotReadings";
import { getLatestVersion, selectMarks } from "@/spots/queries";

export type SpotSelection = Position & { id: string };

interface Options {
  viewport: Viewport | null;
  mapTime: Pick<MapTime, "time" | "dayTime" | "currentTime">;
  selection: SpotSelection | null;
  isFiltered: boolean;
}

function findCentralReading(readings: SpotReading[], viewport: Viewport): SpotReading | undefined {
  const getDistance = ({ spot }: SpotReading) => {
    const { x, y } = convertPositionToScreen(spot, viewport);
    return Math.hypot(x - viewport.width / 2, y - viewport.height / 2);
  };
  const distances = readings.map(getDistance);
  return readings[distances.indexOf(Math.min(...distances))];
}

/** The spots of the view at the selected hour. Changing the hour sends no request. */
export function useMapSpots({ viewport, mapTime, selection, isFiltered }: Options) {
  const { time, dayTime, currentTime } = mapTime;
  const { data: marks = [] } = useLiveQuery(selectMarks);
  const scope = { time: dayTime, isPro: useIsPro(), markVersion: getLatestVersion(marks) };
  const isOnline = useIsOnline();
  const { tiles, isComplete, isError, retry } = useSpotTiles(viewport, scope);
  // The selected spot stays loaded when the angler pans away from it.
  const selectedMark = marks.find(({ id }) => id === selection?.id);
  const selectionTiles = useTilesAt(selectedMark ?? selection, scope);

  const isVisible = (position: Position) =>
    viewport !== null && isOnScreen(convertPositionToScreen(position, viewport), viewport);
  const serverReadings = listSpotReadings([...selectionTiles, ...tiles], time, currentTime);
  const readings = applyMarks(serverReadings, marks);
  const visibleReadings = readings.filter(({ spot }) => isVisible(spot));
  const clusters = tiles.flatMap((tile) => tile.clusters);
  const visibleClusters = clusters.filter(isVisible);
  const selectedReading = readings.find(({ spot }) => spot.id === selection?.id);
  const day = tiles.find(({ hours }) => findHourIndex(hours, time) >= 0);

  return {
    readings: isFiltered ? readings.filter(({ shelter }) => shelter === "green") : readings,
    // A count says nothing about shelter, and unknown never passes for sheltered.
    clusters: isFiltered ? [] : clusters,
    selectedReading,
    /** The spot whose weather the map's header shows. */
    referenceReading:
      selectedReading?.windKn != null
        ? selectedReading
        : viewport && findCentralReading(serverReadings, viewport),
    day,
    status: getSpotStatus({
      // Online, the spots stored for another day only stand in until this day arrives.
      isComplete: isComplete && (day !== undefined || !isOnline),
      isError,
      isOnline,
      isFiltered,
      readings: visibleReadings,
      hasClusters: visibleClusters.length > 0,
      hasUnlockedClusters: visibleClusters.some(({ isLocked }) => !isLocked),
    }),
    retry,
  };
}

export type MapSpots = ReturnType<typeof useMapSpots>;
