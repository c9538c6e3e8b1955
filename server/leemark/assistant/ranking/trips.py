"""Ranks windows, spots and species together. The assistant and the coach both use it."""

import math
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

import numpy as np

from leemark.accounts.models import FishingStyle, User
from leemark.areas.models import Area
from leemark.assistant.intent import Intent, RefusalCode, UnanswerableError
from leemark.assistant.ranking.candidate_spots import list_candidate_spots
from leemark.assistant.ranking.habitat import (
    POINTS_BY_FACTOR,
    Factor,
    match_profiles,
    sample_habitat,
)
from leemark.assistant.ranking.targets import Target, list_targets
from leemark.assistant.ranking.time_filter import apply_time_filter
from leemark.forecasts.conditions import LocalDay
from leemark.forecasts.forecast import Forecast, get_preferences
from leemark.forecasts.spot_windows import compute_spot_forecast
from leemark.forecasts.windows import MIN_WINDOW_HOURS, VerdictResult, Window
from leemark.species.angling import get_angling_profiles
from leemark.species.catalogue import compute_species_prior
from leemark.spots.selectors import NearbySpot

PRIOR_POINTS = 30
POINTS_PER_DOUBLING_OF_CATCHES = 3
MAX_HISTORY_POINTS = 9
PROTECTED_SPECIES_POINTS = -1000
OWN_MARK_POINTS = 3
POINTS_PER_KM = -0.4
POINTS_PER_DAY_AHEAD = -1
RESULT_RANKS = {VerdictResult.NO: 0, VerdictResult.MARGINAL: 1, VerdictResult.GO: 2}


class Candidate(NamedTuple):
    day_index: int
    spot_index: int
    window: Window


@dataclass(frozen=True)
class Trip:
    forecast: Forecast
    day: LocalDay
    spot_index: int
    nearby_spot: NearbySpot
    window: Window
    has_wind_data: bool
    target: Target
    matches: dict[Factor, int]


def score_target(target: Target, region_code: str, day: date) -> float:
    limits = target.get_limits(day)
    history_points = POINTS_PER_DOUBLING_OF_CATCHES * math.log2(1 + target.catch_count)
    return (
        PRIOR_POINTS * compute_species_prior(target.species, region_code, day.month)
        + min(history_points, MAX_HISTORY_POINTS)
        + target.method_points
        + PROTECTED_SPECIES_POINTS * (limits.is_closed_season or limits.is_retention_prohibited)
    )


def score_spot(nearby_spot: NearbySpot) -> float:
    is_own_mark = nearby_spot.spot.owner_id is not None
    return POINTS_PER_KM * nearby_spot.distance_km + OWN_MARK_POINTS * is_own_mark


def list_candidates(forecast: Forecast, intent: Intent) -> list[Candidate]:
    windows_by_day = forecast.find_windows(is_sheltered_only=intent.is_sheltered)
    candidates = [
        Candidate(day_index, spot_index, window)
        for day_index, windows in enumerate(windows_by_day)
        for spot_index, window in enumerate(windows)
        if window
    ]
    if not candidates:
        raise UnanswerableError(RefusalCode.NO_WINDOW)
    return candidates


def rank_trips(*, user: User, area: Area, intent: Intent, style: str) -> list[Trip]:
    """Return the best trip of each day that the tier shows, best first, whatever `intent.dates`."""
    targets = list_targets(user=user, intent=intent, region_code=area.region_code, style=style)
    is_boat = style == FishingStyle.BOAT
    nearby_spots = list_candidate_spots(user=user, area=area, intent=intent, is_boat=is_boat)
    spots = [nearby.spot for nearby in nearby_spots]
    forecast = compute_spot_forecast(user, area, spots, get_preferences(user, style))
    forecast = apply_time_filter(forecast, intent)
    days, candidates = forecast.conditions.days, list_candidates(forecast, intent)

    day_indices, spot_indices, first_hours, scores, result_ranks = np.array(
        [
            (day, spot, window.best_hours.start, window.score, RESULT_RANKS[window.result])
            for day, spot, window in candidates
        ]
    ).T
    habitat = sample_habitat(forecast, spots, spot_indices, first_hours + 1)
    matches = match_profiles(habitat, [target.profile for target in targets])
    day_points = np.array(
        [[score_target(target, area.region_code, day.date) for day in days] for target in targets]
    )
    # The shape is (targets, candidates).
    target_points = day_points[:, day_indices] + sum(
        POINTS_BY_FACTOR[factor] * signs for factor, signs in matches.items()
    )
    points = (
        scores
        + target_points.max(axis=0)
        + np.array([score_spot(nearby) for nearby in nearby_spots])[spot_indices]
        + POINTS_PER_DAY_AHEAD * day_indices
    )
    best_hours = first_hours[:, None] + np.arange(MIN_WINDOW_HOURS)
    wind_kn = forecast.conditions.weather.wind_kn[spot_indices[:, None], best_hours]
    lacks_wind_data = np.isnan(wind_kn).any(axis=1)

    trips: dict[int, Trip] = {}
    # The last key is the primary one, so no number of points outweighs a worse verdict.
    for index in np.lexsort((-points, -result_ranks, lacks_wind_data)).tolist():
        day_index, spot_index, window = candidates[index]
        if day_index not in trips:
            target_index = int(target_points[:, index].argmax())
            trips[day_index] = Trip(
                forecast=forecast,
                day=days[day_index],
                spot_index=spot_index,
                nearby_spot=nearby_spots[spot_index],
                window=window,
                has_wind_data=not lacks_wind_data[index],
                target=targets[target_index],
                matches={name: int(signs[target_index, index]) for name, signs in matches.items()},
            )
    return list(trips.values())


def list_recommended_trips(trips: list[Trip]) -> list[Trip]:
    """Drop each No. As in the verdict, a day without wind data yields to days with weather."""
    with_wind_data = [trip for trip in trips if trip.has_wind_data]
    return [trip for trip in with_wind_data or trips if trip.window.result != VerdictResult.NO]


def resolve_style(user: User, intent: Intent) -> str:
    """An angler who does both fishes from the shore, unless the species needs a boat."""
    if intent.style or user.style != FishingStyle.BOTH:
        return intent.style or user.style
    profiles = filter(None, map(get_angling_profiles().get, intent.species))
    styles = {
        style for profile in profiles for method in profile.methods for style in method.styles
    }
    return FishingStyle.BOAT if styles == {"boat"} else FishingStyle.SHORE
