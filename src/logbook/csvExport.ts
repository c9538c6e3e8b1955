import { unparse } from "papaparse";

import type { Language } from "@/i18n/language";
import { type Instant, shiftToLocalTime } from "@/i18n/localTime";
import { computeFishingMs } from "@/sessions/fishingTime";
import { findSpecies, findTackle, type TackleKind } from "@/species/catalogue";
import type { Row } from "@/sync/syncedTables";

export interface ExportedTrip {
  session: Row<"sessions">;
  catches: Row<"catches">[];
}

type TripCatch = Row<"catches"> | undefined;

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
// The library's own pattern does not match a cell with a line break, and matches "-4,77".
const FORMULA_PATTERN = /^(?!-\d+,\d+$)\s*[=+\-@]|^[\t\r]/;

function formatLocalTime(instant: Instant | null | undefined, utcOffsetMinutes: number) {
  return (
    instant &&
    shiftToLocalTime(instant, utcOffsetMinutes).toISOString().slice(0, 19).replace("T", " ")
  );
}

function findTackleName(kind: TackleKind, id: string | null | undefined, language: Language) {
  return findTackle(kind, id ?? "")?.names[language] ?? id;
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
    bait: findTackleName("baits", record?.bait, language),
    technique: findTackleName("techniques", record?.technique, language),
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

function formatDecimalCommas(row: object) {
  const formatCell = (value: unknown) =>
    typeof value === "number" && !Number.isInteger(value) ? String(value).replace(".", ",") : value;
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, formatCell(value)]));
}

/**
 * One row for each catch, and one for each trip without a catch. Where `decimalSeparator` is a
 * comma, spreadsheets expect semicolons between cells.
 */
export function buildCsv(
  trips: ExportedTrip[],
  language: Language,
  decimalSeparator: string | null,
): string {
  const rows = trips.flatMap(({ session, catches }) =>
    (catches.length > 0 ? catches : [undefined]).map((record) =>
      buildRow(session, record, language),
    ),
  );
  const hasDecimalComma = decimalSeparator === ",";
  const options = { delimiter: hasDecimalComma ? ";" : ",", escapeFormulae: FORMULA_PATTERN };
  return BYTE_ORDER_MARK + unparse(hasDecimalComma ? rows.map(formatDecimalCommas) : rows, options);
}
