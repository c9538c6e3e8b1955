"""Cuts the base map's layers into a sparse tile pyramid. All geometry is in world coordinates."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from leemark.maps.tile_geometry import TILE_BUFFER, Geometries, Tile, extract_parts

# A tile is subdivided down to the first of these zoom levels that applies to it.
SETTLED_COAST_ZOOM = 10
REMOTE_COAST_ZOOM = 8
COVERED_REGION_ZOOM = 6
WORLD_ZOOM = 4
# ETOPO5's 9 km cells say nothing about a bay, so deeper tiles have no depth.
MAX_DEPTH_ZOOM = 8

PLACE_DTYPE = np.dtype([("x", float), ("y", float), ("rank", int), ("name", object)])
Places = NDArray[np.void]


@dataclass(frozen=True)
class TileContent:
    tile: Tile
    land: Geometries
    depth_bands: dict[int, Geometries]
    places: Places  # in descending order of rank

    def clip_to_tile(self, tile: Tile) -> "TileContent":
        bands = self.depth_bands if tile.zoom <= MAX_DEPTH_ZOOM else {}
        return TileContent(
            tile=tile,
            land=clip_polygons(self.land, tile),
            depth_bands={depth_m: clip_polygons(band, tile) for depth_m, band in bands.items()},
            places=self.places[contains_points(tile, self.places["x"], self.places["y"])],
        )

    def has_coastline(self) -> bool:
        land_fraction = (
            shapely.area(self.land).sum() / (self.tile.width * (1 + 2 * TILE_BUFFER)) ** 2
        )
        return bool(0 < land_fraction < 1 - 1e-9)


def clip_polygons(polygons: Geometries, tile: Tile) -> Geometries:
    return extract_parts(shapely.clip_by_rect(polygons, *tile.get_world_bounds()), dimension=2)


def contains_points(
    tile: Tile, x: NDArray[np.float64], y: NDArray[np.float64], buffer: float = 0
) -> NDArray[np.bool_]:
    min_x, min_y, max_x, max_y = tile.get_world_bounds(buffer)
    return (x >= min_x) & (x < max_x) & (y >= min_y) & (y < max_y)


def should_subdivide(content: TileContent, settlements: NDArray[np.float64]) -> bool:
    tile = content.tile
    if tile.zoom < WORLD_ZOOM:
        return True
    if tile.zoom >= SETTLED_COAST_ZOOM:
        return False
    search_buffer = 0.5 if tile.zoom >= REMOTE_COAST_ZOOM else 0.25
    if not contains_points(tile, settlements[:, 0], settlements[:, 1], search_buffer).any():
        return False
    return tile.zoom < COVERED_REGION_ZOOM or content.has_coastline()


def iterate_pyramid(
    content: TileContent, settlements: NDArray[np.float64]
) -> Iterator[tuple[TileContent, bool]]:
    """Yield each tile and whether it is a leaf. Detail follows the `settlements` that we cover."""
    is_leaf = not should_subdivide(content, settlements)
    yield content, is_leaf
    if not is_leaf:
        for child in content.tile.get_children():
            yield from iterate_pyramid(content.clip_to_tile(child), settlements)
