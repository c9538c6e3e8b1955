import { millisecondsInHour } from "date-fns/constants";

import { isOutOfDate as isWeatherOutOfDate } from "@/forecast/verdictDays";
import type { SpotTile } from "@/map/spotTiles";

export type MapSpot = SpotTile["spots"][number];
export type Shelter = NonNullable<MapSpot["shelter"]> | "unknown";

/** A spot and its weather at one hour. */
export interface SpotReading {
  spot: MapSpot;
  shelter: Shelter;
  shelterScore: number | null;
  effectiveWindKn: number | null;
  effectiveSwellM: number | null;
  windKn: number | null;
  windDirDeg: number | null;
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

function listTileReadings(tile: SpotTile, time: number, currentTime: number): SpotReading[] {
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
      runTime,
      isSample: weather?.isSample ?? false,
      isOutOfDate,
    };
  });
}

/** Returns one reading per spot. A tile of another day gives unknown shelter. */
export function listSpotReadings(
  tiles: SpotTile[],
  time: number,
  currentTime: number,
): SpotReading[] {
  const readings = tiles.flatMap((tile) => listTileReadings(tile, time, currentTime));
  return [...new Map(readings.map((reading) => [reading.spot.id, reading])).values()];
}
