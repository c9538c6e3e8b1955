"""Builds the API's ConditionHour rows column by column, which is faster than a serializer."""

from datetime import UTC, datetime
from enum import StrEnum
from itertools import pairwise
from typing import Any

import numpy as np

from leemark.astronomy.choices import SolunarPeriod
from leemark.astronomy.moon_phase import compute_moon_phases
from leemark.core.local_days import get_utc_offset_minutes
from leemark.forecasts.conditions import NIGHT_SUN_ALTITUDE_DEG, SAMPLE_S, Conditions, StringArray
from leemark.forecasts.forecast import Forecast
from leemark.spots.shelter import FloatArray
from leemark.tides.currents import classify_current_speeds, find_current_station, predict_current

JsonObject = dict[str, Any]


class LightBand(StrEnum):
    DAWN = "dawn"
    DAY = "day"
    DUSK = "dusk"
    NIGHT = "night"


def classify_light(conditions: Conditions) -> StringArray:
    altitudes = conditions.samples.sun_altitudes_deg
    is_rising = altitudes[:, 1] > altitudes[:, 0]
    is_twilight = conditions.is_dawn_or_dusk
    return np.select(
        [is_twilight & is_rising, is_twilight, altitudes[:, 0] <= NIGHT_SUN_ALTITUDE_DEG],
        [LightBand.DAWN.value, LightBand.DUSK.value, LightBand.NIGHT.value],
        LightBand.DAY.value,
    )


def compute_current_speeds(forecast: Forecast) -> FloatArray:
    """Return knots from a nearby current station, else from an imported field, else NaN."""
    position, times = forecast.positions[0], forecast.conditions.times
    station = find_current_station(position.lat, position.lon)
    if station is None:
        return np.asarray(forecast.conditions.weather.current_kn[0])
    return np.abs(predict_current(station, times[0], times[-1]).compute_velocities(times))


def round_to_nullable(values: FloatArray, decimals: int) -> np.ndarray:
    """Return Python numbers, whole ones when `decimals` is 0, with None for NaN."""
    rounded = np.nan_to_num(values).round(decimals)
    numbers = rounded.astype(object) if decimals else rounded.astype(int).astype(object)
    numbers[np.isnan(values)] = None
    return np.asarray(numbers)


def build_columns(forecast: Forecast) -> dict[str, np.ndarray]:
    conditions, scores = forecast.conditions, forecast.scores
    weather, samples, tide = conditions.weather, conditions.samples, conditions.tide
    nulls = np.full(len(conditions.times), None)
    current_kn = compute_current_speeds(forecast)
    limit_causes = [limit.cause and limit.cause.value for limit in scores.limits.table]
    return {
        "tideHeightM": tide.heights_m.round(2) if tide else nulls,
        "tideStage": tide.stages[:, 0] if tide else nulls,
        "coefficient": tide.coefficients if tide else nulls,
        "currentKn": round_to_nullable(current_kn, 1),
        "currentStrength": np.where(
            np.isnan(current_kn),
            tide.current_strengths if tide else nulls,
            classify_current_speeds(np.nan_to_num(current_kn)),
        ),
        "solunar": samples.solunar_periods[:, 0],
        "light": classify_light(conditions),
        "sunAltitudeDeg": round_to_nullable(conditions.sun_altitudes_deg, 0),
        "moonPhase": compute_moon_phases(conditions.times).round(2),
        "windKn": round_to_nullable(weather.wind_kn[0], 1),
        "effectiveWindKn": round_to_nullable(scores.shelter.effective_wind_kn[0], 1),
        "gustKn": round_to_nullable(weather.gust_kn[0], 1),
        "windDirDeg": round_to_nullable(weather.wind_dir_deg[0], 0),
        "swellM": round_to_nullable(weather.swell_m[0], 2),
        "effectiveSwellM": round_to_nullable(scores.shelter.effective_swell_m[0], 2),
        "swellPeriodS": round_to_nullable(weather.swell_period_s[0], 1),
        "swellDirDeg": round_to_nullable(weather.swell_dir_deg[0], 0),
        "waterTempC": round_to_nullable(weather.water_temp_c[0], 1),
        "pressureHpa": round_to_nullable(weather.pressure_hpa[0], 1),
        "pressureChangeHpa": round_to_nullable(conditions.pressure_change_hpa[0], 1),
        "cloudPct": round_to_nullable(weather.cloud_pct[0], 0),
        "precipMm": round_to_nullable(weather.precip_mm[0], 1),
        "isSample": np.full(len(current_kn), weather.is_sample),
        "isEligible": forecast.is_eligible[:, 0],
        "score": scores.hourly[0],
        "scoreLimit": scores.limits.max_scores[0],
        "scoreLimitCause": np.array(limit_causes, object)[scores.limits.indices[0]],
    }


def list_solunar_periods(conditions: Conditions, hours: slice) -> list[JsonObject]:
    """Return the major and minor periods to the nearest sample, clipped to `hours`."""
    periods = conditions.samples.solunar_periods[hours].ravel()
    edges = [0, *(np.flatnonzero(periods[1:] != periods[:-1]) + 1), len(periods)]
    first_time = conditions.times[hours.start]
    return [
        {
            "type": str(periods[start]),
            "start": datetime.fromtimestamp(first_time + start * SAMPLE_S, UTC),
            "end": datetime.fromtimestamp(first_time + end * SAMPLE_S, UTC),
        }
        for start, end in pairwise(edges)
        if periods[start] != SolunarPeriod.NONE
    ]


def transpose_columns(columns: dict[str, np.ndarray], hours: slice) -> list[JsonObject]:
    values = [column[hours].tolist() for column in columns.values()]
    return [dict(zip(columns, row, strict=True)) for row in zip(*values, strict=True)]


def build_condition_hours(forecast: Forecast, hours: slice) -> list[JsonObject]:
    """Return JSON-compatible rows of the first position, as `ConditionHourSerializer` describes."""
    rows = transpose_columns(build_columns(forecast), hours)
    points = {term: values[0].round(1) for term, values in forecast.scores.points.items()}
    times = forecast.conditions.times[hours].tolist()
    for row, time, breakdown in zip(rows, times, transpose_columns(points, hours), strict=True):
        instant = datetime.fromtimestamp(time, UTC)
        row["time"] = instant.isoformat().replace("+00:00", "Z")
        row["utcOffsetMinutes"] = get_utc_offset_minutes(instant, forecast.area.time_zone)
        row["breakdown"] = breakdown
    return rows
