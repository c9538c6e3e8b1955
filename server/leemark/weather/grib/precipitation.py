"""Converts accumulated precipitation to hourly rates."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from leemark.weather.cubes import Values
from leemark.weather.variables import Variable

# Packing rounds each step separately, so a running total can decrease by this much.
PACKING_TOLERANCE_MM = 0.15
# In fewer intervals than this, rain can really increase everywhere.
MIN_RUNNING_TOTAL_STEP_COUNT = 4


@dataclass(frozen=True)
class Accumulation:
    start_hour: float
    end_hour: float
    amounts_mm: Values


def compute_hourly_rates(accumulations: list[Accumulation]) -> dict[float, Values]:
    """Return mm per hour, by the end of each interval. `accumulations` ascend by `end_hour`."""
    is_running_total = has_mislabelled_totals(accumulations)
    rates: dict[float, Values] = {}
    for index, current in enumerate(accumulations):
        previous = accumulations[index - 1] if index else None
        start_hour, amounts_mm = current.start_hour, current.amounts_mm
        if previous and (is_running_total or previous.start_hour == start_hour):
            start_hour, amounts_mm = previous.end_hour, amounts_mm - previous.amounts_mm
        duration = current.end_hour - start_hour
        if 0 < duration <= Variable.PRECIPITATION.value.max_step_hours:
            rates[current.end_hour] = np.maximum(amounts_mm / duration, 0)
    return rates


def has_mislabelled_totals(accumulations: list[Accumulation]) -> bool:
    """Detect totals since the run's start that are labelled as consecutive intervals."""
    if len(accumulations) < MIN_RUNNING_TOTAL_STEP_COUNT:
        return False
    has_increased = (accumulations[-1].amounts_mm > accumulations[0].amounts_mm).any()
    return bool(has_increased) and all(
        current.start_hour == previous.end_hour
        and not (current.amounts_mm < previous.amounts_mm - PACKING_TOLERANCE_MM).any()
        for previous, current in pairwise(accumulations)
    )
