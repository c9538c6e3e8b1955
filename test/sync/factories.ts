import type { SyncResponse } from "@/api/generated";
import type { Transaction } from "@/database/Database";
import { createRecord } from "@/sync/records";
import type { NewRow } from "@/sync/syncedTables";

export const SESSION_VALUES = {
  status: "completed",
  start: "2026-05-16T06:00:00.000Z",
  end: "2026-05-16T09:00:00.000Z",
  utcOffsetMinutes: 60,
} as const;
export const CATCH_VALUES = { time: "2026-05-16T07:10:00.000Z", utcOffsetMinutes: 60 };
export const MARK_VALUES = { name: "Gully", lat: 50.778, lon: -1.088 };

/** Also creates a session, unless `values` names one. */
export async function createCatch(
  transaction: Transaction,
  values: Partial<NewRow<"catches">> = {},
) {
  const sessionId =
    values.sessionId ?? (await createRecord(transaction, "sessions", SESSION_VALUES)).id;
  return createRecord(transaction, "catches", { ...CATCH_VALUES, ...values, sessionId });
}

export function buildSyncResponse(values: Partial<SyncResponse> = {}): SyncResponse {
  return {
    results: [],
    records: {
      sessions: [],
      trackChunks: [],
      catches: [],
      marks: [],
      savedSpots: [],
      heightMarkers: [],
    },
    deletions: [],
    cursor: 0,
    hasMore: false,
    clock: 0,
    ...values,
  };
}
