import { decodeDetailTile } from "@/map/detailTiles";
import { getLayerStatus, getSpotStatus } from "@/map/mapStatus";
import { listSpotReadings } from "@/map/spotReadings";
import { listVisibleTiles } from "@/map/tiles";
import {
  buildChartTile,
  buildMapSpot,
  buildSpotTile,
  buildViewport,
  DAY_START,
  fillDay,
  SOLENT,
} from "@/test/map/factories";

const viewport = buildViewport(SOLENT, 10.5);
const depthTiles = listVisibleTiles(viewport, 10).map((address) =>
  decodeDetailTile(address, buildChartTile({ hasDepth: true })),
);

test.each([
  ["available", "depth", viewport, depthTiles, true],
  ["noData", "seabed", viewport, depthTiles, true],
  ["loading", "seabed", viewport, depthTiles.slice(1), true],
  ["notStored", "depth", viewport, [], false],
  ["zoomedOut", "seabed", buildViewport(SOLENT, 7), [], true],
] as const)("layer status is %s for %s", (expectedStatus, layer, view, tiles, canFetch) => {
  expect(getLayerStatus(layer, view, [...tiles], canFetch)).toBe(expectedStatus);
});

const exposedTile = buildSpotTile({ spots: [buildMapSpot({ shelterByHour: fillDay("red") })] });
const loadedState = {
  isComplete: true,
  isError: false,
  isOnline: true,
  isFiltered: false,
  readings: listSpotReadings([exposedTile], DAY_START, DAY_START),
  hasClusters: false,
  hasUnlockedClusters: false,
};

test.each([
  [null, { isOnline: false, isError: true }],
  ["offline", { isComplete: false, isOnline: false }],
  ["error", { isComplete: false, isError: true }],
  ["loading", { isComplete: false, readings: [] }],
  ["noSpots", { readings: [] }],
  ["noneSheltered", { isFiltered: true }],
  ["zoomForShelter", { hasClusters: true, hasUnlockedClusters: true }],
  ["noWeather", { readings: listSpotReadings([exposedTile], DAY_START - 1, DAY_START) }],
])("spot status is %s", (expectedStatus, state) => {
  expect(getSpotStatus({ ...loadedState, ...state })).toBe(expectedStatus);
});
