"""Compares the parser with labelled questions. docs/assistant.md describes the CSV file."""

import csv
import uuid
from dataclasses import dataclass, replace
from datetime import date
from pathlib import Path

from leemark.areas.models import Area
from leemark.areas.selectors import search_areas
from leemark.assistant.intent import Place
from leemark.assistant.parsing.parser import Context, ParsedQuestion, parse_question

REFERENCE_DATE = date(2027, 5, 12)
"""The day on which every question is asked, a Wednesday."""
INPUT_COLUMNS = ("language", "area", "marks", "previous", "question")
LABEL_COLUMNS = (
    *("answerable", "species", "days", "time_of_day", "style"),
    *("bait_kind", "place", "distance_km", "sheltered"),
)

Row = dict[str, str]


@dataclass(frozen=True)
class Outcome:
    language: str
    question: str
    mismatches: dict[str, tuple[str, str]]
    """The expected and the actual value, by column."""


def expand_days(label: str) -> str:
    """Turn `1 3-5` into `1 3 4 5`."""
    bounds = [[int(bound) for bound in part.split("-")] for part in label.split()]
    return " ".join(str(day) for pair in bounds for day in range(pair[0], pair[-1] + 1))


def format_labels(parsed: ParsedQuestion) -> Row:
    intent, distance_km = parsed.intent, parsed.intent.max_distance_km
    return {
        "answerable": "no" if parsed.refusal else "yes",
        "species": " ".join(sorted(intent.species)),
        "days": " ".join(str((day - REFERENCE_DATE).days) for day in intent.dates),
        "time_of_day": intent.time_of_day or "",
        "style": intent.style or "",
        "bait_kind": intent.bait_kind or "",
        "place": intent.place.name if intent.place else "",
        "distance_km": "" if distance_km is None else str(round(distance_km)),
        "sheltered": "yes" if intent.is_sheltered else "",
    }


def find_home_area(name: str) -> Area:
    areas = search_areas(name)
    if not areas:
        raise ValueError(f"No area is named {name!r}.")
    return areas[0]


def evaluate_row(row: Row, area: Area) -> Outcome:
    marks = [Place(uuid.uuid4(), name, is_mark=True) for name in row["marks"].split(";") if name]
    context = Context(row["language"], area, REFERENCE_DATE, marks)
    if row["previous"]:
        context = replace(context, previous_intent=parse_question(row["previous"], context).intent)
    actual = format_labels(parse_question(row["question"], context))
    expected = row | {
        "species": " ".join(sorted(row["species"].split())),
        "days": expand_days(row["days"]),
    }
    columns = LABEL_COLUMNS if row["answerable"] == "yes" else ("answerable",)
    mismatches = {
        column: (expected[column], actual[column])
        for column in columns
        if expected[column] != actual[column]
    }
    return Outcome(row["language"], row["question"], mismatches)


def evaluate_file(path: Path) -> list[Outcome]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, restval="")
        if missing_columns := {*INPUT_COLUMNS, *LABEL_COLUMNS} - set(reader.fieldnames or ()):
            raise ValueError(f"{path} lacks the columns {', '.join(sorted(missing_columns))}.")
        rows = list(reader)
    areas = {name: find_home_area(name) for name in {row["area"] for row in rows}}
    return [evaluate_row(row, areas[row["area"]]) for row in rows]


def count_correct(outcomes: list[Outcome]) -> dict[str, tuple[int, int]]:
    """Return, by language, the number of questions with every slot right and the total."""
    counts: dict[str, tuple[int, int]] = {}
    for outcome in outcomes:
        correct_count, total_count = counts.get(outcome.language, (0, 0))
        counts[outcome.language] = (correct_count + (not outcome.mismatches), total_count + 1)
    return counts
