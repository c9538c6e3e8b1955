import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import binary_dilation
from scipy.spatial import KDTree

from leemark.core.geometry import EARTH_RADIUS_KM, convert_to_unit_vectors
from leemark.weather.grids import NO_SEA_CELL, Grid, IndexArray


def map_nearest_sea_cells(
    grid: Grid, is_sea: NDArray[np.bool_], radius_km: float
) -> NDArray[np.int32]:
    """Return, for each cell, the nearest sea cell that a position in it can reach."""
    nearest_cells = np.where(is_sea, np.arange(grid.cell_count), NO_SEA_CELL).astype(np.int32)
    is_near_land = binary_dilation(~is_sea.reshape(grid.row_count, grid.column_count)).ravel()
    coastal_cells = np.flatnonzero(is_sea & is_near_land)
    land_cells = np.flatnonzero(~is_sea)
    chords, indices = KDTree(locate_cells(grid, coastal_cells)).query(
        locate_cells(grid, land_cells),
        distance_upper_bound=(radius_km + grid.half_diagonal_km) / EARTH_RADIUS_KM,
    )
    is_found = np.isfinite(chords)
    nearest_cells[land_cells[is_found]] = coastal_cells[indices[is_found]]
    return nearest_cells


def locate_cells(grid: Grid, cells: IndexArray) -> NDArray[np.float64]:
    rows, columns = np.divmod(cells, grid.column_count)
    return convert_to_unit_vectors(
        grid.south + rows * grid.lat_step, grid.west + columns * grid.lon_step
    )
