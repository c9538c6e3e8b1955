import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { RecordedConditions } from "@/api/generated";
import { createFlagColumn, createJsonColumn, createRecordColumns } from "@/database/columns";

export const catches = sqliteTable(
  "catches",
  {
    ...createRecordColumns(),
    sessionId: text().notNull(),
    isDraft: createFlagColumn(),
    species: text(),
    confidence: real(),
    quantity: integer().notNull().default(1),
    lengthCm: real(),
    weightKg: real(),
    bait: text(),
    technique: text(),
    released: createFlagColumn(),
    /** In the format of `Date.toISOString`. */
    time: text().notNull(),
    utcOffsetMinutes: integer().notNull(),
    lat: real(),
    lon: real(),
    areaId: text(),
    /** Null while the conditions are pending. */
    conditions: createJsonColumn<RecordedConditions>(),
    notes: text().notNull().default(""),
    photoId: text(),
    isPhotoUploaded: createFlagColumn(),
  },
  (table) => [
    index("catches_by_time").on(table.time),
    index("drafts_by_time")
      .on(table.time)
      .where(sql`is_draft = 1`),
    index("catches_by_session").on(table.sessionId, table.time),
    index("catches_by_species").on(table.species, table.time),
    index("catches_by_length").on(table.lengthCm),
    index("catches_by_photo").on(table.photoId),
    index("catches_by_upload").on(table.isPhotoUploaded, table.photoId),
  ],
);
