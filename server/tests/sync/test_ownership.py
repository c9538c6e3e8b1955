import uuid

import pytest

from leemark.revisions.models import SyncTable
from leemark.spots.models import Spot
from tests.spots.factories import SpotFactory
from tests.sync.devices import TABLES


def test_every_table_is_covered():
    assert set(TABLES) == set(SyncTable.values)


def test_sync_requires_authentication(anonymous_client):
    assert anonymous_client.post("/sync", {}).status_code == 401


@pytest.mark.parametrize("table", TABLES)
@pytest.mark.parametrize("operation", ["create", "update", "delete"])
def test_other_account_cannot_read_or_change_a_record(phone, other_account, table, operation):
    record_id = phone.create_record(table)
    expected_record = phone.records[record_id]
    change = other_account.build_creation(table, record_id) | {"operation": operation}

    body = other_account.sync_changes(change)
    phone.cursor, phone.records = 0, {}
    phone.sync_changes()

    assert record_id not in other_account.records
    assert body["results"][0]["losingValues"] is None
    assert phone.records[record_id] == expected_record


@pytest.mark.parametrize(
    ("table", "field", "referenced_table"),
    [
        ("catches", "sessionId", "sessions"),
        ("trackChunks", "sessionId", "sessions"),
        ("sessions", "spotId", "marks"),
        ("savedSpots", "spotId", "marks"),
        ("heightMarkers", "spotId", "marks"),
    ],
)
@pytest.mark.parametrize("operation", ["create", "update"])
def test_other_account_cannot_refer_to_a_record(
    phone, other_account, table, field, referenced_table, operation
):
    referenced_id = phone.create_record(referenced_table)
    record_id = other_account.create_record(table) if operation == "update" else None
    change = other_account.build_creation(table, record_id, **{field: referenced_id})

    body = other_account.sync_changes(change | {"operation": operation})

    assert body["results"][0]["rejection"]["code"] in ("unknown_reference", "append_only")
    assert referenced_id not in str(other_account.records)


@pytest.mark.parametrize("operation", ["create", "update", "delete"])
def test_catalogue_spot_cannot_be_changed(phone, operation):
    spot = SpotFactory(name="North Pier")

    phone.send_change(phone.build_creation("marks", str(spot.id)) | {"operation": operation})

    assert Spot.objects.values_list("name", "owner").get() == ("North Pier", None)


def test_change_id_of_another_account_reveals_no_result(phone, other_account):
    change = phone.build_creation("marks", name="")
    phone.send_change(change)
    other_change = other_account.build_creation("marks", str(uuid.uuid4())) | {"id": change["id"]}

    assert other_account.send_change(other_change)["rejection"] is None
