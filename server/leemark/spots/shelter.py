"""Shelter from wind and swell, on numpy arrays that broadcast. NaN is an unknown value."""

from dataclasses import dataclass
from enum import IntEnum

import numpy as np
from numpy.typing import ArrayLike, NDArray

from leemark.core.geometry import compute_angle_difference

FloatArray = NDArray[np.float64]
BoolArray = NDArray[np.bool_]

OPEN_WATER_ARC_DEG = 360
MIN_AFLOAT_ARC_DEG = 270
EXPOSURE_OUTSIDE_ARC = 0.15
AMBER_WIND_KN, RED_WIND_KN, ZERO_SCORE_WIND_KN = 12, 20, 25
AMBER_SWELL_M, RED_SWELL_M, ZERO_SCORE_SWELL_M = 1, 2, 2.5
GALE_WIND_KN = 34
ROUGH_WEATHER_MAX_SCORE = 50


class ShelterLevel(IntEnum):
    UNKNOWN = 0
    GREEN = 1
    AMBER = 2
    RED = 3


@dataclass(frozen=True)
class Aspect:
    """The open arc of one or more positions: its central bearing and its full width."""

    bearing_deg: FloatArray | float
    arc_deg: FloatArray | float
    is_afloat: BoolArray | bool = False
    """True for a wreck or a reef. An arc of `MIN_AFLOAT_ARC_DEG` is afloat without the flag."""

    def contains(self, direction_deg: ArrayLike, margin_deg: float = 0) -> BoolArray:
        """Test the arc, edges included. An unknown direction or arc counts as inside."""
        return self.spans(compute_angle_difference(direction_deg, self.bearing_deg), margin_deg)

    def spans(self, difference_deg: FloatArray, margin_deg: float = 0) -> BoolArray:
        """Like `contains`, for the angle between a direction and `bearing_deg`."""
        is_outside = difference_deg > np.divide(self.arc_deg, 2) + margin_deg
        return np.asarray(~is_outside & np.not_equal(self.arc_deg, 0))


@dataclass(frozen=True)
class SeaState:
    """Raw wind and swell. Directions are true and say where each comes from."""

    wind_kn: FloatArray
    wind_dir_deg: FloatArray
    swell_m: FloatArray
    swell_dir_deg: FloatArray


@dataclass(frozen=True)
class Shelter:
    effective_wind_kn: FloatArray
    effective_swell_m: FloatArray
    score: FloatArray
    """A whole number from 0 to 100, or NaN where `level` is `UNKNOWN`."""
    level: NDArray[np.int8]


def compute_exposure(aspect: Aspect, direction_deg: ArrayLike) -> FloatArray:
    """Return the fraction of wind or swell that arrives. An unknown direction is head-on."""
    difference_deg = np.fmax(compute_angle_difference(direction_deg, aspect.bearing_deg), 0)
    is_inside = aspect.spans(difference_deg)
    # The cosine models a shoreline. Afloat, it would hide all weather from 90° off the bearing.
    is_afloat = aspect.is_afloat | np.greater_equal(aspect.arc_deg, MIN_AFLOAT_ARC_DEG)
    exposure = np.where(is_inside, 1.0, EXPOSURE_OUTSIDE_ARC)
    np.cos(np.radians(difference_deg), out=exposure, where=is_inside & ~is_afloat)
    return np.maximum(exposure, 0)


def is_swell_missing(aspect: Aspect, swell_m: FloatArray) -> BoolArray:
    """Test for unknown swell where it matters, which is everywhere but an enclosed position."""
    return np.asarray(np.isnan(swell_m) & np.not_equal(aspect.arc_deg, 0))


def compute_shelter(aspect: Aspect, sea: SeaState) -> Shelter:
    wind_kn = sea.wind_kn * compute_exposure(aspect, sea.wind_dir_deg)
    swell_m = sea.swell_m * compute_exposure(aspect, sea.swell_dir_deg)
    is_rough = (
        (sea.wind_kn >= GALE_WIND_KN)
        | ((sea.wind_kn >= RED_WIND_KN) & aspect.contains(sea.wind_dir_deg))
        | ((sea.swell_m >= RED_SWELL_M) & aspect.contains(sea.swell_dir_deg))
    )
    level = np.select(
        [
            np.isnan(aspect.arc_deg),
            (wind_kn >= RED_WIND_KN) | (swell_m >= RED_SWELL_M),
            (wind_kn >= AMBER_WIND_KN) | (swell_m >= AMBER_SWELL_M) | is_rough,
            np.isnan(wind_kn) | is_swell_missing(aspect, sea.swell_m),
        ],
        [ShelterLevel.UNKNOWN, ShelterLevel.RED, ShelterLevel.AMBER, ShelterLevel.UNKNOWN],
        ShelterLevel.GREEN,
    ).astype(np.int8)
    load = np.fmax(wind_kn / ZERO_SCORE_WIND_KN, swell_m / ZERO_SCORE_SWELL_M)
    score = np.clip(100 * (1 - load), 0, np.where(is_rough, ROUGH_WEATHER_MAX_SCORE, 100))
    score = np.where(level == ShelterLevel.UNKNOWN, np.nan, np.round(score))
    return Shelter(wind_kn, swell_m, score, level)
