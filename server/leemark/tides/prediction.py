"""The tide at a station over an interval. All times are Unix seconds."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import ArrayLike, NDArray

from leemark.core.time_series import Floats, find_nearest_indices
from leemark.tides.coefficients import (
    Coefficients,
    compute_brest_coefficients,
    compute_local_coefficients,
    get_spring_range,
)
from leemark.tides.extremes import Extremes
from leemark.tides.harmonics import STEP_S
from leemark.tides.stages import Stages, find_stages
from leemark.tides.stations import TideStation
from leemark.tides.water_levels import WaterLevels, compute_water_levels

__all__ = ["TidePrediction", "get_spring_range", "predict_tide"]

SEMI_DIURNAL_SPEED_RAD_S = 2 * np.pi / (12.42 * 3600)
# A current is strong above this fraction of the peak rate of a mean spring tide.
STRONG_RATE_RATIO = 0.7
NEGLIGIBLE_SPRING_RANGE_M = 0.3


@dataclass(frozen=True)
class TidePrediction:
    """The `compute_` methods are valid for times from `start` to `end`."""

    station: TideStation
    start: float
    end: float
    levels: WaterLevels

    @cached_property
    def extremes(self) -> Extremes:
        times = self.levels.extremes.times
        return self.levels.extremes.select((times >= self.start) & (times < self.end))

    @cached_property
    def stages(self) -> Stages:
        return find_stages(self.levels.curve, self.levels.extremes)

    @cached_property
    def coefficients(self) -> Coefficients:
        if self.station.uses_brest_coefficient:
            return compute_brest_coefficients(self.start, self.end)
        return compute_local_coefficients(self.station, self.levels)

    def compute_heights(self, times: ArrayLike) -> Floats:
        return self.levels.curve.interpolate(times)

    def compute_stages(self, times: ArrayLike) -> NDArray[np.str_]:
        return self.stages.names[self.stages.get_indices(times)]

    def compute_coefficients(self, times: ArrayLike) -> NDArray[np.int64]:
        indices = find_nearest_indices(self.coefficients.high_water_times, times)
        return self.coefficients.values[indices]

    def compute_current_strengths(self, times: ArrayLike) -> NDArray[np.str_]:
        """Classify the rate of rise or fall. It is no measure of the current's speed in knots."""
        changes = self.compute_heights(np.add(times, STEP_S)) - self.compute_heights(times)
        spring_range = get_spring_range(self.station)
        spring_change = spring_range / 2 * SEMI_DIURNAL_SPEED_RAD_S * STEP_S
        is_strong = np.abs(changes) >= STRONG_RATE_RATIO * spring_change
        is_slack = np.isin(self.compute_stages(times), ["high", "low"])
        is_slack |= spring_range < NEGLIGIBLE_SPRING_RANGE_M
        return np.where(is_slack, "slack", np.where(is_strong, "strong", "moderate"))


def predict_tide(station: TideStation, start: float, end: float) -> TidePrediction:
    return TidePrediction(station, start, end, compute_water_levels(station, start, end))
