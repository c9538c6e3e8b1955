import type { Error as ErrorBody, SyncTable } from "@/api/generated";
import { writeDatabase } from "@/database/accountStorage";
import type { Reader } from "@/database/Database";
import { updateRecord } from "@/sync/records";
import { findRow } from "@/sync/rows";
import { dismissConflicts, selectSyncIssues } from "@/sync/syncState";
import type { FieldValues } from "@/sync/tables";

export interface SyncIssue {
  kind: "conflict" | "deleted" | "rejected" | "photo";
  table: SyncTable;
  recordId: string;
  /** The record on this phone, unless it was deleted. */
  row: FieldValues | undefined;
  /** The values that lost a conflict or were rejected. */
  values: FieldValues;
  rejection: ErrorBody | null;
}

/** One issue of each kind for a record, since an action resolves all issues of that kind. */
export async function selectIssues(reader: Reader, recordId?: string): Promise<SyncIssue[]> {
  const { conflicts, rejectedChanges, rejectedPhotos } = await selectSyncIssues(reader, recordId);
  const entries: Omit<SyncIssue, "row">[] = [
    ...conflicts.map(({ table, recordId, losingValues, isRecordDeleted }) => ({
      kind: isRecordDeleted ? ("deleted" as const) : ("conflict" as const),
      table,
      recordId,
      values: losingValues,
      rejection: null,
    })),
    ...rejectedChanges.map((change) => ({ ...change, kind: "rejected" as const })),
    ...rejectedPhotos.map((photo) => ({
      ...photo,
      kind: "photo" as const,
      table: "catches" as const,
      values: {},
    })),
  ];
  const issues = new Map<string, SyncIssue>();
  for (const entry of entries) {
    const row = await findRow(reader, entry.table, entry.recordId);
    const kind = entry.kind === "conflict" && !row ? "deleted" : entry.kind;
    const key = kind + entry.recordId;
    issues.set(key, {
      ...entry,
      kind,
      row,
      values: { ...issues.get(key)?.values, ...entry.values },
    });
  }
  return [...issues.values()];
}

export function restoreLosingValues({ table, recordId, values }: SyncIssue): Promise<void> {
  return writeDatabase(async (transaction) => {
    // These two tables have no updates, and so no conflicts.
    if (table !== "trackChunks" && table !== "savedSpots") {
      const photoValues = "photoId" in values && { isPhotoUploaded: false };
      const restoredValues: FieldValues = { ...values, ...photoValues };
      await updateRecord(transaction, table, recordId, restoredValues);
    }
    await dismissConflicts(transaction, recordId);
  });
}
