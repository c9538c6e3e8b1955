"""Decides which settlements are coastal, and finds the nearest open shore of each."""

import math
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
from tqdm import tqdm

from leemark.areas.building.settlements import Settlement
from leemark.coastline.exposure import compute_exposure
from leemark.coastline.rays import Exposure
from leemark.coastline.segments import is_on_land
from leemark.coastline.shore_points import Positions, PositionTree, sample_shore
from leemark.core.geometry import KM_PER_DEGREE

COASTAL_DISTANCE_KM = 3
CITY_COASTAL_DISTANCE_KM = 8
CITY_POPULATION = 50_000
# An open shore may be this much farther from the settlement than its nearest shore.
OPEN_SHORE_DETOUR_KM = 4
MIN_OPEN_ARC_DEG = 60
CANDIDATE_COUNT = 80


class Shore(NamedTuple):
    lat: float
    lon: float
    exposure: Exposure


def faces_water(shore: Shore) -> bool:
    """An arc between two distant openings has its bearing on the land between them."""
    angle = math.radians(shore.exposure.seaward_bearing_deg)
    north = math.cos(angle) / KM_PER_DEGREE
    east = math.sin(angle) / KM_PER_DEGREE / math.cos(math.radians(shore.lat))
    return not any(is_on_land(shore.lat + north * km, shore.lon + east * km) for km in (0.5, 1, 2))


def select_open_shore(candidates: Positions) -> Shore | None:
    """Return the first candidate that is wide open and faces water, or else the most open one."""
    shores = []
    for lat, lon in candidates.tolist():
        if exposure := compute_exposure(lat, lon):
            shores.append(Shore(lat, lon, exposure))
            if exposure.exposure_arc_deg >= MIN_OPEN_ARC_DEG and faces_water(shores[-1]):
                return shores[-1]
    return max(shores, key=lambda shore: shore.exposure.exposure_arc_deg, default=None)


def find_coastal_settlements(settlements: list[Settlement]) -> Iterator[tuple[Settlement, Shore]]:
    positions = np.array([(settlement.lat, settlement.lon) for settlement in settlements])
    shore_points = sample_shore(
        PositionTree(positions),
        radius_km=CITY_COASTAL_DISTANCE_KM + OPEN_SHORE_DETOUR_KM,
        rows_per_degree=200,
        offshore_km=0.01,
        min_island_km2=0.5,
    )
    tree = PositionTree(shore_points)
    is_city = np.array([settlement.population >= CITY_POPULATION for settlement in settlements])
    max_distances_km = np.where(is_city, CITY_COASTAL_DISTANCE_KM, COASTAL_DISTANCE_KM)
    coastal_indices = np.flatnonzero(tree.find_nearest(positions)[0] <= max_distances_km)
    tile_order = np.lexsort(np.floor(positions[coastal_indices]).T)
    for index in tqdm(coastal_indices[tile_order], unit=" shores", disable=None):
        distances_km, point_indices = tree.find_nearest(positions[index], CANDIDATE_COUNT)
        is_near = distances_km <= distances_km[0] + OPEN_SHORE_DETOUR_KM
        if shore := select_open_shore(shore_points[point_indices[is_near]]):
            yield settlements[index], shore
