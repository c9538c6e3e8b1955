import { group } from "d3-array";
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  max,
  or,
  type SQL,
  sql,
} from "drizzle-orm";

import { type CatchEntry, IS_CONFIRMED, selectCatchEntries } from "@/catches/queries";
import { catches } from "@/catches/tables";
import type { Reader } from "@/database/Database";
import { hasCatch, type LogbookFilter, matchCatches, matchSessions } from "@/logbook/filters";
import { sessions } from "@/sessions/tables";
import type { Row } from "@/sync/syncedTables";
import { buildSyncStateColumn, type SyncState } from "@/sync/syncState";

export type Trip = Row<"sessions"> & {
  /** The most urgent state of the session and its catches. */
  syncState: SyncState;
  /** Oldest first, with drafts. */
  catches: CatchEntry[];
};

const SYNC_STATES_BY_URGENCY = ["rejected", "conflict", "local"] as const;
export const IS_COMPLETED_TRIP = and(
  eq(sessions.status, "completed"),
  eq(sessions.isImplicit, false),
);

async function selectTrips(reader: Reader, condition: SQL | undefined, order: SQL, limit: number) {
  const rows = await reader
    .select({ ...getTableColumns(sessions), syncState: buildSyncStateColumn(sessions.id) })
    .from(sessions)
    .where(condition)
    .orderBy(order)
    .limit(limit);
  const sessionIds = rows.map(({ id }) => id);
  const entries = await selectCatchEntries(reader)
    .where(inArray(catches.sessionId, sessionIds))
    .orderBy(catches.time);
  const entriesBySession = group(entries, (entry) => entry.sessionId);
  return rows.map((row): Trip => {
    const tripCatches = entriesBySession.get(row.id) ?? [];
    const states = new Set([row, ...tripCatches].map((record) => record.syncState));
    const syncState = SYNC_STATES_BY_URGENCY.find((state) => states.has(state)) ?? "synced";
    return { ...row, syncState, catches: tripCatches };
  });
}

export async function findTrip(reader: Reader, id: string): Promise<Trip | null> {
  return (await selectTrips(reader, eq(sessions.id, id), desc(sessions.start), 1)).at(0) ?? null;
}

/** A cancelled or implicit session counts only when it has a catch. */
export function matchStartedTrips(reader: Reader) {
  return or(IS_COMPLETED_TRIP, eq(sessions.status, "recording"), hasCatch(reader));
}

export function selectPastTrips(reader: Reader, filter: LogbookFilter, limit: number) {
  const condition = and(matchStartedTrips(reader), matchSessions(reader, filter));
  return selectTrips(reader, condition, desc(sessions.start), limit);
}

export function selectPlannedTrips(reader: Reader, limit: number) {
  return selectTrips(reader, eq(sessions.status, "planned"), sql`${sessions.plannedStart}`, limit);
}

export function selectCatches(reader: Reader, filter: LogbookFilter, limit: number) {
  return selectCatchEntries(reader)
    .where(matchCatches(reader, filter))
    .orderBy(desc(catches.time))
    .limit(limit);
}

export function selectDrafts(reader: Reader) {
  // The literal lets SQLite match the partial index.
  return selectCatchEntries(reader)
    .where(sql`${catches.isDraft} = 1`)
    .orderBy(desc(catches.time));
}

/** Sums the time in SQL, so that opening the logbook does not load every session. */
export async function selectTotals(reader: Reader, filter: LogbookFilter) {
  const pausedDays = sql`(select total(
    julianday(coalesce(value ->> 'end', ${sessions.end})) - julianday(value ->> 'start')
  ) from json_each(${sessions.pauses}))`;
  const fishingDays = sql`julianday(${sessions.end}) - julianday(${sessions.start}) - ${pausedDays}`;
  // julianday() is a float, so 2.5 hours can sum to 2.4999999.
  const fishingHours = sql<number>`round(24 * total(${fishingDays}), 3)`;
  const [tripTotals] = await reader
    .select({ tripCount: count(), fishingHours })
    .from(sessions)
    .where(and(IS_COMPLETED_TRIP, matchSessions(reader, filter)));
  const [catchTotals] = await reader
    .select({
      fishCount: sql<number>`total(${catches.quantity})`,
      longestCm: max(catches.lengthCm),
    })
    .from(catches)
    .where(matchCatches(reader, filter));
  return { ...tripTotals, ...catchTotals };
}

/** The longest and the heaviest catch of each species, which can be one catch. */
export async function selectPersonalBests(reader: Reader): Promise<CatchEntry[]> {
  const bestIds = [];
  for (const column of [catches.lengthCm, catches.weightKg]) {
    // With max(), SQLite takes `id` from the row that has the maximum.
    const rows = await reader
      .select({ id: catches.id, size: max(column) })
      .from(catches)
      .where(and(IS_CONFIRMED, isNotNull(column)))
      .groupBy(catches.species);
    bestIds.push(...rows.map(({ id }) => id));
  }
  return selectCatchEntries(reader)
    .where(inArray(catches.id, bestIds))
    .orderBy(desc(catches.lengthCm), desc(catches.weightKg));
}
