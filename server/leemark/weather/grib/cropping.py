"""Maps the points of a GRIB grid to the part of it that is stored."""

from dataclasses import dataclass
from functools import lru_cache

import eccodes
import numpy as np

from leemark.weather.grids import Grid, IndexArray
from leemark.weather.series import FloatArray

# From Puerto Rico to Ellesmere Island, and eastwards from the Aleutians to the Black Sea.
COVERAGE_SOUTH, COVERAGE_NORTH = 15, 84
COVERAGE_WEST, COVERAGE_WIDTH = 170, 235
COORDINATE_DECIMAL_COUNT = 4


@dataclass(frozen=True)
class GribGrid:
    first_lat: float
    last_lat: float
    first_lon: float
    last_lon: float
    row_count: int
    column_count: int
    is_scanned_westwards: bool
    is_column_major: bool


@dataclass(frozen=True)
class Crop:
    grid: Grid
    # For each cell of `grid`, the index of its point in the GRIB message.
    point_indices: IndexArray


def read_grid(handle: int) -> GribGrid:
    """Read the corners and not the increments, which are invalid in some GRIB1 files."""
    return GribGrid(
        first_lat=eccodes.codes_get_double(handle, "latitudeOfFirstGridPointInDegrees"),
        last_lat=eccodes.codes_get_double(handle, "latitudeOfLastGridPointInDegrees"),
        first_lon=eccodes.codes_get_double(handle, "longitudeOfFirstGridPointInDegrees"),
        last_lon=eccodes.codes_get_double(handle, "longitudeOfLastGridPointInDegrees"),
        row_count=eccodes.codes_get_long(handle, "Nj"),
        column_count=eccodes.codes_get_long(handle, "Ni"),
        is_scanned_westwards=bool(eccodes.codes_get_long(handle, "iScansNegatively")),
        is_column_major=bool(eccodes.codes_get_long(handle, "jPointsAreConsecutive")),
    )


@lru_cache(maxsize=8)
def crop_to_coverage(source: GribGrid) -> Crop | None:
    """Return None when fewer than 2 x 2 points of `source` are in the covered regions."""
    lats = np.linspace(source.first_lat, source.last_lat, source.row_count)
    sign = -1 if source.is_scanned_westwards else 1
    width = (sign * (source.last_lon - source.first_lon)) % 360 or 360
    lons = source.first_lon + sign * np.linspace(0, width, source.column_count)

    rows, north_offsets = select_axis(lats - COVERAGE_SOUTH, COVERAGE_NORTH - COVERAGE_SOUTH)
    columns, east_offsets = select_axis((lons - COVERAGE_WEST) % 360, COVERAGE_WIDTH)
    if len(rows) < 2 or len(columns) < 2:
        return None
    grid = Grid(
        south=COVERAGE_SOUTH + float(north_offsets[0]),
        west=COVERAGE_WEST + float(east_offsets[0]),
        lat_step=float(np.ptp(north_offsets)) / (len(rows) - 1),
        lon_step=float(np.ptp(east_offsets)) / (len(columns) - 1),
        row_count=len(rows),
        column_count=len(columns),
    )
    if source.is_column_major:
        return Crop(grid, (rows[:, None] + columns * source.row_count).ravel())
    return Crop(grid, (rows[:, None] * source.column_count + columns).ravel())


def select_axis(offsets: FloatArray, max_offset: float) -> tuple[IndexArray, FloatArray]:
    """Return the indices and values of `offsets` from 0 to `max_offset`, in ascending order.

    A grid of Asia enters the coverage at both of its ends; only the longer part is returned.
    """
    offsets = offsets.round(COORDINATE_DECIMAL_COUNT)
    values, indices = np.unique(offsets, return_index=True)
    is_covered = (values >= 0) & (values <= max_offset)
    indices, gaps = indices[is_covered], np.diff(values[is_covered])
    parts = np.split(indices, np.flatnonzero(gaps > 1.5 * gaps.min(initial=np.inf)) + 1)
    longest_part = max(parts, key=len)
    return longest_part, offsets[longest_part]
