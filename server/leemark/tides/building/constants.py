"""Converts the harmonic constants of a source record to Leemark's constituent definitions."""

import cmath
import math

from leemark.tides.constituents import load_constituents
from leemark.tides.data_files import Record

NAME_BY_ALIAS = {
    "EP2": "EPS2",
    "LAM2": "LAMBDA2",
    "M(KS)2": "BETA2",
    "RHO": "RHO1",
    "SGM": "SIGMA1",
}
TICON_PHASE_CORRECTIONS_DEG = {
    "SIGMA1": 180,
    "T3": 180,
    "R3": 90,
    "3L2": 90,
    "2MK5": 90,
    "2MO5": -90,
}

# TICON omits these compound constituents. Each is a known overtide with M2 or S2 replaced by
# another parent, so its complex amplitude is multiplier * overtide * numerator / denominator. The
# multiplier is the ratio of the multinomial coefficients of the two products.
INFERENCE_RULES = {
    "MK4": (1, "MS4", "K2", "S2"),
    "SN4": (1, "MS4", "N2", "M2"),
    "SK4": (2, "S4", "K2", "S2"),
    "2MN6": (3, "M6", "N2", "M2"),
    "MSN6": (2, "2MS6", "N2", "M2"),
    "2MK6": (1, "2MS6", "K2", "S2"),
    "2SM6": (1, "2MS6", "S2", "M2"),
    "MSK6": (2, "2MS6", "K2", "M2"),
    "2NM6": (1, "2MN6", "N2", "M2"),
    "3MS8": (4, "M8", "S2", "M2"),
    "3MN8": (4, "M8", "N2", "M2"),
    "2MSN8": (3, "3MS8", "N2", "M2"),
}
# Below this M2 amplitude the overtides are noise, and so are the ratios of their parents.
MIN_INFERENCE_M2_M = 0.3


def convert_harmonics(source: Record, mean: float) -> Record:
    amplitudes = read_complex_amplitudes(source)
    if source["id"].startswith("ticon/"):
        amplitudes = infer_compounds(correct_ticon_phases(amplitudes))
    load_constituents().get_indices(amplitudes)  # Raises for a name that has no definition.
    return {
        "constituents": {
            name: [round(abs(value), 4), round(-math.degrees(cmath.phase(value)) % 360, 2)]
            for name, value in amplitudes.items()
            if round(abs(value), 4) > 0
        },
        "mean": round(mean, 4),
        "follows_noaa_convention": source["id"].startswith("noaa/"),
    }


def read_complex_amplitudes(source: Record) -> dict[str, complex]:
    return {
        NAME_BY_ALIAS.get(entry["name"], entry["name"].upper()): cmath.rect(
            entry["amplitude"], -math.radians(entry["phase"])
        )
        for entry in source["harmonic_constituents"]
        if entry["amplitude"] > 0
    }


def correct_ticon_phases(amplitudes: dict[str, complex]) -> dict[str, complex]:
    return {
        name: value * cmath.rect(1, -math.radians(TICON_PHASE_CORRECTIONS_DEG.get(name, 0)))
        for name, value in amplitudes.items()
    }


def infer_compounds(amplitudes: dict[str, complex]) -> dict[str, complex]:
    if abs(amplitudes.get("M2", 0)) < MIN_INFERENCE_M2_M:
        return amplitudes
    completed = dict(amplitudes)
    for name, (multiplier, overtide, numerator, denominator) in INFERENCE_RULES.items():
        if {overtide, numerator, denominator} <= completed.keys():
            ratio = completed[numerator] / completed[denominator]
            completed[name] = multiplier * completed[overtide] * ratio
    return completed
