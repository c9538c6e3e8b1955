"""Explains a day's result with a code and the numbers that the app puts in a sentence."""

from dataclasses import dataclass, field
from enum import StrEnum

import numpy as np

from leemark.forecasts.conditions import LOOKAHEAD_HOURS, Conditions, LocalDay
from leemark.forecasts.score_limits import LimitCause
from leemark.forecasts.scoring import Scores
from leemark.forecasts.windows import VerdictResult, Window
from leemark.spots.shelter import FloatArray


class ScoreCause(StrEnum):
    """The reasons that are not a `LimitCause`."""

    GOOD_CONDITIONS = "good_conditions"
    DAY_OVER = "day_over"
    WIND = "wind"
    SWELL = "swell"
    WEAK_TIDES = "weak_tides"
    SLACK_WATER = "slack_water"
    POOR_LIGHT = "poor_light"
    PRESSURE = "pressure"


CAUSES_BY_TERM = {
    "wind": ScoreCause.WIND,
    "swell": ScoreCause.SWELL,
    "coefficient": ScoreCause.WEAK_TIDES,
    "tideStage": ScoreCause.SLACK_WATER,
    "light": ScoreCause.POOR_LIGHT,
    "pressure": ScoreCause.PRESSURE,
}


@dataclass(frozen=True)
class Reason:
    code: LimitCause | ScoreCause
    params: dict[str, float | str] = field(default_factory=dict)
    """Values by their name in the API. An unknown value is left out."""


def find_main_cause(scores: Scores, window: Window) -> LimitCause | ScoreCause:
    """Return the limit on the best hours, or else the term that lost the most points."""
    limit = scores.limits.table[int(scores.limits.indices[0, window.best_hours].max())]
    # Missing wave data limits a score to Marginal, so it cannot be the cause of a No.
    is_irrelevant = limit.cause == LimitCause.NO_WAVE_DATA and window.result == VerdictResult.NO
    if limit.cause and not is_irrelevant:
        return limit.cause
    if window.result == VerdictResult.GO:
        return ScoreCause.GOOD_CONDITIONS
    losses = {
        cause: scores.max_points[term] - scores.points[term][0, window.best_hours].min()
        for term, cause in CAUSES_BY_TERM.items()
    }
    return max(losses, key=losses.__getitem__)


def explain_window(conditions: Conditions, scores: Scores, day: LocalDay, window: Window) -> Reason:
    """Explain the first position's window, quoting the worst weather that its cause covers."""
    cause = find_main_cause(scores, window)
    first_hour, weather = window.best_hours.start, conditions.weather
    lookahead_hours = LOOKAHEAD_HOURS if isinstance(cause, LimitCause) else 0
    hours = slice(first_hour, window.best_hours.stop + lookahead_hours)

    def find_maximum(values: FloatArray) -> float:
        return float(np.fmax.reduce(values[0, hours]))

    numbers = {
        "windKn": find_maximum(weather.wind_kn),
        "effectiveWindKn": round(find_maximum(scores.shelter.effective_wind_kn), 1),
        "gustKn": find_maximum(weather.gust_kn),
        "swellM": find_maximum(weather.swell_m),
        "pressureChangeHpa": float(conditions.pressure_change_hpa[0, first_hour]),
    }
    params: dict[str, float | str] = {
        name: value for name, value in numbers.items() if not np.isnan(value)
    }
    if conditions.tide:
        params["coefficient"] = int(conditions.tide.coefficients[first_hour])
        params["tideTrend"] = conditions.tide.trends[day.date]
    return Reason(cause, params)
