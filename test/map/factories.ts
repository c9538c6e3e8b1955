import type { ChartTile } from "@/api/generated";
import { BaseMap } from "@/map/baseMap";
import { convertPositionToWorld, type Position, type Viewport } from "@/map/camera";
import type { MapSpot } from "@/map/spotReadings";
import type { SpotTile } from "@/map/spotTiles";
import { getTileAt } from "@/map/tiles";
import { FakeFiles } from "@/test/fakes/FakeFiles";

export const SOLENT = { lat: 50.77, lon: -1.11 };
export const BERGEN = { lat: 60.39, lon: 5.2 };
export const STOCKHOLM_ARCHIPELAGO = { lat: 59.4, lon: 18.8 };
export const HOUR_MS = 3_600_000;
export const DAY_START = Date.parse("2027-05-17T00:00:00Z");

export function buildViewport(center: Position, zoom: number): Viewport {
  return { ...convertPositionToWorld(center), zoom, width: 430, height: 932 };
}

export async function openBundledBaseMap(): Promise<BaseMap> {
  const readRange = await new FakeFiles().openBundledAsset();
  return new BaseMap(async (offset, length) => readRange(offset, length).buffer);
}

export function buildChartTile(fields: Partial<ChartTile> = {}): ChartTile {
  return { hasDepth: false, hasSeabed: false, bands: [], contours: [], seabed: [], ...fields };
}

export function fillDay<Value>(value: Value): Value[] {
  return Array(24).fill(value);
}

export function buildMapSpot(fields: Partial<MapSpot> = {}): MapSpot {
  return {
    ...SOLENT,
    id: crypto.randomUUID(),
    name: "North Pier",
    nameParts: null,
    type: "shore",
    depthM: null,
    seabed: null,
    seawardBearingDeg: 180,
    exposureArcDeg: 120,
    freeTier: true,
    ownerId: null,
    isPrivate: false,
    regionCode: "UK-ENG",
    areaId: null,
    source: "osm",
    isUnverified: true,
    shelter: "green",
    shelterByHour: fillDay("green"),
    shelterScoreByHour: fillDay(85),
    effectiveWindKnByHour: fillDay(4),
    effectiveSwellMByHour: fillDay(0.2),
    weatherIndex: 0,
    ...fields,
  };
}

export function buildSpotTile(fields: Partial<SpotTile> = {}, dayStart = DAY_START): SpotTile {
  return {
    address: getTileAt(SOLENT, 10),
    hours: fillDay(0).map((_, index) => new Date(dayStart + index * HOUR_MS).toISOString()),
    hourIndex: 0,
    utcOffsetMinutesByHour: fillDay(0),
    isShelterLocked: false,
    weather: [
      {
        windKn: fillDay(25),
        windDirDeg: fillDay(270),
        swellM: fillDay(1),
        swellDirDeg: fillDay(270),
        runTime: new Date(dayStart).toISOString(),
        isSample: false,
      },
    ],
    spots: [],
    clusters: [],
    ...fields,
  };
}
