import type { Viewport } from "@/map/camera";
import { listDetailZooms } from "@/map/depthCells";
import { createDetailTileRequest } from "@/map/detailTiles";
import { useStoredResponses } from "@/map/hooks/useStoredResponses";
import { listVisibleTiles } from "@/map/tiles";

/** Also loads the coarser tiles of the view, which are drawn until a finer one arrives. */
export function useDetailTiles(viewport: Viewport | null, isEnabled: boolean) {
  const addresses =
    viewport && isEnabled
      ? listDetailZooms(viewport).flatMap((zoom) => listVisibleTiles(viewport, zoom))
      : [];
  return useStoredResponses(addresses.map(createDetailTileRequest));
}
