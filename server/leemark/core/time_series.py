"""Operations on series that are sampled at ascending Unix times, in seconds."""

import numpy as np
from numpy.typing import ArrayLike, NDArray

Floats = NDArray[np.float64]

SECONDS_PER_DAY = 86_400
# The epoch of astronomical polynomials: 2000-01-01 12:00.
J2000_UNIX_S = 946_728_000


def find_zero_crossings(times: Floats, values: Floats) -> tuple[Floats, Floats]:
    """Return the linearly interpolated times of the upward and of the downward crossings."""
    is_positive = values > 0
    before = np.flatnonzero(is_positive[:-1] != is_positive[1:])
    fractions = values[before] / (values[before] - values[before + 1])
    crossings = times[before] + fractions * (times[before + 1] - times[before])
    return crossings[~is_positive[before]], crossings[is_positive[before]]


def find_nearest_indices(event_times: Floats, times: ArrayLike) -> NDArray[np.intp]:
    """Return, for each of `times`, the index of the nearest of the non-empty `event_times`."""
    midpoints = (event_times[:-1] + event_times[1:]) / 2
    return np.searchsorted(midpoints, np.asarray(times))
