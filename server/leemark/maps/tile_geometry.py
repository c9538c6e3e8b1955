"""Web Mercator tiles. World coordinates run from 0 to 1, eastwards and southwards."""

from typing import Any, NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

TILE_EXTENT = 4096
# Tiles overlap by this fraction of their width, so that no seam shows between them.
TILE_BUFFER = 1 / 128
MAX_LATITUDE = 85.0511

Bounds = tuple[float, float, float, float]
Geometries = NDArray[np.object_]


def project_coordinates(lon_lat: NDArray[np.float64]) -> NDArray[np.float64]:
    lat = np.radians(np.clip(lon_lat[:, 1], -MAX_LATITUDE, MAX_LATITUDE))
    y = 0.5 - np.arcsinh(np.tan(lat)) / (2 * np.pi)
    return np.column_stack([lon_lat[:, 0] / 360 + 0.5, y])


def unproject_coordinates(world: NDArray[np.float64]) -> NDArray[np.float64]:
    lat = np.degrees(np.arctan(np.sinh((0.5 - world[:, 1]) * 2 * np.pi)))
    return np.column_stack([(world[:, 0] - 0.5) * 360, lat])


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    @property
    def width(self) -> float:
        return 0.5**self.zoom

    def get_world_bounds(self, buffer: float = TILE_BUFFER) -> Bounds:
        return (
            (self.x - buffer) * self.width,
            (self.y - buffer) * self.width,
            (self.x + 1 + buffer) * self.width,
            (self.y + 1 + buffer) * self.width,
        )

    def get_geographic_bounds(self) -> Bounds:
        """Return west, south, east and north in degrees, including the buffer."""
        corners = np.reshape(self.get_world_bounds(), (2, 2))
        (west, north), (east, south) = unproject_coordinates(corners).tolist()
        return west, south, east, north

    def get_children(self) -> list["Tile"]:
        return [
            Tile(self.zoom + 1, 2 * self.x + column, 2 * self.y + row)
            for row in (0, 1)
            for column in (0, 1)
        ]

    def convert_to_tile_units(self, world: NDArray[np.float64]) -> NDArray[np.float64]:
        return (world / self.width - (self.x, self.y)) * TILE_EXTENT


def extract_parts(geometries: Any, dimension: int) -> Geometries:
    """Return the single points (`dimension` 0), lines (1) or polygons (2) of `geometries`."""
    parts: Geometries = shapely.get_parts(shapely.get_parts(geometries))
    return parts.compress((shapely.get_dimensions(parts) == dimension) & ~shapely.is_empty(parts))
