import { getNearestArea, searchAreas } from "@/api/generated";
import type { Position } from "@/map/camera";
import { getServices } from "@/services/services";

/** From this distance to the nearest area, a position counts as inland. */
export const INLAND_DISTANCE_KM = 20;

const NEARBY_AREA_LIMIT = 5;

export class LocationPermissionError extends Error {}

/** Rounds to about 1 km, which is enough to choose an area and does not disclose an address. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** Rejects with `LocationPermissionError`, or with the API error `not_covered`. */
export async function findAreasNearDevice() {
  const { location } = getServices();
  const permission = await location.requestPermission();
  if (permission !== "granted") {
    throw new LocationPermissionError(`The location permission is ${permission}.`);
  }
  const query = roundPosition(await location.getCurrentFix());
  // Only `getNearestArea` checks the coverage.
  const [{ data }] = await Promise.all([searchAreas({ query }), getNearestArea({ query })]);
  return data.areas.slice(0, NEARBY_AREA_LIMIT);
}
