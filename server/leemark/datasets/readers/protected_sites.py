import math

import shapely
from shapely.geometry.base import BaseGeometry

from leemark.core.geometry import KM_PER_DEGREE
from leemark.datasets.errors import InvalidRowError
from leemark.datasets.readers.rows import Row
from leemark.datasets.readers.values import parse_number
from leemark.datasets.records import ProtectedArea

DEFAULT_RADIUS_M = 300
MAX_RADIUS_M = 100_000


def build_protected_area(
    geometry: BaseGeometry, radius_m: float = DEFAULT_RADIUS_M
) -> ProtectedArea:
    """A polygon is its own boundary. A point or a line extends by `radius_m`."""
    if geometry.area > 0:
        return ProtectedArea(shapely.make_valid(geometry))
    scale = (math.cos(math.radians(geometry.centroid.y)), 1)
    local_geometry = shapely.transform(geometry, lambda points: points * scale)
    area = local_geometry.buffer(radius_m / 1000 / KM_PER_DEGREE)
    return ProtectedArea(shapely.transform(area, lambda points: points / scale))


def parse_protected_row(row: Row) -> ProtectedArea:
    text = row.get_text("radius_m")
    radius_m = parse_number(text, "radius_m") if text else DEFAULT_RADIUS_M
    if not 0 < radius_m <= MAX_RADIUS_M:
        raise InvalidRowError(f"radius_m={text!r} is not above 0 and at most {MAX_RADIUS_M}")
    return build_protected_area(row.parse_geometry(), radius_m)
