import pytest

from leemark.groups.models import Group
from leemark.profiles.email_linking import merge_accounts
from tests.groups.anglers import Angler


@pytest.fixture
def device_account(db):
    return Angler("Skipper", email=None)


def test_merge_keeps_groups_shares_and_the_display_name(device_account, member):
    target = Angler("")
    group = device_account.create_group(member)
    device_account.share_record(device_account.create_catch(), group)

    merge_accounts(source=device_account.user, target=target.user)

    assert target.get_group(group)["ownerId"] == target.user_id
    assert member.list_posts(group)[0]["author"] == {"id": target.user_id, "displayName": "Skipper"}


@pytest.mark.parametrize("is_source_owner", [True, False])
def test_merge_of_two_members_keeps_the_ownership(device_account, member, owner, is_source_owner):
    creator, joiner = (device_account, owner) if is_source_owner else (owner, device_account)
    group = creator.create_group(member, joiner)

    merge_accounts(source=device_account.user, target=owner.user)

    roles = {row["displayName"]: row["role"] for row in member.get_group(group)["members"]}
    assert roles == {"Owner": "owner", "Member": "member"}


def test_merge_keeps_a_celebrated_trophy(device_account, owner):
    device_account.create_catch()
    device_account.call_api("post", "/trophies/celebrations", {"kinds": ["firstCatch"]})
    expected_trophy = device_account.get_trophies()["firstCatch"]

    merge_accounts(source=device_account.user, target=owner.user)

    assert owner.get_trophies()["firstCatch"] == expected_trophy


def test_merge_does_not_escape_a_block(device_account, owner, member):
    member.share_record(member.create_catch(), is_public=True)
    member.call_api("put", f"/blocks/{device_account.user_id}")
    device_account.call_api("put", f"/blocks/{owner.user_id}")

    merge_accounts(source=device_account.user, target=owner.user)

    assert owner.list_posts() == []


def test_merge_applies_the_private_marks_of_the_target(device_account, owner, member):
    owner.create_record("marks")
    device_account.share_record(device_account.create_catch(lat=50.778, lon=-1.088), is_public=True)

    merge_accounts(source=device_account.user, target=owner.user)

    assert member.list_posts()[0]["whereabouts"] is None


def test_deleted_account_passes_on_or_removes_its_groups(group, owner, member):
    owner.create_group()
    owner.share_record(owner.create_catch(), group, is_public=True)

    owner.call_api("delete", "/me")

    assert member.get_group(group)["ownerId"] == member.user_id
    assert Group.objects.count() == 1
    assert member.list_posts() == []
