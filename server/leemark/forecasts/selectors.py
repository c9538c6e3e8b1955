"""Forecast reads for other apps. None of them applies a tier limit."""

from datetime import datetime
from zoneinfo import ZoneInfo

import numpy as np

from leemark.areas.models import Area
from leemark.forecasts.condition_hours import JsonObject, build_condition_hours
from leemark.forecasts.forecast import Preferences, compute_forecast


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
