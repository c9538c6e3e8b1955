import csv
import json

import pytest

from leemark.species.bundled_data import read_bundled_file
from leemark.species.catalogue import compute_species_prior, get_species_catalogue


def test_catalogue_has_at_least_120_species():
    assert len(get_species_catalogue()) >= 120


def test_species_ids_are_unique():
    records = json.loads(read_bundled_file("species.json"))["species"]
    assert len(records) == len(get_species_catalogue())


def test_id_is_derived_from_scientific_name():
    for species in get_species_catalogue().values():
        assert species.id == species.scientific_name.lower().replace(" ", "-")


@pytest.mark.parametrize("language", ["en", "fr", "es", "it", "pt"])
def test_names_are_unique_within_a_language(language):
    names = [getattr(species.names, language) for species in get_species_catalogue().values()]
    assert [name for name in names if names.count(name) > 1] == []


def test_catalogue_covers_every_taxon_of_the_regulation_facts(dataset_directory):
    names = {species.scientific_name for species in get_species_catalogue().values()}
    names |= {f"{name.split()[0]} spp." for name in names}
    with (dataset_directory / "regulations/regulations.csv").open() as facts_file:
        assert {row["scientific_name"] for row in csv.DictReader(facts_file)} <= names


@pytest.mark.parametrize(("month", "expected"), [(9, 1), (1, 1), (3, 1), (4, 0.4), (8, 0.4)])
def test_prior_follows_a_season_across_new_year(month, expected):
    whiting = get_species_catalogue()["merlangius-merlangus"]
    assert compute_species_prior(whiting, "UK-ENG", month) == pytest.approx(expected)


@pytest.mark.parametrize("region_code", ["US-TX", "UNKNOWN"])
def test_prior_is_zero_outside_the_range(region_code):
    bass = get_species_catalogue()["dicentrarchus-labrax"]
    assert compute_species_prior(bass, region_code, 6) == 0
