import type { TrackPoint } from "@/api/generated";
import { getPosition } from "@/catches/areas";
import { formatInstant } from "@/catches/catchTime";
import type { Language } from "@/i18n/language";
import type { ExportedTrip } from "@/logbook/csvExport";
import { getTripDate } from "@/logbook/listItems";
import { findSpecies } from "@/species/catalogue";
import { formatGpx, type GpxPoint, type GpxTrack } from "@/spots/gpxWriter";
import type { Row } from "@/sync/syncedTables";

export type TrackedTrip = ExportedTrip & { track: TrackPoint[] };

function buildWaypoints(record: Row<"catches">, language: Language): GpxPoint[] {
  const position = getPosition(record);
  const species = record.species ?? "";
  const name = findSpecies(species)?.names[language] ?? species;
  return position ? [{ ...position, time: record.time, name, description: record.notes }] : [];
}

function buildTrack({ session, track }: TrackedTrip): GpxTrack {
  return {
    name: `${getTripDate(session)} ${session.spotName}`.trim(),
    description: session.notes,
    points: track.map(({ lat, lon, t }) => ({ lat, lon, time: formatInstant(t) })),
  };
}

/** A waypoint for each catch that has a position, and each recorded track. */
export function buildGpx(trips: TrackedTrip[], language: Language): string {
  return formatGpx(
    trips.flatMap((trip) => trip.catches).flatMap((record) => buildWaypoints(record, language)),
    trips.filter(({ track }) => track.length > 0).map(buildTrack),
  );
}
