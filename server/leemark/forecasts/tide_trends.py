"""Whether each day's tides are springs, or are increasing or decreasing."""

from datetime import date
from enum import StrEnum

from leemark.core.time_series import Floats
from leemark.tide_tables.choices import SpringNeap
from leemark.tide_tables.days import LocalDays
from leemark.tide_tables.spring_neap import (
    RADIUS_DAYS,
    classify_spring_neap,
    compute_coefficient_windows,
)
from leemark.tides.coefficients import MEAN_SPRING_COEFFICIENT, is_tide_negligible
from leemark.tides.prediction import TidePrediction


class TideTrend(StrEnum):
    SPRINGS = "springs"
    BUILDING = "building"
    EASING = "easing"
    NEGLIGIBLE = "negligible"


def classify_tide_trend(window: Floats) -> TideTrend:
    """`window` is a row of `compute_coefficient_windows`."""
    previous, current, following = window[RADIUS_DAYS - 1 : RADIUS_DAYS + 2]
    if current >= MEAN_SPRING_COEFFICIENT or classify_spring_neap(window) == SpringNeap.SPRING:
        return TideTrend.SPRINGS
    return TideTrend.BUILDING if following > previous else TideTrend.EASING


def compute_tide_trends(tide: TidePrediction, days: LocalDays) -> dict[date, TideTrend]:
    """`tide` must extend `SPRING_NEAP_MARGIN_S` beyond both ends of `days`."""
    if is_tide_negligible(tide.station):
        return dict.fromkeys(days.dates, TideTrend.NEGLIGIBLE)
    windows = compute_coefficient_windows(tide, days.middays)
    return dict(zip(days.dates, map(classify_tide_trend, windows), strict=True))
