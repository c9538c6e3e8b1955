/** The server's tiles of imported depth and seabed. */
import { type ChartTile, getChartTile } from "@/api/generated";
import type { DepthBand } from "@/map/baseMap";
import type { Point } from "@/map/camera";
import { createShape, type Shape } from "@/map/paths";
import type { StoredRequest } from "@/map/storedResponses";
import { getTileKey, type TileAddress } from "@/map/tiles";

export type SeabedType = ChartTile["seabed"][number]["seabed"];

export interface DetailTile {
  address: TileAddress;
  hasDepth: boolean;
  hasSeabed: boolean;
  bands: DepthBand[];
  contours: { depthM: number; isApproximate: boolean; lines: Shape[] }[];
  seabed: { seabed: SeabedType; rings: Shape[]; samples: Point[] }[];
}

/** Every second zoom level, so that a few stored tiles cover an area offline. */
export const DETAIL_TILE_ZOOMS = [6, 8, 10, 12];
export const MIN_SEABED_ZOOM = 8;
const MAX_AGE_MS = 24 * 3_600_000;

function decodePoints(coordinates: number[]): Point[] {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
}

const decodeShapes = (shapes: number[][]) => shapes.map(decodePoints).map(createShape);

export function decodeDetailTile(address: TileAddress, tile: ChartTile): DetailTile {
  return {
    ...tile,
    address,
    bands: tile.bands.map((band) => ({ ...band, rings: decodeShapes(band.rings) })),
    contours: tile.contours.map((contour) => ({ ...contour, lines: decodeShapes(contour.lines) })),
    seabed: tile.seabed.map(({ seabed, rings, samples }) => ({
      seabed,
      rings: decodeShapes(rings),
      samples: decodePoints(samples),
    })),
  };
}

export function createDetailTileRequest(
  address: TileAddress,
): StoredRequest<ChartTile, DetailTile> {
  return {
    key: `chart/${getTileKey(address)}`,
    variant: "latest",
    maxAgeMs: MAX_AGE_MS,
    fetchBody: async () => (await getChartTile({ path: address })).data,
    decodeBody: (body) => decodeDetailTile(address, body),
  };
}
