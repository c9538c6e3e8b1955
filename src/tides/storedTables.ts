/** Downloads a year of tides for an area and station, and keeps it in SQLite. */
import { and, desc, eq, ne, notExists, notInArray, or } from "drizzle-orm";

import { accountState } from "@/account/accountState";
import { getTides, type TideTable } from "@/api/generated";
import { readDatabase, writeDatabase } from "@/database/accountStorage";
import type { Transaction } from "@/database/Database";
import { getLocalDate } from "@/i18n/localTime";
import { getServices } from "@/services/services";
import { heightMarkers, tideTables } from "@/tides/tables";

const DAY_COUNT = 366;
export const AWAY_TABLE_LIMIT = 10;
// The table starts early enough for yesterday's curve in every time zone.
const LOOKBACK_MINUTES = 36 * 60;

function matchStation(areaId: string, stationId: string | undefined) {
  return and(
    eq(tideTables.areaId, areaId),
    stationId ? eq(tideTables.stationId, stationId) : eq(tideTables.isDefaultStation, true),
  );
}

/** The first date of a table that is downloaded now. It advances once a month. */
export function getFirstTableDate(): string {
  return `${getLocalDate(getServices().clock.getTime(), -LOOKBACK_MINUTES).slice(0, 7)}-01`;
}

/** An undefined `stationId` means the area's default station. */
export async function findStoredTable(
  areaId: string,
  stationId?: string,
): Promise<TideTable | null> {
  const rows = await readDatabase((reader) =>
    reader.select().from(tideTables).where(matchStation(areaId, stationId)),
  );
  return rows.at(0)?.body ?? null;
}

export async function downloadTable(areaId: string, stationId?: string): Promise<TideTable> {
  const query = { areaId, stationId, from: getFirstTableDate(), days: DAY_COUNT };
  const { data: body } = await getTides({ query });
  await writeDatabase(async (transaction) => {
    const isSameTable = or(matchStation(areaId, stationId), matchStation(areaId, body.station?.id));
    await transaction.delete(tideTables).where(isSameTable);
    await transaction.insert(tideTables).values({
      areaId,
      stationId: body.station?.id ?? "",
      isDefaultStation: body.station?.isDefault ?? true,
      body,
    });
    await evictAwayTables(transaction);
  });
  return body;
}

/** Keeps the tables of the home area and of markers, and the newest `AWAY_TABLE_LIMIT` others. */
async function evictAwayTables(transaction: Transaction): Promise<void> {
  const tableMarkers = transaction
    .select()
    .from(heightMarkers)
    .where(
      and(
        eq(heightMarkers.areaId, tideTables.areaId),
        eq(heightMarkers.stationId, tideTables.stationId),
      ),
    );
  const isEvictable = and(
    ne(tideTables.areaId, accountState.homeArea?.id ?? ""),
    notExists(tableMarkers),
  );
  const newestIds = transaction
    .select({ id: tideTables.id })
    .from(tideTables)
    .where(isEvictable)
    .orderBy(desc(tideTables.id))
    .limit(AWAY_TABLE_LIMIT);
  await transaction
    .delete(tideTables)
    .where(and(isEvictable, notInArray(tideTables.id, newestIds)));
}
