"""Restricts a forecast's windows to the time of day and the tide stage of an intent."""

from dataclasses import replace
from datetime import datetime
from zoneinfo import ZoneInfo

import numpy as np

from leemark.assistant.intent import Intent, TimeOfDay
from leemark.forecasts.conditions import NIGHT_SUN_ALTITUDE_DEG, LocalDay
from leemark.forecasts.forecast import Forecast
from leemark.spots.shelter import BoolArray
from leemark.tides.choices import TideStage

NOON_HOUR = 12
AFTERNOON_END_HOUR = 18
EVENING_START_HOUR = 17
EVENING_END_HOUR = 23


def find_time_of_day_samples(forecast: Forecast, time_of_day: str) -> BoolArray:
    """Asking for the evening or the night allows darkness, whatever the account's setting."""
    samples, time_zone = forecast.conditions.samples, ZoneInfo(forecast.area.time_zone)
    times = forecast.conditions.times
    hours = np.array([[datetime.fromtimestamp(time, time_zone).hour] for time in times])
    is_morning, is_twilight = hours < NOON_HOUR, samples.is_near_sunrise_or_sunset
    is_evening = (hours >= EVENING_START_HOUR) & (hours < EVENING_END_HOUR)
    samples_by_time: dict[str, BoolArray] = {
        TimeOfDay.DAWN: is_morning & is_twilight,
        TimeOfDay.MORNING: is_morning & (samples.sun_altitudes_deg > NIGHT_SUN_ALTITUDE_DEG),
        TimeOfDay.AFTERNOON: ~is_morning & (hours < AFTERNOON_END_HOUR) & forecast.is_eligible,
        TimeOfDay.EVENING: is_evening | (~is_morning & is_twilight),
        TimeOfDay.NIGHT: samples.sun_altitudes_deg < 0,
    }
    return samples_by_time[time_of_day]


def find_tide_stage_samples(forecast: Forecast, tide_stage: str) -> BoolArray:
    """High and low water are shorter than a window, so they include an hour on each side."""
    tide = forecast.conditions.tide
    if tide is None or tide.is_negligible:
        return np.ones_like(forecast.is_eligible)
    is_stage: BoolArray = tide.stages == tide_stage
    if tide_stage in (TideStage.HIGH, TideStage.LOW):
        return is_stage | np.roll(is_stage, 1, axis=0) | np.roll(is_stage, -1, axis=0)
    return is_stage


def extend_days_to_next_noon(days: list[LocalDay]) -> list[LocalDay]:
    """A night continues into the next date. The first day also keeps its early hours."""
    last_hour = days[-1].hours.stop
    return [
        LocalDay(
            day.date,
            slice(
                day.hours.start + (NOON_HOUR if index else 0),
                min(day.hours.stop + NOON_HOUR, last_hour),
            ),
        )
        for index, day in enumerate(days)
    ]


def apply_time_filter(forecast: Forecast, intent: Intent) -> Forecast:
    conditions, is_eligible = forecast.conditions, forecast.is_eligible
    if intent.time_of_day:
        is_eligible = find_time_of_day_samples(forecast, intent.time_of_day)
    if intent.tide_stage:
        is_eligible = is_eligible & find_tide_stage_samples(forecast, intent.tide_stage)
    if intent.time_of_day == TimeOfDay.NIGHT:
        conditions = replace(conditions, days=extend_days_to_next_noon(conditions.days))
    return replace(forecast, conditions=conditions, is_eligible=is_eligible)
