import { XMLBuilder } from "fast-xml-parser";

import type { TrackPoint } from "@/api/generated";
import { getPosition } from "@/catches/areas";
import { formatInstant } from "@/catches/catchTime";
import type { Language } from "@/i18n/language";
import type { ExportedTrip } from "@/logbook/csvExport";
import { getTripDate } from "@/logbook/listItems";
import type { Position } from "@/map/camera";
import { findSpecies } from "@/species/catalogue";
import type { Row } from "@/sync/syncedTables";

export type TrackedTrip = ExportedTrip & { track: TrackPoint[] };

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, format: true });

/** XML 1.0 cannot hold control characters other than white space, even when they are escaped. */
function cleanText(text: string): string | undefined {
  return text.replace(/[^\t\n\r\x20-\uFFFD]/g, "") || undefined;
}

// GPX does not allow the exponent that JavaScript writes for a value near zero.
const buildAttributes = ({ lat, lon }: Position) => ({
  "@_lat": lat.toFixed(6),
  "@_lon": lon.toFixed(6),
});

function buildWaypoint(record: Row<"catches">, language: Language) {
  const position = getPosition(record);
  if (!position) return [];
  const species = record.species ?? "";
  const name = cleanText(findSpecies(species)?.names[language] ?? species);
  return { ...buildAttributes(position), time: record.time, name, desc: cleanText(record.notes) };
}

function buildTrack({ session, track }: TrackedTrip) {
  const trkpt = track.map((point) => ({ ...buildAttributes(point), time: formatInstant(point.t) }));
  const name = cleanText(`${getTripDate(session)} ${session.spotName}`.trim());
  return { name, desc: cleanText(session.notes), trkseg: { trkpt } };
}

/** GPX 1.1 with a waypoint for each catch that has a position, and each recorded track. */
export function buildGpx(trips: TrackedTrip[], language: Language): string {
  return xmlBuilder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Leemark",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      wpt: trips
        .flatMap((trip) => trip.catches)
        .flatMap((record) => buildWaypoint(record, language)),
      trk: trips.filter(({ track }) => track.length > 0).map(buildTrack),
    },
  });
}
