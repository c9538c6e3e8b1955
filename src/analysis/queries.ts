import { and, eq, sql } from "drizzle-orm";

import { IS_CONFIRMED } from "@/catches/queries";
import { catches } from "@/catches/tables";
import type { Reader } from "@/database/Database";
import { IS_COMPLETED_TRIP } from "@/logbook/queries";
import { sessions } from "@/sessions/tables";

export type AnalysedTrip = Awaited<ReturnType<typeof selectAnalysedTrips>>[number];
type AnalysedCatch = Pick<
  typeof catches.$inferSelect,
  "time" | "species" | "quantity" | "bait" | "technique"
>;

// One JSON value per trip is decoded several times faster than one row per catch.
const CATCHES_JSON = sql`json_group_array(json_object(
  'time', ${catches.time}, 'species', ${catches.species}, 'quantity', ${catches.quantity},
  'bait', ${catches.bait}, 'technique', ${catches.technique}))`;

/** The completed sessions that are not implicit, with their confirmed catches. */
export async function selectAnalysedTrips(reader: Reader) {
  const { start, end, pauses, spotName, tackleChanges, conditions } = sessions;
  const catchesQuery = reader
    .select({ json: CATCHES_JSON })
    .from(catches)
    .where(and(eq(catches.sessionId, sessions.id), IS_CONFIRMED));
  const tripCatches = sql`${catchesQuery}`.mapWith((json): AnalysedCatch[] => JSON.parse(json));
  return reader
    .select({ start, end, pauses, spotName, tackleChanges, conditions, catches: tripCatches })
    .from(sessions)
    .where(IS_COMPLETED_TRIP);
}
