import { and, asc, eq, isNull, or } from "drizzle-orm";

import type { Reader } from "@/database/Database";
import { heightMarkers } from "@/tides/tables";

export function selectAreaMarkers(reader: Reader, areaId: string) {
  return reader
    .select()
    .from(heightMarkers)
    .where(eq(heightMarkers.areaId, areaId))
    .orderBy(asc(heightMarkers.heightM));
}

/** The markers that belong on one curve: those of the whole area, and those of `spotId`. */
export function selectCurveMarkers(reader: Reader, areaId: string, stationId: string, spotId = "") {
  return reader
    .select()
    .from(heightMarkers)
    .where(
      and(
        eq(heightMarkers.areaId, areaId),
        eq(heightMarkers.stationId, stationId),
        or(isNull(heightMarkers.spotId), eq(heightMarkers.spotId, spotId)),
      ),
    )
    .orderBy(asc(heightMarkers.heightM));
}

export function selectAlarmMarkers(reader: Reader) {
  return reader.select().from(heightMarkers).where(eq(heightMarkers.isAlarmOn, true));
}

export async function findMarker(reader: Reader, id: string) {
  return (await reader.select().from(heightMarkers).where(eq(heightMarkers.id, id))).at(0) ?? null;
}
