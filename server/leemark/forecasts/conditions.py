"""The inputs of the score for a run of local days. NaN is an unknown value."""

from dataclasses import dataclass
from datetime import date

import numpy as np
from numpy.typing import NDArray

from leemark.forecasts.tide_trends import TideTrend
from leemark.spots.shelter import BoolArray, FloatArray, SeaState
from leemark.tides.coefficients import NEGLIGIBLE_SPRING_RANGE_M
from leemark.weather.series import WeatherSeries

HOUR_S = 3600
SAMPLE_S = 600
SAMPLES_PER_HOUR = HOUR_S // SAMPLE_S
PRESSURE_CHANGE_HOURS = 3
LOOKAHEAD_HOURS = 2
NIGHT_SUN_ALTITUDE_DEG = -12
DAY_SUN_ALTITUDE_DEG = 6

IntArray = NDArray[np.int64]
StringArray = NDArray[np.str_]


@dataclass(frozen=True)
class LocalDay:
    date: date
    hours: slice
    """The day's 23, 24 or 25 indices on the hour axis."""


@dataclass(frozen=True)
class Samples:
    """Values that are known every 10 minutes, with shape (hours, `SAMPLES_PER_HOUR`)."""

    times: FloatArray
    solunar_periods: StringArray
    sun_altitudes_deg: FloatArray
    is_near_sunrise_or_sunset: BoolArray


@dataclass(frozen=True)
class Tide:
    """The arrays are hourly, except `stages`, which has the shape of `Samples`."""

    spring_range_m: float
    stages: StringArray
    coefficients: IntArray
    heights_m: FloatArray
    current_strengths: StringArray
    trends: dict[date, TideTrend]

    @property
    def is_negligible(self) -> bool:
        return self.spring_range_m < NEGLIGIBLE_SPRING_RANGE_M


@dataclass(frozen=True)
class Conditions:
    """The hour axis starts `PRESSURE_CHANGE_HOURS` early and ends `LOOKAHEAD_HOURS` late."""

    days: list[LocalDay]
    samples: Samples
    tide: Tide | None
    """None where no tide station is on the area's body of water."""
    weather: WeatherSeries
    """Arrays with shape (positions, hours)."""

    @property
    def sea(self) -> SeaState:
        weather = self.weather
        return SeaState(
            weather.wind_kn, weather.wind_dir_deg, weather.swell_m, weather.swell_dir_deg
        )

    @property
    def times(self) -> FloatArray:
        return self.samples.times[:, 0]

    @property
    def sun_altitudes_deg(self) -> FloatArray:
        return self.samples.sun_altitudes_deg[:, 0]

    @property
    def is_dawn_or_dusk(self) -> BoolArray:
        altitudes = self.sun_altitudes_deg
        return (altitudes > NIGHT_SUN_ALTITUDE_DEG) & (altitudes < DAY_SUN_ALTITUDE_DEG)

    @property
    def pressure_change_hpa(self) -> FloatArray:
        pressure_hpa, lag = self.weather.pressure_hpa, PRESSURE_CHANGE_HOURS
        change_hpa = np.full_like(pressure_hpa, np.nan)
        change_hpa[:, lag:] = pressure_hpa[:, lag:] - pressure_hpa[:, :-lag]
        return change_hpa.round(1)

    def is_remaining(self, now: float) -> BoolArray:
        """Flag the hours that have not ended at the Unix time `now`."""
        return self.times + HOUR_S > now
