"""Encodes tiles as Mapbox Vector Tiles and writes them to a PMTiles archive."""

import gzip
from collections.abc import Iterable
from pathlib import Path
from typing import Any

import mapbox_vector_tile
import numpy as np
import shapely
from pmtiles import writer
from pmtiles.tile import Compression, TileType, zxy_to_tileid

from leemark.maps.base_map.pyramid import TileContent
from leemark.maps.tile_geometry import TILE_EXTENT, Geometries, Tile, extract_parts

# In tile units; a tile is drawn 512 to 1024 points wide, and a leaf is magnified further.
BRANCH_TOLERANCE = 3.0
LEAF_TOLERANCE = 0.7
DEPTH_TOLERANCE = 4.0
BRANCH_PLACE_LIMIT = 24
LEAF_PLACE_LIMIT = 120

ATTRIBUTION = "© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), NOAA ETOPO5"


def generalize_polygons(polygons: Geometries, tile: Tile, tolerance: float) -> shapely.MultiPolygon:
    min_area = (4 * tolerance * tile.width / TILE_EXTENT) ** 2
    visible = polygons[shapely.area(polygons) >= min_area]
    scaled = shapely.transform(visible, tile.convert_to_tile_units)
    parts = extract_parts(shapely.simplify(scaled, tolerance), dimension=2)
    return shapely.MultiPolygon(list(shapely.orient_polygons(parts)))


def encode_tile(content: TileContent, is_leaf: bool) -> bytes:
    tile = content.tile
    land = generalize_polygons(content.land, tile, LEAF_TOLERANCE if is_leaf else BRANCH_TOLERANCE)
    places = content.places[: LEAF_PLACE_LIMIT if is_leaf else BRANCH_PLACE_LIMIT]
    points = map(
        shapely.Point, tile.convert_to_tile_units(np.column_stack([places["x"], places["y"]]))
    )
    layers: dict[str, list[dict[str, Any]]] = {
        "land": [{"geometry": land}],
        "depth": [
            {
                "geometry": generalize_polygons(band, tile, DEPTH_TOLERANCE),
                "properties": {"depthM": depth_m},
            }
            for depth_m, band in content.depth_bands.items()
        ],
        "places": [
            {"geometry": point, "properties": {"name": place["name"], "rank": int(place["rank"])}}
            for place, point in zip(places, points, strict=True)
        ],
    }
    encoded = mapbox_vector_tile.encode(
        [{"name": name, "features": features} for name, features in layers.items()],
        default_options={
            "extents": TILE_EXTENT,
            "y_coord_down": True,
            "check_winding_order": False,
        },
    )
    return gzip.compress(encoded, mtime=0)


def write_archive(path: Path, tiles: Iterable[tuple[TileContent, bool]]) -> int:
    """Write `tiles` to `path` and return their count."""
    encoded_tiles = {
        zxy_to_tileid(*content.tile): encode_tile(content, is_leaf) for content, is_leaf in tiles
    }
    header = {"tile_type": TileType.MVT, "tile_compression": Compression.GZIP}
    with writer.write(path) as archive:
        for tile_id in sorted(encoded_tiles):
            archive.write_tile(tile_id, encoded_tiles[tile_id])
        archive.finalize(header, {"name": "Leemark base map", "attribution": ATTRIBUTION})
    return len(encoded_tiles)
