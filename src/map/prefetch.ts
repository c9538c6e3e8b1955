import { onlineManager } from "@tanstack/react-query";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { accountState } from "@/account/accountState";
import type { Position } from "@/map/camera";
import { createDetailTileRequest, DETAIL_TILE_ZOOMS } from "@/map/detailTiles";
import { createSpotTileRequest, MAX_SPOT_TILE_ZOOM } from "@/map/spotTiles";
import { refreshResponse, type StoredRequest } from "@/map/storedResponses";
import { listTilesAround } from "@/map/tiles";
import { getServices } from "@/services/services";

const SPOT_MAX_AGE_MS = 6 * millisecondsInHour;
const DETAIL_MAX_AGE_MS = 7 * millisecondsInDay;
/** A tile at the deepest zoom is only about 6 km wide. */
const MAX_HARBOUR_RADIUS_M = 6_000;
const HARBOUR_ZOOM = 12;

async function pinResponses<Body, Value>(requests: StoredRequest<Body, Value>[], maxAgeMs: number) {
  // One at a time, so that a weak signal stays free for what is on screen.
  for (const request of requests) {
    await refreshResponse({ ...request, maxAgeMs }, { isPinned: true });
  }
}

/** Stores today's and tomorrow's spots, and the depth and seabed, around `center`. */
export async function prefetchMapAround(center: Position, radiusM = 3_000): Promise<void> {
  if (!onlineManager.isOnline()) return;
  const time = getServices().clock.getTime();
  const isPro = Date.parse(accountState.user?.proUntil ?? "") > time;
  const listSpotRequests = (zoom: number, dayOffset: number) =>
    listTilesAround(center, radiusM, zoom).map((address) =>
      createSpotTileRequest(address, { time: time + dayOffset * millisecondsInDay, isPro }),
    );
  const spotRequests = [
    ...listSpotRequests(MAX_SPOT_TILE_ZOOM, 0),
    ...listSpotRequests(MAX_SPOT_TILE_ZOOM, 1),
    ...listSpotRequests(MAX_SPOT_TILE_ZOOM - 1, 0),
  ];
  const detailRequests = DETAIL_TILE_ZOOMS.flatMap((zoom) =>
    listTilesAround(
      center,
      zoom === HARBOUR_ZOOM ? Math.min(radiusM, MAX_HARBOUR_RADIUS_M) : radiusM,
      zoom,
    ),
  ).map(createDetailTileRequest);

  try {
    await pinResponses(spotRequests, SPOT_MAX_AGE_MS);
    await pinResponses(detailRequests, DETAIL_MAX_AGE_MS);
  } catch {
    // What was stored stays stored, and the next call continues from there.
  }
}
