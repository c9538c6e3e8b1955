/** Reads the bundled base map, whose layers `manage.py build_base_map` writes. */
import { VectorTile, type VectorTileFeature } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { PMTiles } from "pmtiles";
import QuickLRU from "quick-lru";

import type { Point, Viewport } from "@/map/camera";
import { createShape, type Shape } from "@/map/paths";
import { getAncestorTile, getTileKey, listVisibleTiles, type TileAddress } from "@/map/tiles";

export type DepthBand = { depthM: number; rings: Shape[] };
/** `rank` is ten times the logarithm of the population. */
type Place = Point & { name: string; rank: number };
export type BaseTile = { address: TileAddress; land: Shape[]; bands: DepthBand[]; places: Place[] };
type ReadBytes = (offset: number, length: number) => Promise<ArrayBuffer>;

const MAX_TILE_ZOOM = 10;
const CACHED_TILE_COUNT = 32;

function listFeatures(tile: VectorTile, layerName: string): VectorTileFeature[] {
  const layer = tile.layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}

function decodeTile(address: TileAddress, data: ArrayBuffer): BaseTile {
  const tile = new VectorTile(new PbfReader(data));
  return {
    address,
    land: listFeatures(tile, "land").flatMap((feature) => feature.loadGeometry().map(createShape)),
    bands: listFeatures(tile, "depth").map((feature) => ({
      depthM: Number(feature.properties.depthM),
      rings: feature.loadGeometry().map(createShape),
    })),
    places: listFeatures(tile, "places").flatMap((feature) =>
      feature
        .loadGeometry()
        .flat()
        .map(({ x, y }) => ({
          x,
          y,
          name: String(feature.properties.name),
          rank: Number(feature.properties.rank),
        })),
    ),
  };
}

export class BaseMap {
  private readonly archive: PMTiles;
  private readonly tiles = new QuickLRU<string, Promise<BaseTile>>({ maxSize: CACHED_TILE_COUNT });

  constructor(readBytes: ReadBytes) {
    this.archive = new PMTiles({
      getKey: () => "base_map",
      getBytes: async (offset, length) => ({ data: await readBytes(offset, length) }),
    });
  }

  async loadVisibleTiles(viewport: Viewport): Promise<BaseTile[]> {
    const tileZoom = Math.min(Math.max(Math.floor(viewport.zoom), 0), MAX_TILE_ZOOM);
    const addresses = listVisibleTiles(viewport, tileZoom);
    return [...new Set(await Promise.all(addresses.map((address) => this.loadTile(address))))];
  }

  private loadTile(address: TileAddress): Promise<BaseTile> {
    const key = getTileKey(address);
    const tile = this.tiles.get(key) ?? this.readTile(address);
    this.tiles.set(key, tile);
    return tile;
  }

  /** The pyramid is sparse: a missing tile is covered by its nearest ancestor. */
  private async readTile(address: TileAddress): Promise<BaseTile> {
    const response = await this.archive.getZxy(address.zoom, address.x, address.y);
    if (response) return decodeTile(address, response.data);
    return this.loadTile(getAncestorTile(address, address.zoom - 1));
  }
}
