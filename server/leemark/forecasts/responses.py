"""The encoded bodies of `/forecast` and `/verdicts`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime
from functools import lru_cache
from uuid import UUID

from django.utils import timezone

from leemark.areas.selectors import get_area
from leemark.core.json_codec import encode_json
from leemark.core.local_days import get_local_date, get_utc_offset_minutes
from leemark.forecasts.condition_hours import (
    JsonObject,
    build_condition_hours,
    list_solunar_periods,
)
from leemark.forecasts.conditions import HOUR_S
from leemark.forecasts.forecast import Forecast, Preferences, compute_forecast
from leemark.forecasts.tier_limits import (
    get_detail_day_count,
    get_score_day_count,
    resolve_day_range,
)
from leemark.forecasts.verdicts import DayVerdict, build_verdicts, find_better_date
from leemark.forecasts.windows import VerdictResult
from leemark.spots.models import Spot
from leemark.tide_tables.selectors import describe_station
from leemark.weather.selectors import get_weather_version

# A ten-day forecast is about 170 kB, so the cache holds at most 11 MB per process.
CACHED_BODY_COUNT = 64
# Local hours begin on a half hour in Newfoundland and on the hour elsewhere.
CACHE_PERIOD_S = HOUR_S // 2


@dataclass(frozen=True)
class ForecastQuery:
    area_id: UUID
    preferences: Preferences
    is_pro: bool
    first_date: date | None = None
    day_count: int | None = None
    station_id: str | None = None
    spot: Spot | None = None


BodyBuilder = Callable[[ForecastQuery], JsonObject]


def load_forecast(query: ForecastQuery, allowed_day_count: int) -> tuple[Forecast, range]:
    """Return all allowed days, and the indices of the requested ones."""
    area = get_area(query.area_id)
    today = get_local_date(area.time_zone)
    day_range = resolve_day_range(
        today=today,
        first_date=query.first_date,
        day_count=query.day_count,
        allowed_day_count=allowed_day_count,
    )
    forecast = compute_forecast(
        area=area,
        preferences=query.preferences,
        first_date=today,
        day_count=allowed_day_count,
        spots=[query.spot] if query.spot else None,
        station_id=query.station_id,
    )
    return forecast, day_range


def describe_context(forecast: Forecast) -> JsonObject:
    conditions = forecast.conditions
    return {
        "areaId": forecast.area.id,
        "isBoat": forecast.positions[0].is_boat,
        "station": forecast.station and describe_station(forecast.area, forecast.station),
        "isTideNegligible": conditions.tide is not None and conditions.tide.is_negligible,
        "weatherRunTime": conditions.weather.run_time,
        "isSample": conditions.weather.is_sample,
    }


def build_forecast_body(query: ForecastQuery) -> JsonObject:
    forecast, day_range = load_forecast(query, get_detail_day_count(is_pro=query.is_pro))
    days = forecast.conditions.days
    hours = slice(days[day_range[0]].hours.start, days[day_range[-1]].hours.stop)
    return {
        **describe_context(forecast),
        "hours": build_condition_hours(forecast, hours),
        "solunarPeriods": list_solunar_periods(forecast.conditions, hours),
    }


def describe_verdict(
    forecast: Forecast, verdict: DayVerdict, better_date: date | None, *, is_locked: bool
) -> JsonObject:
    """A locked day keeps its score and the code of its reason, but no time or reading."""
    conditions, hours = forecast.conditions, verdict.day.hours
    day_start, day_end = (
        datetime.fromtimestamp(conditions.times[index], UTC) for index in (hours.start, hours.stop)
    )
    window = None if is_locked else verdict.window
    params = {} if is_locked else verdict.reason.params
    if better_date and verdict.result == VerdictResult.NO:
        params = {**params, "betterDate": better_date.isoformat()}
    return {
        "date": verdict.day.date,
        "dayStart": day_start,
        "dayEnd": day_end,
        "utcOffsetMinutes": get_utc_offset_minutes(
            window.start if window else day_start, forecast.area.time_zone
        ),
        "result": verdict.result,
        "score": verdict.score,
        "bestStart": window and window.start,
        "bestEnd": window and window.end,
        "tideStage": window and forecast.get_tide_stage(window),
        "reason": {"code": verdict.reason.code, "params": params},
        "weatherCoverage": verdict.weather_coverage,
        "isWindy": verdict.is_windy,
        "hasDangerousHours": verdict.has_dangerous_hours,
        "isLocked": is_locked,
    }


def build_verdicts_body(query: ForecastQuery) -> JsonObject:
    forecast, day_range = load_forecast(query, get_score_day_count(is_pro=query.is_pro))
    verdicts = build_verdicts(forecast)
    return {
        **describe_context(forecast),
        "verdicts": [
            describe_verdict(
                forecast,
                verdicts[index],
                find_better_date(verdicts, verdicts[index].day.date),
                is_locked=index >= get_detail_day_count(is_pro=query.is_pro),
            )
            for index in day_range
        ],
    }


@lru_cache(maxsize=CACHED_BODY_COUNT)
def encode_cached_body(
    build_body: BodyBuilder, query: ForecastQuery, weather_version: str, period_index: int
) -> bytes:
    """`weather_version` and `period_index` only extend the cache key."""
    return encode_json(build_body(query))


def encode_body(build_body: BodyBuilder, query: ForecastQuery) -> bytes:
    """The cache is in the process, so that forecasts do not depend on Redis.

    A spot's forecast is not cached, because its owner can move it.
    """
    if query.spot:
        return encode_json(build_body(query))
    period_index = int(timezone.now().timestamp() // CACHE_PERIOD_S)
    return encode_cached_body(build_body, query, get_weather_version(), period_index)
