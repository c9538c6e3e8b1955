import { millisecondsInHour } from "date-fns/constants";

import { isOutOfDate as isWeatherOutOfDate } from "@/forecast/verdictDays";
import type { SpotTile } from "@/map/spotTiles";
import type { SpotFields } from "@/spots/queries";

export type MapSpot = SpotTile["spots"][number];
type SpotResponse = Pick<SpotTile, "hours" | "weather" | "spots">;
export type Shelter = NonNullable<MapSpot["shelter"]> | "unknown";

/** A spot and its weather at one hour. */
export interface SpotReading {
  spot: SpotFields;
  shelter: Shelter;
  shelterScore: number | null;
  effectiveWindKn: number | null;
  effectiveSwellM: number | null;
  windKn: number | null;
  windDirDeg: number | null;
  swellM: number | null;
  runTime: string | null;
  isSample: boolean;
  isOutOfDate: boolean;
}

/** Returns the index of the hour that contains `time`, or -1. */
export function findHourIndex(hours: string[], time: number): number {
  return hours.findIndex((hour) => {
    const elapsedMs = time - Date.parse(hour);
    return elapsedMs >= 0 && elapsedMs < millisecondsInHour;
  });
}

function listTileReadings(tile: SpotResponse, time: number, currentTime: number): SpotReading[] {
  const hourIndex = findHourIndex(tile.hours, time);
  return tile.spots.map((spot) => {
    const weather = tile.weather.at(spot.weatherIndex);
    const runTime = weather?.runTime ?? null;
    const isOutOfDate = isWeatherOutOfDate({ weatherRunTime: runTime }, currentTime);
    const shelter = spot.shelterByHour[hourIndex] ?? "unknown";
    // An old forecast can still warn, but it cannot promise shelter.
    const isWithheld = isOutOfDate && shelter === "green";
    return {
      spot,
      shelter: isWithheld ? "unknown" : shelter,
      shelterScore: isWithheld ? null : (spot.shelterScoreByHour[hourIndex] ?? null),
      effectiveWindKn: spot.effectiveWindKnByHour[hourIndex] ?? null,
      effectiveSwellM: spot.effectiveSwellMByHour[hourIndex] ?? null,
      windKn: weather?.windKn[hourIndex] ?? null,
      windDirDeg: weather?.windDirDeg[hourIndex] ?? null,
      swellM: weather?.swellM[hourIndex] ?? null,
      runTime,
      isSample: weather?.isSample ?? false,
      isOutOfDate,
    };
  });
}

/** Returns one reading per spot. A tile of another day gives unknown shelter. */
export function listSpotReadings(
  tiles: SpotResponse[],
  time: number,
  currentTime: number,
): SpotReading[] {
  const readings = tiles.flatMap((tile) => listTileReadings(tile, time, currentTime));
  return [...new Map(readings.map((reading) => [reading.spot.id, reading])).values()];
}

export function createUnknownReading(spot: SpotFields): SpotReading {
  return {
    spot,
    shelter: "unknown",
    shelterScore: null,
    effectiveWindKn: null,
    effectiveSwellM: null,
    windKn: null,
    windDirDeg: null,
    swellM: null,
    runTime: null,
    isSample: false,
    isOutOfDate: false,
  };
}

/**
 * Replaces the marks in `readings`, which a stored response can have out of date, by the phone's
 * `marks`. A mark keeps the server's shelter only at the position that it was computed for.
 */
export function applyMarks(readings: SpotReading[], marks: SpotFields[]): SpotReading[] {
  const readingsById = new Map(readings.map((reading) => [reading.spot.id, reading]));
  const markReadings = marks.map((mark) => {
    const reading = readingsById.get(mark.id);
    const isCurrent = reading?.spot.lat === mark.lat && reading.spot.lon === mark.lon;
    return isCurrent ? { ...reading, spot: mark } : createUnknownReading(mark);
  });
  return [...readings.filter(({ spot }) => spot.type !== "mark"), ...markReadings];
}
