/**
 * Builds the SVG paths of one view. All tiles of one style share a path: they overlap slightly,
 * and the nonzero fill rule merges them without a seam.
 */
import type { BaseTile } from "@/map/baseMap";
import { isOnScreen, type Point, type Viewport } from "@/map/camera";
import { type DepthCell, listDepthCells } from "@/map/depthCells";
import type { DetailTile, SeabedType } from "@/map/detailTiles";
import {
  buildWithinBudget,
  countVertices,
  formatPath,
  getScreenBox,
  type Placement,
  projectLines,
  projectRings,
  type ScreenLine,
} from "@/map/paths";
import { createSeabedSymbol, SEABED_TYPES } from "@/map/seabedSymbols";
import { getTileTransform, TILE_EXTENT, type TileAddress } from "@/map/tiles";

export type ChartLayers = { depth: boolean; seabed: boolean };
export type Contour = { depthM: number; isApproximate: boolean; lines: ScreenLine[] };

export interface FrameInput {
  viewport: Viewport;
  baseTiles: BaseTile[];
  detailTiles: DetailTile[];
  layers: ChartLayers;
}

export interface Frame {
  land: ScreenLine[];
  landPath: string;
  /** From shallow to deep, which is the painting order. */
  bands: { depthM: number; path: string }[];
  contourPath: string;
  contours: Contour[];
  seabed: { seabed: SeabedType; areaPath: string; samplePath: string }[];
  vertexCount: number;
}

/** Their sum is the limit of 20,000 vertices on screen. */
export const VERTEX_BUDGETS = { frame: 14_500, backdrop: 3_500, overlays: 2_000 };
/** From this zoom on, the base map's 9 km depth grid would mislead. */
const MAX_BASE_DEPTH_ZOOM = 9;
const CELL_OVERLAP = 1;
const SAMPLE_SPACING_PER_TOLERANCE = 30;

function placeTile(address: TileAddress, viewport: Viewport, cell?: TileAddress): Placement {
  const clipBox = getScreenBox(viewport);
  if (cell) {
    const { x, y, scale } = getTileTransform(cell, viewport);
    clipBox[0] = Math.max(clipBox[0], x - CELL_OVERLAP);
    clipBox[1] = Math.max(clipBox[1], y - CELL_OVERLAP);
    clipBox[2] = Math.min(clipBox[2], x + scale * TILE_EXTENT + CELL_OVERLAP);
    clipBox[3] = Math.min(clipBox[3], y + scale * TILE_EXTENT + CELL_OVERLAP);
  }
  return { ...getTileTransform(address, viewport), clipBox };
}

function projectBands(input: FrameInput, cells: DepthCell[], tolerance: number) {
  const baseTiles = input.viewport.zoom < MAX_BASE_DEPTH_ZOOM ? input.baseTiles : [];
  const ringsByDepth = new Map<number, ScreenLine[]>();
  for (const cell of cells) {
    for (const tile of input.layers.depth && cell.tile?.hasDepth ? [cell.tile] : baseTiles) {
      const placement = placeTile(tile.address, input.viewport, cell.address);
      for (const { depthM, rings } of tile.bands) {
        const projectedRings = projectRings(rings, placement, tolerance);
        ringsByDepth.set(depthM, (ringsByDepth.get(depthM) ?? []).concat(projectedRings));
      }
    }
  }
  return [...ringsByDepth]
    .map(([depthM, rings]) => ({ depthM, rings }))
    .sort((first, second) => first.depthM - second.depthM);
}

function projectContours({ address, tile }: DepthCell, viewport: Viewport, tolerance: number) {
  if (!tile) return [];
  const placement = placeTile(tile.address, viewport, address);
  return tile.contours.map((contour): Contour => ({
    ...contour,
    lines: projectLines(contour.lines, placement, tolerance),
  }));
}

function thinSamples(samples: Point[], spacing: number): Point[] {
  const getCellKey = ({ x, y }: Point) => `${Math.floor(x / spacing)} ${Math.floor(y / spacing)}`;
  return [...new Map(samples.map((sample) => [getCellKey(sample), sample])).values()];
}

function projectSeabed({ address, tile }: DepthCell, viewport: Viewport, tolerance: number) {
  if (!tile) return [];
  const placement = placeTile(tile.address, viewport, address);
  const { x, y, scale } = placement;
  return tile.seabed.map(({ seabed, rings, samples }) => ({
    seabed,
    rings: projectRings(rings, placement, tolerance),
    symbols: thinSamples(samples, (tolerance * SAMPLE_SPACING_PER_TOLERANCE) / scale)
      .map((sample) => ({ x: sample.x * scale + x, y: sample.y * scale + y }))
      .filter((point) => isOnScreen(point, viewport))
      .map((point) => createSeabedSymbol(seabed, point)),
  }));
}

function projectLayers(input: FrameInput, cells: DepthCell[], tolerance: number) {
  const { viewport, layers } = input;
  const land = input.baseTiles.flatMap((tile) =>
    projectRings(tile.land, placeTile(tile.address, viewport), tolerance),
  );
  // Depth is less exact than the coastline, so it is simplified more.
  const bands = projectBands(input, cells, 1.5 * tolerance);
  const contours = (layers.depth ? cells : []).flatMap((cell) =>
    projectContours(cell, viewport, 1.5 * tolerance),
  );
  const seabed = (layers.seabed ? cells : []).flatMap((cell) =>
    projectSeabed(cell, viewport, tolerance),
  );
  const vertexCount = countVertices([
    // The land is drawn twice: as a stroke, and as a fill.
    ...land,
    ...land,
    ...bands.flatMap(({ rings }) => rings),
    ...contours.flatMap(({ lines }) => lines),
    ...seabed.flatMap(({ rings, symbols }) => [...rings, ...symbols]),
  ]);
  return { land, bands, contours, seabed, vertexCount };
}

export function buildFrame(input: FrameInput, vertexBudget: number): Frame {
  const cells = listDepthCells(input.viewport, input.detailTiles);
  const { land, bands, contours, seabed, vertexCount } = buildWithinBudget(
    vertexBudget,
    (tolerance) => projectLayers(input, cells, tolerance),
  );
  return {
    land,
    landPath: formatPath(land),
    bands: bands.map(({ depthM, rings }) => ({ depthM, path: formatPath(rings) })),
    contourPath: formatPath(contours.flatMap(({ lines }) => lines)),
    contours,
    seabed: SEABED_TYPES.map((type) => {
      const shapes = seabed.filter((item) => item.seabed === type);
      return {
        seabed: type,
        areaPath: formatPath(shapes.flatMap(({ rings }) => rings)),
        samplePath: formatPath(shapes.flatMap(({ symbols }) => symbols)),
      };
    }),
    vertexCount,
  };
}
