"""Describes a trip with the values of `TripCardSerializer`."""

from dataclasses import replace
from datetime import UTC, datetime

from pydantic.alias_generators import to_snake

from leemark.assistant.ranking.trips import Trip
from leemark.forecasts.condition_hours import JsonObject
from leemark.forecasts.forecast import Forecast
from leemark.forecasts.scoring import compute_scores
from leemark.forecasts.spot_windows import describe_window
from leemark.forecasts.verdicts import build_verdict
from leemark.species.catalogue import find_occurrence
from leemark.spots.shelter import ShelterLevel
from leemark.weather.series import DECIMAL_COUNTS

CURVE_HOURS_EACH_SIDE = 12


def select_position(forecast: Forecast, index: int) -> Forecast:
    """Return the forecast of one position, because a verdict explains the first position."""
    weather = forecast.conditions.weather
    values = {name: getattr(weather, name)[[index]] for name in DECIMAL_COUNTS}
    conditions = replace(forecast.conditions, weather=replace(weather, **values))
    positions = [forecast.positions[index]]
    scores = compute_scores(conditions, positions)
    return replace(forecast, positions=positions, conditions=conditions, scores=scores)


def describe_tide_curve(trip: Trip) -> JsonObject | None:
    conditions, middle_hour = trip.forecast.conditions, trip.window.best_hours.start + 1
    if conditions.tide is None:
        return None
    first_hour = max(middle_hour - CURVE_HOURS_EACH_SIDE, 0)
    heights_m = conditions.tide.heights_m[first_hour : middle_hour + CURVE_HOURS_EACH_SIDE + 1]
    return {
        "start": datetime.fromtimestamp(conditions.times[first_hour], UTC),
        "hourly_heights_m": heights_m.round(2).tolist(),
    }


def describe_trip(trip: Trip) -> JsonObject:
    forecast, target = select_position(trip.forecast, trip.spot_index), trip.target
    verdict = build_verdict(forecast, trip.day, trip.window)
    shelter_level = ShelterLevel(forecast.scores.shelter.level[0, trip.window.best_hours].max())
    occurrence = find_occurrence(target.species, forecast.area.region_code)
    return {
        "date": trip.day.date,
        "window": describe_window(forecast, 0, trip.window),
        "reason": {
            "code": verdict.reason.code,
            "params": {to_snake(name): value for name, value in verdict.reason.params.items()},
        },
        "has_dangerous_hours": verdict.has_dangerous_hours,
        "tide_curve": describe_tide_curve(trip),
        "spot": trip.nearby_spot.spot,
        "distance_km": round(trip.nearby_spot.distance_km, 2),
        "shelter": None if shelter_level == ShelterLevel.UNKNOWN else shelter_level.name.lower(),
        "species": target.species.id,
        "is_in_season": occurrence is not None and occurrence.is_in_season(trip.day.date.month),
        "limits": target.get_limits(trip.day.date),
        "own_catch_count": target.catch_count,
        "technique": target.method,
        "favourable_factors": [factor for factor, sign in trip.matches.items() if sign > 0],
        "unfavourable_factors": [factor for factor, sign in trip.matches.items() if sign < 0],
    }
