"""Forecast reads for other apps. None of them applies a tier limit."""

from datetime import datetime
from zoneinfo import ZoneInfo

import numpy as np

from leemark.areas.models import Area
from leemark.core.local_days import get_local_date
from leemark.forecasts.condition_hours import JsonObject, build_condition_hours
from leemark.forecasts.forecast import Preferences, compute_forecast
from leemark.forecasts.verdicts import DayVerdict, build_verdicts


def list_condition_hours(*, area: Area, start: datetime, end: datetime) -> list[JsonObject]:
    """Return the area's hours from `start` to `end` inclusive, past or future, scored for shore."""
    time_zone = ZoneInfo(area.time_zone)
    first_date, last_date = start.astimezone(time_zone).date(), end.astimezone(time_zone).date()
    forecast = compute_forecast(
        area=area,
        preferences=Preferences(),
        first_date=first_date,
        day_count=(last_date - first_date).days + 1,
    )
    times = forecast.conditions.times
    hours = slice(
        np.searchsorted(times, start.timestamp()), np.searchsorted(times, end.timestamp(), "right")
    )
    return build_condition_hours(forecast, hours)


def list_day_verdicts(*, area: Area, preferences: Preferences, day_count: int) -> list[DayVerdict]:
    """Return the verdicts of the area's own shore, starting with today's."""
    today = get_local_date(area.time_zone)
    return build_verdicts(
        compute_forecast(area=area, preferences=preferences, first_date=today, day_count=day_count)
    )
