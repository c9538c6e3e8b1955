import json
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from leemark.forecasts.forecast import Preferences
from leemark.forecasts.selectors import list_condition_hours
from tests.forecasts.verdicts import list_day_verdicts
from tests.weather.factories import CALM_WEATHER, store_weather


def test_past_hours_span_midnight_and_are_valid_json_without_weather(area):
    start = datetime(1999, 12, 31, 22, 30, tzinfo=UTC)

    hours = list_condition_hours(area=area, start=start, end=start + timedelta(minutes=90))

    assert [hour["time"] for hour in hours] == ["1999-12-31T23:00:00Z", "2000-01-01T00:00:00Z"]
    assert json.loads(json.dumps(hours, allow_nan=False))[0]["windKn"] is None


@pytest.mark.parametrize(
    ("weather", "age_hours", "expected"),
    [
        (CALM_WEATHER, 48, True),
        (CALM_WEATHER, 49, False),
        ({"wind_kn": 5}, 1, False),
        ({}, 1, False),
    ],
)
def test_only_complete_and_current_weather_may_alert(area, weather, age_hours, expected):
    store_weather(run_time=timezone.now() - timedelta(hours=age_hours), **weather)

    verdicts = list_day_verdicts(area=area, preferences=Preferences(), day_count=5)

    assert verdicts[3].may_alert is expected
