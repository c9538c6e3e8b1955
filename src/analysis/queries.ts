import { group } from "d3-array";

import { IS_CONFIRMED } from "@/catches/queries";
import { catches } from "@/catches/tables";
import type { Reader } from "@/database/Database";
import { IS_COMPLETED_TRIP } from "@/logbook/queries";
import { sessions } from "@/sessions/tables";

export type AnalysedTrip = Awaited<ReturnType<typeof selectAnalysedTrips>>[number];

/** The completed sessions that are not implicit, with their confirmed catches. */
export async function selectAnalysedTrips(reader: Reader) {
  const { id, start, end, pauses, spotName, tackleChanges, conditions } = sessions;
  const { sessionId, time, species, quantity, bait, technique } = catches;
  const sessionRows = await reader
    .select({ id, start, end, pauses, spotName, tackleChanges, conditions })
    .from(sessions)
    .where(IS_COMPLETED_TRIP);
  const catchRows = await reader
    .select({ sessionId, time, species, quantity, bait, technique })
    .from(catches)
    .where(IS_CONFIRMED);
  const catchesBySession = group(catchRows, (row) => row.sessionId);
  return sessionRows.map((row) => ({ ...row, catches: catchesBySession.get(row.id) ?? [] }));
}
