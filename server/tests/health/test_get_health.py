from datetime import UTC, datetime

import pytest
from django.db import OperationalError, connection

from tests.weather.factories import store_weather

pytestmark = pytest.mark.django_db


def test_health_needs_no_authentication(anonymous_client):
    response = anonymous_client.get("/health")

    assert response.status_code == 200
    assert response.json() == {
        "database": "ok",
        "redis": "ok",
        "weatherRunTime": None,
        "weatherAgeHours": None,
    }


def test_age_counts_from_the_newest_run(anonymous_client, time_machine):
    time_machine.move_to(datetime(2026, 5, 1, 13, 30, tzinfo=UTC))
    store_weather(run_time=datetime(2026, 5, 1, 6, tzinfo=UTC), wind_kn=[10])
    store_weather(run_time=datetime(2026, 5, 1, 0, tzinfo=UTC), wind_kn=[10])

    assert anonymous_client.get("/health").json()["weatherAgeHours"] == 7.5


def test_unreachable_redis_is_reported_with_200(anonymous_client, settings, tmp_path):
    cache = {**settings.CACHES["default"], "LOCATION": f"unix://{tmp_path}/absent", "OPTIONS": {}}
    settings.CACHES = {"default": cache}

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, "unavailable")


def test_failing_database_gives_503(anonymous_client):
    def fail_query(*args):
        raise OperationalError("connection lost")

    with connection.execute_wrapper(fail_query):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, "unavailable")
