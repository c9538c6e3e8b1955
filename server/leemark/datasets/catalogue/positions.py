from collections.abc import Sequence
from typing import Protocol

import numpy as np
from numpy.typing import NDArray
from scipy.spatial import KDTree

from leemark.coastline.shore_points import Positions
from leemark.core.geometry import EARTH_RADIUS_KM, convert_to_unit_vectors


class Located(Protocol):
    @property
    def lat(self) -> float: ...
    @property
    def lon(self) -> float: ...


def get_positions(items: Sequence[Located]) -> Positions:
    return np.array([(item.lat, item.lon) for item in items], dtype=float).reshape(-1, 2)


def build_tree(positions: Positions) -> KDTree:
    """Its distances are chords in km, which equal arcs over the short distances used here."""
    return KDTree(convert_to_unit_vectors(*positions.T) * EARTH_RADIUS_KM, balanced_tree=False)


def list_close_pairs(
    positions: Positions, other_positions: Positions, radius_km: float
) -> list[tuple[int, int, float]]:
    """Return `(index, other_index, distance_km)` within `radius_km`, nearest first."""
    pairs = build_tree(positions).sparse_distance_matrix(
        build_tree(other_positions), radius_km, output_type="ndarray"
    )
    return list(np.sort(pairs, order=["v", "i", "j"]).tolist())


def match_nearest(
    positions: Positions, other_positions: Positions, radii_km: NDArray[np.float64] | float
) -> dict[int, int]:
    """Pair positions one to one, nearest first. `radii_km` aligns with `positions`."""
    radii_km = np.broadcast_to(radii_km, len(positions))
    matches: dict[int, int] = {}
    matched_indices = set()
    pairs = list_close_pairs(positions, other_positions, radii_km.max(initial=0))
    for index, other_index, distance_km in pairs:
        is_available = index not in matches and other_index not in matched_indices
        if is_available and distance_km <= radii_km[index]:
            matches[index] = other_index
            matched_indices.add(other_index)
    return matches
