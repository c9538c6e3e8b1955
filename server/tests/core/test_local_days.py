from datetime import date, timedelta

import pytest

from leemark.core.local_days import get_day_start


@pytest.mark.parametrize(
    ("local_date", "expected_hour_count"),
    [(date(2027, 3, 28), 23), (date(2027, 6, 1), 24), (date(2027, 10, 31), 25)],
)
def test_day_length_follows_clock_changes(local_date, expected_hour_count):
    start = get_day_start(local_date, "Europe/London")
    end = get_day_start(local_date + timedelta(days=1), "Europe/London")

    assert end - start == timedelta(hours=expected_hour_count)
