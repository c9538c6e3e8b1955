import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { SessionRecord, TrackPoint } from "@/api/generated";
import { createFlagColumn, createJsonColumn, createRecordColumns } from "@/database/columns";

/** Instants are in the format of `Date.toISOString`. */
export const sessions = sqliteTable(
  "sessions",
  {
    ...createRecordColumns(),
    status: text().$type<SessionRecord["status"]>().notNull(),
    plannedStart: text(),
    plannedEnd: text(),
    start: text(),
    end: text(),
    utcOffsetMinutes: integer().notNull(),
    pauses: createJsonColumn<SessionRecord["pauses"]>().notNull().default([]),
    spotId: text(),
    spotName: text().notNull().default(""),
    areaId: text(),
    lat: real(),
    lon: real(),
    mode: text().$type<SessionRecord["mode"]>().notNull().default("foot"),
    tackleChanges: createJsonColumn<SessionRecord["tackleChanges"]>().notNull().default([]),
    conditions: createJsonColumn<SessionRecord["conditions"]>().notNull().default([]),
    isImplicit: createFlagColumn(),
    notes: text().notNull().default(""),
    shareLevel: text().$type<SessionRecord["shareLevel"]>().notNull().default("private"),
    hideLocation: createFlagColumn(),
  },
  (table) => [
    index("sessions_by_start").on(table.start),
    index("sessions_by_status").on(table.status, table.start),
    index("sessions_by_spot").on(table.spotId, table.start),
  ],
);

export const trackChunks = sqliteTable(
  "track_chunks",
  {
    ...createRecordColumns(),
    sessionId: text().notNull(),
    points: createJsonColumn<TrackPoint[]>().notNull(),
  },
  (table) => [index("track_chunks_by_session").on(table.sessionId)],
);

/** The points that are not yet in a chunk. This table is not synced. */
export const bufferedTrackPoints = sqliteTable(
  "buffered_track_points",
  {
    sessionId: text().notNull(),
    t: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.t] })],
);
