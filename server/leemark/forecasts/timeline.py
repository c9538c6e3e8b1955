"""Assembles tides, sun, moon and weather on one time axis."""

from datetime import UTC, date, datetime, timedelta
from itertools import pairwise

import numpy as np

from leemark.areas.models import Area
from leemark.astronomy.sky import compute_sky
from leemark.core.local_days import get_day_start
from leemark.forecasts.conditions import (
    HOUR_S,
    LOOKAHEAD_HOURS,
    PRESSURE_CHANGE_HOURS,
    SAMPLE_S,
    SAMPLES_PER_HOUR,
    Conditions,
    LocalDay,
    Samples,
    Tide,
)
from leemark.forecasts.scoring import LIGHT_PERIOD_S, Position
from leemark.spots.shelter import BoolArray, FloatArray
from leemark.tides.prediction import get_spring_range, predict_tide
from leemark.tides.stations import TideStation
from leemark.weather.selectors import get_weather_at_positions


def split_into_days(time_zone: str, first_date: date, day_count: int) -> list[LocalDay]:
    dates = [first_date + timedelta(days=index) for index in range(day_count + 1)]
    starts = [get_day_start(local_date, time_zone) for local_date in dates]
    indices = [
        PRESSURE_CHANGE_HOURS + (start - starts[0]) // timedelta(hours=1) for start in starts
    ]
    return [
        LocalDay(local_date, slice(*bounds))
        for local_date, bounds in zip(dates, pairwise(indices), strict=False)
    ]


def is_near_any(times: FloatArray, event_times: FloatArray, distance_s: float) -> BoolArray:
    return np.asarray((np.abs(times[:, None] - event_times) <= distance_s).any(axis=1))


def sample_tide(station: TideStation, times: FloatArray) -> Tide:
    prediction = predict_tide(station, times[0], times[-1])
    hour_times = times[::SAMPLES_PER_HOUR]
    return Tide(
        spring_range_m=get_spring_range(station),
        stages=prediction.compute_stages(times).reshape(-1, SAMPLES_PER_HOUR),
        coefficients=prediction.compute_coefficients(hour_times),
        heights_m=prediction.compute_heights(hour_times),
        current_strengths=prediction.compute_current_strengths(hour_times),
    )


def load_conditions(
    *,
    area: Area,
    station: TideStation | None,
    positions: list[Position],
    first_date: date,
    day_count: int,
) -> Conditions:
    """Tides and light are the area's. Weather is read at each position."""
    days = split_into_days(area.time_zone, first_date, day_count)
    hour_count = days[-1].hours.stop + LOOKAHEAD_HOURS
    start = get_day_start(first_date, area.time_zone).timestamp() - PRESSURE_CHANGE_HOURS * HOUR_S
    end = start + hour_count * HOUR_S
    times = np.arange(start, end, SAMPLE_S)
    shape = (hour_count, SAMPLES_PER_HOUR)
    sky = compute_sky(area.lat, area.lon, start, end)
    sun_events = np.concatenate([sky.sunrises, sky.sunsets])
    return Conditions(
        days=days,
        samples=Samples(
            times=times.reshape(shape),
            solunar_periods=sky.compute_solunar_periods(times).reshape(shape),
            sun_altitudes_deg=sky.compute_sun_altitudes(times).reshape(shape),
            is_near_sunrise_or_sunset=is_near_any(times, sun_events, LIGHT_PERIOD_S).reshape(shape),
        ),
        tide=sample_tide(station, times) if station else None,
        weather=get_weather_at_positions(
            [position.lat for position in positions],
            [position.lon for position in positions],
            datetime.fromtimestamp(start, UTC),
            hour_count,
        ),
    )
