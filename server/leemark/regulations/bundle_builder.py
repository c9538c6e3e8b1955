"""Converts the compiled table of regulation facts to rows in the import format."""

import re
from collections.abc import Iterable, Iterator

from django.conf import settings
from django.core.management.base import CommandError
from pydantic import TypeAdapter

from leemark.regulations.forms import COLUMN_NAMES
from leemark.regulations.models import KEY_FIELDS
from leemark.species.bundled_data import BundledRecord, Names
from leemark.species.catalogue import get_species_catalogue
from leemark.species.regions import get_applicable_codes, get_ranges_by_code

Row = dict[str, str]

BUNDLE_PATH = settings.SERVER_DATA_DIR / "regulations.csv"
CONDITIONS_PATH = settings.SERVER_DATA_DIR / "regulations_conditions.json"
COPIED_COLUMNS = (
    "region_code",
    "min_size_cm",
    "max_size_cm",
    "bag_limit",
    "source_url",
    "source_date",
    "source_type",
)
# Size tables use "Mugil spp." for all grey mullets, most of which are now in Chelon.
GENERA_BY_GROUP = {"Mugil": ("Mugil", "Chelon")}


class Condition(BundledRecord):
    """What a phrase in a fact's notes means for the rule."""

    pattern: str
    values: Row = {}
    notes: Names | None = None
    closed_period: str | None = None
    shared_bag_genera: tuple[str, ...] = ()
    shore_min_size_cm: str | None = None
    is_closure_for_boats_only: bool = False


def match_conditions(notes: str, conditions: list[Condition]) -> list[Condition]:
    matches = []
    for condition in conditions:
        notes, match_count = re.subn(condition.pattern, "", notes)
        if match_count:
            matches.append(condition)
    if notes.strip():
        raise CommandError(f"No pattern in {CONDITIONS_PATH.name} matches {notes.strip()!r}.")
    return matches


def list_species_ids(genera: Iterable[str], region_code: str) -> list[str]:
    ranges = get_ranges_by_code()[region_code]
    return [
        species.id
        for species in get_species_catalogue().values()
        if species.scientific_name.split()[0] in genera and ranges & species.ranges.keys()
    ]


def expand_taxon(scientific_name: str, region_code: str) -> list[str]:
    genus, epithet = scientific_name.split()
    if epithet == "spp.":
        return list_species_ids(GENERA_BY_GROUP.get(genus, (genus,)), region_code)
    return [f"{genus.lower()}-{epithet}"]


def join_unique(*lists: str) -> str:
    return ", ".join(dict.fromkeys(item for text in lists for item in text.split(", ") if item))


def apply_condition(row: Row, condition: Condition) -> None:
    row.update(condition.values)
    row["closed_periods"] = join_unique(row["closed_periods"], condition.closed_period or "")
    shared_ids = list_species_ids(condition.shared_bag_genera, row["region_code"])
    other_ids = [species_id for species_id in shared_ids if species_id != row["species"]]
    row["shared_bag_species"] = join_unique(row["shared_bag_species"], *other_ids)
    for language, text in condition.notes or ():
        column = "notes" if language == "en" else f"notes_{language}"
        row[column] = f"{row[column]} {text}".strip()


def split_by_scope(row: Row, conditions: list[Condition]) -> list[Row]:
    for condition in conditions:
        if condition.shore_min_size_cm:
            shore_values = {"scope": "shore", "min_size_cm": condition.shore_min_size_cm}
            return [row | shore_values, row | {"scope": "boat"}]
        if condition.is_closure_for_boats_only:
            return [row | {"scope": "shore", "closed_periods": ""}, row | {"scope": "boat"}]
    return [row]


def convert_fact(fact: Row, conditions: list[Condition]) -> Iterator[Row]:
    matches = match_conditions(fact["notes"], conditions)
    for species_id in expand_taxon(fact["scientific_name"], fact["region_code"]):
        row = dict.fromkeys(COLUMN_NAMES, "") | {name: fact[name] for name in COPIED_COLUMNS}
        row |= {
            "species": species_id,
            "scope": "all",
            "source": re.sub(r" \(read in .*\)", "", fact["source"]),
        }
        if fact["closed_from"]:
            row["closed_periods"] = f"{fact['closed_from']}..{fact['closed_to']}"
        if fact["bag_limit"] == "0":
            row["is_retention_prohibited"] = "yes"
        for condition in matches:
            apply_condition(row, condition)
        yield from split_by_scope(row, matches)


def merge_rows(row: Row, later_row: Row) -> Row:
    """Combine two rows of one key: a second closed period, or a species after its genus."""
    closed_periods = join_unique(row["closed_periods"], later_row["closed_periods"])
    later_values = {name: value for name, value in later_row.items() if value}
    return row | later_values | {"closed_periods": closed_periods}


def build_rows(facts: Iterable[Row]) -> list[Row]:
    """Return the rows of the facts that are not superseded, sorted by key."""
    conditions = TypeAdapter(list[Condition]).validate_json(CONDITIONS_PATH.read_bytes())
    rows: dict[tuple[str, ...], Row] = {}
    for fact in facts:
        if "superseded" not in fact["notes"]:
            for row in convert_fact(fact, conditions):
                key = tuple(row[name] for name in KEY_FIELDS)
                rows[key] = merge_rows(rows[key], row) if key in rows else row

    def is_copy_of_wider_rule(key: tuple[str, ...]) -> bool:
        wider_codes = get_applicable_codes(key[0])[1:]
        return any(
            rows.get((code, *key[1:])) == rows[key] | {"region_code": code} for code in wider_codes
        )

    return [rows[key] for key in sorted(rows) if not is_copy_of_wider_rule(key)]
