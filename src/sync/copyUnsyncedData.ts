import type { Database, Reader, Transaction } from "@/database/Database";
import { bufferedTrackPoints } from "@/sessions/tables";
import { type PhotoStore, selectUnsentPhotos } from "@/sync/PhotoStore";
import { deleteRows, findRow, insertRows } from "@/sync/rows";
import { conflicts, outbox } from "@/sync/tables";

export interface AccountStorage {
  database: Database;
  photos: PhotoStore;
}

async function copyOutbox(source: Reader, target: Transaction): Promise<void> {
  for (const change of await source.select().from(outbox).orderBy(outbox.sequence)) {
    // Versions count per account, and the server renumbered the records that it moved.
    const copy = { ...change, sequence: undefined, baseVersion: 0 };
    await target.insert(outbox).values(copy).onConflictDoNothing();
    const row = await findRow(source, change.table, change.recordId);
    await deleteRows(target, change.table, [change.recordId]);
    if (row) await insertRows(target, change.table, [{ ...row, version: 0 }]);
  }
}

/**
 * Copies what only the phone has after the server has merged the source account into the target.
 * The other records arrive with the next pull. It can be repeated after an interruption.
 */
export async function copyUnsyncedData(
  source: AccountStorage,
  target: AccountStorage,
): Promise<void> {
  for (const { photoId } of await source.database.read(selectUnsentPhotos)) {
    const content = await source.photos.readPhoto(photoId);
    if (content) await target.photos.writePhoto(photoId, content);
  }
  await source.database.read((reader) =>
    target.database.write(async (transaction) => {
      await copyOutbox(reader, transaction);
      for (const table of [bufferedTrackPoints, conflicts]) {
        for (const row of await reader.select().from(table)) {
          await transaction.insert(table).values(row).onConflictDoNothing();
        }
      }
    }),
  );
}
