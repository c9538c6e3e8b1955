from datetime import UTC, datetime

import pytest

from leemark.tides.stations import find_nearest_stations
from tests.areas.factories import AreaFactory
from tests.weather.factories import store_weather

POSITION = {"lat": 50.78, "lon": -1.09}


def create_area(**values):
    area = AreaFactory.build(**values)
    area.tide_station_id = find_nearest_stations(area.lat, area.lon, 1)[0][0].id
    area.save()
    return area


@pytest.fixture
def area(db, time_machine):
    time_machine.move_to(datetime(2026, 5, 16, 12, tzinfo=UTC))
    store_weather(wind_kn=14, wind_dir_deg=270)
    return create_area()


def test_pending_catch_gets_the_nearest_hour_of_the_nearest_area(phone, area):
    catch = phone.records[phone.create_record("catches", **POSITION)]

    assert catch["areaId"] == str(area.id)
    assert catch["conditions"].items() >= {"time": "2026-05-16T07:00:00Z", "windKn": 14}.items()


def test_catch_without_a_position_uses_the_area_of_its_session(phone, area):
    session_id = phone.create_record("sessions", areaId=str(area.id))

    catch = phone.records[phone.create_record("catches", sessionId=session_id)]

    assert catch["conditions"]["windKn"] == 14


def test_catch_without_an_area_stays_pending(phone, area):
    assert phone.records[phone.create_record("catches")]["conditions"] is None


def test_catch_in_an_area_without_a_tide_station_is_accepted(phone):
    area = AreaFactory()

    assert phone.records[phone.create_record("catches", **POSITION)]["areaId"] == str(area.id)


def test_old_catch_gets_the_tide_and_unknown_weather(phone, area):
    catch_id = phone.create_record("catches", time="1998-07-01T10:00:00Z", **POSITION)

    conditions = phone.records[catch_id]["conditions"]
    assert conditions["tideStage"] is not None
    assert conditions["windKn"] is None


def test_conditions_from_the_phone_are_kept(phone, area):
    hour = phone.records[phone.create_record("catches", **POSITION)]["conditions"] | {"windKn": 9}

    catch_id = phone.create_record("catches", conditions=hour, **POSITION)

    assert phone.records[catch_id]["conditions"] == hour


def test_conditions_follow_an_edit_of_the_time(phone, area):
    catch_id = phone.create_record("catches", **POSITION)

    phone.update_record("catches", catch_id, time="2026-05-16T10:40:00Z")

    assert phone.records[catch_id]["conditions"]["time"] == "2026-05-16T11:00:00Z"


def test_conditions_follow_a_move_to_another_area(phone, area):
    create_area(name="Brest", lat=48.38, lon=-4.49)
    catch_id = phone.create_record("catches", **POSITION)
    first_height_m = phone.records[catch_id]["conditions"]["tideHeightM"]

    phone.update_record("catches", catch_id, lat=48.38, lon=-4.49)

    assert phone.records[catch_id]["conditions"]["tideHeightM"] != first_height_m


def test_session_gets_each_hour_that_covers_it(phone, area):
    times = {"start": "2026-05-15T23:20:00Z", "end": "2026-05-16T01:10:00Z"}

    session = phone.records[phone.create_record("sessions", **times, **POSITION)]

    assert [hour["time"][11:13] for hour in session["conditions"]] == ["23", "00", "01", "02"]


def test_session_keeps_the_hours_that_the_phone_recorded(phone, area):
    session_id = phone.create_record("sessions", **POSITION)
    hour = phone.records[session_id]["conditions"][1] | {"windKn": 9}

    phone.update_record("sessions", session_id, conditions=[hour])

    assert [hour["windKn"] for hour in phone.records[session_id]["conditions"]] == [14, 9, 14, 14]
