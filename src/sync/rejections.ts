import { and, eq, inArray, isNotNull } from "drizzle-orm";

import type { Transaction } from "@/database/Database";
import {
  enqueueChange,
  getChangedFields,
  groupByRecord,
  type OutboxEntry,
  selectChanges,
} from "@/sync/outbox";
import { deleteRecord } from "@/sync/records";
import { findRow, pickValues } from "@/sync/rows";
import { conflicts, outbox } from "@/sync/tables";

const isCreation = (change: OutboxEntry) => change.operation === "create";

function deleteRejectedChanges(transaction: Transaction, recordId: string) {
  return transaction
    .delete(outbox)
    .where(and(eq(outbox.recordId, recordId), isNotNull(outbox.rejection)))
    .returning();
}

/** Replaces a record's rejected changes with one change that has the fields' current values. */
export async function retryRejectedChanges(
  transaction: Transaction,
  recordId: string,
): Promise<void> {
  const changes = await deleteRejectedChanges(transaction, recordId);
  if (changes.length === 0) return;
  const { table } = changes[0];
  const row = await findRow(transaction, table, recordId);
  if (!row) return;
  await enqueueChange(transaction, {
    table,
    recordId,
    operation: changes.some(isCreation) ? "create" : "update",
    values: pickValues(row, getChangedFields(changes)),
    baseVersion: Math.min(...changes.map((change) => change.baseVersion)),
    clock: Math.max(...changes.map((change) => change.clock)),
  });
}

/** Returns to the server's state, which deletes a record that the server has never accepted. */
export async function discardRejectedChanges(
  transaction: Transaction,
  recordId: string,
): Promise<void> {
  const changes = await deleteRejectedChanges(transaction, recordId);
  if (changes.length === 0) return;
  const { table, baseVersion } = changes[0];
  if (changes.some(isCreation)) return deleteRecord(transaction, table, recordId);
  // The response to any change, even an empty one, has the record's current state.
  await enqueueChange(transaction, {
    table,
    recordId,
    operation: "update",
    values: {},
    baseVersion,
  });
}

/** Retries the rejected changes that a later edit or a newly stored record may have made valid. */
export async function retryCorrectedChanges(
  transaction: Transaction,
  batch: OutboxEntry[],
  appliedChanges: OutboxEntry[],
): Promise<void> {
  const rejectedIds = transaction
    .select({ recordId: outbox.recordId })
    .from(outbox)
    .where(isNotNull(outbox.rejection));
  const changes = await transaction
    .select()
    .from(outbox)
    .where(inArray(outbox.recordId, rejectedIds))
    .orderBy(outbox.sequence);
  const lastSentSequences = new Map(batch.map((change) => [change.recordId, change.sequence]));
  const createdIds = new Set<unknown>(
    appliedChanges.filter(isCreation).map(({ recordId }) => recordId),
  );
  for (const [recordId, recordChanges] of groupByRecord(changes)) {
    if (recordChanges.some((change) => !change.rejection)) continue;
    const isEditedSince = (lastSentSequences.get(recordId) ?? 0) > recordChanges[0].sequence;
    const isReferenceCreated = recordChanges.some(
      ({ values }) => createdIds.has(values.sessionId) || createdIds.has(values.spotId),
    );
    if (isEditedSince || isReferenceCreated) await retryRejectedChanges(transaction, recordId);
  }
}

/** Keeps the values of rejected changes as conflicts, when another device deleted their records. */
export async function convertRejectionsToConflicts(
  transaction: Transaction,
  deletedIds: string[],
): Promise<void> {
  const changes = await selectChanges(transaction, deletedIds);
  for (const { id, table, recordId, values } of changes.filter((change) => change.rejection)) {
    await transaction.delete(outbox).where(eq(outbox.id, id));
    await transaction
      .insert(conflicts)
      .values({ id, table, recordId, losingValues: values, isRecordDeleted: true });
  }
}
