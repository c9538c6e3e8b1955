"""Checks of the bundled file itself, without a database."""

import json
from collections import Counter
from zoneinfo import available_timezones

import pytest

from leemark.areas.bundles import read_bundle
from leemark.areas.coverage import is_covered
from leemark.areas.services import AREAS_PATH, parse_area
from leemark.species.regions import get_regions
from leemark.tides.stations import get_station, list_stations


@pytest.fixture(scope="module")
def areas():
    return [parse_area(row) for row in read_bundle(AREAS_PATH)]


def find_largest(areas, name):
    return max((area for area in areas if area.name == name), key=lambda a: int(a.population))


def test_every_region_code_is_documented(areas):
    assert {area.region_code for area in areas} <= get_regions().keys()


def test_every_time_zone_is_known(areas):
    assert {area.time_zone for area in areas} <= available_timezones()


def test_every_area_is_covered(areas):
    assert [area.name for area in areas if not is_covered(float(area.lat), float(area.lon))] == []


def test_every_station_is_bundled():
    routes = [json.loads(row["tide_stations"]) for row in read_bundle(AREAS_PATH)]

    station_ids = {route["id"] for area_routes in routes for route in area_routes}

    assert station_ids <= {station.id for station in list_stations()}


def test_no_two_areas_have_the_same_label(areas):
    counts = Counter((area.name, area.subdivision, area.country_code) for area in areas)

    assert [label for label, count in counts.items() if count > 1] == []


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Brest", "FR-ATL-N48"),
        ("La Rochelle", "FR-ATL-S48"),
        ("Marseille", "FR-MED"),
        ("Weymouth", "US-MA-GOM"),
        ("Poole", "UK-ENG-SIFCA"),
        ("Blackpool", "UK-ENG-NWIFCA"),
        ("Whitby", "UK-ENG"),
        ("Inverness", "UK-SCT"),
        ("Oban", "UK-SCT-WEST"),
        ("Kiel", "DE-SH"),
        ("Cuxhaven", "DE-NS"),
        ("Cadiz", "ES-ATL"),
        ("Ponta Delgada", "PT-AZORES"),
        ("Varna", "BG"),
        ("Tromsø", "NO"),
        ("New Bedford", "US-MA-SNE"),
        ("Miami", "US-FL"),
        ("Tampa", "US-FL-GULF-NORTH"),
        ("Galveston", "US-TX"),
        ("San Diego", "US-CA-SOUTH"),
        ("Ucluelet", "CA-BC-AREA-23"),
        ("St. John's", "CA-ATL"),
    ],
)
def test_area_has_its_most_specific_region(areas, name, expected):
    assert find_largest(areas, name).region_code == expected


def test_station_is_not_across_a_peninsula(areas):
    """Newlyn is 13 km from St Ives in a straight line, but on Cornwall's other coast."""
    area = find_largest(areas, "St Ives")

    assert get_station(area.tide_station_id).lat > 50.15 or area.tide_station_distance_km > 40


@pytest.mark.parametrize(
    ("name", "station_name"),
    [("Brest", "Brest"), ("Portsmouth", "Portsmouth"), ("Oslo", "Oslo"), ("Venice", "Venezia")],
)
def test_port_with_a_gauge_uses_it(areas, name, station_name):
    assert get_station(find_largest(areas, name).tide_station_id).name == station_name


def test_district_is_a_search_term_of_its_city(areas):
    assert "| southsea |" in find_largest(areas, "Portsmouth").search_text
