"""Ray casting from the origin of a plane whose axes are km east and km north."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

RAY_COUNT = 72
RAY_STEP_DEG = 360 // RAY_COUNT
OPEN_RAY_LENGTH_KM = 5
RAY_ANGLES = np.radians(np.arange(RAY_COUNT) * RAY_STEP_DEG)
RAY_EAST, RAY_NORTH = np.sin(RAY_ANGLES), np.cos(RAY_ANGLES)


class Exposure(NamedTuple):
    seaward_bearing_deg: int
    exposure_arc_deg: int


OPEN_WATER_EXPOSURE = Exposure(0, 360)


def measure_ray_lengths(segments: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return the distance along each ray to the first segment, or infinity."""
    x0, y0, x1, y1 = segments.T
    # Pair each segment only with the rays between the bearings of its two ends.
    start = np.degrees(np.arctan2(x0, y0)) / RAY_STEP_DEG
    end = np.degrees(np.arctan2(x1, y1)) / RAY_STEP_DEG
    end += RAY_COUNT * np.round((start - end) / RAY_COUNT)
    first_rays = np.ceil(np.minimum(start, end)).astype(int)
    ray_counts = np.ceil(np.maximum(start, end)).astype(int) - first_rays
    ray_offsets = np.repeat(first_rays - (np.cumsum(ray_counts) - ray_counts), ray_counts)
    rays = (ray_offsets + np.arange(len(ray_offsets))) % RAY_COUNT

    x0, y0, x1, y1 = np.repeat(segments, ray_counts, axis=0).T
    distances = (x0 * y1 - y0 * x1) / (RAY_EAST[rays] * (y1 - y0) - RAY_NORTH[rays] * (x1 - x0))
    lengths = np.full(RAY_COUNT, np.inf)
    np.fmin.at(lengths, rays, distances)
    return lengths


def find_open_arc(ray_lengths: NDArray[np.float64]) -> Exposure:
    """Return the smallest arc that contains the 5° sector of every open ray.

    With no open ray the arc is 0, and the bearing is that of the longest ray.
    """
    open_rays = np.flatnonzero(ray_lengths >= OPEN_RAY_LENGTH_KM)
    if len(open_rays) == 0:
        return Exposure(int(ray_lengths.argmax()) * RAY_STEP_DEG, 0)
    if len(open_rays) == RAY_COUNT:
        return OPEN_WATER_EXPOSURE
    gaps = open_rays - np.append(open_rays[-1] - RAY_COUNT, open_rays[:-1])
    first_ray, step_count = int(open_rays[gaps.argmax()]), RAY_COUNT - int(gaps.max())
    bearing_deg = round((first_ray + step_count / 2) * RAY_STEP_DEG) % 360
    return Exposure(bearing_deg, (step_count + 1) * RAY_STEP_DEG)
