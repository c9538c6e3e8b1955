"""Weather for development, computed on each read. It is a function of position and time only."""

from datetime import UTC, datetime, timedelta

import numpy as np
from django.utils import timezone

from dev.fixed_weather import find_fixed_weather, get_fixed_weather_version
from leemark.weather.cubes import Values, compute_origin_deg
from leemark.weather.series import (
    FloatArray,
    WeatherSeries,
    convert_to_epoch_hours,
    create_series,
)

RUN_INTERVAL_HOURS = 6
RUN_DELAY_HOURS = 3
SWELL_DELAY_HOURS = 9

# Pressure waves that travel east: amplitude (hPa), period (h), and wavelength (degrees) along the
# parallel and along the meridian. The periods share no factor, so that the weeks differ.
PRESSURE_WAVES = [(9.0, 173, 60, 47), (6.0, 101, 40, -37), (2.5, 59, 24, 29)]
KNOTS_PER_HPA_PER_DEGREE = 8.0
PREVAILING_WESTERLY_KN = 4.0


class SampleWeatherSource:
    def get_version(self) -> str:
        return f"{get_sample_run_time():%Y%m%d%H}-{get_fixed_weather_version()}"

    def get_weather(self, lats: FloatArray, lons: FloatArray, hours: FloatArray) -> WeatherSeries:
        values = compute_sample_values(lats[:, None], lons[:, None], hours)
        run_time = get_sample_run_time()
        for fixed_weather, is_inside in find_fixed_weather(lats, lons):
            for name, fixed_values in fixed_weather.compute_values(hours).items():
                values[name][is_inside] = fixed_values
            run_time = timezone.now() - timedelta(hours=fixed_weather.run_age_hours)
        return create_series(values, (len(lats), len(hours)), run_time=run_time, is_sample=True)


def get_sample_run_time() -> datetime:
    hour = convert_to_epoch_hours(timezone.now()) - RUN_DELAY_HOURS
    return datetime.fromtimestamp((hour - hour % RUN_INTERVAL_HOURS) * 3600, UTC)


def compute_pressure_and_wind(
    lats: FloatArray, lons: FloatArray, hours: FloatArray
) -> tuple[Values, Values, Values]:
    """Return the pressure anomaly in hPa, and the geostrophic wind's components in knots."""
    anomaly, east, north = np.zeros((3, len(lats), len(hours)), np.float32)
    for amplitude, period, zonal_length, meridional_length in PRESSURE_WAVES:
        zonal_phase = 2 * np.pi * (lons / zonal_length - hours % period / period)
        phase = (zonal_phase + 2 * np.pi * lats / meridional_length).astype(np.float32)
        anomaly += amplitude * np.sin(phase)
        slope = 2 * np.pi * amplitude * np.cos(phase) * KNOTS_PER_HPA_PER_DEGREE
        east -= slope / meridional_length
        north += slope / zonal_length
    return anomaly, east + PREVAILING_WESTERLY_KN, north


def compute_wind_speed(anomaly: Values, east: Values, north: Values) -> Values:
    """Lows are windier than highs."""
    return np.asarray(2 + np.hypot(east, north) * 0.8 * np.exp(-anomaly / 14))


def compute_sample_values(
    lats: FloatArray, lons: FloatArray, hours: FloatArray
) -> dict[str, Values]:
    anomaly, east, north = compute_pressure_and_wind(lats, lons, hours)
    wind_kn = compute_wind_speed(anomaly, east, north)
    past_anomaly, past_east, past_north = compute_pressure_and_wind(
        lats, lons, hours - SWELL_DELAY_HOURS
    )
    past_wind_kn = compute_wind_speed(past_anomaly, past_east, past_north)
    swell_m = 0.2 + 0.0015 * (wind_kn**2 + past_wind_kn**2)
    # The sea is warmest in late August, 235 days into the year.
    season = np.cos(2 * np.pi * (hours / 24 - 235) / 365.25)
    return {
        "wind_kn": wind_kn,
        "gust_kn": 1.3 * wind_kn + 1,
        "wind_dir_deg": compute_origin_deg(east, north),
        "swell_m": swell_m,
        "swell_period_s": 5 + 3 * np.sqrt(swell_m),
        "swell_dir_deg": compute_origin_deg(past_east + PREVAILING_WESTERLY_KN, past_north),
        "water_temp_c": np.maximum(37 - 0.48 * np.abs(lats) + 4 * season, 0),
        "pressure_hpa": 1014 + anomaly,
        "cloud_pct": np.clip(50 - 6 * anomaly, 0, 100),
        "precip_mm": np.maximum(-0.3 * (anomaly + 7), 0),
    }
