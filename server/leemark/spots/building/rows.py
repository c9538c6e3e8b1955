"""Computes the rows of the bundled spots file from the bundled coastline and areas."""

from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray
from tqdm import tqdm

from leemark.areas.bundles import read_bundle
from leemark.areas.coverage import load_coverage
from leemark.areas.services import AREAS_PATH
from leemark.coastline.exposure import compute_exposure
from leemark.coastline.shore_points import Positions, PositionTree, sample_shore
from leemark.spots.building.free_spots import select_free_pair
from leemark.spots.shore_spots import ROWS_PER_DEGREE

SETTLEMENT_RADIUS_KM = 12
OFFSHORE_KM = 0.01
MIN_ISLAND_KM2 = 0.1
MAX_FREE_DISTANCE_KM = 20
FREE_CANDIDATE_COUNT = 120


def compute_shore_spots(areas: PositionTree) -> tuple[Positions, NDArray[np.int_]]:
    """Return the positions, and a row of bearing and arc for each."""
    positions = sample_shore(
        areas,
        radius_km=SETTLEMENT_RADIUS_KM,
        rows_per_degree=ROWS_PER_DEGREE,
        offshore_km=OFFSHORE_KM,
        min_island_km2=MIN_ISLAND_KM2,
    )
    positions = positions[shapely.contains_xy(load_coverage(), positions[:, ::-1])]
    exposures = [compute_exposure(*position) for position in tqdm(positions.tolist(), disable=None)]
    is_computed = [exposure is not None for exposure in exposures]
    return positions[is_computed], np.array(list(filter(None, exposures)))


def assign_areas(
    areas: Positions, region_codes: NDArray[np.str_], spots: Positions, exposures: NDArray[np.int_]
) -> tuple[NDArray[np.intp], NDArray[np.bool_]]:
    """Return each spot's area index and free flag.

    A spot belongs to the nearest area, unless a neighbour in its region takes it as a free spot.
    The areas choose their free spots in the order of `areas`.
    """
    _, area_indices = PositionTree(areas).find_nearest(spots)
    distances_km, spot_indices = PositionTree(spots).find_nearest(areas, FREE_CANDIDATE_COUNT)
    is_free = np.zeros(len(spots), dtype=bool)
    for area_index in range(len(areas)):
        nearby = spot_indices[area_index]
        is_available = (
            ~is_free[nearby]
            & (distances_km[area_index] <= MAX_FREE_DISTANCE_KM)
            & (region_codes[area_indices[nearby]] == region_codes[area_index])
        )
        candidates = nearby[is_available]
        pair = select_free_pair(
            distances_km[area_index, is_available],
            bearings_deg=exposures[candidates, 0],
            arcs_deg=exposures[candidates, 1],
            is_in_other_area=area_indices[candidates] != area_index,
        )
        is_free[candidates[pair]] = True
        area_indices[candidates[pair]] = area_index
    return area_indices, is_free


def build_spot_rows() -> list[dict[str, Any]]:
    areas = sorted(read_bundle(AREAS_PATH), key=lambda area: -int(area["population"]))
    area_positions = np.array([(area["lat"], area["lon"]) for area in areas], dtype=float)
    region_codes = np.array([area["region_code"] for area in areas])
    positions, exposures = compute_shore_spots(PositionTree(area_positions))
    area_indices, is_free = assign_areas(area_positions, region_codes, positions, exposures)
    return [
        {
            "geonames_id": areas[area_indices[index]]["geonames_id"],
            "lat": positions[index, 0],
            "lon": positions[index, 1],
            "seaward_bearing_deg": exposures[index, 0],
            "exposure_arc_deg": exposures[index, 1],
            "free_tier": int(is_free[index]),
        }
        for index in np.argsort(area_indices, kind="stable")
    ]
