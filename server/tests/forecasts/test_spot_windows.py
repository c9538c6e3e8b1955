import uuid
from datetime import UTC, datetime

from leemark.forecasts.serializers import SpotWindowListSerializer
from tests.forecasts.requests import request_area
from tests.spots.factories import MarkFactory, SpotFactory
from tests.weather.factories import CALM_WEATHER, store_weather

TODAY_START = datetime(2026, 5, 17, 23, tzinfo=UTC)


def store_southerly(wind_kn):
    store_weather(start=TODAY_START, **CALM_WEATHER | {"wind_kn": wind_kn, "wind_dir_deg": 180})


def get_windows(client, spots):
    response = client.post("/spot-windows", {"spotIds": [str(spot.id) for spot in spots]})
    return [item["window"] for item in response.json()["windows"]]


def get_suggested_names(user, area):
    today = request_area(user, "/sheltered-spots", area).json()["days"][0]
    return [suggestion["spot"]["name"] for suggestion in today["suggestions"]]


def test_response_matches_its_schema(pro_client, area):
    store_southerly(5)

    body = pro_client.post("/spot-windows", {"spotIds": [str(SpotFactory(area=area).id)]}).json()

    assert SpotWindowListSerializer(data=body).is_valid(raise_exception=True)


def test_sheltered_spot_has_an_earlier_window_than_an_exposed_one(pro_client, area):
    store_southerly([27] * 72 + [5] * 200)
    spots = [SpotFactory(area=area, seaward_bearing_deg=bearing) for bearing in (0, 180)]

    windows = get_windows(pro_client, spots)

    assert [window["start"][:10] for window in windows] == ["2026-05-18", "2026-05-21"]


def test_free_user_has_no_window_past_day_two(api_client, user, area):
    store_southerly([27] * 72 + [5] * 200)

    assert get_windows(api_client, [MarkFactory(area=area, owner=user)]) == [None]


def test_spot_that_the_user_cannot_see_has_no_window(api_client, area):
    spots = [SpotFactory(area=area), MarkFactory(area=area)]

    assert get_windows(api_client, spots) == [None, None]


def test_mark_outside_the_covered_regions_has_no_window(api_client, user):
    assert get_windows(api_client, [MarkFactory(owner=user, area=None)]) == [None]


def test_more_than_200_ids_are_refused(api_client):
    spot_ids = [str(uuid.uuid4()) for _ in range(201)]

    assert api_client.post("/spot-windows", {"spotIds": spot_ids}).status_code == 400


def test_only_shore_spots_out_of_the_wind_are_suggested(pro_user, area):
    store_southerly(25)
    SpotFactory(area=area, name="North side", seaward_bearing_deg=0)
    SpotFactory(area=area, name="South side", seaward_bearing_deg=180)
    SpotFactory(area=area, name="Wreck", seaward_bearing_deg=0, type="wreck")

    assert get_suggested_names(pro_user, area) == ["North side"]


def test_nearer_wrecks_do_not_displace_the_shore_spots(pro_user, area, monkeypatch):
    monkeypatch.setattr("leemark.forecasts.spot_windows.SUGGESTION_CANDIDATE_COUNT", 1)
    store_southerly(25)
    SpotFactory(area=area, lat=area.lat, type="wreck")
    SpotFactory(area=area, name="North side", seaward_bearing_deg=0)

    assert get_suggested_names(pro_user, area) == ["North side"]


def test_free_user_is_suggested_free_spots_and_own_marks(user, area):
    store_southerly(25)
    SpotFactory(area=area, name="Pro", seaward_bearing_deg=0)
    SpotFactory(area=area, name="Free", seaward_bearing_deg=0, free_tier=True)
    MarkFactory(area=area, name="Mine", seaward_bearing_deg=0, owner=user, lat=50.75)

    assert get_suggested_names(user, area) == ["Free", "Mine"]


def test_no_spot_is_suggested_in_a_gale(pro_user, area):
    store_southerly(36)
    SpotFactory(area=area, seaward_bearing_deg=0)

    assert get_suggested_names(pro_user, area) == []


def test_no_spot_is_suggested_without_weather(pro_user, area):
    SpotFactory(area=area, seaward_bearing_deg=0)

    assert get_suggested_names(pro_user, area) == []
