"""The fixed grid on which positions are shared. It has no random offset to average out."""

import math

from leemark.core.geometry import EARTH_RADIUS_KM

CELL_SIZE_KM = 5
EQUATOR_LENGTH_KM = 2 * math.pi * EARTH_RADIUS_KM
ROW_COUNT = int(EQUATOR_LENGTH_KM / 2 / CELL_SIZE_KM)


def snap_to_interval_centre(value: float, limit: float, interval_count: int) -> float:
    """Divide -`limit` to `limit` into equal intervals and return the centre of that of `value`."""
    size = 2 * limit / interval_count
    index = min(int((value + limit) / size), interval_count - 1)
    return round((index + 0.5) * size - limit, 4)


def compute_cell_centre(lat: float, lon: float) -> tuple[float, float]:
    """A row's column count depends only on the row, so a cell is 5 km wide at any latitude."""
    centre_lat = snap_to_interval_centre(lat, 90, ROW_COUNT)
    column_count = int(EQUATOR_LENGTH_KM * math.cos(math.radians(centre_lat)) / CELL_SIZE_KM)
    return centre_lat, snap_to_interval_centre(lon, 180, column_count)
