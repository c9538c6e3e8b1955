import { millisecondsInDay } from "date-fns/constants";
import { and, between, count, desc, eq, getTableColumns, lte, max } from "drizzle-orm";

import { formatInstant, isDuringSession } from "@/catches/catchTime";
import { catches } from "@/catches/tables";
import type { Reader } from "@/database/Database";
import { sessions } from "@/sessions/tables";
import type { Row } from "@/sync/syncedTables";
import { buildCatchSyncStateColumn, type SyncState } from "@/sync/syncState";

export type CatchEntry = Row<"catches"> & { syncState: SyncState };

export const IS_CONFIRMED = eq(catches.isDraft, false);

export function selectCatchEntries(reader: Reader) {
  return reader
    .select({ ...getTableColumns(catches), syncState: buildCatchSyncStateColumn() })
    .from(catches);
}

export async function findCatch(reader: Reader, id: string): Promise<CatchEntry | null> {
  return (await selectCatchEntries(reader).where(eq(catches.id, id))).at(0) ?? null;
}

export async function findSession(reader: Reader, id: string | null) {
  const rows = id ? await reader.select().from(sessions).where(eq(sessions.id, id)) : [];
  return rows.at(0) ?? null;
}

/** The recording or completed session that covers `time`. */
export async function findSessionAt(reader: Reader, time: string) {
  for (const status of ["recording", "completed"] as const) {
    const [session] = await reader
      .select()
      .from(sessions)
      .where(
        and(eq(sessions.status, status), eq(sessions.isImplicit, false), lte(sessions.start, time)),
      )
      .orderBy(desc(sessions.start))
      .limit(1);
    if (session && isDuringSession(time, session)) return session;
  }
  return null;
}

/** Newest first, with drafts. */
export function selectSessionCatches(reader: Reader, sessionId: string): Promise<CatchEntry[]> {
  return selectCatchEntries(reader)
    .where(eq(catches.sessionId, sessionId))
    .orderBy(desc(catches.time));
}

/** Newest first. One day on each side covers the local date of `time` at any UTC offset. */
export function selectCatchesAround(reader: Reader, time: string) {
  const [first, last] = [-1, 1].map((sign) =>
    formatInstant(Date.parse(time) + sign * millisecondsInDay),
  );
  return reader
    .select()
    .from(catches)
    .where(and(IS_CONFIRMED, between(catches.time, first, last)))
    .orderBy(desc(catches.time));
}

export async function selectCatchCounts(reader: Reader): Promise<Record<string, number>> {
  const rows = await reader
    .select({ species: catches.species, catchCount: count() })
    .from(catches)
    .where(IS_CONFIRMED)
    .groupBy(catches.species);
  return Object.fromEntries(rows.map(({ species, catchCount }) => [species, catchCount]));
}

/** True for the longest or heaviest of two or more catches of its species. */
export async function isPersonalBest(reader: Reader, record: Row<"catches">): Promise<boolean> {
  const [best] = await reader
    .select({
      lengthCm: max(catches.lengthCm),
      weightKg: max(catches.weightKg),
      catchCount: count(),
    })
    .from(catches)
    .where(and(IS_CONFIRMED, eq(catches.species, record.species ?? "")));
  const isLargest = (name: "lengthCm" | "weightKg") => !!best[name] && best[name] === record[name];
  return best.catchCount > 1 && (isLargest("lengthCm") || isLargest("weightKg"));
}
