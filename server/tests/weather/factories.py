from datetime import timedelta

import numpy as np
from django.utils import timezone

from leemark.weather.cubes import CubeSteps
from leemark.weather.grids import Grid
from leemark.weather.series import convert_to_epoch_hours
from leemark.weather.services import store_cubes
from leemark.weather.variables import PRESSURE_OFFSET_HPA, Variable

CALM_WEATHER = {
    "wind_kn": 5,
    "gust_kn": 7,
    "wind_dir_deg": 0,
    "swell_m": 0.3,
    "swell_period_s": 7,
    "swell_dir_deg": 0,
    "water_temp_c": 14,
    "pressure_hpa": 1015,
    "cloud_pct": 30,
    "precip_mm": 0,
}
VARIABLES = {v.value.series_name: v for v in Variable if v is not Variable.SEA_WIND}


def store_weather(
    *,
    start=None,
    hour_count=None,
    box=(-180, -90, 180, 90),
    run_time=None,
    wind_dir_deg=0,
    **series,
):
    """Store the same weather everywhere in `box` (west, south, east, north).

    Each keyword of `series` is a `WeatherSeries` name, with a constant or one value per hour.
    """
    current_hour = timezone.now().replace(minute=0, second=0, microsecond=0)
    list_lengths = [len(values) for values in series.values() if np.ndim(values)]
    hour_count = hour_count or max(list_lengths, default=13 * 24)
    first_hour = convert_to_epoch_hours(start or current_hour - timedelta(hours=24))
    west, south, east, north = box
    grid = Grid(south, west, north - south, east - west, row_count=2, column_count=2)

    def create_steps(variable, values):
        values = np.broadcast_to(np.asarray(values, float), hour_count)
        if variable is Variable.PRESSURE:
            values = values - PRESSURE_OFFSET_HPA
        angles = np.radians(wind_dir_deg)
        is_vector = variable.value.is_vector
        components = [-values * np.sin(angles), -values * np.cos(angles)] if is_vector else [values]
        steps = np.transpose(components)[:, :, None].repeat(grid.cell_count, axis=2)
        values_by_hour = {first_hour + index: step for index, step in enumerate(steps)}
        return CubeSteps(variable, run_time or current_hour, grid, values_by_hour)

    return store_cubes(
        cubes=[create_steps(VARIABLES[name], values) for name, values in series.items()]
    )
