"""Samples the shore at one point per cell of a fixed grid whose cells are roughly square."""

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.spatial import KDTree

from leemark.coastline.segments import split_into_segments
from leemark.coastline.tile_archive import TileKey, list_tile_keys, read_polygons
from leemark.core.geometry import KM_PER_DEGREE, convert_chord_to_km, convert_to_unit_vectors

# Rows of `lat, lon`.
Positions = NDArray[np.float64]

SAMPLE_SPACING_DEG = 0.001
COORDINATE_DECIMALS = 5
# A point on land is at most this far from the centre of its tile.
TILE_RADIUS_KM = 80


class PositionTree:
    def __init__(self, positions: Positions) -> None:
        self.tree = KDTree(convert_to_unit_vectors(*positions.T))

    def find_nearest(
        self, positions: Positions, count: int = 1
    ) -> tuple[NDArray[np.float64], NDArray[np.intp]]:
        """Return distances in km and indices, with a last axis when `count` is above 1."""
        chords, indices = self.tree.query(convert_to_unit_vectors(*positions.T), k=count)
        return convert_chord_to_km(chords), indices

    def select_within(self, positions: Positions, radius_km: float) -> Positions:
        return positions[self.find_nearest(positions)[0] <= radius_km]


def convert_to_grid(positions: Positions, rows_per_degree: int) -> NDArray[np.float64]:
    """Return fractional rows and columns. No cell spans two tiles."""
    lats, lons = positions.T
    columns_per_degree = np.round(rows_per_degree * np.cos(np.radians(np.floor(lats) + 0.5)))
    return np.column_stack([lats * rows_per_degree, lons * columns_per_degree])


def list_offshore_points(key: TileKey, offshore_km: float, min_island_km2: float) -> Positions:
    lon_scale = np.cos(np.radians(key.south + 0.5))
    polygons = read_polygons(key)
    polygons = polygons[shapely.area(polygons) * KM_PER_DEGREE**2 * lon_scale >= min_island_km2]
    x0, y0, x1, y1 = split_into_segments(polygons, SAMPLE_SPACING_DEG).shore.T
    east, north = (x1 - x0) * lon_scale, y1 - y0
    step = offshore_km / KM_PER_DEGREE / np.hypot(east, north)
    lats, lons = (y0 + y1) / 2 - east * step, (x0 + x1) / 2 + north * step / lon_scale
    positions = np.column_stack([lats, lons]).round(COORDINATE_DECIMALS)
    return np.asarray(positions[(np.floor(positions) == (key.south, key.west)).all(axis=1)])


def select_cell_centers(positions: Positions, rows_per_degree: int) -> Positions:
    """Keep the position nearest to each cell's centre, unless it is in a corner of the cell."""
    cells, fractions = np.divmod(convert_to_grid(positions, rows_per_degree), 1)
    distances = np.linalg.norm(fractions - 0.5, axis=1)
    order = np.argsort(distances, kind="stable")[: np.count_nonzero(distances <= 0.5)]
    _, first_indices = np.unique(cells[order, 0] + 1j * cells[order, 1], return_index=True)
    return positions[order[first_indices]]


def sample_shore(
    settlements: PositionTree,
    *,
    radius_km: float,
    rows_per_degree: int,
    offshore_km: float,
    min_island_km2: float,
) -> Positions:
    """Return points `offshore_km` off the shore, within `radius_km` of a settlement, by tile."""
    samples = []
    for key in list_tile_keys():
        center = np.array([[key.south + 0.5, key.west + 0.5]])
        if len(settlements.select_within(center, TILE_RADIUS_KM + radius_km)):
            positions = list_offshore_points(key, offshore_km, min_island_km2)
            centers = select_cell_centers(positions, rows_per_degree)
            samples.append(settlements.select_within(centers, radius_km))
    return np.vstack(samples)
