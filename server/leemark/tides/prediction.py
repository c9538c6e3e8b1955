"""The tide at a station over an interval. All times are Unix seconds."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property

import numpy as np
from numpy.typing import ArrayLike, NDArray

from leemark.core.time_series import Floats, find_nearest_indices
from leemark.tides.coefficients import (
    compute_brest_coefficients,
    compute_local_coefficients,
    get_spring_range,
    is_tide_negligible,
)
from leemark.tides.extremes import Extremes
from leemark.tides.harmonics import STEP_S
from leemark.tides.stages import Stages, find_stages
from leemark.tides.stations import TideStation
from leemark.tides.water_levels import WaterLevels, compute_water_levels

# The dates that callers may request. Constants from recent records do not describe other centuries.
FIRST_DATE = date(1970, 1, 1)
LAST_DATE = date(2099, 12, 31)

SEMI_DIURNAL_SPEED_RAD_S = 2 * np.pi / (12.42 * 3600)
# A current is strong above this fraction of the peak rate of a mean spring tide.
STRONG_RATE_RATIO = 0.7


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
    def high_water_times(self) -> Floats:
        return self.levels.extremes.times[self.levels.extremes.is_high]

    @cached_property
    def high_water_coefficients(self) -> NDArray[np.int64]:
        if self.station.uses_brest_coefficient:
            return compute_brest_coefficients(self.high_water_times)
        return compute_local_coefficients(self.station, self.levels.curve, self.high_water_times)

    def compute_heights(self, times: ArrayLike) -> Floats:
        return self.levels.curve.interpolate(times)

    def compute_stages(self, times: ArrayLike) -> NDArray[np.str_]:
        return self.stages.names[self.stages.get_indices(times)]

    def compute_coefficients(self, times: ArrayLike) -> NDArray[np.int64]:
        """Return the coefficient of the high water that is nearest to each of `times`."""
        return self.high_water_coefficients[find_nearest_indices(self.high_water_times, times)]

    def compute_current_strengths(self, times: ArrayLike) -> NDArray[np.str_]:
        """Classify the rate of rise or fall. It is no measure of the current's speed in knots."""
        changes = self.compute_heights(np.add(times, STEP_S)) - self.compute_heights(times)
        spring_change = get_spring_range(self.station) / 2 * SEMI_DIURNAL_SPEED_RAD_S * STEP_S
        is_strong = np.abs(changes) >= STRONG_RATE_RATIO * spring_change
        is_slack = np.isin(self.compute_stages(times), ["high", "low"])
        is_slack |= is_tide_negligible(self.station)
        return np.where(is_slack, "slack", np.where(is_strong, "strong", "moderate"))


def predict_tide(station: TideStation, start: float, end: float) -> TidePrediction:
    return TidePrediction(station, start, end, compute_water_levels(station, start, end))
