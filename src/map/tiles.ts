import { tile as createTileLayout } from "d3-tile";

import {
  convertPositionToWorld,
  convertWorldToScreen,
  getMetresPerPoint,
  getWorldSize,
  type Position,
  type Viewport,
} from "@/map/camera";

export type TileAddress = { zoom: number; x: number; y: number };

/** Tile units per side, in the base map and in the server's tiles. */
export const TILE_EXTENT = 4096;

export function getTileKey({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

export function getAncestorTile({ zoom, x, y }: TileAddress, ancestorZoom: number): TileAddress {
  const shift = zoom - ancestorZoom;
  return { zoom: ancestorZoom, x: x >> shift, y: y >> shift };
}

export function listVisibleTiles(viewport: Viewport, tileZoom: number): TileAddress[] {
  const worldSize = getWorldSize(viewport.zoom);
  const origin = convertWorldToScreen({ x: 0.5, y: 0.5 }, viewport);
  const layout = createTileLayout()
    .size([viewport.width, viewport.height])
    .scale(worldSize)
    .translate([origin.x, origin.y])
    .tileSize(worldSize / 2 ** tileZoom);
  return layout().map(([x, y, zoom]) => ({ zoom, x, y }));
}

export function listTilesAround(center: Position, radiusM: number, zoom: number): TileAddress[] {
  const side = (2 * radiusM) / getMetresPerPoint(center.lat, zoom);
  return listVisibleTiles(
    { ...convertPositionToWorld(center), zoom, width: side, height: side },
    zoom,
  );
}

/** Returns the screen position of a tile's north-west corner, and the points per tile unit. */
export function getTileTransform({ zoom, x, y }: TileAddress, viewport: Viewport) {
  const tileCount = 2 ** zoom;
  return {
    ...convertWorldToScreen({ x: x / tileCount, y: y / tileCount }, viewport),
    scale: getWorldSize(viewport.zoom) / tileCount / TILE_EXTENT,
  };
}

export function getTileAt(position: Position, zoom: number): TileAddress {
  const { x, y } = convertPositionToWorld(position);
  return { zoom, x: Math.floor(x * 2 ** zoom), y: Math.floor(y * 2 ** zoom) };
}

export function doTilesOverlap(first: TileAddress, second: TileAddress): boolean {
  const zoom = Math.min(first.zoom, second.zoom);
  return getTileKey(getAncestorTile(first, zoom)) === getTileKey(getAncestorTile(second, zoom));
}
