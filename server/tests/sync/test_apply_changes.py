import uuid

import pytest

from leemark.logbook.models import Catch
from leemark.revisions.signals import records_changed
from leemark.sync.serializers import MAX_CHANGE_COUNT
from tests.areas.factories import AreaFactory
from tests.sync.devices import TABLES


@pytest.mark.parametrize("table", TABLES)
def test_created_record_reaches_another_device(phone, tablet, table):
    change = phone.build_creation(table)

    phone.send_change(change)
    tablet.sync_changes()

    assert tablet.records[change["recordId"]].items() >= change["values"].items()


def test_changes_apply_in_order(phone):
    session = phone.build_creation("sessions")
    catch = phone.build_creation("catches", sessionId=session["recordId"])
    edit = phone.build_change("update", "catches", catch["recordId"], {"lengthCm": 42})

    phone.sync_changes(session, catch, edit)

    assert phone.records[catch["recordId"]]["lengthCm"] == 42


def test_retry_returns_the_stored_result_without_applying_it_again(phone, tablet):
    catch_id = phone.create_record("catches")
    tablet.update_record("catches", catch_id, clock=1, lengthCm=30)
    change = phone.build_change("update", "catches", catch_id, {"lengthCm": 40}, clock=2)
    first_result = phone.send_change(change)
    phone.update_record("catches", catch_id, lengthCm=50)

    assert phone.send_change(change) == first_result
    assert first_result["losingValues"] == {"lengthCm": 30}
    assert Catch.objects.get().length_cm == 50


def test_invalid_change_is_rejected_alone(phone):
    changes = [phone.build_creation("catches", lengthCm=length) for length in (30, 301, 40)]

    results = phone.sync_changes(*changes)["results"]

    assert [result["rejection"] is None for result in results] == [True, False, True]
    assert Catch.objects.count() == 2


@pytest.mark.parametrize(
    ("table", "values", "field"),
    [
        ("catches", {"lengthCm": 0.9}, "lengthCm"),
        ("catches", {"weightKg": 200.1}, "weightKg"),
        ("catches", {"weightKg": "nan"}, "weightKg"),
        ("catches", {"quantity": 0}, "quantity"),
        ("catches", {"time": "0001-01-01T00:00:00Z"}, "time"),
        ("catches", {"notes": "a\0b"}, "notes"),
        ("catches", {"lat": 50}, "lat"),
        ("catches", {"conditions": {"time": "2026-05-16T07:00:00Z"}}, "conditions.tideStage"),
        ("catches", {"conditions": {"windKn": "nan"}}, "conditions.windKn"),
        ("catches", {"conditions": {"score": "9" * 30}}, "conditions.score"),
        ("sessions", {"mode": "a\0b"}, "mode"),
        ("catches", {"userId": "1"}, "userId"),
        ("sessions", {"end": "2026-05-16T05:00:00Z"}, "end"),
        ("sessions", {"status": "planned"}, "plannedEnd"),
        (
            "sessions",
            {"plannedStart": "2026-05-16T05:00:00Z", "plannedEnd": "2026-05-16T05:00:00Z"},
            "plannedEnd",
        ),
        ("marks", {"name": " "}, "name"),
        ("marks", {"name": "x" * 61}, "name"),
        ("trackChunks", {"points": [{"lat": 91, "lon": 0, "t": 0}]}, "points.0.lat"),
    ],
)
def test_rejection_names_the_field(phone, table, values, field):
    result = phone.send_change(phone.build_creation(table, **values))

    assert field in result["rejection"]["fields"]


def test_creation_without_a_required_field_is_rejected(phone):
    change = phone.build_change("create", "marks", str(uuid.uuid4()), {"name": "Gully"})

    assert phone.send_change(change)["rejection"]["fields"].keys() == {"lat", "lon"}


def test_track_chunk_cannot_be_updated(phone):
    chunk_id = phone.create_record("trackChunks")

    result = phone.update_record("trackChunks", chunk_id, points=[])

    assert result["rejection"]["code"] == "append_only"


def test_oversized_batch_is_refused_whole(phone):
    changes = [phone.build_creation("marks") for _ in range(MAX_CHANGE_COUNT + 1)]

    response = phone.post_changes(changes)

    assert response.status_code == 400
    assert str(MAX_CHANGE_COUNT) in response.json()["detail"]
    assert phone.sync_changes()["cursor"] == 0


def test_new_mark_is_private_and_located(phone):
    area = AreaFactory()

    mark = phone.records[phone.create_record("marks")]

    assert (mark["isPrivate"], mark["areaId"], mark["regionCode"]) == (True, str(area.id), "UK-ENG")


def test_spot_saved_on_two_devices_is_stored_once(phone, tablet):
    saved_id = phone.create_record("savedSpots")

    tablet.create_record("savedSpots", spotId=phone.records[saved_id]["spotId"])

    assert list(tablet.records) == [saved_id]


def test_signal_names_the_changed_records_without_the_deleted_ones(phone, user):
    old_id = phone.create_record("marks")
    creation = phone.build_creation("sessions")
    calls = []

    def record_call(user, changed_ids, **kwargs):
        calls.append((user, dict(changed_ids)))

    records_changed.connect(record_call)
    phone.sync_changes(creation, phone.build_change("delete", "marks", old_id))
    records_changed.disconnect(record_call)

    assert calls == [(user, {"sessions": {uuid.UUID(creation["recordId"])}})]
