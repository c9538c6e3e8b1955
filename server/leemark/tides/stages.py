"""The tide stage, from the rate of change of the height curve."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray

from leemark.core.time_series import Floats
from leemark.tides.extremes import Extremes
from leemark.tides.harmonics import Curve

SLACK_RATE_RATIO = 0.35
# A rise or fall under this fraction of an adjacent one is part of a double high, low or stand.
STAND_RANGE_RATIO = 0.2


@dataclass(frozen=True)
class Stages:
    """Stage `names[i]` lasts from `start_times[i]` until `start_times[i + 1]`."""

    start_times: Floats
    names: NDArray[np.str_]

    def get_indices(self, times: ArrayLike) -> NDArray[np.intp]:
        return np.maximum(np.searchsorted(self.start_times, np.asarray(times), "right") - 1, 0)


def find_stages(curve: Curve, extremes: Extremes) -> Stages:
    """A flood or ebb spans its first to its last sample above `SLACK_RATE_RATIO` of its peak."""
    rates = np.abs(np.gradient(curve.values))
    bounds = np.searchsorted(curve.times, extremes.times)
    rates, times = rates[bounds[0] : bounds[-1] + 1], curve.times[bounds[0] : bounds[-1] + 1]
    tide_starts = bounds[:-1] - bounds[0]

    peak_rates = np.maximum.reduceat(rates, tide_starts)
    sample_counts = np.diff(tide_starts, append=rates.size)
    is_running = rates >= SLACK_RATE_RATIO * np.repeat(peak_rates, sample_counts)
    run_starts = np.minimum.reduceat(np.where(is_running, times, np.inf), tide_starts)
    run_ends = np.maximum.reduceat(np.where(is_running, times, -np.inf), tide_starts)

    ranges = np.pad(np.abs(np.diff(extremes.heights)), 1)
    is_tide = ranges[1:-1] >= STAND_RANGE_RATIO * np.maximum(ranges[:-2], ranges[2:])
    return Stages(
        start_times=np.column_stack([run_starts, run_ends])[is_tide].ravel(),
        names=name_stages(extremes.heights[:-1][is_tide], extremes.heights[1:][is_tide]),
    )


def name_stages(start_heights: Floats, end_heights: Floats) -> NDArray[np.str_]:
    """Return the name of each rise or fall, and after each the name of the slack that follows it.

    A stand between two rises or two falls is high if it is in the upper half of their joint range.
    """
    is_rising = end_heights > start_heights
    is_stand = is_rising[:-1] == is_rising[1:]
    is_upper_half = end_heights[:-1] + start_heights[1:] > start_heights[:-1] + end_heights[1:]
    is_high = np.append(np.where(is_stand, is_upper_half, is_rising[:-1]), is_rising[-1])
    names = [np.where(is_rising, "flood", "ebb"), np.where(is_high, "high", "low")]
    return np.column_stack(names).ravel()
