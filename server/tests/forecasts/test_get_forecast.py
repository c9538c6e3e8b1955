import gzip
import uuid

import pytest

from leemark.forecasts.serializers import ConditionHourSerializer, ForecastSerializer
from tests.accounts.factories import UserFactory
from tests.forecasts.requests import get_hours, request_area
from tests.spots.factories import MarkFactory, SpotFactory
from tests.weather.factories import CALM_WEATHER, store_weather


@pytest.mark.parametrize("weather", [CALM_WEATHER, {}])
def test_response_matches_its_schema(user, area, weather):
    store_weather(**weather)

    body = request_area(user, "/forecast", area).json()

    assert ForecastSerializer(data=body).is_valid(raise_exception=True)
    assert body.keys() == ForecastSerializer().fields.keys()
    assert body["hours"][0].keys() == ConditionHourSerializer().fields.keys()


def test_free_user_gets_two_days(user, area):
    hours = get_hours(user, area)

    assert (hours[0]["time"], len(hours)) == ("2026-05-17T23:00:00Z", 48)


def test_pro_user_gets_ten_days(pro_user, area):
    assert len(get_hours(pro_user, area)) == 240


def test_from_and_days_select_local_days(pro_user, area):
    hours = get_hours(pro_user, area, **{"from": "2026-05-21", "days": 1})

    assert (hours[0]["time"], len(hours)) == ("2026-05-20T23:00:00Z", 24)


@pytest.mark.parametrize(
    "params", [{"days": 3}, {"from": "2026-05-20"}, {"from": "2026-05-19", "days": 2}]
)
def test_free_user_is_refused_past_day_two(user, area, params):
    response = request_area(user, "/forecast", area, **params)

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_cached_pro_forecast_is_not_served_to_a_free_user(user, pro_user, area):
    get_hours(pro_user, area, days=10)

    assert request_area(user, "/forecast", area, days=10).status_code == 403


@pytest.mark.parametrize(
    ("field", "value"),
    [("days", 0), ("days", 11), ("from", "2026-05-17"), ("from", "May"), ("style", "both")],
)
def test_invalid_parameter_is_named(pro_user, area, field, value):
    response = request_area(pro_user, "/forecast", area, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_unknown_area_is_not_found(api_client):
    assert api_client.get("/forecast", {"areaId": uuid.uuid4()}).status_code == 404


def test_authentication_is_required(anonymous_client, area):
    assert anonymous_client.get("/forecast", {"areaId": area.id}).status_code == 401


def test_missing_weather_is_null_and_limits_the_score(user, area):
    hours = get_hours(user, area)

    assert {hour["windKn"] for hour in hours} == {None}
    assert max(hour["score"] for hour in hours) == 64


def test_breakdown_adds_up_to_the_score(user, area):
    store_weather(**CALM_WEATHER | {"wind_kn": 15, "wind_dir_deg": 180})

    for hour in get_hours(user, area):
        assert sum(hour["breakdown"].values()) == pytest.approx(hour["score"], abs=0.7)


def test_light_runs_from_night_through_dawn_and_day_to_dusk(user, area):
    hours = get_hours(user, area)

    assert [hours[index]["light"] for index in (1, 5, 12, 21)] == ["night", "dawn", "day", "dusk"]


def test_solunar_periods_contain_exactly_the_solunar_hours(user, area):
    body = request_area(user, "/forecast", area).json()

    for hour in body["hours"]:
        periods = [p for p in body["solunarPeriods"] if p["start"] <= hour["time"] < p["end"]]
        assert hour["solunar"] == (periods[0]["type"] if periods else "none")


def test_current_has_a_speed_only_with_current_data(user, area):
    assert {hour["currentKn"] for hour in get_hours(user, area)} == {None}


def test_new_weather_replaces_the_cached_forecast(user, area):
    store_weather(wind_kn=5)
    get_hours(user, area)

    store_weather(wind_kn=30)

    assert get_hours(user, area)[12]["windKn"] == 30


def test_forecast_is_served_without_redis(user, area, settings, tmp_path):
    cache = {**settings.CACHES["default"], "LOCATION": f"unix://{tmp_path}/missing.sock"}
    settings.CACHES = {"default": cache}

    assert len(get_hours(user, area)) == 48


def test_ten_days_of_sample_weather_compress_to_15_kb(pro_user, area, settings):
    settings.FALLBACK_WEATHER_SOURCE = "dev.sample_weather.SampleWeatherSource"

    response = request_area(pro_user, "/forecast", area)

    assert response.json()["isSample"]
    assert len(gzip.compress(response.content, compresslevel=6)) <= 15_000


def test_spot_forecast_uses_the_spots_shelter(pro_user, area):
    store_weather(**CALM_WEATHER | {"wind_kn": 20, "wind_dir_deg": 180})
    spot = SpotFactory(area=area, seaward_bearing_deg=0)

    assert get_hours(pro_user, area, spotId=spot.id)[12]["effectiveWindKn"] == 3


def test_wreck_has_the_boat_limits_for_a_shore_angler(pro_user, area):
    store_weather(**CALM_WEATHER | {"wind_kn": 22})
    wreck = SpotFactory(area=area, type="wreck")

    assert get_hours(pro_user, area, spotId=wreck.id)[12]["scoreLimitCause"] == "boat_wind"


def test_pro_spot_is_refused_to_a_free_user(user, area):
    spot = SpotFactory(area=area)

    assert request_area(user, "/forecast", area, spotId=spot.id).status_code == 403


def test_mark_of_another_user_is_not_found(pro_user, area):
    mark = MarkFactory(area=area, owner=UserFactory())

    assert request_area(pro_user, "/forecast", area, spotId=mark.id).status_code == 404
