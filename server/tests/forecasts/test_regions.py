import pytest
from django.core.management import call_command

from tests.areas.factories import AreaFactory
from tests.forecasts.factories import create_town
from tests.forecasts.requests import get_hours, get_verdicts, request_area
from tests.weather.factories import CALM_WEATHER, store_weather


@pytest.mark.parametrize("name", ["Tromsø", "Marseille", "Galveston", "St John's"])
def test_midwinter_days_are_complete_and_have_windows(pro_user, name, time_machine):
    time_machine.move_to("2026-12-20T06:00:00Z", tick=False)
    area = create_town(name)
    store_weather(**CALM_WEATHER)

    hours, verdicts = get_hours(pro_user, area), get_verdicts(pro_user, area)

    assert len(hours) == 240
    assert all(hour["windKn"] == 5 and 20 <= hour["coefficient"] <= 120 for hour in hours)
    assert all(v["dayStart"] <= v["bestStart"] < v["bestEnd"] <= v["dayEnd"] for v in verdicts)


def test_tromso_has_only_twilight_in_midwinter(user, time_machine):
    time_machine.move_to("2026-12-20T06:00:00Z", tick=False)

    hours = get_hours(user, create_town("Tromsø"), days=1)

    assert {hour["light"] for hour in hours if hour["isEligible"]} == {"dawn", "dusk"}


def test_marseille_is_scored_by_light(user):
    body = request_area(user, "/forecast", create_town("Marseille")).json()

    assert body["isTideNegligible"]
    assert {hour["breakdown"]["light"] for hour in body["hours"]} == {31.5, 56}


def test_area_without_a_station_has_unknown_tides_and_is_scored_by_light(user):
    area = AreaFactory()

    hours, today = get_hours(user, area), get_verdicts(user, area)[0]

    assert {(hour["tideHeightM"], hour["tideStage"]) for hour in hours} == {(None, None)}
    assert (today["result"], today["tideStage"]) == ("marginal", None)


def test_st_johns_hours_start_on_the_half_hour(user, time_machine):
    time_machine.move_to("2026-12-20T12:00:00Z", tick=False)

    first_hour = get_hours(user, create_town("St John's"))[0]

    assert (first_hour["time"], first_hour["utcOffsetMinutes"]) == ("2026-12-20T03:30:00Z", -210)


@pytest.mark.parametrize(
    ("local_date", "expected_count", "expected_offsets"),
    [("2026-03-29", 23, (0, 60)), ("2026-10-25", 25, (60, 0))],
)
def test_clock_change_days_in_london(
    user, area, time_machine, local_date, expected_count, expected_offsets
):
    time_machine.move_to(f"{local_date}T05:00:00Z", tick=False)

    hours = get_hours(user, area, days=1)

    assert len(hours) == expected_count
    assert (hours[0]["utcOffsetMinutes"], hours[-1]["utcOffsetMinutes"]) == expected_offsets


@pytest.mark.parametrize(
    ("name", "file_name", "run_time", "has_gale"),
    [
        ("Brest", "gfs_biscay_20251129T06_384h.grb2", "2025-11-29T06:00:00Z", True),
        (
            "Cuxhaven",
            "icon_eu_ewam_german_bight_20260606T00_120h.grb2",
            "2026-06-06T00:00:00Z",
            False,
        ),
    ],
)
def test_no_window_overlaps_a_gale_in_a_real_run(
    pro_user, dataset_directory, time_machine, name, file_name, run_time, has_gale
):
    time_machine.move_to(run_time, tick=False)
    area = create_town(name)
    call_command("import_weather", dataset_directory / "grib" / file_name)

    hours, verdicts = get_hours(pro_user, area), get_verdicts(pro_user, area)

    windows = [(v["bestStart"], v["bestEnd"]) for v in verdicts if v["bestStart"]]
    gale_times = [
        hour["time"] for hour in hours if (hour["windKn"] or 0) >= 34 or (hour["gustKn"] or 0) >= 41
    ]
    assert verdicts[1]["weatherCoverage"] != "tides_only"
    assert windows
    assert bool(gale_times) is has_gale
    assert not [time for time in gale_times for start, end in windows if start <= time <= end]
