import { and, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { catches } from "@/catches/tables";
import type { Reader, Transaction } from "@/database/Database";
import { bufferedTrackPoints } from "@/sessions/tables";
import { selectUnsentPhotos } from "@/sync/PhotoStore";
import { conflicts, outbox, photoFiles } from "@/sync/tables";

export type SyncState = "local" | "synced" | "conflict" | "rejected";

function hasRow(table: SQLiteTable, ...conditions: SQL[]): SQL {
  return sql`exists (select 1 from ${table} where ${and(...conditions)})`;
}

/** A column for a select list, such as `{ syncState: buildSyncStateColumn(marks.id) }`. */
export function buildSyncStateColumn(idColumn: SQLiteColumn): SQL<SyncState> {
  const isOwnChange = eq(outbox.recordId, idColumn);
  return sql<SyncState>`case
    when ${hasRow(conflicts, eq(conflicts.recordId, idColumn))} then 'conflict'
    when ${hasRow(outbox, isOwnChange, isNull(outbox.rejection))} then 'local'
    when ${hasRow(outbox, isOwnChange)} then 'rejected'
    else 'synced' end`;
}

/** A catch is not backed up until its photo is. */
export function buildCatchSyncStateColumn(): SQL<SyncState> {
  const isUnsentPhoto = [eq(photoFiles.id, catches.photoId), eq(catches.isPhotoUploaded, false)];
  return sql<SyncState>`coalesce(nullif(${buildSyncStateColumn(catches.id)}, 'synced'), case
    when ${hasRow(photoFiles, ...isUnsentPhoto, isNotNull(photoFiles.rejection))} then 'rejected'
    when ${hasRow(photoFiles, ...isUnsentPhoto)} then 'local'
    else 'synced' end)`;
}

/** The conflicts, rejected changes and rejected photos of one record, or of all records. */
export async function selectSyncIssues(reader: Reader, recordId?: string) {
  const matchRecord = (column: SQLiteColumn) => (recordId ? eq(column, recordId) : undefined);
  return {
    conflicts: await reader.select().from(conflicts).where(matchRecord(conflicts.recordId)),
    rejectedChanges: await reader
      .select()
      .from(outbox)
      .where(and(isNotNull(outbox.rejection), matchRecord(outbox.recordId))),
    rejectedPhotos: await reader
      .select({ recordId: catches.id, rejection: photoFiles.rejection })
      .from(photoFiles)
      .innerJoin(catches, eq(catches.photoId, photoFiles.id))
      .where(and(isNotNull(photoFiles.rejection), matchRecord(catches.id))),
  };
}

export async function dismissConflicts(transaction: Transaction, recordId: string): Promise<void> {
  await transaction.delete(conflicts).where(eq(conflicts.recordId, recordId));
}

/** Counts the records with data that is only on this phone. A track counts as its session. */
export async function countUnsyncedRecords(reader: Reader): Promise<number> {
  const changedId = sql<string>`case ${outbox.table}
    when 'trackChunks' then ${outbox.values} ->> 'sessionId' else ${outbox.recordId} end`;
  const changes = await reader.selectDistinct({ id: changedId }).from(outbox);
  const tracks = await reader
    .selectDistinct({ id: bufferedTrackPoints.sessionId })
    .from(bufferedTrackPoints);
  const photos = await selectUnsentPhotos(reader);
  const recordIds = [...changes, ...tracks].map((row) => row.id);
  return new Set([...recordIds, ...photos.map((photo) => photo.catchId)]).size;
}
