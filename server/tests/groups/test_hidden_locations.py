import pytest
from hypothesis import given
from hypothesis import strategies as st

from leemark.core.geometry import compute_distance_km
from leemark.groups.grid import compute_cell_centre
from leemark.profiles.email_linking import merge_accounts
from tests.areas.factories import AreaFactory
from tests.groups.anglers import Angler
from tests.spots.factories import SpotFactory

MARK = {"lat": 50.778, "lon": -1.088}
# 945 m and 1,056 m north of the mark.
NEAR = {"lat": 50.7865, "lon": -1.088}
FAR = {"lat": 50.7875, "lon": -1.088}
FUTURE_TIMES = {"start": "2099-05-16T06:00:00.000Z", "end": "2099-05-16T09:00:00.000Z"}


def get_whereabouts(angler, record_id):
    angler.share_record(record_id, is_public=True)
    return angler.list_posts()[0]["whereabouts"]


def create_session_with_spot(angler, position):
    return angler.create_record("sessions", spotId=str(SpotFactory(**position).id))


def create_session_with_position(angler, position):
    return angler.create_record("sessions", **position)


def create_session_with_catch(angler, position):
    return angler.get_session_id(angler.create_catch(**position))


def create_session_with_track(angler, position):
    return angler.get_session_id(angler.create_record("trackChunks", points=[{**position, "t": 1}]))


for_each_position_source = pytest.mark.parametrize(
    "create_session",
    [
        create_session_with_spot,
        create_session_with_position,
        create_session_with_catch,
        create_session_with_track,
    ],
)


@for_each_position_source
@pytest.mark.parametrize(("position", "is_hidden"), [(NEAR, True), (FAR, False)])
def test_session_within_1_km_of_a_private_mark_is_hidden(
    owner, create_session, position, is_hidden
):
    owner.create_record("marks")

    assert (get_whereabouts(owner, create_session(owner, position)) is None) == is_hidden


@for_each_position_source
def test_making_a_mark_private_hides_past_shares(owner, member, create_session):
    mark_id = owner.create_record("marks", isPrivate=False)
    assert get_whereabouts(owner, create_session(owner, NEAR)) is not None

    owner.update_record("marks", mark_id, isPrivate=True)

    assert member.list_posts()[0]["whereabouts"] is None


def test_mark_of_another_user_hides_nothing(owner, member):
    member.create_record("marks")

    assert get_whereabouts(owner, owner.create_catch(**MARK)) is not None


def test_deleting_the_mark_before_sharing_reveals_nothing(owner):
    mark_id = owner.create_record("marks")
    catch_id = owner.create_catch(**MARK)

    owner.delete_record("marks", mark_id)

    assert get_whereabouts(owner, catch_id) is None


@pytest.mark.parametrize(("operation", "values"), [("delete", {}), ("update", {"lat": 51.5})])
def test_mark_that_changes_in_the_same_batch_still_hides(owner, operation, values):
    mark = owner.build_creation("marks")
    session = owner.build_creation("sessions", **MARK)

    owner.sync_changes(
        mark, session, owner.build_change(operation, "marks", mark["recordId"], values)
    )

    assert get_whereabouts(owner, session["recordId"]) is None


@for_each_position_source
def test_session_uploaded_after_the_deletion_of_its_mark_is_hidden(owner, create_session):
    owner.delete_record("marks", owner.create_record("marks"))

    assert get_whereabouts(owner, create_session(owner, NEAR)) is None


@pytest.mark.parametrize("values", [{"lat": 51.5}, {"isPrivate": False}])
def test_session_uploaded_after_an_edit_of_its_mark_is_hidden(owner, values):
    owner.update_record("marks", owner.create_record("marks"), **values)

    assert get_whereabouts(owner, owner.create_record("sessions", **NEAR)) is None


def test_session_that_began_after_the_deletion_of_a_mark_is_visible(owner):
    owner.delete_record("marks", owner.create_record("marks"))

    session_id = owner.create_record("sessions", **NEAR, **FUTURE_TIMES)

    assert get_whereabouts(owner, session_id) is not None


@pytest.mark.parametrize("is_private", [True, False])
def test_session_that_names_a_deleted_mark_has_its_privacy(owner, is_private):
    mark_id = owner.create_record("marks", isPrivate=is_private)
    owner.delete_record("marks", mark_id)

    session_id = owner.create_record("sessions", spotId=mark_id, **FUTURE_TIMES)

    assert (get_whereabouts(owner, session_id) is None) == is_private


def test_deleted_mark_still_hides_after_an_account_merge(owner):
    device_account = Angler(email=None)
    device_account.delete_record("marks", device_account.create_record("marks"))

    merge_accounts(source=device_account.user, target=owner.user)

    assert get_whereabouts(owner, owner.create_record("sessions", **NEAR)) is None


def test_catch_that_outlives_its_hidden_session_stays_hidden(owner):
    session_id = owner.create_record("sessions", hideLocation=True)
    catch_id = owner.create_catch(sessionId=session_id, **FAR)

    owner.delete_record("sessions", session_id)

    assert get_whereabouts(owner, catch_id) is None


def test_shared_catch_stays_hidden_in_another_session(owner, member):
    catch_id = owner.create_catch(**FAR)
    owner.share_record(catch_id, is_public=True, hide_location=True)

    owner.update_record("catches", catch_id, sessionId=owner.create_record("sessions"))

    assert member.list_posts()[0]["whereabouts"] is None


def test_late_share_does_not_reveal_a_hidden_session(owner):
    assert get_whereabouts(owner, owner.create_record("sessions", hideLocation=True)) is None


def test_date_is_local(owner):
    catch_id = owner.create_catch(time="2026-05-16T23:30:00.000Z", utcOffsetMinutes=120)

    owner.share_record(catch_id, is_public=True, hide_location=True)

    assert owner.list_posts()[0]["date"] == "2026-05-17"


def test_positions_in_one_cell_are_indistinguishable(owner):
    lat, lon = compute_cell_centre(**MARK)
    AreaFactory(name="Centre", lat=lat, lon=lon)
    AreaFactory(name="Corner", lat=lat + 0.02, lon=lon + 0.03)

    cells = [
        get_whereabouts(owner, owner.create_catch(lat=lat + 0.02 * sign, lon=lon + 0.03 * sign))[
            "cell"
        ]
        for sign in (-1, 1)
    ]

    assert cells == [{"lat": lat, "lon": lon, "areaName": "Centre"}] * 2


@given(st.floats(-85, 85), st.floats(-180, 180))
def test_cell_is_5_km_wide_at_any_position(lat, lon):
    centre = compute_cell_centre(lat, lon)
    lat_step = 2.45 / compute_distance_km(0, 0, 1, 0)
    lon_step = 2.45 / compute_distance_km(centre[0], 0, centre[0], 1)

    assert compute_distance_km(lat, lon, *centre) < 3.55
    for sign in (-1, 1):
        corner = (centre[0] + sign * lat_step, centre[1] + sign * lon_step)
        assert compute_cell_centre(*corner) == centre
