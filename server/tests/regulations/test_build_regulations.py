import csv
from collections import defaultdict

import pytest
from django.core.management import CommandError

from leemark.regulations.bundle_builder import BUNDLE_PATH, build_rows


def create_fact(**values):
    return defaultdict(str, {"region_code": "US-FL", "scientific_name": "Gadus morhua"} | values)


def test_bundled_file_is_built_from_the_facts(dataset_directory):
    facts_path = dataset_directory / "regulations/regulations.csv"
    with facts_path.open() as facts_file, BUNDLE_PATH.open() as bundle_file:
        assert build_rows(csv.DictReader(facts_file)) == list(csv.DictReader(bundle_file))


def test_omits_superseded_fact():
    assert build_rows([create_fact(notes="Probably superseded: 2019 notice.")]) == []


def test_expands_genus_to_the_species_in_range():
    rows = build_rows([create_fact(scientific_name="Paralichthys spp.")])
    assert [row["species"] for row in rows] == [
        "paralichthys-albigutta",
        "paralichthys-lethostigma",
    ]


def test_merges_closed_periods_of_one_rule():
    (row,) = build_rows(
        [
            create_fact(closed_from="12-01", closed_to="02-29"),
            create_fact(closed_from="05-01", closed_to="08-31"),
        ]
    )
    assert row["closed_periods"] == "12-01..02-29, 05-01..08-31"


def test_boat_closure_does_not_apply_from_shore():
    notes = "Closure applies to boats only."
    rows = build_rows([create_fact(closed_from="01-01", closed_to="03-31", notes=notes)])
    periods_by_scope = {row["scope"]: row["closed_periods"] for row in rows}
    assert periods_by_scope == {"boat": "01-01..03-31", "shore": ""}


def test_fails_on_unknown_condition():
    with pytest.raises(CommandError, match="Only on Sundays"):
        build_rows([create_fact(notes="Fork length. Only on Sundays.")])
