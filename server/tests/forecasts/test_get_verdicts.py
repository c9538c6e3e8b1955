from datetime import UTC, datetime
from itertools import pairwise

import pytest

from leemark.forecasts.serializers import VerdictListSerializer, VerdictSerializer
from tests.accounts.factories import UserFactory
from tests.forecasts.requests import get_hours, get_verdicts, request_area
from tests.weather.factories import CALM_WEATHER, store_weather

TODAY_START = datetime(2026, 5, 17, 23, tzinfo=UTC)


def store_wind(wind_kn, **weather):
    store_weather(start=TODAY_START, **CALM_WEATHER | {"wind_kn": wind_kn, **weather})


def test_response_matches_its_schema(user, area):
    store_wind([40] * 24 + [5] * 240)

    body = request_area(user, "/verdicts", area).json()

    assert VerdictListSerializer(data=body).is_valid(raise_exception=True)
    assert body["verdicts"][0].keys() == VerdictSerializer().fields.keys()


def test_calm_spring_tide_is_a_go_on_a_moving_tide(user, area):
    store_wind(5)

    today = get_verdicts(user, area)[0]

    assert (today["result"], today["reason"]["code"]) == ("go", "good_conditions")
    assert today["tideStage"] in ("flood", "ebb")


def test_day_score_follows_from_the_served_hours(pro_user, area):
    store_wind(5)
    hours = get_hours(pro_user, area, **{"from": "2026-05-22", "days": 1})

    expected = max(
        min(hour["score"], next_hour["score"])
        for hour, next_hour in pairwise(hours)
        if hour["isEligible"] and next_hour["isEligible"]
    )

    assert get_verdicts(pro_user, area)[4]["score"] == expected


def test_free_user_gets_seven_scores_and_two_windows(user, area):
    store_wind(5)

    verdicts = get_verdicts(user, area)

    assert [verdict["isLocked"] for verdict in verdicts] == [False] * 2 + [True] * 5
    for verdict in verdicts[2:]:
        assert verdict["score"] >= 45
        assert verdict["bestStart"] is verdict["bestEnd"] is verdict["tideStage"] is None
        assert verdict["reason"]["params"] == {}


def test_free_user_is_refused_past_day_seven(user, area):
    assert request_area(user, "/verdicts", area, days=8).status_code == 403


def test_pro_user_gets_ten_unlocked_days(pro_user, area):
    assert [verdict["isLocked"] for verdict in get_verdicts(pro_user, area)] == [False] * 10


def test_no_names_its_cause_and_the_better_day(user, area):
    store_wind([38] * 48 + [5] * 200)

    today = get_verdicts(user, area)[0]

    assert (today["result"], today["bestStart"], today["reason"]["code"]) == ("no", None, "gale")
    assert today["reason"]["params"]["windKn"] == 38
    assert today["reason"]["params"]["betterDate"] == "2026-05-20"


def test_day_without_weather_is_not_the_better_day(user, area):
    store_wind([38] * 48)

    assert "betterDate" not in get_verdicts(user, area)[0]["reason"]["params"]


def test_go_before_a_gale_reports_the_dangerous_hours(user, area):
    store_wind([5] * 20 + [38] * 4)

    today = get_verdicts(user, area)[0]

    assert (today["result"], today["hasDangerousHours"]) == ("go", True)


def test_without_weather_every_day_is_tides_only(user, area):
    verdicts = get_verdicts(user, area)

    assert {verdict["reason"]["code"] for verdict in verdicts} == {"tides_only"}
    assert max(verdict["score"] for verdict in verdicts) == 64


def test_open_shore_without_waves_is_marginal(user, area):
    store_weather(wind_kn=5)

    today = get_verdicts(user, area)[0]

    assert (today["result"], today["weatherCoverage"]) == ("marginal", "no_wave_data")


def test_window_does_not_start_in_an_hour_that_has_passed(user, area, time_machine):
    store_wind(5)
    get_verdicts(user, area)

    time_machine.move_to("2026-05-18T15:20:00Z", tick=False)

    assert get_verdicts(user, area)[0]["bestStart"] >= "2026-05-18T15:00:00Z"


def test_today_is_over_after_dusk(user, area, time_machine):
    time_machine.move_to("2026-05-18T21:20:00Z", tick=False)

    today = get_verdicts(user, area)[0]

    assert (today["result"], today["reason"]["code"]) == ("no", "day_over")


def test_night_angler_has_a_window_after_dusk(area, time_machine):
    time_machine.move_to("2026-05-18T21:20:00Z", tick=False)

    today = get_verdicts(UserFactory(fishes_at_night=True), area)[0]

    assert today["bestStart"] == "2026-05-18T21:00:00Z"


def test_night_parameter_overrides_the_account(area, time_machine):
    time_machine.move_to("2026-05-18T21:20:00Z", tick=False)

    today = get_verdicts(UserFactory(fishes_at_night=True), area, fishesAtNight="false")[0]

    assert today["reason"]["code"] == "day_over"


@pytest.mark.parametrize(
    ("user_style", "params", "expected"),
    [
        ("shore", {}, "go"),
        ("boat", {}, "no"),
        ("both", {}, "go"),
        ("both", {"style": "boat"}, "no"),
    ],
)
def test_offshore_wind_stops_only_a_boat(area, user_style, params, expected):
    store_wind(23, wind_dir_deg=0)

    assert get_verdicts(UserFactory(style=user_style), area, **params)[0]["result"] == expected
