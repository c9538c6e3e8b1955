import { unparse } from "papaparse";

import type { Language } from "@/i18n/language";
import { type Instant, shiftToLocalTime } from "@/i18n/localTime";
import { computeFishingMs } from "@/sessions/fishingTime";
import { findSpecies } from "@/species/catalogue";
import type { Row } from "@/sync/syncedTables";

export interface ExportedTrip {
  session: Row<"sessions">;
  catches: Row<"catches">[];
}

type TripCatch = Row<"catches"> | undefined;

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
// The library's own pattern does not match a cell with a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

function formatLocalTime(instant: Instant | null | undefined, utcOffsetMinutes: number) {
  return (
    instant &&
    shiftToLocalTime(instant, utcOffsetMinutes).toISOString().slice(0, 19).replace("T", " ")
  );
}

function buildRow(session: Row<"sessions">, record: TripCatch, language: Language) {
  const species = findSpecies(record?.species ?? "");
  const conditions = record?.conditions;
  const trip = session.isImplicit ? undefined : session;
  const utcOffsetMinutes = (record ?? session).utcOffsetMinutes;
  return {
    trip_id: trip?.id,
    trip_start: formatLocalTime(trip?.start, utcOffsetMinutes),
    trip_end: formatLocalTime(trip?.end, utcOffsetMinutes),
    fishing_minutes: trip?.end && Math.round(computeFishingMs(trip, Date.parse(trip.end)) / 60_000),
    spot: session.spotName,
    mode: trip?.mode,
    trip_notes: session.notes,
    catch_time: formatLocalTime(record?.time, utcOffsetMinutes),
    utc_offset_minutes: utcOffsetMinutes,
    species: species?.names[language] ?? record?.species,
    scientific_name: species?.scientificName,
    quantity: record?.quantity ?? 0,
    length_cm: record?.lengthCm,
    weight_kg: record?.weightKg,
    released: record?.released,
    bait: record?.bait,
    technique: record?.technique,
    latitude: (record ?? session).lat,
    longitude: (record ?? session).lon,
    tide_stage: conditions?.tideStage,
    tide_height_m: conditions?.tideHeightM,
    coefficient: conditions?.coefficient,
    wind_kn: conditions?.windKn,
    wind_direction_deg: conditions?.windDirDeg,
    swell_m: conditions?.swellM,
    pressure_hpa: conditions?.pressureHpa,
    water_temperature_c: conditions?.waterTempC,
    is_sample_weather: conditions?.isSample,
    catch_notes: record?.notes,
  };
}

/** One row for each catch, and one for each trip without a catch. */
export function buildCsv(trips: ExportedTrip[], language: Language): string {
  const rows = trips.flatMap(({ session, catches }) =>
    (catches.length > 0 ? catches : [undefined]).map((record) =>
      buildRow(session, record, language),
    ),
  );
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
