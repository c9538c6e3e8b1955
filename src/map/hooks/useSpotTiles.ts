import { useState } from "react";

import type { Position, Viewport } from "@/map/camera";
import { useStoredResponses } from "@/map/hooks/useStoredResponses";
import {
  createSpotTileRequest,
  hasUnlockedClusters,
  MAX_SPOT_TILE_ZOOM,
  type SpotScope,
  type SpotTile,
} from "@/map/spotTiles";
import { doTilesOverlap, getTileAt, listVisibleTiles } from "@/map/tiles";

/** Used only inside a tile that has too many spots for one response. */
const DENSE_TILE_ZOOM = 12;

function fillGaps(tiles: SpotTile[], fallbackTiles: SpotTile[]): SpotTile[] {
  const isGap = ({ address }: SpotTile) =>
    !tiles.some((tile) => doTilesOverlap(tile.address, address));
  return [...tiles, ...fallbackTiles.filter(isGap)];
}

export function useSpotTiles(viewport: Viewport | null, scope: SpotScope) {
  const tileZoom = Math.min(Math.floor(viewport?.zoom ?? 0), MAX_SPOT_TILE_ZOOM);
  const addresses = viewport ? listVisibleTiles(viewport, tileZoom) : [];
  const { values, isComplete, isError, retry } = useStoredResponses(
    addresses.map((address) => createSpotTileRequest(address, scope)),
  );

  const denseTiles = values.filter(hasUnlockedClusters);
  const denseAddresses = (
    viewport && viewport.zoom >= MAX_SPOT_TILE_ZOOM + 1
      ? listVisibleTiles(viewport, DENSE_TILE_ZOOM)
      : []
  ).filter((address) => denseTiles.some((tile) => doTilesOverlap(tile.address, address)));
  const { values: subtiles } = useStoredResponses(
    denseAddresses.map((address) => createSpotTileRequest(address, scope)),
  );

  // The previous pins stay while the tiles of another zoom level load.
  const [lastCompleteTiles, setLastCompleteTiles] = useState(values);
  if (isComplete && values !== lastCompleteTiles) setLastCompleteTiles(values);
  const tiles = fillGaps(subtiles, isComplete ? values : fillGaps(values, lastCompleteTiles));

  return { tiles, isComplete: isComplete && viewport !== null, isError, retry };
}

/** The tile that contains `position`, wherever the map is. */
export function useTilesAt(position: Position | null, scope: SpotScope): SpotTile[] {
  return useStoredResponses(
    position ? [createSpotTileRequest(getTileAt(position, MAX_SPOT_TILE_ZOOM), scope)] : [],
  ).values;
}
