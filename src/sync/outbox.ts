import { group } from "d3-array";
import { inArray, isNull } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/Database";
import { outbox, replica } from "@/sync/tables";

export type OutboxEntry = typeof outbox.$inferSelect;
type NewChange = Pick<OutboxEntry, "table" | "recordId" | "operation" | "values" | "baseVersion">;

const CLOCK_TICKS_PER_MS = 1000;

export async function getReplica(transaction: Transaction): Promise<typeof replica.$inferSelect> {
  const [existingRow] = await transaction.select().from(replica);
  if (existingRow) return existingRow;
  const deviceId = transaction.createUuid();
  const [row] = await transaction.insert(replica).values({ deviceId }).returning();
  return row;
}

/**
 * Reserves `tickCount` consecutive hybrid logical clock values and returns the first: the wall
 * clock, but later than every value seen so far.
 */
async function advanceClock(transaction: Transaction, tickCount: number): Promise<number> {
  const previousClock = (await getReplica(transaction)).clock;
  const clock = Math.max(previousClock + 1, Math.floor(transaction.getTime()) * CLOCK_TICKS_PER_MS);
  await transaction.update(replica).set({ clock: clock + tickCount - 1 });
  return clock;
}

/** Appends `changes`, which is not empty. A retry passes its original clock as `firstClock`. */
export async function enqueueChanges(
  transaction: Transaction,
  changes: NewChange[],
  firstClock?: number,
): Promise<void> {
  const clock = firstClock ?? (await advanceClock(transaction, changes.length));
  const entries = changes.map((change, index) => ({
    ...change,
    id: transaction.createUuid(),
    clock: clock + index,
  }));
  await transaction.insert(outbox).values(entries);
}

export function enqueueChange(
  transaction: Transaction,
  { clock, ...change }: NewChange & { clock?: number },
): Promise<void> {
  return enqueueChanges(transaction, [change], clock);
}

export function selectChanges(reader: Reader, recordIds: string[]): Promise<OutboxEntry[]> {
  return reader
    .select()
    .from(outbox)
    .where(inArray(outbox.recordId, recordIds))
    .orderBy(outbox.sequence);
}

export function selectPendingChanges(reader: Reader, limit: number): Promise<OutboxEntry[]> {
  return reader
    .select()
    .from(outbox)
    .where(isNull(outbox.rejection))
    .orderBy(outbox.sequence)
    .limit(limit);
}

export async function selectSyncProgress(reader: Reader) {
  const [row] = await reader.select().from(replica);
  const pendingChanges = await selectPendingChanges(reader, 1);
  return { cursor: row?.cursor ?? 0, hasPendingChanges: pendingChanges.length > 0 };
}

export function getChangedFields(changes: OutboxEntry[]): Set<string> {
  return new Set(changes.flatMap((change) => Object.keys(change.values)));
}

export function groupByRecord(changes: OutboxEntry[]): Map<string, OutboxEntry[]> {
  return group(changes, (change) => change.recordId);
}
