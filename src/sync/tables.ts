import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ChangeRequest, Error as ErrorBody, SyncTable } from "@/api/generated";
import { createFlagColumn, createJsonColumn } from "@/database/columns";

export type FieldValues = Record<string, unknown>;

/** Changes that the server has not applied. One with a `rejection` is not sent again. */
export const outbox = sqliteTable(
  "outbox",
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    table: text().$type<SyncTable>().notNull(),
    recordId: text().notNull(),
    operation: text().$type<ChangeRequest["operation"]>().notNull(),
    values: createJsonColumn<FieldValues>().notNull(),
    baseVersion: integer().notNull(),
    clock: integer().notNull(),
    rejection: createJsonColumn<ErrorBody>(),
  },
  (table) => [
    index("outbox_by_record").on(table.recordId, table.rejection),
    index("outbox_by_rejection").on(table.rejection),
  ],
);

export const conflicts = sqliteTable(
  "conflicts",
  {
    /** The id of the change that met the conflict. */
    id: text().primaryKey(),
    table: text().$type<SyncTable>().notNull(),
    recordId: text().notNull(),
    losingValues: createJsonColumn<FieldValues>().notNull(),
    isRecordDeleted: createFlagColumn(),
  },
  (table) => [index("conflicts_by_record").on(table.recordId)],
);

/** The photo files on this phone. */
export const photoFiles = sqliteTable("photo_files", {
  id: text().primaryKey(),
  storedAt: integer().notNull(),
  rejection: createJsonColumn<ErrorBody>(),
});

/** Has one row. */
export const replica = sqliteTable("replica", {
  deviceId: text().primaryKey(),
  cursor: integer().notNull().default(0),
  clock: integer().notNull().default(0),
});
