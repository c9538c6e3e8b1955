import { getDistance } from "geolib";

import { getPosition, type Located } from "@/catches/areas";
import type { Position } from "@/map/camera";

/** The distance beyond which the tide table calls a station's times approximate. */
const MAX_HOME_DISTANCE_M = 25_000;

/** The area whose tide a running session shows. Offline, `session.areaId` can be unknown. */
export function selectTideAreaId(
  session: Located & { areaId: string | null },
  homeArea: Position & { id: string },
): string | null {
  const position = getPosition(session);
  const isNearHome = !position || getDistance(position, homeArea) <= MAX_HOME_DISTANCE_M;
  return session.areaId ?? (isNearHome ? homeArea.id : null);
}
