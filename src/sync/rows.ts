/** Access to any synced table by name. These functions do not write the outbox. */
import { eq, inArray } from "drizzle-orm";

import type { SyncTable } from "@/api/generated";
import type { Reader, Transaction } from "@/database/Database";
import { SYNCED_TABLES } from "@/sync/syncedTables";
import type { FieldValues } from "@/sync/tables";

export type AnyRow = FieldValues & { id: string; version: number };
type AnyTable = (typeof SYNCED_TABLES)[SyncTable];

export function selectRows(reader: Reader, table: SyncTable, ids: string[]): Promise<AnyRow[]> {
  const source = SYNCED_TABLES[table];
  return reader.select().from(source).where(inArray(source.id, ids));
}

export async function findRow(
  reader: Reader,
  table: SyncTable,
  id: string,
): Promise<AnyRow | undefined> {
  const [row] = await selectRows(reader, table, [id]);
  return row;
}

export async function insertRows(transaction: Transaction, table: SyncTable, rows: FieldValues[]) {
  if (rows.length === 0) return;
  await transaction.insert(SYNCED_TABLES[table]).values(rows as AnyTable["$inferInsert"][]);
}

export async function updateRow(
  transaction: Transaction,
  table: SyncTable,
  id: string,
  values: FieldValues,
) {
  const target = SYNCED_TABLES[table];
  await transaction.update(target).set(values).where(eq(target.id, id));
}

export async function deleteRows(transaction: Transaction, table: SyncTable, ids: string[]) {
  if (ids.length === 0) return;
  const target = SYNCED_TABLES[table];
  await transaction.delete(target).where(inArray(target.id, ids));
}

export function pickValues(row: FieldValues, names: Iterable<string>): FieldValues {
  return Object.fromEntries([...names].map((name) => [name, row[name]]));
}
