import type { RecordsByTable, SyncTable } from "@/api/generated";
import { catches } from "@/catches/tables";
import { sessions, trackChunks } from "@/sessions/tables";
import { marks, savedSpots } from "@/spots/tables";
import { heightMarkers } from "@/tides/tables";

const TABLES = { sessions, trackChunks, catches, marks, savedSpots, heightMarkers };

export type Row<Table extends SyncTable> = (typeof TABLES)[Table]["$inferSelect"];
export type NewRow<Table extends SyncTable> = Omit<
  (typeof TABLES)[Table]["$inferInsert"],
  "id" | "version"
>;

type ServerRow<Table extends SyncTable> = RecordsByTable[Table][number]["record"] & {
  version: number;
};

/** Compiles only while each table's row has the same fields and types as the server's record. */
export const SYNCED_TABLES = TABLES satisfies {
  [Table in SyncTable]: ServerRow<Table> extends Row<Table>
    ? { $inferSelect: ServerRow<Table> }
    : never;
};

/** Fields that the server merges as one value, so a change has all of them or none. */
export const FIELD_GROUPS: { [Table in SyncTable]: (keyof Row<Table> & string)[][] } = {
  sessions: [
    ["start", "end", "status"],
    ["plannedStart", "plannedEnd"],
    ["lat", "lon"],
    ["spotId", "spotName"],
  ],
  trackChunks: [],
  catches: [["lat", "lon"]],
  marks: [["lat", "lon"]],
  savedSpots: [],
  heightMarkers: [["heightM", "stationId", "datum"]],
};
