"""Upper limits that hazards and missing weather put on the hourly score."""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np

from leemark.forecasts.conditions import LOOKAHEAD_HOURS, Conditions, IntArray
from leemark.spots.shelter import GALE_WIND_KN, Aspect, BoolArray, is_swell_missing

MIN_GO_SCORE = 65
MIN_MARGINAL_SCORE = 45
MAX_MARGINAL_SCORE = MIN_GO_SCORE - 1
MAX_NO_SCORE = MIN_MARGINAL_SCORE - 1


class LimitCause(StrEnum):
    NO_WAVE_DATA = "no_wave_data"
    TIDES_ONLY = "tides_only"
    LONG_PERIOD_SWELL = "long_period_swell"
    HEAVY_SWELL = "heavy_swell"
    STRONG_WIND = "strong_wind"
    ONSHORE_WIND = "onshore_wind"
    BOAT_WAVES = "boat_waves"
    BOAT_WIND = "boat_wind"
    STRONG_GUSTS = "strong_gusts"
    GALE = "gale"


@dataclass(frozen=True)
class ScoreLimit:
    cause: LimitCause | None
    max_score: int


NO_LIMIT = ScoreLimit(None, 100)


@dataclass(frozen=True)
class HourLimits:
    """The strictest limit of each position and hour, as an index into `table`."""

    table: list[ScoreLimit]
    """Ordered from the mildest limit to the strictest."""
    indices: IntArray

    @property
    def max_scores(self) -> IntArray:
        return np.array([limit.max_score for limit in self.table])[self.indices]


def list_hazards(
    conditions: Conditions, aspect: Aspect, is_boat: BoolArray
) -> list[tuple[ScoreLimit, BoolArray]]:
    """Return each limit, mildest first, with the hours whose raw conditions reach it."""
    sea, gust_kn, is_shore = conditions.sea, conditions.weather.gust_kn, ~is_boat
    wind_kn, swell_m = sea.wind_kn, sea.swell_m
    is_wind_onshore = is_shore & aspect.contains(sea.wind_dir_deg)
    is_swell_onshore = is_shore & aspect.contains(sea.swell_dir_deg)
    is_swell_near_arc = is_shore & aspect.contains(sea.swell_dir_deg, margin_deg=20)
    # An unknown period counts as long.
    is_period_long = ~(conditions.weather.swell_period_s < 12)
    marginal_hazards = {
        LimitCause.LONG_PERIOD_SWELL: is_swell_onshore & is_period_long & (swell_m >= 1.5),
        LimitCause.HEAVY_SWELL: is_swell_onshore & (swell_m >= 2),
        LimitCause.STRONG_WIND: is_shore & (wind_kn >= 28),
        LimitCause.ONSHORE_WIND: is_wind_onshore & (wind_kn >= 20),
        LimitCause.BOAT_WAVES: is_boat & (swell_m >= 1.5),
        LimitCause.BOAT_WIND: is_boat & (wind_kn >= 16),
    }
    no_go_hazards = {
        LimitCause.STRONG_GUSTS: gust_kn >= np.where(is_boat, 28, 41),
        LimitCause.HEAVY_SWELL: is_swell_near_arc & (swell_m >= 3),
        LimitCause.BOAT_WAVES: is_boat & (swell_m >= 2),
        LimitCause.BOAT_WIND: is_boat & (wind_kn >= 22),
        LimitCause.GALE: wind_kn >= GALE_WIND_KN,
    }
    return [
        (ScoreLimit(cause, max_score), is_reached)
        for max_score, hazards in (
            (MAX_MARGINAL_SCORE, marginal_hazards),
            (MAX_NO_SCORE, no_go_hazards),
        )
        for cause, is_reached in hazards.items()
    ]


def apply_lookahead(is_reached: BoolArray) -> BoolArray:
    """Also flag the `LOOKAHEAD_HOURS` hours before each flagged hour."""
    is_near = is_reached.copy()
    for hour_count in range(1, LOOKAHEAD_HOURS + 1):
        is_near[..., :-hour_count] |= is_reached[..., hour_count:]
    return is_near


def find_limits(conditions: Conditions, aspect: Aspect, is_boat: BoolArray) -> HourLimits:
    sea = conditions.sea
    rules = [
        (
            ScoreLimit(LimitCause.NO_WAVE_DATA, MAX_MARGINAL_SCORE),
            is_swell_missing(aspect, sea.swell_m),
        ),
        (ScoreLimit(LimitCause.TIDES_ONLY, MAX_MARGINAL_SCORE), np.isnan(sea.wind_kn)),
        *(
            (limit, apply_lookahead(is_reached))
            for limit, is_reached in list_hazards(conditions, aspect, is_boat)
        ),
    ]
    indices = np.zeros((len(is_boat), len(conditions.times)), dtype=np.int64)
    for index, (_, applies) in enumerate(rules, start=1):
        indices = np.where(applies, index, indices)
    return HourLimits([NO_LIMIT, *(limit for limit, _ in rules)], indices)
