import type { Position } from "@/map/camera";

/** Reads a position from route parameters, which a link can supply. Null unless both are valid. */
export function parseRoutePosition(params: { lat?: string; lon?: string }): Position | null {
  const [lat, lon] = [params.lat, params.lon].map((text) => Number(text || NaN));
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
