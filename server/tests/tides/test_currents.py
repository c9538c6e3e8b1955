import pytest

from leemark.tides.currents import classify_current_speeds, find_current_station, predict_current
from tests.unix_time import DAY_S, parse_unix_time

EASTPORT = (44.9, -66.9833)
START = parse_unix_time("2024-12-01T00:00Z")


@pytest.fixture
def eastport_current():
    return predict_current(find_current_station(*EASTPORT), START, START + DAY_S)


def test_no_station_represents_a_position_far_from_its_channel():
    assert find_current_station(48.38, -4.49) is None


def test_events_match_noaa(eastport_current):
    events = eastport_current.events
    published_times = [parse_unix_time(f"2024-12-01T{t}Z") for t in ("01:41", "04:05", "07:36")]

    assert events.types[:3].tolist() == ["flood", "slack", "ebb"]
    assert events.times[:3] == pytest.approx(published_times, abs=120, rel=0)
    assert events.velocities[:3] == pytest.approx([2.45, 0, -2.53], abs=0.05)


def test_subordinate_curve_passes_through_its_events(eastport_current):
    events = eastport_current.events

    velocities = eastport_current.compute_velocities(events.times)

    assert velocities == pytest.approx(events.velocities, abs=0.02)


def test_subordinate_curve_is_sinusoidal_between_slack_and_peak(eastport_current):
    midpoint = eastport_current.events.times[:2].mean()

    assert eastport_current.compute_velocities(midpoint) == pytest.approx(2.45 * 0.707, abs=0.02)


def test_speeds_are_classified_regardless_of_direction():
    assert classify_current_speeds([0.1, -0.8, -2]).tolist() == ["slack", "moderate", "strong"]
