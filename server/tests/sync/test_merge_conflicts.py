import time

import pytest


@pytest.fixture
def catch_id(phone, tablet):
    record_id = phone.create_record("catches", lengthCm=10, lat=50.0, lon=-1.0)
    tablet.sync_changes()
    return record_id


@pytest.fixture
def session_id(phone, tablet):
    record_id = phone.create_record("sessions", shareLevel="group")
    tablet.sync_changes()
    return record_id


def test_edits_of_different_fields_are_both_kept(phone, tablet, catch_id):
    phone.update_record("catches", catch_id, lengthCm=40)

    result = tablet.update_record("catches", catch_id, weightKg=2)

    assert result["losingValues"] is None
    assert tablet.records[catch_id].items() >= {"lengthCm": 40, "weightKg": 2}.items()


@pytest.mark.parametrize(("clock", "winning_value", "losing_value"), [(9, 50, 40), (1, 40, 50)])
def test_later_clock_wins(phone, tablet, catch_id, clock, winning_value, losing_value):
    phone.update_record("catches", catch_id, clock=5, lengthCm=40)

    result = tablet.update_record("catches", catch_id, clock=clock, lengthCm=50)

    assert tablet.records[catch_id]["lengthCm"] == winning_value
    assert result["losingValues"] == {"lengthCm": losing_value}


def test_equal_values_are_no_conflict(phone, tablet, catch_id):
    phone.update_record("catches", catch_id, lengthCm=40)

    assert tablet.update_record("catches", catch_id, lengthCm=40)["losingValues"] is None


def test_successive_edits_of_one_device_are_no_conflict(phone, catch_id):
    changes = [phone.build_change("update", "catches", catch_id, {"lengthCm": n}) for n in (20, 30)]

    results = phone.sync_changes(*changes)["results"]

    assert [result["losingValues"] for result in results] == [None, None]


def test_edit_of_a_pulled_value_wins_with_a_slow_clock(phone, tablet, catch_id):
    phone.update_record("catches", catch_id, clock=9, lengthCm=40)
    tablet.sync_changes()

    result = tablet.update_record("catches", catch_id, clock=1, lengthCm=50)

    assert (tablet.records[catch_id]["lengthCm"], result["losingValues"]) == (50, None)


def test_clock_from_the_future_is_clamped(phone, tablet, catch_id):
    phone.update_record("catches", catch_id, clock=2**52, lengthCm=40)

    tablet.update_record("catches", catch_id, clock=time.time_ns() // 1000, lengthCm=50)

    assert tablet.records[catch_id]["lengthCm"] == 50


def test_position_merges_as_a_pair(phone, tablet, catch_id):
    phone.update_record("catches", catch_id, clock=1, lat=51.0, lon=-1.0)

    result = tablet.update_record("catches", catch_id, clock=2, lat=50.0, lon=-2.0)

    assert tablet.records[catch_id].items() >= {"lat": 50.0, "lon": -2.0}.items()
    assert result["losingValues"] == {"lat": 51.0, "lon": -1.0}


def test_start_and_end_merge_as_a_pair(phone, tablet, session_id):
    late_times = {"start": "2026-05-16T08:30:00.000Z", "end": "2026-05-16T09:00:00.000Z"}
    early_times = {"start": "2026-05-16T06:00:00.000Z", "end": "2026-05-16T07:00:00.000Z"}
    phone.update_record("sessions", session_id, clock=2, **late_times)

    tablet.update_record("sessions", session_id, clock=1, **early_times)

    assert tablet.records[session_id].items() >= late_times.items()


@pytest.mark.parametrize(
    ("first_level", "second_level"), [("private", "public"), ("public", "private")]
)
@pytest.mark.parametrize("clock", [1, 9])
def test_stricter_share_level_wins(phone, tablet, session_id, first_level, second_level, clock):
    phone.update_record("sessions", session_id, clock=5, shareLevel=first_level)

    tablet.update_record("sessions", session_id, clock=clock, shareLevel=second_level)

    assert tablet.records[session_id]["shareLevel"] == "private"


@pytest.mark.parametrize(("table", "field"), [("sessions", "hideLocation"), ("marks", "isPrivate")])
def test_privacy_flag_stays_on(phone, tablet, table, field):
    record_id = phone.create_record(table, **{field: False})
    tablet.sync_changes()
    phone.update_record(table, record_id, clock=1, **{field: True})

    tablet.update_record(table, record_id, clock=9, **{field: False})

    assert tablet.records[record_id][field] is True
