import { eq, inArray } from "drizzle-orm";

import type { ChangeResult, SyncResponse, SyncTable } from "@/api/generated";
import type { Transaction } from "@/database/Database";
import { bufferedTrackPoints } from "@/sessions/tables";
import { getChangedFields, groupByRecord, type OutboxEntry, selectChanges } from "@/sync/outbox";
import { convertRejectionsToConflicts, retryCorrectedChanges } from "@/sync/rejections";
import { type AnyRow, deleteRows, insertRows, pickValues, selectRows } from "@/sync/rows";
import { SYNCED_TABLES } from "@/sync/syncedTables";
import { conflicts, outbox, replica } from "@/sync/tables";

/** `results[index]` belongs to `batch[index]`. */
export async function applyResults(
  transaction: Transaction,
  batch: OutboxEntry[],
  results: Omit<ChangeResult, "changeId">[],
): Promise<void> {
  for (const [index, { id, table, recordId }] of batch.entries()) {
    const { rejection, losingValues } = results[index];
    if (rejection) await transaction.update(outbox).set({ rejection }).where(eq(outbox.id, id));
    if (losingValues) {
      await transaction.insert(conflicts).values({ id, table, recordId, losingValues });
    }
  }
  const appliedChanges = batch.filter((_, index) => !results[index].rejection);
  const appliedIds = appliedChanges.map((change) => change.id);
  if (appliedIds.length > 0) await transaction.delete(outbox).where(inArray(outbox.id, appliedIds));
  if (batch.length > 0) await retryCorrectedChanges(transaction, batch, appliedChanges);
}

/** Stores the server's rows. A field with a change in the outbox keeps its local value. */
async function storeRows(transaction: Transaction, table: SyncTable, serverRows: AnyRow[]) {
  if (serverRows.length === 0) return;
  const ids = serverRows.map((row) => row.id);
  const changesById = groupByRecord(await selectChanges(transaction, ids));
  const editedRows = await selectRows(transaction, table, [...changesById.keys()]);
  const editedRowsById = new Map(editedRows.map((row) => [row.id, row]));
  const mergedRows = serverRows.flatMap((serverRow) => {
    const changes = changesById.get(serverRow.id);
    if (!changes) return serverRow;
    const editedRow = editedRowsById.get(serverRow.id);
    // Changes without a row end with its deletion.
    return editedRow ? { ...serverRow, ...pickValues(editedRow, getChangedFields(changes)) } : [];
  });
  await deleteRows(transaction, table, ids);
  await insertRows(transaction, table, mergedRows);
}

async function applyDeletions(transaction: Transaction, table: SyncTable, ids: string[]) {
  if (ids.length === 0) return;
  await deleteRows(transaction, table, ids);
  await convertRejectionsToConflicts(transaction, ids);
  await transaction
    .update(conflicts)
    .set({ isRecordDeleted: true })
    .where(inArray(conflicts.recordId, ids));
  await transaction.delete(bufferedTrackPoints).where(inArray(bufferedTrackPoints.sessionId, ids));
}

export async function applyResponse(
  transaction: Transaction,
  batch: OutboxEntry[],
  response: SyncResponse,
): Promise<void> {
  await applyResults(transaction, batch, response.results);
  for (const table of Object.keys(SYNCED_TABLES) as SyncTable[]) {
    const rows = response.records[table].map(({ record, version }) => ({ ...record, version }));
    await storeRows(transaction, table, rows);
    const deletions = response.deletions.filter((deletion) => deletion.table === table);
    const deletedIds = deletions.map((deletion) => deletion.recordId);
    await applyDeletions(transaction, table, deletedIds);
  }
  // The server's clock is past every change that it has stored. Adopting it also ends the effect
  // of a wall clock that was once far in the future.
  await transaction.update(replica).set({ cursor: response.cursor, clock: response.clock });
}
