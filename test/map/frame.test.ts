import { statSync } from "node:fs";

import type { Viewport } from "@/map/camera";
import { decodeDetailTile, type DetailTile } from "@/map/detailTiles";
import { buildFrame, VERTEX_BUDGETS } from "@/map/frame";
import { buildLinePaths } from "@/map/overlays";
import { isInsideRings } from "@/map/paths";
import { getTileAt, getTileTransform } from "@/map/tiles";
import {
  BERGEN,
  buildChartTile,
  buildViewport,
  openBundledBaseMap,
  SOLENT,
  STOCKHOLM_ARCHIPELAGO,
} from "@/test/map/factories";

const SCREEN_CENTER = { x: 215, y: 466 };
const baseMap = openBundledBaseMap();

async function buildFrameAt(viewport: Viewport, detailTiles: DetailTile[] = [], depth = true) {
  const baseTiles = await (await baseMap).loadVisibleTiles(viewport);
  const layers = { depth, seabed: true };
  return buildFrame({ viewport, baseTiles, detailTiles, layers }, VERTEX_BUDGETS.frame);
}

const countPathVertices = (path: string) => path.match(/[ML]/g)?.length ?? 0;

function buildDeepTile(zoom: number): DetailTile {
  const bands = [{ depthM: 20, rings: [[0, 0, 4096, 0, 4096, 4096, 0, 4096]] }];
  return decodeDetailTile(getTileAt(SOLENT, zoom), buildChartTile({ hasDepth: true, bands }));
}

test("the bundled base map is at most 30 MB", () => {
  expect(statSync("data/base_map.pmtiles").size).toBeLessThanOrEqual(30e6);
});

test("the budgets add up to 20,000 vertices", () => {
  expect(Object.values(VERTEX_BUDGETS).reduce((sum, budget) => sum + budget)).toBe(20_000);
});

describe.each([
  ["Bergen", BERGEN],
  ["the Stockholm archipelago", STOCKHOLM_ARCHIPELAGO],
])("at %s", (_, center) => {
  test.each([2, 5, 7, 8, 9, 10, 13, 17])("zoom %d is within the vertex budget", async (zoom) => {
    const frame = await buildFrameAt(buildViewport(center, zoom));
    const paths = [frame.landPath, frame.landPath, ...frame.bands.map(({ path }) => path)];

    expect(countPathVertices(paths.join(""))).toBeLessThanOrEqual(VERTEX_BUDGETS.frame);
  });
});

test.each([
  ["Southsea", "land", { lat: 50.785, lon: -1.08 }],
  ["Spithead", "water", { lat: 50.755, lon: -1.11 }],
  ["the Indian River lagoon", "water", { lat: 28.2, lon: -80.64 }],
  ["Kansas, which has only a coarse tile,", "land", { lat: 38.5, lon: -98 }],
  ["the mid-Atlantic", "water", { lat: 35, lon: -45 }],
])("%s is %s", async (_, surface, position) => {
  const { land } = await buildFrameAt(buildViewport(position, 13));

  expect(isInsideRings(SCREEN_CENTER, land)).toBe(surface === "land");
});

test("the land of adjacent tiles overlaps along their edge", async () => {
  const viewport = buildViewport({ lat: 50.87, lon: -1.0547 }, 10);
  const edge = { ...SCREEN_CENTER, x: getTileTransform({ zoom: 10, x: 509, y: 343 }, viewport).x };
  const { land } = await buildFrameAt(viewport);

  expect(land.filter((ring) => isInsideRings(edge, [ring]))).toHaveLength(2);
});

test("the base map's coarse depth is not drawn at harbour zoom", async () => {
  const frame = await buildFrameAt(buildViewport({ lat: 48, lon: -7 }, 12));

  expect(frame.bands).toEqual([]);
});

test("a coarser stored tile is drawn while the finer one is missing", async () => {
  const frame = await buildFrameAt(buildViewport(SOLENT, 13), [buildDeepTile(8)]);

  expect(frame.bands).toEqual([{ depthM: 20, path: expect.stringContaining("438 940") }]);
});

test("imported depth is not drawn when its layer is off", async () => {
  const frame = await buildFrameAt(buildViewport(SOLENT, 13), [buildDeepTile(12)], false);

  expect(frame.bands).toEqual([]);
});

test("a track of 20,000 scattered fixes is within the overlay budget", () => {
  const positions = Array.from({ length: 20_000 }, (_, index) => ({
    lat: SOLENT.lat + index * 1e-6 + Math.sin(index * 12.9) * 1e-4,
    lon: SOLENT.lon + Math.sin(index / 900) * 0.01 + Math.sin(index * 7.3) * 1e-4,
  }));

  const [path] = buildLinePaths([{ id: "track", positions, color: "" }], buildViewport(SOLENT, 13));

  expect(countPathVertices(path)).toBeGreaterThan(10);
  expect(countPathVertices(path)).toBeLessThanOrEqual(VERTEX_BUDGETS.overlays);
});
