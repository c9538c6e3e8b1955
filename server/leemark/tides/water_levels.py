"""The height curve and the extremes of a reference or subordinate station."""

from dataclasses import dataclass

import numpy as np

from leemark.core.time_series import SECONDS_PER_DAY, Floats
from leemark.tides.extremes import Extremes, find_extremes, remove_negligible_pairs, remove_pairs
from leemark.tides.harmonics import STEP_S, Curve, synthesize_curve
from leemark.tides.stations import TideOffsets, TideStation

# Covers the adjacent tides of a diurnal station plus the largest delay of a subordinate station.
MARGIN_S = 3 * SECONDS_PER_DAY


@dataclass(frozen=True)
class WaterLevels:
    curve: Curve
    extremes: Extremes


def compute_water_levels(station: TideStation, start: float, end: float) -> WaterLevels:
    """Return the levels from `start` to `end`, with about `MARGIN_S` more on both sides."""
    curve = synthesize_curve(station.harmonics, start - MARGIN_S, end + MARGIN_S)
    extremes = remove_negligible_pairs(find_extremes(curve))
    if station.offsets is None:
        return WaterLevels(curve, extremes)
    shifted = apply_offsets(extremes, station.offsets)
    shifted = shifted.select((shifted.times > curve.times[0]) & (shifted.times < curve.times[-1]))
    return WaterLevels(Curve(curve.times, interpolate_half_cosines(shifted, curve.times)), shifted)


def apply_offsets(extremes: Extremes, offsets: TideOffsets) -> Extremes:
    is_high = extremes.is_high
    ratios = np.where(is_high, offsets.high_ratio, offsets.low_ratio)
    addends = np.where(is_high, offsets.high_addend_m, offsets.low_addend_m)
    delays = np.where(is_high, offsets.high_delay_s, offsets.low_delay_s)
    shifted = Extremes(extremes.times + delays, extremes.heights * ratios + addends, is_high)
    # Unequal delays can reverse the order of a close pair.
    return remove_pairs(shifted, np.diff(shifted.times) < STEP_S)


def interpolate_half_cosines(extremes: Extremes, times: Floats) -> Floats:
    indices = np.arange(extremes.times.size)
    positions = np.interp(times, extremes.times, indices)
    whole_positions = np.floor(positions)
    eased_positions = whole_positions + (1 - np.cos(np.pi * (positions - whole_positions))) / 2
    return np.asarray(np.interp(eased_positions, indices, extremes.heights))
