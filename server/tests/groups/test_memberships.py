import re

import pytest

from leemark.groups import memberships
from leemark.groups.models import Group


def post_code(angler, code):
    return angler.client.post("/groups/join", {"code": code})


def test_creator_owns_a_group_with_a_six_character_code(owner):
    group = owner.create_group()

    assert group["ownerId"] == owner.user_id
    assert re.fullmatch("[A-Z2-9]{6}", group["inviteCode"])


@pytest.mark.parametrize("name", ["", "   ", "x" * 61, "nul\x00"])
def test_invalid_name_is_refused(owner, name):
    assert "name" in owner.client.post("/groups", {"name": name}).json()["fields"]


def test_code_is_accepted_in_any_case_with_spaces(group, outsider):
    code = group["inviteCode"].lower()

    post_code(outsider, f" {code[:3]} - {code[3:]}\n")

    expected_summary = {"id": group["id"], "name": "Pier crew", "memberCount": 3}
    assert outsider.call_api("get", "/groups")["groups"] == [expected_summary]


def test_joining_twice_keeps_the_role(group, owner):
    assert post_code(owner, group["inviteCode"]).json()["ownerId"] == owner.user_id


def test_joining_is_throttled(group, outsider):
    codes = [post_code(outsider, "000000").json()["code"] for _ in range(20)]

    assert set(codes) == {"invite_code_not_found"}
    assert post_code(outsider, group["inviteCode"]).status_code == 429


def test_full_group_refuses_a_member(group, outsider, monkeypatch):
    monkeypatch.setattr(memberships, "MAX_MEMBER_COUNT", 2)

    assert post_code(outsider, group["inviteCode"]).json()["code"] == "group_full"


def test_group_limit_refuses_a_new_group(group, owner, monkeypatch):
    monkeypatch.setattr(memberships, "MAX_GROUPS_PER_USER", 1)

    assert owner.client.post("/groups", {"name": "Second"}).json()["code"] == "group_limit"
    assert Group.objects.count() == 1


def test_rotation_invalidates_the_old_code(group, owner, outsider):
    owner.call_api("post", f"/groups/{group['id']}/invite-code")

    assert post_code(outsider, group["inviteCode"]).status_code == 404
    assert post_code(outsider, owner.get_group(group)["inviteCode"]).status_code == 200


def test_owner_renames_the_group(group, owner, member):
    owner.call_api("put", f"/groups/{group['id']}", {"name": "Boat crew"})

    assert member.get_group(group)["name"] == "Boat crew"


def test_removed_member_cannot_rejoin(group, owner, member):
    owner.call_api("delete", f"/groups/{group['id']}/members/{member.user_id}")

    assert post_code(member, group["inviteCode"]).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("put", ""), ("delete", ""), ("post", "/invite-code"), ("delete", "/members/{owner_id}")],
)
def test_only_the_owner_manages_the_group(group, owner, member, outsider, method, suffix):
    path = f"/groups/{group['id']}{suffix.format(owner_id=owner.user_id)}"

    assert getattr(member.client, method)(path, {"name": "Other"}).status_code == 403
    assert getattr(outsider.client, method)(path, {"name": "Other"}).status_code == 404


def test_outsider_cannot_read_the_group(group, outsider):
    assert outsider.client.get(f"/groups/{group['id']}").status_code == 404
    assert outsider.client.get("/feed", {"groupId": group["id"]}).status_code == 404


def test_earliest_member_succeeds_a_leaving_owner(group, owner, member, outsider):
    post_code(outsider, group["inviteCode"])

    owner.leave_group(group)

    assert outsider.get_group(group)["ownerId"] == member.user_id


def test_group_is_deleted_with_its_last_member(owner):
    owner.leave_group(owner.create_group())

    assert not Group.objects.exists()


def test_deleting_a_group_keeps_other_audiences(group, owner, member):
    member.share_record(member.create_catch(), group, is_public=True)

    owner.call_api("delete", f"/groups/{group['id']}")

    assert member.call_api("get", "/groups")["groups"] == []
    assert len(owner.list_posts()) == 1
