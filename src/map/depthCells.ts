import type { Viewport } from "@/map/camera";
import { DETAIL_TILE_ZOOMS, type DetailTile } from "@/map/detailTiles";
import { getAncestorTile, getTileKey, listVisibleTiles, type TileAddress } from "@/map/tiles";

/** A square of the view, and the most detailed loaded tile that covers it. */
export type DepthCell = { address: TileAddress; tile: DetailTile | undefined };

export function listDetailZooms(viewport: Viewport): number[] {
  return DETAIL_TILE_ZOOMS.filter((zoom) => zoom <= viewport.zoom);
}

export function listDepthCells(viewport: Viewport, tiles: DetailTile[]): DepthCell[] {
  const tilesByKey = new Map(tiles.map((tile) => [getTileKey(tile.address), tile]));
  const zooms = listDetailZooms(viewport).reverse();
  return listVisibleTiles(viewport, zooms.at(0) ?? 0).map((address) => ({
    address,
    tile: zooms
      .map((zoom) => tilesByKey.get(getTileKey(getAncestorTile(address, zoom))))
      .find((tile) => tile !== undefined),
  }));
}
