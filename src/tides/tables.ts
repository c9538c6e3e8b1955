import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { HeightMarkerRecord } from "@/api/generated";
import { createFlagColumn, createRecordColumns } from "@/database/columns";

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
