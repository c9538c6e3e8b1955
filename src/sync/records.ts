/** Every edit of a synced table goes through these actions, which also write the outbox. */
import { index } from "d3-array";
import { and, eq, notExists } from "drizzle-orm";

import type { SyncTable } from "@/api/generated";
import { catches } from "@/catches/tables";
import type { Transaction } from "@/database/Database";
import { bufferedTrackPoints, sessions, trackChunks } from "@/sessions/tables";
import { enqueueChange, enqueueChanges, selectChanges } from "@/sync/outbox";
import {
  type AnyRow,
  deleteRows,
  findRow,
  insertRows,
  pickValues,
  selectRows,
  updateRow,
} from "@/sync/rows";
import { FIELD_GROUPS, type NewRow, type Row } from "@/sync/syncedTables";
import type { FieldValues } from "@/sync/tables";
import { heightMarkers } from "@/tides/tables";

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 200;

/** Inserts `rows`, and enqueues each with the defaults that SQLite filled in. */
async function insertRecords(transaction: Transaction, table: SyncTable, rows: AnyRow[]) {
  await insertRows(transaction, table, rows);
  const ids = rows.map(({ id }) => id);
  const rowsById = index(await selectRows(transaction, table, ids), ({ id }) => id);
  const storedRows = ids.flatMap((id) => rowsById.get(id) ?? []);
  const changes = storedRows.map(({ id, version, ...values }) => ({
    table,
    recordId: id,
    operation: "create" as const,
    values,
    baseVersion: version,
  }));
  await enqueueChanges(transaction, changes);
  return storedRows;
}

export async function createRecord<Table extends SyncTable>(
  transaction: Transaction,
  table: Table,
  newRow: NewRow<Table>,
  recordId = transaction.createUuid(),
): Promise<Row<Table>> {
  const [row] = await insertRecords(transaction, table, [{ ...newRow, id: recordId, version: 0 }]);
  return row as Row<Table>;
}

/** As `createRecord` for each of `newRows` in order, with five statements per batch of rows. */
export async function createRecords<Table extends SyncTable>(
  transaction: Transaction,
  table: Table,
  newRows: NewRow<Table>[],
): Promise<void> {
  const rows = newRows.map((newRow) => ({ ...newRow, id: transaction.createUuid(), version: 0 }));
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await insertRecords(transaction, table, rows.slice(offset, offset + INSERT_BATCH_SIZE));
  }
}

/** Records only the values that differ from the stored ones. Throws when the record is gone. */
export async function updateRecord<Table extends Exclude<SyncTable, "trackChunks" | "savedSpots">>(
  transaction: Transaction,
  table: Table,
  id: string,
  newValues: Partial<NewRow<Table>>,
): Promise<void> {
  const row = await findRow(transaction, table, id);
  if (!row) throw new Error(`table=${table} has no record with id=${id}.`);
  const changedValues: FieldValues = Object.fromEntries(
    Object.entries(newValues).filter(
      ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(row[name]),
    ),
  );
  const groups: string[][] = FIELD_GROUPS[table];
  const names = Object.keys(changedValues).flatMap(
    (name) => groups.find((group) => group.includes(name)) ?? name,
  );
  if (names.length === 0) return;
  await updateRow(transaction, table, id, changedValues);
  // A pull does not show another device's value for a field with an unsent edit. The user has not
  // seen that value, so the new edit keeps the earlier base version and can still conflict.
  const earlierVersions = (await selectChanges(transaction, [id]))
    .filter((change) => names.some((name) => name in change.values))
    .map((change) => change.baseVersion);
  await enqueueChange(transaction, {
    table,
    recordId: id,
    operation: "update",
    values: pickValues({ ...row, ...changedValues }, names),
    baseVersion: Math.min(row.version, ...earlierVersions),
  });
}

/**
 * Deleting a session deletes its catches and its track. Deleting the last catch of an implicit
 * session deletes the session. Deleting a mark keeps its sessions, with their `spotName`.
 */
export async function deleteRecord(
  transaction: Transaction,
  table: SyncTable,
  id: string,
): Promise<void> {
  if (table === "sessions") await deleteSessionContent(transaction, id);
  if (table === "marks") await detachMark(transaction, id);
  const row = await deleteSingleRecord(transaction, table, id);
  if (table === "catches" && row) await deleteEmptySession(transaction, String(row.sessionId));
}

async function deleteSingleRecord(transaction: Transaction, table: SyncTable, id: string) {
  const row = await findRow(transaction, table, id);
  if (!row) return undefined;
  const earlierChanges = await selectChanges(transaction, [id]);
  await deleteRows(transaction, table, [id]);
  await enqueueChange(transaction, {
    table,
    recordId: id,
    operation: "delete",
    values: {},
    baseVersion: Math.min(row.version, ...earlierChanges.map((change) => change.baseVersion)),
  });
  return row;
}

async function deleteSessionContent(transaction: Transaction, sessionId: string): Promise<void> {
  const sessionCatches = await transaction
    .select({ id: catches.id })
    .from(catches)
    .where(eq(catches.sessionId, sessionId));
  for (const { id } of sessionCatches) await deleteSingleRecord(transaction, "catches", id);
  // The server deletes the chunks with their session.
  await transaction.delete(trackChunks).where(eq(trackChunks.sessionId, sessionId));
  await transaction.delete(bufferedTrackPoints).where(eq(bufferedTrackPoints.sessionId, sessionId));
}

/** The server makes the same updates when it deletes the mark. */
async function detachMark(transaction: Transaction, markId: string): Promise<void> {
  for (const table of [sessions, heightMarkers]) {
    await transaction.update(table).set({ spotId: null }).where(eq(table.spotId, markId));
  }
}

async function deleteEmptySession(transaction: Transaction, sessionId: string): Promise<void> {
  const sessionCatches = transaction.select().from(catches).where(eq(catches.sessionId, sessionId));
  const [session] = await transaction
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(eq(sessions.id, sessionId), eq(sessions.isImplicit, true), notExists(sessionCatches)),
    );
  if (session) await deleteSingleRecord(transaction, "sessions", session.id);
}
