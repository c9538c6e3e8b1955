import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { NameParts, Seabed, SpotType } from "@/api/generated";
import { createFlagColumn, createJsonColumn, createRecordColumns } from "@/database/columns";

/** The user's own spots. The server sets the area, the region, the bearing and the arc. */
export const marks = sqliteTable("marks", {
  ...createRecordColumns(),
  name: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  isPrivate: createFlagColumn(true),
  depthM: real(),
  seabed: text().$type<Seabed>(),
  areaId: text(),
  regionCode: text().notNull().default(""),
  seawardBearingDeg: integer(),
  exposureArcDeg: integer(),
});

/** Saved catalogue spots. The columns after `spotId` are copies for offline use. */
export const savedSpots = sqliteTable("saved_spots", {
  ...createRecordColumns(),
  spotId: text().notNull(),
  name: text().notNull(),
  nameParts: createJsonColumn<NameParts>(),
  lat: real().notNull(),
  lon: real().notNull(),
  type: text().$type<SpotType>().notNull(),
  areaId: text(),
});
