import pytest
from rest_framework.throttling import SimpleRateThrottle

from tests.areas.factories import AreaFactory

pytestmark = pytest.mark.django_db


def get_nearest(client, lat, lon):
    return client.get("/areas/nearest", {"lat": lat, "lon": lon})


def test_returns_the_nearest_area_without_a_token(anonymous_client):
    AreaFactory()
    brest = AreaFactory(name="Brest", lat=48.39, lon=-4.49, time_zone="Europe/Paris")

    body = get_nearest(anonymous_client, 48.38, -4.49).json()

    assert (body["id"], body["timeZone"], body["distanceKm"]) == (
        str(brest.id),
        "Europe/Paris",
        1.1,
    )


def test_inland_position_gets_its_distance(anonymous_client):
    AreaFactory()

    assert get_nearest(anonymous_client, 52.48, -1.9).json()["distanceKm"] == pytest.approx(
        195, 0.01
    )


def test_finds_an_area_added_after_the_first_request(anonymous_client):
    AreaFactory()
    get_nearest(anonymous_client, 48.38, -4.49)
    AreaFactory(name="Brest", lat=48.39, lon=-4.49)

    assert get_nearest(anonymous_client, 48.38, -4.49).json()["name"] == "Brest"


@pytest.mark.parametrize(
    ("lat", "lon"),
    [(35.77, -5.8), (31.86, -116.62), (-33.87, 151.21), (0, 0)],
    ids=["Tangier", "Ensenada", "Sydney", "Gulf of Guinea"],
)
def test_position_outside_the_regions_is_not_covered(anonymous_client, lat, lon):
    AreaFactory()

    response = get_nearest(anonymous_client, lat, lon)

    assert (response.status_code, response.json()["code"]) == (404, "not_covered")


@pytest.mark.parametrize(
    ("lat", "lon"),
    [(39.74, -104.99), (46.95, 7.45), (37.74, -25.67), (21.3, -157.86), (56, 3)],
    ids=["Denver", "Bern", "Azores", "Honolulu", "North Sea"],
)
def test_inland_island_and_offshore_positions_are_covered(anonymous_client, lat, lon):
    AreaFactory()

    assert get_nearest(anonymous_client, lat, lon).status_code == 200


def test_empty_database_covers_nothing(anonymous_client):
    assert get_nearest(anonymous_client, 50.8, -1.09).status_code == 404


@pytest.mark.parametrize("lat", ["91", "nan", "north", ""])
def test_invalid_latitude_is_named(anonymous_client, lat):
    assert list(get_nearest(anonymous_client, lat, 0).json()["fields"]) == ["lat"]


def test_requests_are_throttled(anonymous_client, monkeypatch):
    monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, "areas", "2/minute")
    AreaFactory()

    statuses = [get_nearest(anonymous_client, 50.8, -1.09).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]
