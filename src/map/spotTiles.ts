/** Requests spots by map tile, so that a response can be stored and used again after a pan. */
import { getSpots, type GetSpotsResponse } from "@/api/generated";
import { getDeviceUtcOffsetMinutes, getLocalDate } from "@/i18n/localTime";
import { convertWorldToPosition } from "@/map/camera";
import type { StoredRequest } from "@/map/storedResponses";
import { getTileKey, type TileAddress } from "@/map/tiles";

export type SpotTile = GetSpotsResponse & { address: TileAddress };
export interface SpotScope {
  /** Any instant of the requested day. */
  time: number;
  isPro: boolean;
  /** The latest sync version of the user's marks, which a response includes. */
  markVersion: number;
}

export const MAX_SPOT_TILE_ZOOM = 10;
const MAX_AGE_MS = 30 * 60_000;

function formatBoundingBox({ zoom, x, y }: TileAddress): string {
  const southWest = convertWorldToPosition({ x: x / 2 ** zoom, y: (y + 1) / 2 ** zoom });
  const northEast = convertWorldToPosition({ x: (x + 1) / 2 ** zoom, y: y / 2 ** zoom });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat]
    .map((degrees) => degrees.toFixed(7))
    .join(",");
}

export function createSpotTileRequest(
  address: TileAddress,
  { time, isPro, markVersion }: SpotScope,
): StoredRequest<GetSpotsResponse, SpotTile> {
  const query = { bbox: formatBoundingBox(address), hour: new Date(time).toISOString() };
  return {
    key: `spots/${isPro ? "pro" : "free"}/${getTileKey(address)}`,
    variant: getLocalDate(time, getDeviceUtcOffsetMinutes(time)),
    minVersion: markVersion,
    maxAgeMs: MAX_AGE_MS,
    fetchBody: async () => (await getSpots({ query })).data,
    decodeBody: (body) => ({ ...body, address }),
  };
}

/** True when the server summarised spots that the angler may see, because there were too many. */
export function hasUnlockedClusters(tile: SpotTile): boolean {
  return tile.clusters.some(({ isLocked }) => !isLocked);
}
