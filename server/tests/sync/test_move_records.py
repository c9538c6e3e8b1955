import pytest

from leemark.sync.services import move_records
from tests.accounts.factories import UserFactory
from tests.clients import create_api_client
from tests.sync.devices import TABLES, Device


@pytest.fixture
def source(db):
    return UserFactory(email=None)


def merge_accounts(source, target):
    move_records(source=source, target=target)
    source.delete()


def test_devices_of_the_target_pull_every_moved_record(source, user, tablet):
    old_phone = Device(source)
    for table in TABLES:
        old_phone.create_record(table)
    own_id = tablet.create_record("marks")

    merge_accounts(source, user)
    tablet.sync_changes()

    assert tablet.records == old_phone.records | {own_id: tablet.records[own_id]}


def test_deletions_move_with_the_records(source, user, tablet):
    old_phone = Device(source)
    mark_id = old_phone.create_record("marks")
    old_phone.delete_record("marks", mark_id)

    merge_accounts(source, user)

    assert tablet.sync_changes()["deletions"] == [{"table": "marks", "recordId": mark_id}]


def test_spot_saved_in_both_accounts_is_kept_once(source, user, tablet):
    saved_id = tablet.create_record("savedSpots")
    Device(source).create_record("savedSpots", spotId=tablet.records[saved_id]["spotId"])

    merge_accounts(source, user)
    tablet.sync_changes()

    assert list(tablet.records) == [saved_id]


def test_change_whose_response_was_lost_can_be_retried_after_the_merge(source, user):
    device = Device(source)
    change = device.build_creation("marks")
    device.post_changes([change])

    merge_accounts(source, user)
    device.client = create_api_client(user)

    assert device.send_change(change)["rejection"] is None
    assert list(device.records) == [change["recordId"]]
