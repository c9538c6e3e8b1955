from datetime import UTC, datetime

import pytest

from leemark.spots.models import SpotType
from tests.areas.factories import AreaFactory
from tests.spots.factories import MarkFactory, SpotFactory
from tests.spots.requests import get_spots
from tests.weather.factories import CALM_WEATHER, store_weather

DAY_START = datetime(2027, 1, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(DAY_START.replace(hour=9, minute=40), tick=False)


def test_west_wind_of_25_kn_is_red_facing_west_and_green_facing_east(pro_client):
    """Acceptance check 4."""
    store_weather(**CALM_WEATHER | {"wind_kn": 25, "wind_dir_deg": 270})
    SpotFactory(seaward_bearing_deg=270)
    SpotFactory(seaward_bearing_deg=90)

    colors = {s["seawardBearingDeg"]: s["shelter"] for s in get_spots(pro_client)["spots"]}

    assert colors == {270: "red", 90: "green"}


def test_offshore_wreck_in_40_kn_is_red_from_every_direction(pro_client):
    directions = list(range(0, 360, 15))
    store_weather(start=DAY_START, wind_kn=[40] * 24, wind_dir_deg=directions)
    SpotFactory(type=SpotType.WRECK, seaward_bearing_deg=0, exposure_arc_deg=360)

    assert get_spots(pro_client)["spots"][0]["shelterByHour"] == ["red"] * 24


@pytest.mark.parametrize(
    ("spot_type", "expected"),
    [(SpotType.WRECK, "amber"), (SpotType.REEF, "amber"), (SpotType.SHORE, "green")],
)
def test_alongshore_wind_of_18_kn_reaches_only_a_spot_afloat(pro_client, spot_type, expected):
    store_weather(**CALM_WEATHER | {"wind_kn": 18, "wind_dir_deg": 0})
    SpotFactory(type=spot_type, seaward_bearing_deg=90, exposure_arc_deg=200)

    assert get_spots(pro_client)["spots"][0]["shelter"] == expected


def test_hour_selects_the_shelter_from_the_days_list(pro_client):
    wind = {"wind_kn": [5] * 12 + [15] * 12, "wind_dir_deg": 180}
    store_weather(start=DAY_START, **CALM_WEATHER | wind)
    SpotFactory()

    body = get_spots(pro_client, hour="2027-01-12T12:59:00Z")

    assert (body["hourIndex"], body["spots"][0]["shelter"]) == (12, "amber")
    assert body["spots"][0]["shelterByHour"] == ["green"] * 12 + ["amber"] * 12


def test_each_spot_has_the_raw_wind_of_its_position_beside_the_effective_wind(pro_client):
    store_weather(box=(-2, 50, 0, 51), wind_kn=20)
    store_weather(box=(-2, 54, 0, 56), wind_kn=10)
    SpotFactory(lat=55)
    SpotFactory(lat=50.5)

    body = get_spots(pro_client, "-2,50,0,56")

    winds = {
        s["lat"]: (body["weather"][s["weatherIndex"]]["windKn"][9], s["effectiveWindKnByHour"][9])
        for s in body["spots"]
    }
    assert winds == {50.5: (20, 3), 55: (10, 1.5)}


def test_shelter_is_unknown_without_weather(pro_client):
    SpotFactory()

    spot = get_spots(pro_client)["spots"][0]

    assert spot["shelterByHour"] == spot["shelterScoreByHour"] == [None] * 24


def test_shelter_is_unknown_for_a_mark_without_an_arc(pro_client, pro_user):
    store_weather(**CALM_WEATHER)
    MarkFactory(owner=pro_user, seaward_bearing_deg=None, exposure_arc_deg=None)

    spot = get_spots(pro_client)["spots"][0]

    assert spot["shelterByHour"] == spot["effectiveWindKnByHour"] == [None] * 24


@pytest.mark.parametrize(
    ("client_name", "hour", "expected"),
    [
        ("api_client", "2027-01-13T23:59:00Z", (False, "green", 5)),
        ("api_client", "2027-01-14T00:00:00Z", (True, None, None)),
        ("pro_client", "2027-01-14T00:00:00Z", (False, "green", 5)),
    ],
)
def test_shelter_past_day_2_requires_pro(db, request, client_name, hour, expected):
    store_weather(**CALM_WEATHER)
    SpotFactory(free_tier=True)

    body = get_spots(request.getfixturevalue(client_name), hour=hour)

    shelter, wind_kn = body["spots"][0]["shelter"], body["weather"][0]["windKn"][0]
    assert (body["isShelterLocked"], shelter, wind_kn) == expected


@pytest.mark.parametrize(
    ("time_zone", "hour", "expected"),
    [
        ("Europe/London", "2027-03-28T12:00:00Z", ("2027-03-28T00:00:00Z", 23)),
        ("Europe/London", "2027-10-31T12:00:00Z", ("2027-10-30T23:00:00Z", 25)),
        ("America/St_Johns", "2027-01-12T02:00:00Z", ("2027-01-11T03:30:00Z", 24)),
    ],
)
def test_hours_span_the_local_day(pro_client, time_zone, hour, expected):
    AreaFactory(time_zone=time_zone)

    hours = get_spots(pro_client, hour=hour)["hours"]

    assert (hours[0], len(hours)) == expected


def test_new_weather_replaces_unknown_shelter(pro_client):
    SpotFactory()
    assert get_spots(pro_client)["spots"][0]["shelter"] is None

    store_weather(**CALM_WEATHER)

    assert get_spots(pro_client)["spots"][0]["shelter"] == "green"


def test_mark_indexes_the_weather_of_its_own_position(pro_client, pro_user):
    SpotFactory()
    MarkFactory(owner=pro_user, lat=50.85)

    body = get_spots(pro_client)

    assert [spot["weatherIndex"] for spot in body["spots"]] == [0, 1]
    assert len(body["weather"]) == 2
