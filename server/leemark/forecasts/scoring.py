"""The hourly score of one or more positions that share an area's conditions."""

from dataclasses import dataclass

import numpy as np

from leemark.forecasts.conditions import Conditions, IntArray, StringArray, Tide
from leemark.forecasts.score_limits import HourLimits, find_limits
from leemark.spots.shelter import (
    OPEN_WATER_ARC_DEG,
    Aspect,
    BoolArray,
    FloatArray,
    Shelter,
    compute_shelter,
)
from leemark.tides.coefficients import NEGLIGIBLE_SPRING_RANGE_M

# The weights are a heuristic, not fitted to catches. A curve maps its input to a factor or to a
# penalty: linear between the listed points and constant beyond them.
TIDE_STAGE_POINTS = 35
COEFFICIENT_POINTS = 35
PRESSURE_POINTS = 20
SOLUNAR_POINTS = 10
TIDE_STAGE_FACTORS = {"flood": 1, "ebb": 0.85, "high": 0.3, "low": 0.3}
SOLUNAR_FACTORS = {"major": 1, "minor": 0.6, "none": 0}
LIGHT_FACTOR_NEAR_SUNRISE_OR_SUNSET, LIGHT_FACTOR_OTHERWISE = 0.8, 0.45
LIGHT_PERIOD_S = 90 * 60
COEFFICIENT_CURVE: dict[float, float] = {30: 0, 110: 1}
PRESSURE_CHANGE_CURVE = {-4: 0.3, -2: 1, -0.7: 1, 0: 0.55, 1.5: 0.3}
WIND_PENALTY_CURVE: dict[float, float] = {10: 0, 20: 25, 28: 50}
SWELL_PENALTY_CURVE: dict[float, float] = {0.8: 0, 2: 20, 3: 40}
TIDE_SHARE_CURVE: dict[float, float] = {NEGLIGIBLE_SPRING_RANGE_M: 0, 1: 1}


@dataclass(frozen=True)
class Position:
    """Where an angler fishes from. A bearing and arc of None have not been computed."""

    lat: float
    lon: float
    bearing_deg: float | None
    arc_deg: float | None
    is_boat: bool


@dataclass(frozen=True)
class Scores:
    """Arrays have shape (positions, hours) unless stated otherwise."""

    points: dict[str, FloatArray]
    """The signed points of each term, by the term's name in the API."""
    max_points: dict[str, float]
    shelter: Shelter
    limits: HourLimits
    samples: IntArray
    """The limited score every 10 minutes, with shape (positions, hours, samples per hour)."""

    @property
    def hourly(self) -> IntArray:
        return self.samples[..., 0]

    @property
    def unlimited(self) -> FloatArray:
        return np.asarray(sum(self.points.values()))


def evaluate_curve(curve: dict[float, float], values: FloatArray | IntArray | float) -> FloatArray:
    return np.asarray(np.interp(values, list(curve), list(curve.values())))


def look_up_factors(factors: dict[str, float], keys: StringArray) -> FloatArray:
    return np.asarray(sum((keys == key) * factor for key, factor in factors.items()), np.float64)


def compute_max_points(tide: Tide | None) -> dict[str, float]:
    """Where the spring range is small or unknown, the two tide terms give their points to light."""
    tide_share = float(evaluate_curve(TIDE_SHARE_CURVE, tide.spring_range_m)) if tide else 0
    return {
        "tideStage": TIDE_STAGE_POINTS * tide_share,
        "coefficient": COEFFICIENT_POINTS * tide_share,
        "light": (TIDE_STAGE_POINTS + COEFFICIENT_POINTS) * (1 - tide_share),
        "pressure": PRESSURE_POINTS,
        "solunar": SOLUNAR_POINTS,
        "wind": 0,
        "swell": 0,
    }


def compute_factors(conditions: Conditions) -> dict[str, FloatArray]:
    """Return the factors that no shelter changes, broadcastable to `Scores.samples`."""
    samples, tide = conditions.samples, conditions.tide
    zeros = np.zeros_like(samples.times)
    # An unknown pressure change counts as steady, which neither favours nor excludes an hour.
    pressure_change_hpa = np.nan_to_num(conditions.pressure_change_hpa)
    return {
        "tideStage": look_up_factors(TIDE_STAGE_FACTORS, tide.stages) if tide else zeros,
        "coefficient": evaluate_curve(COEFFICIENT_CURVE, tide.coefficients)[:, None]
        if tide
        else zeros,
        "light": np.where(
            samples.is_near_sunrise_or_sunset,
            LIGHT_FACTOR_NEAR_SUNRISE_OR_SUNSET,
            LIGHT_FACTOR_OTHERWISE,
        ),
        "pressure": evaluate_curve(PRESSURE_CHANGE_CURVE, pressure_change_hpa)[..., None],
        "solunar": look_up_factors(SOLUNAR_FACTORS, samples.solunar_periods),
    }


def stack_positions(positions: list[Position]) -> tuple[Aspect, BoolArray]:
    """Return the aspects and boat flags as column vectors. A boat has no shelter."""
    is_boat = np.array([[position.is_boat] for position in positions])
    bearings = np.array([[position.bearing_deg] for position in positions], np.float64)
    arcs = np.array([[position.arc_deg] for position in positions], np.float64)
    return Aspect(bearings, np.where(is_boat, OPEN_WATER_ARC_DEG, arcs)), is_boat


def compute_scores(conditions: Conditions, positions: list[Position]) -> Scores:
    aspect, is_boat = stack_positions(positions)
    shelter = compute_shelter(aspect, conditions.sea)
    limits = find_limits(conditions, aspect, is_boat)
    max_points = compute_max_points(conditions.tide)
    gains = {
        term: max_points[term] * factor for term, factor in compute_factors(conditions).items()
    }
    # Unknown wind or swell has no penalty; `limits` keeps such an hour below a Go.
    penalties = {
        "wind": evaluate_curve(WIND_PENALTY_CURVE, np.nan_to_num(shelter.effective_wind_kn)),
        "swell": evaluate_curve(SWELL_PENALTY_CURVE, np.nan_to_num(shelter.effective_swell_m)),
    }
    totals = sum(gains.values()) - np.asarray(sum(penalties.values()))[..., None]
    samples = np.clip(np.rint(totals), 0, limits.max_scores[..., None]).astype(np.int64)
    points = {
        **{
            term: np.broadcast_to(gain[..., 0], limits.indices.shape)
            for term, gain in gains.items()
        },
        **{term: 0 - penalty for term, penalty in penalties.items()},
    }
    return Scores(points, max_points, shelter, limits, samples)
