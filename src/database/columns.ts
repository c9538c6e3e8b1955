import { integer, text } from "drizzle-orm/sqlite-core";

/** The columns of every synced table. `version` is 0 until the server has stored the record. */
export const createRecordColumns = () => ({
  id: text().primaryKey(),
  version: integer().notNull().default(0),
});

export const createFlagColumn = (defaultValue = false) =>
  integer({ mode: "boolean" }).notNull().default(defaultValue);

export const createJsonColumn = <Value>() => text({ mode: "json" }).$type<Value>();
