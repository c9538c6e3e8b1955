import logging
from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from functools import cache, lru_cache, partial

import numpy as np
from django.conf import settings
from django.db.models import Max, QuerySet
from django.utils import timezone
from django.utils.module_loading import import_string
from numpy.typing import ArrayLike

from leemark.weather.cube_files import open_cube
from leemark.weather.cubes import Values, sample_cube
from leemark.weather.grids import GridPositions
from leemark.weather.models import StoredCube, WeatherStore
from leemark.weather.series import (
    DECIMAL_COUNTS,
    FloatArray,
    WeatherSeries,
    WeatherSource,
    convert_to_epoch_hours,
    create_series,
)
from leemark.weather.variables import Variable

logger = logging.getLogger(__name__)

# The hours around now that the app shows. An imported run in them disables the fallback source.
PAST_HOUR_COUNT = 24
FUTURE_HOUR_COUNT = 11 * 24


def get_weather(lat: float, lon: float, start: datetime, hour_count: int) -> WeatherSeries:
    """Return arrays of shape (hour,), with value `i` at `i` hours after `start`."""
    return get_weather_at_positions([lat], [lon], start, hour_count).select_position(0)


def get_weather_at_positions(
    lats: ArrayLike,
    lons: ArrayLike,
    start: datetime,
    hour_count: int,
    *,
    series_names: Collection[str] = tuple(DECIMAL_COUNTS),
) -> WeatherSeries:
    """Return arrays of shape (position, hour). Those not in `series_names` may be left unknown."""
    lats, lons = np.asarray(lats, np.float64), np.asarray(lons, np.float64)
    hours = convert_to_epoch_hours(start) + np.arange(hour_count, dtype=np.float64)
    catalog = load_catalog(get_store_version())
    source = get_fallback_source()
    if source and not has_imported_run(catalog, lats, lons, hours):
        return source.get_weather(lats, lons, hours)
    cubes = [
        cube
        for cube in select_overlapping_cubes(catalog, hours[0], hours[-1])
        if cube.variable.value.series_name in series_names
    ]
    return read_cubes(cubes, lats, lons, hours)


def get_weather_version() -> str:
    """Return a token for cache keys, which changes whenever the weather of any position does."""
    source = get_fallback_source()
    return get_store_version() + (source.get_version() if source else "")


def get_newest_run_time() -> datetime | None:
    run_time: datetime | None = get_active_cubes().aggregate(newest=Max("run_time"))["newest"]
    return run_time


def get_active_cubes() -> QuerySet[StoredCube]:
    return StoredCube.objects.filter(retired_at=None)


def get_store_version() -> str:
    versions = WeatherStore.objects.values_list("version", flat=True)
    return next((version.hex for version in versions), "empty")


def get_fallback_source() -> WeatherSource | None:
    class_path = settings.FALLBACK_WEATHER_SOURCE
    return import_string(class_path)() if class_path else None


@lru_cache(maxsize=1)
def load_catalog(store_version: str) -> list[StoredCube]:
    """Return the active cubes in order of precedence. `store_version` is the cache key."""
    return sorted(
        get_active_cubes(),
        key=lambda cube: (cube.run_time, cube.variable is not Variable.SEA_WIND, cube.pk),
        reverse=True,
    )


def select_overlapping_cubes(
    catalog: list[StoredCube], first_hour: float, last_hour: float
) -> list[StoredCube]:
    return [
        cube
        for cube in catalog
        if cube.step_hours[0] <= last_hour and cube.step_hours[-1] >= first_hour
    ]


def has_imported_run(
    catalog: list[StoredCube], lats: FloatArray, lons: FloatArray, hours: FloatArray
) -> bool:
    now = convert_to_epoch_hours(timezone.now())
    cubes = select_overlapping_cubes(
        catalog, min(hours[0], now - PAST_HOUR_COUNT), max(hours[-1], now + FUTURE_HOUR_COUNT)
    )
    grids = {cube.grid for cube in cubes}
    return any(GridPositions(grid, lats, lons).is_inside.any() for grid in grids)


def read_cubes(
    cubes: list[StoredCube], lats: FloatArray, lons: FloatArray, hours: FloatArray
) -> WeatherSeries:
    """Take each value from the first of `cubes` that has it."""
    shape = len(lats), len(hours)
    locate_positions = cache(partial(GridPositions, lats=lats, lons=lons))
    arrays: dict[str, Values] = defaultdict(lambda: np.full(shape, np.nan, np.float32))
    used_cubes = []
    for cube in cubes:
        series_name = cube.variable.value.series_name
        hour_range = slice(
            hours.searchsorted(cube.step_hours[0]), hours.searchsorted(cube.step_hours[-1], "right")
        )
        positions = locate_positions(cube.grid)
        is_missing = np.isnan(arrays[series_name][:, hour_range]) & positions.is_inside[:, None]
        if not is_missing.any():
            continue
        try:
            sampled = sample_cube(open_cube(cube), positions, hours[hour_range])
        except FileNotFoundError:
            logger.error("The file %s of %s is missing. Import the run again.", cube.path, cube)
            continue
        for name, values in sampled.items():
            np.copyto(arrays[name][:, hour_range], values, where=is_missing)
        if (is_missing & ~np.isnan(sampled[series_name])).any():
            used_cubes.append(cube)
    return create_series(arrays, shape, run_time=select_run_time(used_cubes), is_sample=False)


def select_run_time(used_cubes: list[StoredCube]) -> datetime | None:
    """Return the newest run of the wind that has hours left, since the verdict depends on wind.

    Without such a run, return the newest run of the wind, or else of any variable.
    """
    now = convert_to_epoch_hours(timezone.now())
    wind_cubes = [cube for cube in used_cubes if cube.variable.value.series_name == "wind_kn"]
    current_cubes = [cube for cube in wind_cubes if cube.step_hours[-1] >= now]
    return max((cube.run_time for cube in current_cubes or wind_cubes or used_cubes), default=None)
