"""The day score and the best window of each scored position."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum

import numpy as np

from leemark.forecasts.conditions import (
    NIGHT_SUN_ALTITUDE_DEG,
    SAMPLE_S,
    SAMPLES_PER_HOUR,
    Conditions,
    IntArray,
    LocalDay,
)
from leemark.forecasts.score_limits import MIN_GO_SCORE, MIN_MARGINAL_SCORE
from leemark.forecasts.scoring import Scores
from leemark.spots.shelter import BoolArray

MIN_WINDOW_HOURS = 2
WINDOW_SCORE_TOLERANCE = 10


class VerdictResult(StrEnum):
    GO = "go"
    MARGINAL = "marginal"
    NO = "no"


def classify_score(score: int) -> VerdictResult:
    if score >= MIN_GO_SCORE:
        return VerdictResult.GO
    return VerdictResult.MARGINAL if score >= MIN_MARGINAL_SCORE else VerdictResult.NO


@dataclass(frozen=True)
class Window:
    """The best part of a day at one position. On a No day it is only the least bad part."""

    score: int
    start: datetime
    end: datetime
    best_hours: slice
    """The two hours that give `score`, as indices on the hour axis."""

    @property
    def result(self) -> VerdictResult:
        return classify_score(self.score)


def find_eligible_samples(conditions: Conditions, *, fishes_at_night: bool) -> BoolArray:
    """Flag the samples in which a window may lie, with shape (hours, samples per hour)."""
    is_eligible = conditions.samples.sun_altitudes_deg > NIGHT_SUN_ALTITUDE_DEG
    for day in conditions.days:
        if fishes_at_night or is_eligible[day.hours, 0].sum() < MIN_WINDOW_HOURS:
            is_eligible[day.hours] = True
    return is_eligible


def compute_pair_minimums(values: np.ndarray) -> np.ndarray:
    """Return the smaller value of each two consecutive hours."""
    return np.asarray(np.minimum(values[..., :-1], values[..., 1:]))


def find_run_edges(
    is_above_threshold: BoolArray, first_samples: IntArray
) -> tuple[IntArray, IntArray]:
    """Extend each row's best two hours over the adjacent flagged samples. Ends are exclusive."""
    indices = np.arange(is_above_threshold.shape[1])
    is_before = indices < first_samples[:, None]
    is_after = indices > first_samples[:, None] + SAMPLES_PER_HOUR
    starts = np.where(~is_above_threshold & is_before, indices, -1).max(axis=1) + 1
    ends = np.where(~is_above_threshold & is_after, indices, len(indices)).min(axis=1)
    return starts, np.maximum(ends, starts + MIN_WINDOW_HOURS * SAMPLES_PER_HOUR)


def find_best_windows(
    conditions: Conditions, scores: Scores, day: LocalDay, is_eligible: BoolArray
) -> list[Window | None]:
    """Return a window per position, or None where no two consecutive hours are eligible.

    `is_eligible` broadcasts to the shape of `scores.samples`.
    """
    samples = np.where(is_eligible[..., day.hours, :], scores.samples[:, day.hours], -1)
    pair_scores = compute_pair_minimums(samples[..., 0])
    is_dawn_or_dusk = conditions.is_dawn_or_dusk[day.hours]
    sort_keys = np.broadcast_arrays(
        -compute_pair_minimums(scores.unlimited[:, day.hours]),
        ~(is_dawn_or_dusk[:-1] | is_dawn_or_dusk[1:]),
        -pair_scores,
    )
    first_hours = np.lexsort(sort_keys)[:, 0]
    day_scores = pair_scores.max(axis=1)
    result_floors = np.where(day_scores >= MIN_GO_SCORE, MIN_GO_SCORE, MIN_MARGINAL_SCORE)
    thresholds = np.maximum(result_floors, day_scores - WINDOW_SCORE_TOLERANCE)
    is_above_threshold = samples.reshape(len(samples), -1) >= thresholds[:, None]
    starts, ends = find_run_edges(is_above_threshold, first_hours * SAMPLES_PER_HOUR)
    day_start = conditions.times[day.hours.start]
    return [
        Window(
            score=score,
            start=datetime.fromtimestamp(day_start + start * SAMPLE_S, UTC),
            end=datetime.fromtimestamp(day_start + end * SAMPLE_S, UTC),
            best_hours=slice(hour, hour + MIN_WINDOW_HOURS),
        )
        if score >= 0
        else None
        for score, start, end, hour in np.column_stack(
            [day_scores, starts, ends, day.hours.start + first_hours]
        ).tolist()
    ]
