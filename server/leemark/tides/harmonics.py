"""Harmonic synthesis: mean + sum of f * A * cos(V + u - phase), on a regular grid of times."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import ArrayLike, NDArray

from leemark.core.time_series import SECONDS_PER_DAY, Floats
from leemark.tides.constituents import load_constituents
from leemark.tides.data_files import Record
from leemark.tides.equilibrium import (
    ARGUMENT_SPEEDS,
    NODAL_FAMILIES,
    compute_arguments,
    compute_nodal_corrections,
)

STEP_S = 300
PERIGEE_COLUMN = 3

Complexes = NDArray[np.complex128]


@dataclass(frozen=True)
class Harmonics:
    constituent_indices: NDArray[np.intp]
    # amplitude * exp(-i * Greenwich phase lag)
    complex_amplitudes: Complexes
    mean: float
    follows_noaa_convention: bool


@dataclass(frozen=True)
class Curve:
    """Values every `STEP_S` seconds."""

    times: Floats
    values: Floats

    def interpolate(self, times: ArrayLike) -> Floats:
        return np.interp(np.asarray(times, dtype=np.float64), self.times, self.values)


def parse_reference_harmonics(records: list[Record]) -> dict[str, Harmonics]:
    """Return the harmonics of the reference stations among bundled `records`, by station id."""
    return {
        record["reference_id"]: parse_harmonics(record["harmonics"])
        for record in records
        if "harmonics" in record
    }


def parse_harmonics(record: Record) -> Harmonics:
    amplitudes, phases = np.array(list(record["constituents"].values())).T
    return Harmonics(
        constituent_indices=load_constituents().get_indices(record["constituents"]),
        complex_amplitudes=amplitudes * np.exp(-1j * np.radians(phases)),
        mean=record["mean"],
        follows_noaa_convention=record["follows_noaa_convention"],
    )


def synthesize_curve(harmonics: Harmonics, start: float, end: float) -> Curve:
    """Return the curve of the whole UTC days that contain `start` to `end`.

    Each term is its phasor at midnight times its rotation since midnight, so the curve is one
    matrix product and needs one complex exponential per constituent and day.
    """
    midnights = np.arange(start // SECONDS_PER_DAY, end // SECONDS_PER_DAY + 1.0) * SECONDS_PER_DAY
    phasors = compute_phasors(harmonics, midnights)
    cosines, sines = compute_daily_rotations()[:, harmonics.constituent_indices]
    values = (np.hstack([phasors.real, -phasors.imag]) @ np.vstack([cosines, sines])).ravel()
    times = np.arange(midnights[0], midnights[-1] + SECONDS_PER_DAY, STEP_S)
    return Curve(times, values + harmonics.mean)


def compute_phasors(harmonics: Harmonics, times: Floats) -> Complexes:
    """Return f * A * exp(i * (V + u - phase)): one row per time, one column per constituent."""
    table, indices = load_constituents(), harmonics.constituent_indices
    if harmonics.follows_noaa_convention:
        factors, angles = compute_noaa_corrections(times)
    else:
        factors, angles = compute_nodal_corrections(times)
    phases = (
        compute_arguments(times) @ table.doodson_numbers[indices].T
        + angles @ table.nodal_angle_multiples[indices].T
    )
    log_factors = np.log(factors) @ table.nodal_factor_exponents[indices].T
    return np.asarray(harmonics.complex_amplitudes * np.exp(log_factors + 1j * phases))


def compute_noaa_corrections(times: Floats) -> tuple[Floats, Floats]:
    """Return the corrections at the middle of each time's calendar year, as NOAA's tables do."""
    years = times.astype("datetime64[s]").astype("datetime64[Y]")
    year_starts = years.astype("datetime64[s]").astype(np.float64)
    half_years = ((years + 1).astype("datetime64[s]").astype(np.float64) - year_starts) / 2
    factors, angles = compute_nodal_corrections(year_starts + half_years)
    # NOAA's M1 takes the lunar perigee at mid-year and still advances it from 1 January.
    angles[:, NODAL_FAMILIES.index("M1")] += ARGUMENT_SPEEDS[PERIGEE_COLUMN] * half_years
    return factors, angles


@cache
def compute_daily_rotations() -> Floats:
    """Return the cosine and sine of speed * time of day, for each constituent and grid step."""
    speeds = load_constituents().doodson_numbers @ ARGUMENT_SPEEDS
    angles = np.outer(speeds, np.arange(0, SECONDS_PER_DAY, STEP_S))
    return np.array([np.cos(angles), np.sin(angles)])
