import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { HeightMarkerRecord, TideTable } from "@/api/generated";
import { createFlagColumn, createJsonColumn, createRecordColumns } from "@/database/columns";

export const heightMarkers = sqliteTable("height_markers", {
  ...createRecordColumns(),
  name: text().notNull(),
  heightM: real().notNull(),
  areaId: text(),
  spotId: text(),
  stationId: text().notNull(),
  datum: text().$type<HeightMarkerRecord["datum"]>().notNull(),
  marginMinutes: integer().notNull().default(30),
  isAlarmOn: createFlagColumn(),
});

export type HeightMarker = typeof heightMarkers.$inferSelect;

/** A year of `GET /tides` is about 400 kB, too large for the persisted query cache. Not synced. */
export const tideTables = sqliteTable("tide_tables", {
  id: integer().primaryKey(),
  areaId: text().notNull(),
  /** Empty for an area without a station. */
  stationId: text().notNull(),
  isDefaultStation: createFlagColumn(),
  body: createJsonColumn<TideTable>().notNull(),
});
