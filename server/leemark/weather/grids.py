"""Regular latitude-longitude grids. Cells are numbered row by row from the south-west."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from leemark.core.geometry import KM_PER_DEGREE
from leemark.weather.series import FloatArray

IndexArray = NDArray[np.intp]

NO_SEA_CELL = -1


@dataclass(frozen=True)
class Grid:
    south: float
    west: float
    lat_step: float
    lon_step: float
    row_count: int
    column_count: int

    @property
    def cell_count(self) -> int:
        return self.row_count * self.column_count

    @property
    def half_diagonal_km(self) -> float:
        """An upper bound of the distance from a position to the centre of its own cell."""
        return math.hypot(self.lat_step, self.lon_step) / 2 * KM_PER_DEGREE


class GridPositions:
    """Positions located on a grid, with the four cells around each and their bilinear weights."""

    def __init__(self, grid: Grid, lats: FloatArray, lons: FloatArray) -> None:
        self.grid = grid
        self.lats = lats
        self.rows = (lats - grid.south) / grid.lat_step
        self.columns = (lons - grid.west) % 360 / grid.lon_step
        self.is_inside = (
            (self.rows >= 0)
            & (self.rows <= grid.row_count - 1)
            & (self.columns <= grid.column_count - 1)
        )
        south_rows = self.rows.astype(np.intp).clip(0, grid.row_count - 2)
        west_columns = self.columns.astype(np.intp).clip(0, grid.column_count - 2)
        corner_offsets = np.array([0, 1, grid.column_count, grid.column_count + 1])
        south_west_cells = south_rows * grid.column_count + west_columns
        self.corner_cells = south_west_cells[:, None] + corner_offsets

        north, east = self.rows - south_rows, self.columns - west_columns
        weights = [(1 - north) * (1 - east), (1 - north) * east, north * (1 - east), north * east]
        self.corner_weights = np.stack(weights, axis=1).astype(np.float32)

    def find_sea_cells(self, nearest_sea_cells: NDArray[np.int32], radius_km: float) -> IndexArray:
        """Return each position's nearest sea cell, or `NO_SEA_CELL` beyond `radius_km`."""
        grid = self.grid
        candidates = nearest_sea_cells[self.corner_cells].astype(np.intp)
        rows, columns = np.divmod(candidates, grid.column_count)
        north_deg = (rows - self.rows[:, None]) * grid.lat_step
        east_deg = (columns - self.columns[:, None]) * grid.lon_step
        east_deg *= np.cos(np.radians(self.lats))[:, None]
        distances_km = np.sqrt(north_deg**2 + east_deg**2) * KM_PER_DEGREE
        distances_km[candidates == NO_SEA_CELL] = np.inf
        nearest = np.arange(len(candidates)), distances_km.argmin(axis=1)
        is_near = distances_km[nearest] <= max(radius_km, grid.half_diagonal_km)
        return np.where(is_near, candidates[nearest], NO_SEA_CELL)
