import { and, eq, exists, inArray, isNotNull, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { IS_CONFIRMED } from "@/catches/queries";
import { catches } from "@/catches/tables";
import type { Reader } from "@/database/Database";
import { sessions } from "@/sessions/tables";

export const FILTER_NAMES = ["species", "spot", "year"] as const;
export type FilterName = (typeof FILTER_NAMES)[number];
/** `species` is an id, `spot` a session's `spotName`, and `year` has four digits. */
export type LogbookFilter = Partial<Record<FilterName, string>>;

function getLocalYear(time: SQLiteColumn, utcOffsetMinutes: SQLiteColumn): SQL<string> {
  return sql`strftime('%Y', ${time}, ${utcOffsetMinutes} || ' minutes')`;
}

const SESSION_YEAR = getLocalYear(sessions.start, sessions.utcOffsetMinutes);

export function matchCatches(reader: Reader, { species, spot, year }: LogbookFilter) {
  const spotSessionIds = reader
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.spotName, spot ?? ""));
  return and(
    IS_CONFIRMED,
    species ? eq(catches.species, species) : undefined,
    spot ? inArray(catches.sessionId, spotSessionIds) : undefined,
    year ? eq(getLocalYear(catches.time, catches.utcOffsetMinutes), year) : undefined,
  );
}

export function hasCatch(reader: Reader, species?: string): SQL {
  return exists(
    reader
      .select({ id: catches.id })
      .from(catches)
      .where(and(eq(catches.sessionId, sessions.id), matchCatches(reader, { species }))),
  );
}

export function matchSessions(reader: Reader, { species, spot, year }: LogbookFilter) {
  return and(
    species ? hasCatch(reader, species) : undefined,
    spot ? eq(sessions.spotName, spot) : undefined,
    year ? eq(SESSION_YEAR, year) : undefined,
  );
}

/** The values that occur in the logbook, in no particular order. */
export async function selectFilterValues(reader: Reader, name: FilterName): Promise<string[]> {
  const queries = {
    species: reader.selectDistinct({ value: catches.species }).from(catches).where(IS_CONFIRMED),
    spot: reader
      .selectDistinct({ value: sessions.spotName })
      .from(sessions)
      .where(isNotNull(sessions.start)),
    year: reader.selectDistinct({ value: SESSION_YEAR }).from(sessions),
  };
  return (await queries[name]).flatMap(({ value }) => value || []);
}
