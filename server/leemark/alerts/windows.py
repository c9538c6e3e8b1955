"""The windows of an area that are good enough for an alert."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta

from leemark.areas.models import Area
from leemark.core.local_days import get_local_date
from leemark.forecasts.forecast import Forecast, Preferences, compute_forecast, get_area_position
from leemark.forecasts.scoring import compute_scores
from leemark.forecasts.verdicts import build_verdicts
from leemark.forecasts.windows import find_eligible_samples

MIN_SCORE = 80
MIN_DAYS_AHEAD = 2
MAX_DAYS_AHEAD = 5


@dataclass(frozen=True)
class AlertWindow:
    date: date
    start: datetime
    end: datetime
    score: int
    is_sample: bool


def apply_preferences(forecast: Forecast, preferences: Preferences) -> Forecast:
    """Score the same tides and weather for other `preferences`."""
    conditions = forecast.conditions
    positions = [get_area_position(forecast.area, preferences)]
    return replace(
        forecast,
        positions=positions,
        scores=compute_scores(conditions, positions),
        is_eligible=find_eligible_samples(conditions, fishes_at_night=preferences.fishes_at_night),
    )


def list_alert_windows(forecast: Forecast) -> list[AlertWindow]:
    """Return the highest score first, and the earlier day among equal scores."""
    is_sample = forecast.conditions.weather.is_sample
    windows = [
        AlertWindow(verdict.day.date, window.start, window.end, verdict.score, is_sample)
        for verdict in build_verdicts(forecast)
        if (window := verdict.window) and verdict.may_alert and verdict.score >= MIN_SCORE
    ]
    return sorted(windows, key=lambda window: -window.score)


def find_alert_windows(
    area: Area, preference_sets: Iterable[Preferences]
) -> dict[Preferences, list[AlertWindow]]:
    """Load the area's conditions once, and score them once per element of `preference_sets`."""
    forecast = compute_forecast(
        area=area,
        preferences=Preferences(),
        first_date=get_local_date(area.time_zone) + timedelta(days=MIN_DAYS_AHEAD),
        day_count=MAX_DAYS_AHEAD - MIN_DAYS_AHEAD + 1,
    )
    return {
        preferences: list_alert_windows(apply_preferences(forecast, preferences))
        for preferences in preference_sets
    }
