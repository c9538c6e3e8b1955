import { group } from "d3-array";
import { and, eq } from "drizzle-orm";
import { getLocales } from "expo-localization";

import { IS_CONFIRMED } from "@/catches/queries";
import { catches } from "@/catches/tables";
import { readDatabase } from "@/database/accountStorage";
import type { Reader } from "@/database/Database";
import { languageState } from "@/i18n/language";
import { buildCsv, type ExportedTrip } from "@/logbook/csvExport";
import { buildGpx, type TrackedTrip } from "@/logbook/gpxExport";
import { getTripDate } from "@/logbook/listItems";
import { matchStartedTrips } from "@/logbook/queries";
import { getServices } from "@/services/services";
import { sessions } from "@/sessions/tables";
import { GPX_MIME_TYPE } from "@/spots/gpxWriter";
import { selectTrack } from "@/sync/tracks";

export type ExportFormat = keyof typeof MIME_TYPES;

const MIME_TYPES = { csv: "text/csv", gpx: GPX_MIME_TYPE };

async function selectExportedTrips(reader: Reader, sessionId?: string): Promise<ExportedTrip[]> {
  const sessionRows = await reader
    .select()
    .from(sessions)
    .where(sessionId ? eq(sessions.id, sessionId) : matchStartedTrips(reader))
    .orderBy(sessions.start);
  const catchRows = await reader
    .select()
    .from(catches)
    .where(and(IS_CONFIRMED, sessionId ? eq(catches.sessionId, sessionId) : undefined))
    .orderBy(catches.time);
  const catchesBySession = group(catchRows, (record) => record.sessionId);
  return sessionRows.map((session) => ({
    session,
    catches: catchesBySession.get(session.id) ?? [],
  }));
}

async function addTracks(trips: ExportedTrip[]): Promise<TrackedTrip[]> {
  const trackedTrips = [];
  for (const trip of trips) {
    const track = await readDatabase((reader) => selectTrack(reader, trip.session.id));
    trackedTrips.push({ ...trip, track });
  }
  return trackedTrips;
}

/** Opens the share sheet with one trip, or with all. Returns false when there is no trip. */
export async function exportLogbook(format: ExportFormat, sessionId?: string): Promise<boolean> {
  const trips = await readDatabase((reader) => selectExportedTrips(reader, sessionId));
  if (trips.length === 0) return false;
  const { language } = languageState;
  const [{ decimalSeparator }] = getLocales();
  await getServices().sharing.shareFile({
    name: `leemark-${sessionId ? getTripDate(trips[0].session) : "logbook"}.${format}`,
    mimeType: MIME_TYPES[format],
    content:
      format === "csv"
        ? buildCsv(trips, language, decimalSeparator)
        : buildGpx(await addTracks(trips), language),
  });
  return true;
}
