"""Compares predicted events with published ones."""

import csv
from collections import defaultdict
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path

import numpy as np

Row = dict[str, str]

MATCH_TOLERANCE_S = 3 * 3600
# A longer gap between two published events of a station separates two excerpts of its table.
MAX_EXCERPT_GAP_S = 30 * 3600


@dataclass(frozen=True)
class Event:
    time: float
    type: str
    value: float


# Takes a published row, which identifies the station, and the interval to predict.
EventPredictor = Callable[[Row, float, float], list[Event]]


@dataclass
class Comparison:
    time_errors_min: list[float] = field(default_factory=list)
    value_errors: list[float] = field(default_factory=list)
    missing_count: int = 0
    extra_count: int = 0

    @property
    def time_p95_min(self) -> float:
        return float(np.percentile(np.abs(self.time_errors_min), 95))

    @property
    def value_p95(self) -> float:
        return float(np.percentile(np.abs(self.value_errors), 95))

    def add_excerpt(self, published: list[Event], predicted: list[Event]) -> None:
        """Pair events of one type, the closest in time first, and record the errors."""
        pairs = sorted(
            (abs(actual.time - expected.time), published_index, predicted_index)
            for published_index, expected in enumerate(published)
            for predicted_index, actual in enumerate(predicted)
            if abs(actual.time - expected.time) <= MATCH_TOLERANCE_S
            and actual.type == expected.type
        )
        missing, extra = dict(enumerate(published)), dict(enumerate(predicted))
        for _, published_index, predicted_index in pairs:
            if published_index in missing and predicted_index in extra:
                expected, actual = missing.pop(published_index), extra.pop(predicted_index)
                self.time_errors_min.append((actual.time - expected.time) / 60)
                self.value_errors.append(actual.value - expected.value)
        self.missing_count += len(missing)
        self.extra_count += sum(
            published[0].time < event.time < published[-1].time for event in extra.values()
        )


def compare_rows(rows: list[Row], value_column: str, predict: EventPredictor) -> Comparison:
    rows_by_station = defaultdict(list)
    for row in rows:
        rows_by_station[row["station_id"], row.get("depth_bin")].append(row)
    comparison = Comparison()
    for station_rows in rows_by_station.values():
        events = [
            Event(parse_time(row), row["event"], float(row[value_column])) for row in station_rows
        ]
        for excerpt in split_excerpts(events):
            start, end = excerpt[0].time - MATCH_TOLERANCE_S, excerpt[-1].time + MATCH_TOLERANCE_S
            comparison.add_excerpt(excerpt, predict(station_rows[0], start, end))
    return comparison


def split_excerpts(events: list[Event]) -> Iterator[list[Event]]:
    excerpt: list[Event] = []
    for event in sorted(events, key=lambda event: event.time):
        if excerpt and event.time - excerpt[-1].time > MAX_EXCERPT_GAP_S:
            yield excerpt
            excerpt = []
        excerpt.append(event)
    yield excerpt


def read_rows(path: Path) -> list[Row]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def parse_time(row: Row) -> float:
    return datetime.fromisoformat(row["time_utc"]).timestamp()
