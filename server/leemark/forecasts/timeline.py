"""Assembles tides, sun, moon and weather on one time axis."""

from datetime import UTC, date, datetime
from itertools import pairwise

import numpy as np

from leemark.areas.models import Area
from leemark.astronomy.sky import compute_sky, is_within_period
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
from leemark.forecasts.tide_trends import compute_tide_trends
from leemark.spots.shelter import FloatArray
from leemark.tide_tables.days import LocalDays, build_local_days
from leemark.tide_tables.spring_neap import SPRING_NEAP_MARGIN_S
from leemark.tides.coefficients import get_spring_range
from leemark.tides.prediction import predict_tide
from leemark.tides.stations import TideStation
from leemark.weather.selectors import get_weather_at_positions


def index_days(days: LocalDays, start: float) -> list[LocalDay]:
    """Locate each day on an hour axis that begins at the Unix time `start`."""
    indices = ((days.bounds - start) // HOUR_S).astype(int).tolist()
    return [
        LocalDay(local_date, slice(*bounds))
        for local_date, bounds in zip(days.dates, pairwise(indices), strict=True)
    ]


def sample_tide(station: TideStation, days: LocalDays, times: FloatArray) -> Tide:
    margin_s = SPRING_NEAP_MARGIN_S
    prediction = predict_tide(station, days.bounds[0] - margin_s, days.bounds[-1] + margin_s)
    hour_times = times[::SAMPLES_PER_HOUR]
    return Tide(
        spring_range_m=get_spring_range(station),
        stages=prediction.compute_stages(times).reshape(-1, SAMPLES_PER_HOUR),
        coefficients=prediction.compute_coefficients(hour_times),
        heights_m=prediction.compute_heights(hour_times),
        current_strengths=prediction.compute_current_strengths(hour_times),
        trends=compute_tide_trends(prediction, days),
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
    local_days = build_local_days(first_date, day_count, area.time_zone)
    start = float(local_days.bounds[0]) - PRESSURE_CHANGE_HOURS * HOUR_S
    days = index_days(local_days, start)
    hour_count = days[-1].hours.stop + LOOKAHEAD_HOURS
    end = start + hour_count * HOUR_S
    times = np.arange(start, end, SAMPLE_S)
    shape = (hour_count, SAMPLES_PER_HOUR)
    sky = compute_sky(area.lat, area.lon, start, end)
    sun_events = np.union1d(sky.sunrises, sky.sunsets)
    is_near_sun_event = is_within_period(times, sun_events, 2 * LIGHT_PERIOD_S)
    return Conditions(
        days=days,
        samples=Samples(
            times=times.reshape(shape),
            solunar_periods=sky.compute_solunar_periods(times).reshape(shape),
            sun_altitudes_deg=sky.compute_sun_altitudes(times).reshape(shape),
            is_near_sunrise_or_sunset=is_near_sun_event.reshape(shape),
        ),
        tide=sample_tide(station, local_days, times) if station else None,
        weather=get_weather_at_positions(
            [position.lat for position in positions],
            [position.lon for position in positions],
            datetime.fromtimestamp(start, UTC),
            hour_count,
        ),
    )
