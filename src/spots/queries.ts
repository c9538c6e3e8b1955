import { and, eq, sql } from "drizzle-orm";

import type { Spot } from "@/api/generated";
import type { Reader } from "@/database/Database";
import { marks, savedSpots } from "@/spots/tables";
import { outbox } from "@/sync/tables";

/** The fields that screens show, whether they come from the server or from SQLite. */
export type SpotFields = Omit<Spot, "ownerId" | "freeTier">;
/** An own mark or a saved catalogue spot. `id` is the spot's id, and `version` the record's. */
export type MySpot = SpotFields & { version: number };

const UNKNOWN_EXPOSURE = { seawardBearingDeg: null, exposureArcDeg: null, regionCode: "" };
const NO_SOURCE = { source: "", isUnverified: false };

/** The fields that the server derives from the position are unknown while it is unsynced. */
export async function selectMarks(reader: Reader): Promise<MySpot[]> {
  const positionChanges = await reader
    .select({ id: outbox.recordId })
    .from(outbox)
    .where(and(eq(outbox.table, "marks"), sql`${outbox.values} ->> 'lat' is not null`));
  const unlocatedIds = new Set(positionChanges.map(({ id }) => id));
  return (await reader.select().from(marks)).map((mark) => ({
    ...mark,
    ...NO_SOURCE,
    ...(unlocatedIds.has(mark.id) && { ...UNKNOWN_EXPOSURE, areaId: null }),
    type: "mark",
    nameParts: null,
  }));
}

async function selectSavedSpots(reader: Reader): Promise<MySpot[]> {
  // Two phones can save the same spot before they sync.
  const rows = await reader.select().from(savedSpots).groupBy(savedSpots.spotId);
  return rows.map(({ spotId, ...row }) => ({
    ...row,
    ...UNKNOWN_EXPOSURE,
    ...NO_SOURCE,
    id: spotId,
    depthM: null,
    seabed: null,
    isPrivate: false,
  }));
}

/** Saved spots, then marks. */
export async function selectMySpots(reader: Reader): Promise<MySpot[]> {
  return [...(await selectSavedSpots(reader)), ...(await selectMarks(reader))];
}

export function selectSaves(reader: Reader, spotId: string) {
  return reader.select().from(savedSpots).where(eq(savedSpots.spotId, spotId));
}

export async function findMark(reader: Reader, id: string) {
  return (await reader.select().from(marks).where(eq(marks.id, id))).at(0) ?? null;
}

/** Increases whenever the server stores a change to one of `spots`. */
export function getLatestVersion(spots: MySpot[]): number {
  return spots.reduce((latest, { version }) => Math.max(latest, version), 0);
}
