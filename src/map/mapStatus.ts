/** Decides what the map says about missing, old or sample data. */
import type { Viewport } from "@/map/camera";
import { listDepthCells } from "@/map/depthCells";
import { DETAIL_TILE_ZOOMS, type DetailTile, MIN_SEABED_ZOOM } from "@/map/detailTiles";
import type { ChartLayers } from "@/map/frame";
import type { SpotReading } from "@/map/spotReadings";

type LayerStatus = "available" | "loading" | "noData" | "notStored" | "zoomedOut";

const MIN_LAYER_ZOOMS = { depth: DETAIL_TILE_ZOOMS[0], seabed: MIN_SEABED_ZOOM };

export function getLayerStatus(
  layer: keyof ChartLayers,
  viewport: Viewport,
  tiles: DetailTile[],
  canFetch: boolean,
): LayerStatus {
  if (viewport.zoom < MIN_LAYER_ZOOMS[layer]) return "zoomedOut";
  const cells = listDepthCells(viewport, tiles);
  const hasData = (tile?: DetailTile) => (layer === "depth" ? tile?.hasDepth : tile?.hasSeabed);
  if (cells.some(({ tile }) => hasData(tile))) return "available";
  if (cells.every(({ address, tile }) => tile?.address.zoom === address.zoom)) return "noData";
  return canFetch ? "loading" : "notStored";
}

interface SpotState {
  isComplete: boolean;
  isError: boolean;
  isOnline: boolean;
  isFiltered: boolean;
  /** Those on screen, before the filter. */
  readings: SpotReading[];
  hasClusters: boolean;
  hasUnlockedClusters: boolean;
}

export type SpotStatus =
  "offline" | "error" | "loading" | "zoomForShelter" | "noSpots" | "noWeather" | "noneSheltered";

export function getSpotStatus(state: SpotState): SpotStatus | null {
  const { readings } = state;
  if (!state.isComplete && !state.isOnline) return "offline";
  if (!state.isComplete && state.isError) return "error";
  if (!state.isComplete) return readings.length === 0 && !state.hasClusters ? "loading" : null;
  if (state.hasUnlockedClusters) return "zoomForShelter";
  if (readings.length === 0) return state.hasClusters && !state.isFiltered ? null : "noSpots";
  if (readings.every(({ windKn }) => windKn === null)) return "noWeather";
  const hasShelter = readings.some(({ shelter }) => shelter === "green");
  return state.isFiltered && !hasShelter ? "noneSheltered" : null;
}
