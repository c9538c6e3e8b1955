import { readDatabase, writeDatabase } from "@/database/accountStorage";
import { createRecord } from "@/sync/records";
import { countUnsyncedRecords } from "@/sync/syncState";
import { MARK_VALUES } from "@/test/sync/factories";

export async function createUnsyncedMark(): Promise<void> {
  await writeDatabase((transaction) => createRecord(transaction, "marks", MARK_VALUES));
}

export function readUnsyncedRecordCount(): Promise<number> {
  return readDatabase(countUnsyncedRecords);
}
