"""Windows at individual spots, within the days that the user's tier shows."""

from collections import defaultdict
from functools import cache
from uuid import UUID

from pydantic.alias_generators import to_camel

from leemark.accounts.models import FishingStyle, User
from leemark.areas.models import Area
from leemark.core.local_days import get_local_date, get_utc_offset_minutes
from leemark.forecasts.condition_hours import JsonObject, round_to_nullable
from leemark.forecasts.forecast import Forecast, Preferences, compute_forecast, get_preferences
from leemark.forecasts.tier_limits import get_detail_day_count
from leemark.forecasts.verdicts import classify_coverage
from leemark.forecasts.windows import VerdictResult, Window
from leemark.spots.models import Spot, SpotType
from leemark.spots.selectors import list_nearby_spots, list_visible_spots

SUGGESTION_RADIUS_KM = 15
SUGGESTION_CANDIDATE_COUNT = 80
SUGGESTION_COUNT = 3

get_json_key = cache(to_camel)


def compute_spot_forecast(
    user: User,
    area: Area,
    spots: list[Spot],
    preferences: Preferences,
    station_id: str | None = None,
) -> Forecast:
    return compute_forecast(
        area=area,
        preferences=preferences,
        first_date=get_local_date(area.time_zone),
        day_count=get_detail_day_count(is_pro=user.is_pro),
        spots=spots,
        station_id=station_id,
    )


def describe_window(forecast: Forecast, position_index: int, window: Window) -> JsonObject:
    """Return the values of `FishingWindowSerializer`."""
    return {
        "start": window.start,
        "end": window.end,
        "utc_offset_minutes": get_utc_offset_minutes(window.start, forecast.area.time_zone),
        "score": window.score,
        "result": window.result,
        "tide_stage": forecast.get_tide_stage(window),
        "weather_coverage": classify_coverage(forecast, position_index, window.best_hours),
        "weather_run_time": forecast.conditions.weather.run_time,
        "is_sample": forecast.conditions.weather.is_sample,
    }


def find_first_windows(forecast: Forecast) -> dict[int, Window]:
    """Return the first Go or Marginal window of each position that has one, by position index."""
    first_windows: dict[int, Window] = {}
    for windows in forecast.iterate_windows():
        for index, window in enumerate(windows):
            if window and window.result != VerdictResult.NO:
                first_windows.setdefault(index, window)
        if len(first_windows) == len(windows):
            break
    return first_windows


def list_next_windows(*, user: User, spot_ids: list[UUID], style: str | None) -> list[JsonObject]:
    """Return each spot's first Go or Marginal window, in the order of `spot_ids`.

    The window is None for a spot that the user cannot see or that is outside the covered regions.
    The items have the JSON shape of `SpotWindowSerializer`, which is slow for 200 of them.
    """
    spots_by_area_id: dict[UUID | None, list[Spot]] = defaultdict(list)
    for spot in list_visible_spots(user).filter(id__in=spot_ids):
        spots_by_area_id[spot.area_id].append(spot)
    windows: dict[UUID, JsonObject] = {}
    for area in Area.objects.filter(id__in=spots_by_area_id):
        spots = spots_by_area_id[area.id]
        forecast = compute_spot_forecast(user, area, spots, get_preferences(user, style))
        for index, window in find_first_windows(forecast).items():
            values = describe_window(forecast, index, window)
            windows[spots[index].id] = {get_json_key(name): values[name] for name in values}
    return [{"spotId": spot_id, "window": windows.get(spot_id)} for spot_id in spot_ids]


def list_sheltered_spots(
    *, user: User, area: Area, station_id: str | None, fishes_at_night: bool | None
) -> list[JsonObject]:
    """Return, per day, the nearest shore spots that are green for two or more hours in a row.

    Spots with a Go come first, then those with a Marginal window.
    """
    nearby_spots = list_nearby_spots(
        user,
        area.lat,
        area.lon,
        radius_km=SUGGESTION_RADIUS_KM,
        limit=SUGGESTION_CANDIDATE_COUNT,
        spot_types=(SpotType.SHORE, SpotType.MARK),
    )
    if not nearby_spots:
        return []
    preferences = get_preferences(user, FishingStyle.SHORE, fishes_at_night)
    spots = [nearby.spot for nearby in nearby_spots]
    forecast = compute_spot_forecast(user, area, spots, preferences, station_id)
    wind_directions_deg = round_to_nullable(forecast.conditions.weather.wind_dir_deg, 0)

    def describe_suggestion(index: int, window: Window) -> JsonObject:
        return {
            "spot": spots[index],
            "distance_km": round(nearby_spots[index].distance_km, 1),
            "wind_dir_deg": wind_directions_deg[index, window.best_hours.start],
            "window": describe_window(forecast, index, window),
        }

    def select_suggestions(windows: list[Window | None]) -> list[JsonObject]:
        sheltered = [
            (index, window)
            for index, window in enumerate(windows)
            if window and not forecast.positions[index].is_boat
        ]
        sheltered.sort(key=lambda item: list(VerdictResult).index(item[1].result))
        return [describe_suggestion(*item) for item in sheltered[:SUGGESTION_COUNT]]

    windows_by_day = forecast.find_windows(is_sheltered_only=True)
    return [
        {"date": day.date, "suggestions": select_suggestions(windows)}
        for day, windows in zip(forecast.conditions.days, windows_by_day, strict=True)
    ]
