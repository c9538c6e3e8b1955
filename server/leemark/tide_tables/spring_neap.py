"""The position of each day in the spring-neap cycle."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from leemark.core.time_series import SECONDS_PER_DAY, Floats
from leemark.tide_tables.choices import SpringNeap
from leemark.tides.coefficients import is_tide_negligible
from leemark.tides.prediction import TidePrediction

# A day is a spring or a neap if its coefficient is the extreme of this many days on both sides.
RADIUS_DAYS = 5
# A prediction that is passed to this module must extend this far beyond both ends of `middays`.
SPRING_NEAP_MARGIN_S = RADIUS_DAYS * SECONDS_PER_DAY


def compute_coefficient_windows(tide: TidePrediction, middays: Floats) -> Floats:
    """Return a row per day, with the mean coefficient of each day within `RADIUS_DAYS` of it."""
    times = middays[0] + np.arange(-RADIUS_DAYS, middays.size + RADIUS_DAYS) * SECONDS_PER_DAY
    coefficients = tide.compute_coefficients(np.add.outer(times, [-6 * 3600, 6 * 3600]))
    return sliding_window_view(coefficients.mean(axis=1), 2 * RADIUS_DAYS + 1)


def classify_spring_neap(window: Floats) -> SpringNeap | None:
    """`window` is a row of `compute_coefficient_windows`. A tie goes to the earliest day."""
    if window.argmax() == RADIUS_DAYS:
        return SpringNeap.SPRING
    return SpringNeap.NEAP if window.argmin() == RADIUS_DAYS else None


def find_springs_and_neaps(tide: TidePrediction | None, middays: Floats) -> list[SpringNeap | None]:
    if tide is None or is_tide_negligible(tide.station):
        return [None] * middays.size
    return list(map(classify_spring_neap, compute_coefficient_windows(tide, middays)))
