import pytest

from tests.sync.devices import CATCH_TIME, TABLES


@pytest.mark.parametrize("table", TABLES)
def test_deletion_reaches_another_device(phone, tablet, table):
    record_id = phone.create_record(table)
    tablet.sync_changes()

    phone.delete_record(table, record_id)
    tablet.sync_changes()

    assert record_id not in tablet.records


def test_edit_after_a_deletion_loses(phone, tablet):
    mark_id = phone.create_record("marks")
    tablet.sync_changes()
    phone.delete_record("marks", mark_id)

    result = tablet.update_record("marks", mark_id, clock=9, name="Ledge")

    assert (result["losingValues"], tablet.records) == ({"name": "Ledge"}, {})


def test_deletion_reports_an_edit_that_the_device_had_not_seen(phone, tablet):
    mark_id = phone.create_record("marks")
    tablet.update_record("marks", mark_id, clock=9, name="Ledge")

    assert phone.delete_record("marks", mark_id)["losingValues"] == {"name": "Ledge"}


def test_deleted_id_cannot_be_created_again(phone):
    mark_id = phone.create_record("marks")
    phone.delete_record("marks", mark_id)

    result = phone.send_change(phone.build_creation("marks", mark_id))

    assert result["rejection"]["code"] == "record_id_in_use"


def test_session_keeps_the_name_of_its_deleted_mark(phone):
    mark_id = phone.create_record("marks")
    session_id = phone.create_record("sessions", spotId=mark_id, spotName="Gully")

    phone.delete_record("marks", mark_id)

    assert phone.records[session_id].items() >= {"spotId": None, "spotName": "Gully"}.items()


def test_session_at_a_mark_that_another_device_deleted_is_kept(phone, tablet):
    mark_id = phone.create_record("marks")
    phone.delete_record("marks", mark_id)

    session_id = tablet.create_record("sessions", spotId=mark_id, spotName="Gully")

    assert tablet.records[session_id].items() >= {"spotId": None, "spotName": "Gully"}.items()


def test_track_is_deleted_with_its_session(phone, tablet):
    session_id = phone.create_record("sessions")
    phone.create_record("trackChunks", sessionId=session_id)
    phone.delete_record("sessions", session_id)

    tablet.create_record("trackChunks", sessionId=session_id)

    assert phone.records == tablet.records == {}


def test_catch_that_the_deleting_device_had_not_seen_gets_an_implicit_session(phone, tablet):
    session_id = phone.create_record("sessions")
    catch_id = tablet.create_record("catches", sessionId=session_id)

    phone.delete_record("sessions", session_id)

    session = phone.records[phone.records[catch_id]["sessionId"]]
    assert (session["isImplicit"], session["start"]) == (True, CATCH_TIME)


def test_catch_in_an_already_deleted_session_gets_an_implicit_session(phone, tablet):
    session_id = phone.create_record("sessions")
    phone.delete_record("sessions", session_id)

    catch_id = tablet.create_record("catches", sessionId=session_id)

    assert tablet.records[tablet.records[catch_id]["sessionId"]]["isImplicit"] is True
