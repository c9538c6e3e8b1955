import { writeDatabase } from "@/database/accountStorage";
import { createRecord } from "@/sync/records";
import type { NewRow } from "@/sync/syncedTables";
import { BASS } from "@/test/regulations/factories";
import { createCatch, SESSION_VALUES } from "@/test/sync/factories";

export const MACKEREL = "scomber-scombrus";

/** Stores a trip from 06:00 to 09:00 UTC on 16 May 2026. A catch is a bass by default. */
export function storeTrip(
  values: Partial<NewRow<"sessions">> = {},
  catchValues: Partial<NewRow<"catches">>[] = [],
) {
  return writeDatabase(async (transaction) => {
    const session = await createRecord(transaction, "sessions", { ...SESSION_VALUES, ...values });
    const catches = [];
    for (const entry of catchValues) {
      catches.push(
        await createCatch(transaction, { species: BASS, ...entry, sessionId: session.id }),
      );
    }
    return { ...session, catches };
  });
}
