/** Finds the area of a catch or a trip from what is on the phone. */
import { queryOptions, skipToken } from "@tanstack/react-query";
import { getDistance } from "geolib";

import { accountState } from "@/account/accountState";
import { roundPosition } from "@/account/areaQueries";
import { getNearestArea } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import type { Position } from "@/map/camera";

export interface Located {
  lat?: number | null;
  lon?: number | null;
}

const SAME_AREA_DISTANCE_M = 2000;

export function getPosition(record: Located | undefined): Position | null {
  return record?.lat != null && record.lon != null ? { lat: record.lat, lon: record.lon } : null;
}

export function isInSameArea(first: Position | null, second: Position | null): boolean {
  return !!first && !!second && getDistance(first, second) <= SAME_AREA_DISTANCE_M;
}

export function createNearestAreaQuery(position: Position | null) {
  const query = position && roundPosition(position);
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: ["nearestArea", query],
    queryFn: query ? async () => (await getNearestArea({ query })).data : skipToken,
    staleTime: Infinity,
  });
}

/** Without a position this is the home area. Null leaves the choice to the server. */
export function findKnownAreaId(position: Position | null): string | null {
  const { homeArea } = accountState;
  const nearestArea = queryClient.getQueryData(createNearestAreaQuery(position).queryKey);
  if (nearestArea) return nearestArea.id;
  const isAtHome = !position || isInSameArea(position, homeArea);
  return isAtHome ? (homeArea?.id ?? null) : null;
}
