"""The result of a weather read, and the interface of a fallback source."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import datetime
from typing import Any, Protocol, Self

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]

DECIMAL_COUNTS = {
    "wind_kn": 1,
    "gust_kn": 1,
    "wind_dir_deg": 0,
    "swell_m": 2,
    "swell_period_s": 1,
    "swell_dir_deg": 0,
    "water_temp_c": 1,
    "pressure_hpa": 1,
    "cloud_pct": 0,
    "precip_mm": 1,
    "current_kn": 2,
}


@dataclass(frozen=True)
class WeatherSeries:
    """Hourly values, with hours on the last axis. NaN is unknown.

    Directions are true and say where wind or waves come from. `run_time` is None without weather.
    """

    wind_kn: FloatArray
    gust_kn: FloatArray
    wind_dir_deg: FloatArray
    swell_m: FloatArray
    swell_period_s: FloatArray
    swell_dir_deg: FloatArray
    water_temp_c: FloatArray
    pressure_hpa: FloatArray
    cloud_pct: FloatArray
    precip_mm: FloatArray
    current_kn: FloatArray
    run_time: datetime | None
    is_sample: bool

    def select_position(self, index: int) -> Self:
        return replace(self, **{name: getattr(self, name)[index] for name in DECIMAL_COUNTS})


class WeatherSource(Protocol):
    """Supplies weather where no imported run does. See `settings.FALLBACK_WEATHER_SOURCE`."""

    def get_version(self) -> str: ...

    def get_weather(self, lats: FloatArray, lons: FloatArray, hours: FloatArray) -> WeatherSeries:
        """Return arrays of shape (position, hour). `hours` count from the Unix epoch."""


def create_series(
    values: Mapping[str, NDArray[np.floating[Any]]],
    shape: tuple[int, int],
    *,
    run_time: datetime | None,
    is_sample: bool,
) -> WeatherSeries:
    """Round `values` to their display precision. A name that is missing becomes NaN."""
    arrays = {
        name: values[name].astype(np.float64).round(decimal_count)
        if name in values
        else np.full(shape, np.nan)
        for name, decimal_count in DECIMAL_COUNTS.items()
    }
    for directions in (arrays["wind_dir_deg"], arrays["swell_dir_deg"]):
        directions[directions == 360] = 0
    return WeatherSeries(**arrays, run_time=run_time, is_sample=is_sample)


def convert_to_epoch_hours(instant: datetime) -> float:
    return instant.timestamp() / 3600
