from datetime import date, timedelta

import numpy as np
import pytest
from django.utils import timezone

from leemark.alerts.models import Alert
from leemark.alerts.tasks import queue_alert_jobs
from leemark.forecasts.forecast import get_preferences
from tests.alerts.factories import create_subscriber, run_job, store_good_days
from tests.forecasts.factories import create_town
from tests.forecasts.verdicts import list_day_verdicts


def get_verdict(area, user, days_ahead):
    return list_day_verdicts(area=area, preferences=get_preferences(user), day_count=7)[days_ahead]


def test_good_window_four_days_ahead_alerts_once(area, subscriber):
    store_good_days(4)

    run_job(area)
    run_job(area)

    assert Alert.objects.get(user=subscriber).date == date(2026, 5, 17)


@pytest.mark.parametrize("style", ["shore", "boat"])
@pytest.mark.parametrize("fishes_at_night", [False, True])
def test_alert_equals_the_verdict_on_home(area, style, fishes_at_night):
    user = create_subscriber(area, style=style, fishes_at_night=fishes_at_night)
    store_good_days(4)

    run_job(area)

    alert, window = Alert.objects.get(), get_verdict(area, user, 4).window
    assert (alert.score, alert.window_start, alert.window_end) == (
        window.score,
        window.start,
        window.end,
    )


@pytest.mark.parametrize(("days_ahead", "expected_count"), [(1, 0), (2, 1), (5, 1), (6, 0)])
def test_window_must_be_two_to_five_days_ahead(
    area, subscriber, time_machine, days_ahead, expected_count
):
    time_machine.shift(timedelta(days=4 - days_ahead))
    store_good_days(days_ahead)

    run_job(area)

    assert Alert.objects.count() == expected_count


def test_go_day_below_80_does_not_alert(area, subscriber):
    store_good_days(4, pressure_hpa=950 + np.arange(240) / 2)

    run_job(area)

    assert 65 <= get_verdict(area, subscriber, 4).score < 80
    assert not Alert.objects.exists()


def test_weather_that_is_out_of_date_does_not_alert(area, subscriber):
    store_good_days(4, run_time=timezone.now() - timedelta(hours=49))

    run_job(area)

    assert not Alert.objects.exists()


def test_tides_without_weather_do_not_alert(area, subscriber):
    run_job(area)

    assert not Alert.objects.exists()


def test_offshore_wind_alerts_shore_anglers_only(area, subscriber):
    create_subscriber(area, style="boat")
    store_good_days(wind_kn=18)

    run_job(area)

    assert Alert.objects.get().user == subscriber


@pytest.mark.parametrize("fields", [{"alerts_on": False}, {"is_active": False}])
def test_only_subscribers_are_alerted(area, fields):
    create_subscriber(area, **fields)
    store_good_days(4)

    run_job(area)

    assert not Alert.objects.exists()


def test_highest_score_is_chosen(area, subscriber):
    store_good_days(2, 5)

    run_job(area)

    assert Alert.objects.get().date == date(2026, 5, 18)


@pytest.mark.parametrize(("hour_count", "expected_count"), [(71, 1), (72, 2)])
def test_second_window_waits_three_days(area, subscriber, time_machine, hour_count, expected_count):
    store_good_days(4)
    run_job(area)
    time_machine.shift(timedelta(hours=hour_count))
    store_good_days(3)

    run_job(area)

    assert Alert.objects.count() == expected_count


def test_window_is_not_repeated_after_three_days(area, subscriber, time_machine):
    store_good_days(5)
    run_job(area)
    time_machine.shift(timedelta(days=3))
    store_good_days(2)

    run_job(area)

    assert get_verdict(area, subscriber, 2).score >= 80
    assert Alert.objects.count() == 1


def test_limit_is_per_user(area, subscriber):
    store_good_days(4)
    run_job(area)
    create_subscriber(area)

    run_job(area)

    assert Alert.objects.count() == 2


@pytest.mark.parametrize(
    ("utc_time", "expected_names"),
    [
        ("06:59", set()),
        ("07:00", {"Portsmouth"}),
        ("18:59", {"Portsmouth", "Galveston"}),
        ("19:00", {"Galveston"}),
    ],
)
def test_beat_queues_areas_between_8_and_20_local_time(
    area, subscriber, time_machine, monkeypatch, utc_time, expected_names
):
    areas = [area, create_town("Galveston"), create_town("Brest")]
    create_subscriber(areas[1])
    create_subscriber(areas[1])
    area_ids = []
    monkeypatch.setattr(
        "leemark.alerts.tasks.create_area_alerts", lambda area_id: area_ids.append(area_id)
    )
    time_machine.move_to(f"2026-05-13T{utc_time}:00Z")

    queue_alert_jobs()

    assert sorted(area_ids) == sorted(a.id for a in areas if a.name in expected_names)


def test_beat_deletes_alerts_after_a_week(area, subscriber, time_machine):
    store_good_days(4)
    run_job(area)
    time_machine.shift(timedelta(days=7, seconds=1))

    queue_alert_jobs()

    assert not Alert.objects.exists()
