from tests.spots.factories import MarkFactory, SpotFactory
from tests.spots.requests import get_spots
from tests.weather.factories import CALM_WEATHER, store_weather


def test_new_weather_replaces_the_cached_shelter(pro_client):
    SpotFactory()
    assert get_spots(pro_client)["spots"][0]["shelter"] is None

    store_weather(**CALM_WEATHER)

    assert get_spots(pro_client)["spots"][0]["shelter"] == "green"


def test_free_user_gets_nothing_of_a_cached_pro_response(pro_client, api_client, pro_user):
    SpotFactory()
    MarkFactory(owner=pro_user)
    assert len(get_spots(pro_client)["spots"]) == 2

    assert get_spots(api_client)["spots"] == []


def test_mark_indexes_its_own_weather_after_that_of_the_catalogue(pro_client, pro_user):
    SpotFactory()
    MarkFactory(owner=pro_user, lat=50.85)

    body = get_spots(pro_client)

    assert [spot["weatherIndex"] for spot in body["spots"]] == [0, 1]
    assert len(body["weather"]) == 2
