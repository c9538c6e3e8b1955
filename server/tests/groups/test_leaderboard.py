import pytest

from tests.groups.anglers import BASS

COD = "gadus-morhua"


@pytest.fixture(autouse=True)
def set_season(time_machine):
    time_machine.move_to("2026-08-01T12:00:00Z")


def get_owner_standing(viewer, group):
    standing = viewer.get_group(group)["members"][0]
    return standing["speciesCount"], standing["longestCatch"]


def test_shared_catches_and_sessions_count(group, owner, member):
    owner.share_record(owner.create_catch(lengthCm=40), group)
    owner.share_record(owner.create_catch(), group)
    owner.share_record(owner.get_session_id(owner.create_catch(species=COD, lengthCm=61)), group)

    assert get_owner_standing(member, group) == (2, {"species": COD, "lengthCm": 61})


def test_catches_outside_the_group_do_not_count(group, owner, member):
    catch_id = owner.create_catch(lengthCm=40)
    owner.share_record(catch_id, group)
    owner.create_catch(sessionId=owner.get_session_id(catch_id), species=COD, lengthCm=90)
    owner.share_record(owner.create_catch(lengthCm=80), is_public=True)

    assert get_owner_standing(member, group) == (1, {"species": BASS, "lengthCm": 40})


@pytest.mark.parametrize(("utc_offset_minutes", "expected_count"), [(0, 0), (60, 1)])
def test_season_starts_at_local_new_year(group, owner, utc_offset_minutes, expected_count):
    values = {"time": "2025-12-31T23:30:00.000Z", "utcOffsetMinutes": utc_offset_minutes}

    owner.share_record(owner.create_catch(**values), group)

    assert get_owner_standing(owner, group) == (expected_count, None)
