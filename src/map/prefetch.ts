import { onlineManager } from "@tanstack/react-query";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { accountState, isProAt } from "@/account/accountState";
import type { Position } from "@/map/camera";
import { createDetailTileRequest, DETAIL_TILE_ZOOMS } from "@/map/detailTiles";
import { createSpotTileRequest, MAX_SPOT_TILE_ZOOM, type SpotScope } from "@/map/spotTiles";
import { refreshResponse, type StoredRequest } from "@/map/storedResponses";
import { getTileAt, getTileKey, listTilesAround } from "@/map/tiles";
import { getServices } from "@/services/services";
import { selectNearest } from "@/spots/nearestSpots";
import { getLatestVersion, type MySpot } from "@/spots/queries";

const HOME_RADIUS_M = 20_000;
const SPOT_RADIUS_M = 3_000;
/** More would exceed `ENTRY_LIMIT`. Spots in the same harbour tile count once. */
const MAX_SPOT_LOCATION_COUNT = 12;
const SPOT_MAX_AGE_MS = 6 * millisecondsInHour;
const DETAIL_MAX_AGE_MS = 7 * millisecondsInDay;
/** A tile at the deepest zoom is only about 6 km wide. */
const MAX_HARBOUR_RADIUS_M = 6_000;
const HARBOUR_ZOOM = 12;

async function pinResponses<Body, Value>(
  requests: StoredRequest<Body, Value>[],
  maxAgeMs: number,
  signal?: AbortSignal,
) {
  // One at a time, so that a weak signal stays free for what is on screen.
  for (const request of requests) {
    if (signal?.aborted) return;
    await refreshResponse({ ...request, maxAgeMs }, { isPinned: true });
  }
}

function listSpotRequests(center: Position, radiusM: number, scope: SpotScope) {
  const listRequests = (zoom: number, dayOffset: number) =>
    listTilesAround(center, radiusM, zoom).map((address) =>
      createSpotTileRequest(address, {
        ...scope,
        time: scope.time + dayOffset * millisecondsInDay,
      }),
    );
  return [
    ...listRequests(MAX_SPOT_TILE_ZOOM, 0),
    ...listRequests(MAX_SPOT_TILE_ZOOM, 1),
    ...listRequests(MAX_SPOT_TILE_ZOOM - 1, 0),
  ];
}

function listDetailRequests(center: Position, radiusM: number) {
  const harbourRadiusM = Math.min(radiusM, MAX_HARBOUR_RADIUS_M);
  return DETAIL_TILE_ZOOMS.flatMap((zoom) =>
    listTilesAround(center, zoom === HARBOUR_ZOOM ? harbourRadiusM : radiusM, zoom),
  ).map(createDetailTileRequest);
}

function listSpotLocations(home: Position, spots: MySpot[]): Position[] {
  const spotsByTile = new Map(
    spots.map((spot) => [getTileKey(getTileAt(spot, HARBOUR_ZOOM)), spot]),
  );
  return selectNearest([...spotsByTile.values()], home, MAX_SPOT_LOCATION_COUNT);
}

/** Stores today's and tomorrow's spots, and the depth and seabed, around `home` and `spots`. */
export async function prefetchOfflineMap(home: Position, spots: MySpot[], signal?: AbortSignal) {
  if (!onlineManager.isOnline()) return;
  const time = getServices().clock.getTime();
  const scope = {
    time,
    isPro: !!accountState.user && isProAt(accountState.user, time),
    markVersion: getLatestVersion(spots.filter(({ type }) => type === "mark")),
  };
  const circles = [
    { center: home, radiusM: HOME_RADIUS_M },
    ...listSpotLocations(home, spots).map((center) => ({ center, radiusM: SPOT_RADIUS_M })),
  ];
  try {
    for (const { center, radiusM } of circles) {
      await pinResponses(listSpotRequests(center, radiusM, scope), SPOT_MAX_AGE_MS, signal);
      await pinResponses(listDetailRequests(center, radiusM), DETAIL_MAX_AGE_MS, signal);
    }
  } catch {
    // What was stored stays stored, and the next call continues from there.
  }
}
