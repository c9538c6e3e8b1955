"""The identity and the generated name of a bundled shore spot."""

import uuid

import numpy as np
from django.conf import settings
from numpy.typing import NDArray
from pyproj import Geod

from leemark.coastline.shore_points import Positions, convert_to_grid

SPOTS_PATH = settings.SERVER_DATA_DIR / "spots.csv.gz"
# A change to either constant changes every id, and orphans saved spots and sessions.
ROWS_PER_DEGREE = 120
ID_NAMESPACE = uuid.UUID("6f1c1d0e-5b0a-4c56-9a4e-2f6b7c1e8d43")


def derive_spot_ids(positions: Positions) -> list[uuid.UUID]:
    """Derive ids from grid cells, so that a spot keeps its id when the coastline is corrected."""
    cells = np.floor(convert_to_grid(positions, ROWS_PER_DEGREE)).astype(int)
    return [uuid.uuid5(ID_NAMESPACE, f"{row},{column}") for row, column in cells.tolist()]


def measure_name_offsets(
    settlements: Positions, positions: Positions
) -> tuple[NDArray[np.float64], NDArray[np.int_]]:
    """Return the distance in km and the nearest compass point from each settlement to its spot."""
    bearings, _, distances_m = Geod(ellps="WGS84").inv(*settlements.T[::-1], *positions.T[::-1])
    distances_km = np.maximum(np.round(distances_m / 1000, 1), 0.1)
    return distances_km, np.round(bearings / 45).astype(int) * 45 % 360
