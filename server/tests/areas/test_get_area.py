import uuid

from tests.areas.factories import AreaFactory


def test_returns_the_area_without_a_distance(db, anonymous_client):
    body = anonymous_client.get(f"/areas/{AreaFactory().id}").json()

    assert (body["name"], body["regionCode"], body["distanceKm"]) == ("Portsmouth", "UK-ENG", None)


def test_unknown_id_is_not_found(db, anonymous_client):
    response = anonymous_client.get(f"/areas/{uuid.uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "area_not_found")
