"""Selects the two free spots of each area."""

import numpy as np
from numpy.typing import NDArray

from leemark.core.geometry import compute_angle_difference

# Penalties, in kilometres of extra distance from the settlement.
ENCLOSED_PENALTY_KM = 6
OTHER_AREA_PENALTY_KM = 3
SAME_BEARING_PENALTY_KM = 10
SUFFICIENT_BEARING_DIFFERENCE_DEG = 120


def select_free_pair(
    distances_km: NDArray[np.float64],
    bearings_deg: NDArray[np.int_],
    arcs_deg: NDArray[np.int_],
    is_in_other_area: NDArray[np.bool_],
) -> list[int]:
    """Return the indices of a near open spot, and of a near spot that faces another way."""
    if len(distances_km) < 2:
        return list(range(len(distances_km)))
    costs = (
        distances_km
        + ENCLOSED_PENALTY_KM * (arcs_deg == 0)
        + OTHER_AREA_PENALTY_KM * is_in_other_area
    )
    first = int(costs.argmin())
    differences = compute_angle_difference(bearings_deg, bearings_deg[first])
    similarity = np.maximum(0, 1 - differences / SUFFICIENT_BEARING_DIFFERENCE_DEG)
    costs += SAME_BEARING_PENALTY_KM * similarity
    costs[first] = np.inf
    return [first, int(costs.argmin())]
