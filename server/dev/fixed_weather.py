"""Constant sample weather around a position, for end-to-end tests. It is kept in the cache."""

from collections.abc import Iterator
from dataclasses import asdict, dataclass
from typing import Any

import numpy as np
from django.core.cache import cache
from django.utils import timezone
from numpy.typing import NDArray

from leemark.core.geometry import compute_distance_km
from leemark.weather.series import DECIMAL_COUNTS, FloatArray, convert_to_epoch_hours

COUNTER_KEY = "fixed-weather-count"
TIMEOUT_SECONDS = 3600
MAX_ENTRY_COUNT = 100


@dataclass(frozen=True)
class FixedWeather:
    """None is an unknown value."""

    lat: float
    lon: float
    radius_km: float
    wind_kn: float | None
    gust_kn: float | None
    wind_dir_deg: float | None
    swell_m: float | None
    swell_period_s: float | None
    swell_dir_deg: float | None
    water_temp_c: float | None
    cloud_pct: float | None
    precip_mm: float | None
    pressure_change_hpa: float | None
    run_age_hours: float

    def compute_values(self, hours: FloatArray) -> dict[str, FloatArray]:
        fields = {name: np.array(value, np.float64) for name, value in asdict(self).items()}
        hours_from_now = hours - convert_to_epoch_hours(timezone.now()) // 1
        fields["pressure_hpa"] = 1015 + fields["pressure_change_hpa"] / 3 * hours_from_now
        return {name: values for name, values in fields.items() if name in DECIMAL_COUNTS}


def set_fixed_weather(fixed_weather: FixedWeather) -> None:
    cache.add(COUNTER_KEY, 0, timeout=None)
    cache.set(f"fixed-weather-{cache.incr(COUNTER_KEY)}", fixed_weather, TIMEOUT_SECONDS)


def get_entries() -> dict[str, Any]:
    """Return the entries that have not expired, by cache key, oldest first."""
    count = cache.get(COUNTER_KEY, 0)
    numbers = range(max(count - MAX_ENTRY_COUNT, 0) + 1, count + 1)
    return cache.get_many([f"fixed-weather-{number}" for number in numbers])


def get_fixed_weather_version() -> str:
    keys = list(get_entries())
    return f"{keys[-1]}-{len(keys)}" if keys else ""


def find_fixed_weather(
    lats: FloatArray, lons: FloatArray
) -> Iterator[tuple[FixedWeather, NDArray[np.bool_]]]:
    """Yield each entry that contains a position, oldest first, with the mask of those positions."""
    for entry in get_entries().values():
        is_inside = compute_distance_km(lats, lons, entry.lat, entry.lon) <= entry.radius_km
        if is_inside.any():
            yield entry, is_inside
