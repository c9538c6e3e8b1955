import uuid

import pytest
import time_machine

from leemark.tide_tables.serializers import TideTableSerializer
from tests.areas.factories import AreaFactory
from tests.tides import station_ids


def request_tides(client, area, first_date="2026-08-31", **parameters):
    return client.get("/tides", {"areaId": area.id, "from": first_date, "days": 1} | parameters)


def list_marked_days(body, key):
    return {day["date"]: day[key] for day in body["days"] if day[key]}


def test_body_matches_the_schema(api_client, area):
    body = request_tides(api_client, area, days=20).json()

    assert TideTableSerializer(data=body).is_valid(raise_exception=True)


def test_free_user_gets_a_year(api_client, area):
    body = request_tides(api_client, area, "2028-01-01", days=366).json()

    assert body["days"][-1]["date"] == "2028-12-31"
    assert len(body["heights"]) == 366 * 48 + 1


def test_extremes_are_those_of_the_local_day(api_client, area):
    body = request_tides(api_client, area).json()

    assert body["days"][0]["start"] == "2026-08-30T23:00:00Z"
    assert [extreme["type"] for extreme in body["extremes"]] == ["high", "low", "high", "low"]


def test_first_stage_covers_the_start_of_the_table(api_client, area):
    body = request_tides(api_client, area).json()

    assert body["stages"][0]["start"] <= body["days"][0]["start"] <= body["stages"][1]["start"]


@time_machine.travel("2026-08-31T23:30Z")
def test_table_starts_on_the_local_date_by_default(api_client, area):
    body = api_client.get("/tides", {"areaId": area.id}).json()

    assert body["days"][0]["date"] == "2026-09-01"


@pytest.mark.parametrize(
    ("first_date", "hour_count", "minutes"),
    [("2027-03-28", 23, [0, 60]), ("2027-10-31", 25, [60, 0])],
)
def test_clock_change_day_is_complete(api_client, area, first_date, hour_count, minutes):
    body = request_tides(api_client, area, first_date).json()

    assert len(body["heights"]) == 2 * hour_count + 1
    assert [offset["minutes"] for offset in body["utcOffsets"]] == minutes
    assert body["utcOffsets"][1]["start"] == f"{first_date}T01:00:00Z"


def test_half_hour_time_zone_changes_on_the_half_hour(api_client):
    area = AreaFactory(lat=47.56, lon=-52.71, time_zone="America/St_Johns")

    assert request_tides(api_client, area, "2027-03-14").json()["utcOffsets"] == [
        {"start": "2027-03-14T03:30:00Z", "minutes": -210},
        {"start": "2027-03-14T05:30:00Z", "minutes": -150},
    ]


def test_springs_and_neaps_follow_the_moon_quarters(api_client, area):
    body = request_tides(api_client, area, "2015-03-10", days=22).json()

    assert list_marked_days(body, "moonQuarter") == {
        "2015-03-13": "lastQuarter",
        "2015-03-20": "new",
        "2015-03-27": "firstQuarter",
    }
    assert list(list_marked_days(body, "springNeap").values()) == ["neap", "spring", "neap"]


def test_negligible_tide_has_no_springs_or_neaps(api_client):
    area = AreaFactory(tide_station_id=station_ids.MARSEILLE, tide_station_distance_km=2)

    body = request_tides(api_client, area, days=30).json()

    assert body["station"]["isTideNegligible"]
    assert list_marked_days(body, "springNeap") == {}


@pytest.mark.parametrize(("first_date", "is_sun_up"), [("2026-12-21", False), ("2026-06-21", True)])
def test_polar_day_differs_from_polar_night(api_client, first_date, is_sun_up):
    area = AreaFactory(lat=69.65, lon=18.96, time_zone="Europe/Oslo")

    [day] = request_tides(api_client, area, first_date).json()["days"]

    assert (day["sunrise"], day["sunset"], day["isSunUpAtMidday"]) == (None, None, is_sun_up)


def test_area_without_a_station_gets_sun_and_moon_only(api_client):
    body = request_tides(api_client, AreaFactory()).json()

    assert (body["station"], body["extremes"], body["heights"]) == (None, [], [])
    assert body["days"][0]["sunrise"].startswith("2026-08-31T05:1")


def test_slack_times_are_served_near_a_current_station(api_client):
    area = AreaFactory(lat=44.9, lon=-66.9833, time_zone="America/New_York")

    current = request_tides(api_client, area, "2024-12-01").json()["current"]

    assert current["events"][1] == {"time": "2024-12-01T10:17:00Z", "type": "slack", "speedKn": 0}


def test_alternative_station_can_be_chosen(api_client, area):
    body = request_tides(api_client, area, stationId=station_ids.BREST).json()

    assert body["station"]["name"] == "Brest"


def test_station_of_another_area_is_refused(api_client, area):
    response = request_tides(api_client, area, stationId=station_ids.BOSTON)

    assert (response.status_code, response.json()["code"]) == (400, "unknown_station")


@pytest.mark.parametrize(
    ("name", "value"),
    [("days", 0), ("days", 367), ("from", "31/08/2026"), ("from", "9999-12-31"), ("areaId", "x")],
)
def test_invalid_parameter_is_named_in_the_error(api_client, area, name, value):
    response = request_tides(api_client, area, **{name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])


def test_unknown_area_is_not_found(api_client):
    assert api_client.get("/tides", {"areaId": uuid.uuid4()}).status_code == 404


def test_requires_authentication(anonymous_client, area):
    assert request_tides(anonymous_client, area).status_code == 401
