import type { TideStation, TideTable } from "@/api/generated";
import { buildArea } from "@/test/account/factories";
import type { HeightMarker } from "@/tides/tables";

const HOUR_MS = 3_600_000;

export function buildStation(overrides: Partial<TideStation> = {}): TideStation {
  return {
    id: "test/portsmouth",
    name: "Portsmouth",
    lat: 50.8,
    lon: -1.11,
    distanceKm: 3,
    isApproximate: false,
    isDefault: true,
    datum: "CD",
    source: "Test data",
    springRangeM: 4,
    isTideNegligible: false,
    ...overrides,
  };
}

/**
 * A cosine tide at UTC+1: 1 m at local midnight and noon, 5 m at 06:00 and 18:00. The first high
 * water has coefficient 60, and each later one has 1 more.
 */
export function buildTideTable({
  firstDate = "2027-05-01",
  dayCount = 40,
  station = buildStation(),
} = {}): TideTable {
  const getInstant = (hour: number) =>
    new Date(Date.parse(`${firstDate}T00:00+01:00`) + hour * HOUR_MS).toISOString();
  const listIndices = (length: number) => Array.from({ length }, (_, index) => index);
  const stageNames = ["low", "flood", "high", "ebb"] as const;
  return {
    station,
    utcOffsets: [{ start: getInstant(0), minutes: 60 }],
    days: listIndices(dayCount).map((index) => ({
      date: getInstant(index * 24 + 12).slice(0, 10),
      start: getInstant(index * 24),
      end: getInstant(index * 24 + 24),
      sunrise: getInstant(index * 24 + 5),
      sunset: getInstant(index * 24 + 21),
      isSunUpAtMidday: true,
      moonrise: null,
      moonset: null,
      moonPhase: (index / 29.5) % 1,
      moonQuarter: null,
      springNeap: null,
    })),
    extremes: listIndices(dayCount * 4).map((index) => ({
      time: getInstant(index * 6),
      type: index % 2 ? "high" : "low",
      heightM: index % 2 ? 5 : 1,
      coefficient: 60 + (Math.floor(index / 2) % 60),
    })),
    stages: listIndices(dayCount * 8).map((index) => ({
      start: getInstant(Math.floor(index / 2) * 6 + (index % 2 ? 1 : -1)),
      stage: stageNames[index % 4],
    })),
    heightStepMinutes: 30,
    heights: listIndices(dayCount * 48 + 1).map(
      (index) => 3 - 2 * Math.cos((index * Math.PI) / 12),
    ),
    current: null,
  };
}

/** On the curve of `buildTideTable` it covers at 02:00 and 14:00, and uncovers 8 hours later. */
export function buildMarker(overrides: Partial<HeightMarker> = {}): HeightMarker {
  return {
    id: "00000000-0000-4000-8000-0000000000c1",
    version: 0,
    name: "Gully",
    heightM: 2.001,
    areaId: buildArea().id,
    spotId: null,
    stationId: buildStation().id,
    datum: "CD",
    marginMinutes: 30,
    isAlarmOn: true,
    ...overrides,
  };
}

/** Returns the instant of a clock time such as "05-17T14:00" in the area of `buildTideTable`. */
export function parseLocalTime(localTime: string): number {
  return Date.parse(`2027-${localTime}+01:00`);
}
