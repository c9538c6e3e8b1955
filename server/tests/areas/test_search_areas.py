import pytest

from leemark.areas.search_text import build_search_text
from tests.areas.factories import AreaFactory

pytestmark = pytest.mark.django_db


def search_field(client, field="name", **parameters):
    return [area[field] for area in client.get("/areas", parameters).json()["areas"]]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Tromsø", "TROMSO"),
        ("Cádiz", " cadiz "),
        ("Saint-Malo", "st malo"),
        ("Saint-Malo", "malo"),
        ("St. John's", "saint johns"),
        ("St. John's", "St John’s"),
        ("Świnoujście", "swino"),
    ],
)
def test_ignores_case_accents_punctuation_and_abbreviation(anonymous_client, name, query):
    AreaFactory(name=name)

    assert search_field(anonymous_client, query=query) == [name]


def test_finds_a_city_by_its_name_in_another_language(anonymous_client):
    AreaFactory(name="Lisbon", search_text=build_search_text(["Lisbon", "Lisboa"]))

    assert search_field(anonymous_client, query="lisboa") == ["Lisbon"]


def test_ranks_an_exact_name_first_and_then_prefixes_by_population(anonymous_client):
    for name, population in [("Newport", 900), ("Portland", 50), ("Portsmouth", 80), ("Port", 1)]:
        AreaFactory(name=name, population=population)

    assert search_field(anonymous_client, query="port") == ["Port", "Portsmouth", "Portland"]


def test_town_ranks_above_a_larger_city_with_a_district_of_that_name(anonymous_client):
    AreaFactory(name="Naples", search_text=build_search_text(["Naples", "Porto"]), population=900)
    AreaFactory(name="Porto", population=250)

    assert search_field(anonymous_client, query="porto") == ["Porto", "Naples"]


@pytest.mark.parametrize("query", ["Portland, Maine", "portland,me"])
def test_text_after_a_comma_selects_among_namesakes(anonymous_client, query):
    AreaFactory(name="Portland", subdivision="Maine", region_code="US-ME")
    AreaFactory(name="Portland", subdivision="Texas", region_code="US-TX")

    assert search_field(anonymous_client, "subdivision", query=query) == ["Maine"]


@pytest.mark.parametrize("query", ["", "%", "_", "|"])
def test_query_without_letters_matches_nothing(anonymous_client, query):
    AreaFactory()

    assert search_field(anonymous_client, query=query) == []


def test_position_alone_lists_the_nearest_first(anonymous_client):
    AreaFactory(name="Far", lat=51.5)
    AreaFactory(name="Near", lat=50.9)

    assert search_field(anonymous_client, lat=50.8, lon=-1.09) == ["Near", "Far"]


def test_query_with_a_position_adds_distances(anonymous_client):
    AreaFactory()

    assert search_field(anonymous_client, "distanceKm", query="por", lat=50.9, lon=-1.09) == [11.1]


def test_latitude_without_longitude_is_refused(anonymous_client):
    assert anonymous_client.get("/areas", {"lat": 50}).status_code == 400
