import numpy as np
import pytest

from leemark.astronomy.sky import compute_sky
from tests.unix_time import DAY_S, parse_unix_time

BREST = (48.38, -4.49)
TROMSO = (69.65, 18.96)


def compute_days(position, first_date, day_count=1):
    start = parse_unix_time(f"{first_date}T00:00Z")
    return compute_sky(*position, start, start + day_count * DAY_S)


def test_events_match_the_us_naval_observatory():
    sky = compute_days((-35, -123.052), "1999-01-17")
    events = [sky.sunrises, sky.sunsets, sky.moonrises, sky.moonsets]

    for times, published in zip(events, ["13:16", "03:28", "13:21", "02:49"], strict=True):
        assert np.abs(times - parse_unix_time(f"1999-01-17T{published}Z")).min() <= 60


def test_polar_night_has_twilight_and_no_sunrise():
    sky = compute_days(TROMSO, "2026-12-21")

    assert (sky.sunrises.size, sky.sunsets.size, sky.dawns.size, sky.dusks.size) == (0, 0, 1, 1)


def test_midnight_sun_stays_above_the_horizon():
    sky = compute_days(TROMSO, "2026-06-21")

    assert sky.compute_sun_altitudes(sky.sample_times).min() == pytest.approx(3.1, abs=0.1)


@pytest.mark.parametrize(
    ("event", "offsets_min", "expected"),
    [
        ("moon_upper_transits", [-61, -59, 59, 61], ["none", "major", "major", "none"]),
        ("moon_lower_transits", [-61, 0], ["none", "major"]),
        ("moonrises", [-31, -29, 29, 31], ["none", "minor", "minor", "none"]),
        ("moonsets", [0, 31], ["minor", "none"]),
    ],
)
def test_solunar_period_is_centred_on_its_moon_event(event, offsets_min, expected):
    sky = compute_days(BREST, "2027-01-12", 3)

    times = getattr(sky, event)[1] + np.array(offsets_min) * 60

    assert sky.compute_solunar_periods(times).tolist() == expected


def test_circumpolar_moon_has_no_minor_period():
    sky = compute_days((70.5, -123.052), "2026-05-17")

    assert set(sky.compute_solunar_periods(sky.sample_times)) == {"major", "none"}
