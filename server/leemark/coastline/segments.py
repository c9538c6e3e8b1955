"""Coastline segments around a position. A segment is a row `x0, y0, x1, y1`, land on its left."""

import math
from bisect import bisect_left
from dataclasses import dataclass
from functools import lru_cache

import numpy as np
import shapely
from numpy.typing import NDArray

from leemark.coastline.tile_archive import Geometries, TileKey, read_polygons
from leemark.core.geometry import KM_PER_DEGREE

MAX_SEGMENT_DEG = 0.005

Segments = NDArray[np.float64]


@dataclass(frozen=True)
class SegmentTile:
    """Both arrays are in degrees, and sorted by `y0`."""

    shore: Segments
    # The segments that close the polygons along the edges of the tile.
    border: Segments


def split_into_segments(polygons: Geometries, max_length_deg: float) -> SegmentTile:
    coordinates, ring_indices = shapely.get_coordinates(
        shapely.segmentize(shapely.get_rings(polygons), max_length_deg), return_index=True
    )
    segments = np.hstack([coordinates[:-1], coordinates[1:]])[np.diff(ring_indices) == 0]
    segments = segments[np.argsort(segments[:, 1], kind="stable")]
    starts, ends = segments[:, :2], segments[:, 2:]
    has_length = (starts != ends).any(axis=1)
    is_border = ((starts == ends) & (starts % 1 == 0)).any(axis=1)
    return SegmentTile(shore=segments[has_length & ~is_border], border=segments[is_border])


@lru_cache(maxsize=12)
def load_segment_tile(key: TileKey) -> SegmentTile:
    return split_into_segments(read_polygons(key), MAX_SEGMENT_DEG)


def select_latitude_band(segments: Segments, south: float, north: float) -> Segments:
    start = bisect_left(segments[:, 1], south - MAX_SEGMENT_DEG)
    end = bisect_left(segments[:, 1], north + MAX_SEGMENT_DEG)
    return segments[start:end]


def is_on_land(lat: float, lon: float) -> bool:
    """Apply the even-odd rule to the segments east of the position in its tile."""
    tile = load_segment_tile(TileKey(math.floor(lon), math.floor(lat)))
    band = np.vstack([select_latitude_band(part, lat, lat) for part in (tile.shore, tile.border)])
    x0, y0, x1, y1 = band[(band[:, 1] <= lat) != (band[:, 3] <= lat)].T
    return bool(np.count_nonzero(x0 + (lat - y0) / (y1 - y0) * (x1 - x0) > lon) % 2)


def find_shore_segments(lat: float, lon: float, radius_km: float) -> Segments:
    """Return at least the segments within `radius_km`, in km east and north of the position."""
    km_per_lon_degree = KM_PER_DEGREE * math.cos(math.radians(lat))
    lat_margin = radius_km / KM_PER_DEGREE
    lon_margin = radius_km / km_per_lon_degree + MAX_SEGMENT_DEG
    parts = []
    for south in range(math.floor(lat - lat_margin), math.floor(lat + lat_margin) + 1):
        for west in range(math.floor(lon - lon_margin), math.floor(lon + lon_margin) + 1):
            shore = load_segment_tile(TileKey(west, south)).shore
            band = select_latitude_band(shore, lat - lat_margin, lat + lat_margin)
            parts.append(band[np.abs(band[:, 0] - lon) <= lon_margin])
    scale = np.array([km_per_lon_degree, KM_PER_DEGREE] * 2)
    return np.asarray((np.vstack(parts) - [lon, lat, lon, lat]) * scale)
