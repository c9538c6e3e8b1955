from datetime import UTC, datetime, timedelta

import numpy as np
import pytest
from rest_framework.test import APIRequestFactory

from dev.weather_views import FixedWeatherView
from leemark.weather.selectors import get_weather, get_weather_version
from tests.weather.factories import store_weather

pytestmark = pytest.mark.django_db

NOW = datetime(2026, 5, 1, tzinfo=UTC)
BREST = (48.38, -4.49)
HONOLULU = (21.3, -157.9)
BRITTANY_BOX = (-6, 47, -3, 50)


@pytest.fixture(autouse=True)
def enable_sample_weather(settings, time_machine):
    settings.FALLBACK_WEATHER_SOURCE = "dev.sample_weather.SampleWeatherSource"
    time_machine.move_to(NOW)


def fix_weather_at_brest(**fields):
    body = {"lat": BREST[0], "lon": BREST[1], **fields}
    response = FixedWeatherView.as_view()(APIRequestFactory().post("/dev/weather", body))
    assert response.status_code == 204


@pytest.mark.parametrize("position", [BREST, HONOLULU, (69.65, 18.96)])
def test_month_of_sample_weather_has_calm_and_windy_days(position):
    weather = get_weather(*position, NOW, 30 * 24)

    daily_maximums = weather.wind_kn.reshape(30, 24).max(axis=1)
    assert weather.is_sample
    assert daily_maximums.min() < 10 < 22 < daily_maximums.max() < 55


def test_imported_run_is_never_completed_with_sample_values():
    store_weather(start=NOW, box=BRITTANY_BOX, wind_kn=[10])

    weather = get_weather(*BREST, NOW + timedelta(days=3), 24)

    assert not weather.is_sample
    assert np.isnan([weather.wind_kn, weather.swell_m]).all()


def test_position_outside_the_imported_run_gets_sample_weather():
    store_weather(box=BRITTANY_BOX, wind_kn=10)

    assert get_weather(*HONOLULU, NOW, 24).is_sample


def test_run_of_last_year_does_not_disable_sample_weather():
    store_weather(start=NOW - timedelta(days=365), wind_kn=[10])

    assert get_weather(*BREST, NOW, 24).is_sample


def test_latest_fixed_weather_applies_and_is_flagged():
    fix_weather_at_brest(windKn=5)
    fix_weather_at_brest(windKn=25, windDirDeg=270)

    weather = get_weather(*BREST, NOW + timedelta(days=20), 1)

    assert (weather.wind_kn[0], weather.wind_dir_deg[0], weather.is_sample) == (25, 270, True)


def test_fixed_weather_leaves_other_positions_unchanged():
    expected = get_weather(*HONOLULU, NOW, 24).wind_kn.tolist()

    fix_weather_at_brest(windKn=25)

    assert get_weather(*HONOLULU, NOW, 24).wind_kn.tolist() == expected


def test_fixed_pressure_change_is_per_three_hours():
    fix_weather_at_brest(pressureChangeHpa=-1.2)

    assert get_weather(*BREST, NOW, 4).pressure_hpa.tolist() == [1015, 1014.6, 1014.2, 1013.8]


def test_fixed_null_is_unknown():
    fix_weather_at_brest(windKn=None)

    assert np.isnan(get_weather(*BREST, NOW, 24).wind_kn).all()


def test_fixed_weather_changes_the_version():
    previous_version = get_weather_version()

    fix_weather_at_brest()

    assert get_weather_version() != previous_version
