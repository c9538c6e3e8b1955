"""The bearing and arc of open sea at a position, from the bundled coastline."""

import math

import numpy as np
from numpy.typing import NDArray

from leemark.coastline.extent import has_coastline_data
from leemark.coastline.rays import (
    OPEN_RAY_LENGTH_KM,
    OPEN_WATER_EXPOSURE,
    RAY_COUNT,
    RAY_STEP_DEG,
    Exposure,
    find_open_arc,
    measure_ray_lengths,
)
from leemark.coastline.segments import Segments, find_shore_segments, is_on_land

OFFSHORE_DISTANCE_KM = 0.05
MAX_INLAND_DISTANCE_KM = 2
SHORE_CLEARANCE_KM = 0.001

Vector = NDArray[np.float64]


def move_origin(segments: Segments, origin: Vector) -> Segments:
    return np.asarray(segments - np.concatenate([origin, origin]))


def find_nearest_shore(segments: Segments) -> tuple[Vector, Vector]:
    """Return the shore point nearest to the origin, and the seaward normal of its segment."""
    x0, y0, x1, y1 = segments.T
    dx, dy = x1 - x0, y1 - y0
    fractions = np.clip(-(x0 * dx + y0 * dy) / (dx * dx + dy * dy), 0, 1)
    x, y = x0 + fractions * dx, y0 + fractions * dy
    index = (x * x + y * y).argmin()
    normal = np.array([dy[index], -dx[index]]) / math.hypot(dx[index], dy[index])
    return np.array([x[index], y[index]]), normal


def step_offshore(segments: Segments, shore_point: Vector, direction: Vector) -> Vector:
    """Move along `direction` by `OFFSHORE_DISTANCE_KM`, or to the middle of narrower water."""
    start = shore_point + direction * SHORE_CLEARANCE_KM
    ray_index = round(math.degrees(math.atan2(*direction)) / RAY_STEP_DEG) % RAY_COUNT
    water_width_km = measure_ray_lengths(move_origin(segments, start))[ray_index]
    return np.asarray(start + direction * min(OFFSHORE_DISTANCE_KM, water_width_km / 2))


def find_ray_origin(lat: float, lon: float) -> Vector | None:
    """Return the offset in km from the position to water just offshore, or None far inland."""
    is_ashore = is_on_land(lat, lon)
    max_distance_km = MAX_INLAND_DISTANCE_KM if is_ashore else OFFSHORE_DISTANCE_KM
    segments = find_shore_segments(lat, lon, max_distance_km + 2 * OFFSHORE_DISTANCE_KM)
    if len(segments):
        shore_point, normal = find_nearest_shore(segments)
        distance_km = math.hypot(*shore_point)
        if distance_km < SHORE_CLEARANCE_KM:
            return step_offshore(segments, shore_point, normal)
        if distance_km <= max_distance_km:
            direction = shore_point / (distance_km if is_ashore else -distance_km)
            return step_offshore(segments, shore_point, direction)
    return None if is_ashore else np.zeros(2)


def compute_exposure(lat: float, lon: float) -> Exposure | None:
    """Return None outside `REGION_BOUNDS`, and over `MAX_INLAND_DISTANCE_KM` from the sea."""
    origin = find_ray_origin(lat, lon) if has_coastline_data(lat, lon) else None
    if origin is None:
        return None
    segments = find_shore_segments(lat, lon, OPEN_RAY_LENGTH_KM + math.hypot(*origin))
    if len(segments) == 0:
        return OPEN_WATER_EXPOSURE
    return find_open_arc(measure_ray_lengths(move_origin(segments, origin)))
