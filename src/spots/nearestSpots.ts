import { sort } from "d3-array";
import { getDistance } from "geolib";

import type { Position } from "@/map/camera";

export function selectNearest<Item extends Position>(
  items: Item[],
  origin: Position,
  limit: number,
): Item[] {
  return sort(items, (item) => getDistance(item, origin)).slice(0, limit);
}
