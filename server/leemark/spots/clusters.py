"""Counts points on a grid that is fixed for each scale, so that clusters stay put in a pan."""

import math
from typing import NamedTuple, TypedDict

import numpy as np
from numpy.typing import NDArray

from leemark.spots.bounding_box import BoundingBox

# Every grid is this one, coarsened by a power of two.
LOCKED_CELL_DEG = 0.05
MAX_CELLS_PER_SIDE = 16


class Points(NamedTuple):
    """Sorted by latitude."""

    lats: NDArray[np.float64]
    lons: NDArray[np.float64]

    def select(self, box: BoundingBox) -> "Points":
        band = slice(self.lats.searchsorted(box.south), self.lats.searchsorted(box.north, "right"))
        lats, lons = self.lats[band], self.lons[band]
        combine = np.logical_or if box.west > box.east else np.logical_and
        is_inside = combine(lons >= box.west, lons <= box.east)
        return Points(lats[is_inside], lons[is_inside])


class Cluster(TypedDict):
    lat: float
    lon: float
    spotCount: int
    isLocked: bool


def snap_to_locked_grid(points: Points) -> Points:
    return Points(*((np.floor(axis / LOCKED_CELL_DEG) + 0.5) * LOCKED_CELL_DEG for axis in points))


def select_cell_size(box: BoundingBox) -> float:
    cell_count = max(box.width, box.north - box.south) / LOCKED_CELL_DEG
    return LOCKED_CELL_DEG * 2.0 ** math.ceil(math.log2(max(1, cell_count / MAX_CELLS_PER_SIDE)))


def expand_to_cells(box: BoundingBox, cell_deg: float) -> BoundingBox:
    west, south = (math.floor(edge / cell_deg) * cell_deg for edge in (box.west, box.south))
    east, north = (math.ceil(edge / cell_deg) * cell_deg for edge in (box.east, box.north))
    if box.west > box.east and west <= east:
        return BoundingBox(-180, south, 180, north)
    return BoundingBox(west, south, east, north)


def build_clusters(points: Points, box: BoundingBox, *, is_locked: bool) -> list[Cluster]:
    """Return the centroid and the count of the points in each cell that `box` overlaps."""
    cell_deg = select_cell_size(box)
    lats, lons = points.select(expand_to_cells(box, cell_deg))
    if len(lats) == 0:
        return []
    rows, columns = (np.floor(axis / cell_deg).astype(int) for axis in (lats, lons))
    cells = (rows - rows.min()) * (np.ptp(columns) + 1) + columns - columns.min()
    counts = np.bincount(cells)
    lat_sums, lon_sums = np.bincount(cells, lats), np.bincount(cells, lons)
    return [
        Cluster(
            lat=round(float(lat_sums[cell] / counts[cell]), 4),
            lon=round(float(lon_sums[cell] / counts[cell]), 4),
            spotCount=int(counts[cell]),
            isLocked=is_locked,
        )
        for cell in np.flatnonzero(counts)
    ]
