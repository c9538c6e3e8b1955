from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from django.db import connection, transaction

from leemark.weather.selectors import get_weather
from tests.weather.factories import store_weather

START = datetime(2026, 5, 1, tzinfo=UTC)


def read_on_another_connection():
    def read_values():
        weather = get_weather(48, -5, START, 1)
        connection.close()
        return weather.wind_kn[0], weather.swell_m[0]

    with ThreadPoolExecutor() as executor:
        return executor.submit(read_values).result()


@pytest.mark.django_db(transaction=True)
def test_reader_sees_a_run_only_after_its_commit():
    store_weather(start=START, wind_kn=[10], swell_m=[1])

    with transaction.atomic():
        store_weather(start=START, wind_kn=[30], swell_m=[3])
        assert read_on_another_connection() == (10, 1)

    assert read_on_another_connection() == (30, 3)
