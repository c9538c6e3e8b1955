"""High and low waters of a curve."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from leemark.core.time_series import Floats
from leemark.tides.harmonics import STEP_S, Curve

# Tide tables omit a high and a low water that are closer than both of these limits.
MIN_SEPARATION_S = 2 * 3600
MIN_RANGE_M = 0.03


@dataclass(frozen=True)
class Extremes:
    """Alternating maxima and minima, in order of time."""

    times: Floats
    heights: Floats
    is_high: NDArray[np.bool_]

    @property
    def types(self) -> NDArray[np.str_]:
        return np.where(self.is_high, "high", "low")

    def select(self, mask: NDArray[np.bool_]) -> "Extremes":
        return Extremes(self.times[mask], self.heights[mask], self.is_high[mask])


def find_extremes(curve: Curve) -> Extremes:
    """Return every local extreme, at the vertex of the parabola through its three samples."""
    slopes = np.diff(curve.values)
    is_rising = slopes > 0
    indices = np.flatnonzero(is_rising[:-1] != is_rising[1:]) + 1
    before, after = slopes[indices - 1], slopes[indices]
    offsets = (before + after) / (2 * (before - after))
    return Extremes(
        times=curve.times[indices] + offsets * STEP_S,
        heights=curve.values[indices] + offsets * (before + after) / 4,
        is_high=before > 0,
    )


def remove_negligible_pairs(extremes: Extremes) -> Extremes:
    ranges = np.abs(np.diff(extremes.heights))
    is_negligible = (np.diff(extremes.times) < MIN_SEPARATION_S) & (ranges < MIN_RANGE_M)
    return remove_pairs(extremes, is_negligible)


def remove_pairs(extremes: Extremes, is_removable: NDArray[np.bool_]) -> Extremes:
    """Remove extremes i and i + 1 where `is_removable[i]`, the smallest range first."""
    indices = np.flatnonzero(is_removable)
    ranges = np.abs(extremes.heights[indices + 1] - extremes.heights[indices])
    is_kept = np.ones(extremes.times.size, dtype=bool)
    for index in indices[np.argsort(ranges)]:
        if is_kept[index] and is_kept[index + 1]:
            is_kept[index : index + 2] = False
    return extremes.select(is_kept)
