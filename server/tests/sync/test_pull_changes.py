from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from leemark.sync import selectors
from tests.sync.devices import Device


def test_pull_returns_only_what_changed_after_the_cursor(phone, tablet):
    phone.create_record("sessions")
    tablet.sync_changes()
    second_id = phone.create_record("sessions")

    items = tablet.sync_changes()["records"]["sessions"]

    assert [item["record"]["id"] for item in items] == [second_id]


def test_pull_is_paged(phone, tablet, monkeypatch):
    monkeypatch.setattr(selectors, "PULL_PAGE_SIZE", 2)
    record_ids = {phone.create_record("sessions") for _ in range(5)}

    has_more_values = [tablet.sync_changes()["hasMore"] for _ in range(3)]

    assert has_more_values == [True, True, False]
    assert tablet.records.keys() == record_ids


def test_response_has_the_record_of_a_rejected_change(phone):
    mark_id = phone.create_record("marks")

    body = phone.sync_changes(phone.build_change("update", "marks", mark_id, {"name": ""}))

    assert body["records"]["marks"][0]["record"]["name"] == "Gully"


@pytest.mark.django_db(transaction=True)
def test_cursor_skips_no_record_of_concurrent_writers(user, phone):
    def create_sessions():
        device = Device(user)
        try:
            return [device.create_record("sessions") for _ in range(10)]
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(create_sessions) for _ in range(4)]
        while not all(future.done() for future in futures):
            phone.sync_changes()
    phone.sync_changes()

    assert phone.records.keys() == {id_ for future in futures for id_ in future.result()}
