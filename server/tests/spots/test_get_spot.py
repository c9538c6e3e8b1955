import pytest

from leemark.spots.serializers import SpotDetailSerializer, SpotSerializer
from tests.spots.factories import MarkFactory, SpotFactory
from tests.weather.factories import CALM_WEATHER, store_weather


def test_response_matches_its_schema(pro_client):
    store_weather(**CALM_WEATHER)
    spot = SpotFactory(name_distance_km=2.4, name_bearing_deg=180)

    body = pro_client.get(f"/spots/{spot.id}").json()

    assert SpotDetailSerializer.parse(body)["spot"]["shelter"] == "green"
    assert body["spot"].items() >= SpotSerializer(spot).data.items()


def test_free_user_reads_an_own_mark(api_client, user):
    assert api_client.get(f"/spots/{MarkFactory(owner=user).id}").status_code == 200


def test_locked_spot_requires_pro(api_client):
    response = api_client.get(f"/spots/{SpotFactory().id}")

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


@pytest.mark.parametrize("is_private", [True, False])
def test_another_users_mark_is_not_found(pro_client, is_private):
    response = pro_client.get(f"/spots/{MarkFactory(is_private=is_private).id}")

    assert (response.status_code, response.json()["code"]) == (404, "spot_not_found")
