"""The verdict of each day of a forecast's first position."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

import numpy as np
from django.utils import timezone

from leemark.forecasts.conditions import LocalDay
from leemark.forecasts.forecast import Forecast
from leemark.forecasts.reasons import Reason, ScoreCause, explain_window
from leemark.forecasts.score_limits import MAX_NO_SCORE
from leemark.forecasts.scoring import stack_positions
from leemark.forecasts.windows import VerdictResult, Window, classify_score
from leemark.spots.shelter import is_swell_missing

MAX_WEATHER_AGE = timedelta(hours=48)
WINDY_WIND_KN = 15


class WeatherCoverage(StrEnum):
    COMPLETE = "complete"
    NO_WAVE_DATA = "no_wave_data"
    TIDES_ONLY = "tides_only"


@dataclass(frozen=True)
class DayVerdict:
    day: LocalDay
    score: int
    window: Window | None
    """None when the result is No."""
    reason: Reason
    weather_coverage: WeatherCoverage
    is_windy: bool
    has_dangerous_hours: bool
    """Whether a hazard forces a No in any remaining hour of the day."""
    may_alert: bool
    """Whether the score rests on complete weather that is not out of date."""

    @property
    def result(self) -> VerdictResult:
        return classify_score(self.score)


def classify_coverage(forecast: Forecast, position_index: int, hours: slice) -> WeatherCoverage:
    weather = forecast.conditions.weather
    aspect, _ = stack_positions([forecast.positions[position_index]])
    if np.isnan(weather.wind_kn[position_index, hours]).any():
        return WeatherCoverage.TIDES_ONLY
    if is_swell_missing(aspect, weather.swell_m[position_index, hours]).any():
        return WeatherCoverage.NO_WAVE_DATA
    return WeatherCoverage.COMPLETE


def build_verdict(forecast: Forecast, day: LocalDay, window: Window | None) -> DayVerdict:
    conditions, scores, now = forecast.conditions, forecast.scores, timezone.now()
    run_time = conditions.weather.run_time
    is_current = run_time is not None and now - run_time <= MAX_WEATHER_AGE
    coverage = classify_coverage(forecast, 0, window.best_hours if window else day.hours)
    is_windy = (conditions.weather.wind_kn[0] >= WINDY_WIND_KN) & forecast.is_available[:, 0]
    is_dangerous = scores.limits.max_scores[0] == MAX_NO_SCORE
    is_dangerous &= conditions.is_remaining(now.timestamp())
    return DayVerdict(
        day=day,
        score=window.score if window else 0,
        window=window if window and window.result != VerdictResult.NO else None,
        reason=explain_window(conditions, scores, day, window)
        if window
        else Reason(ScoreCause.DAY_OVER),
        weather_coverage=coverage,
        is_windy=bool(is_windy[day.hours].any()),
        has_dangerous_hours=bool(is_dangerous[day.hours].any()),
        may_alert=is_current and coverage == WeatherCoverage.COMPLETE,
    )


def build_verdicts(forecast: Forecast) -> list[DayVerdict]:
    return [
        build_verdict(forecast, day, windows[0])
        for day, windows in zip(forecast.conditions.days, forecast.find_windows(), strict=True)
    ]


def find_better_date(verdicts: list[DayVerdict], no_date: date) -> date | None:
    """Return the next Go day, or else the best Marginal day. Earlier days come after later ones.

    A day without wind data is not recommended while other days have weather.
    """
    with_weather = [v for v in verdicts if v.weather_coverage != WeatherCoverage.TIDES_ONLY]
    candidates = sorted(
        (verdict for verdict in with_weather or verdicts if verdict.window),
        key=lambda verdict: verdict.day.date < no_date,
    )
    go_days = (verdict for verdict in candidates if verdict.result == VerdictResult.GO)
    best = next(go_days, None) or max(candidates, key=lambda verdict: verdict.score, default=None)
    return best.day.date if best else None
