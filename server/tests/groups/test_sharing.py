import pytest

from leemark.groups.feed import PAGE_SIZE
from leemark.groups.models import Share
from tests.areas.factories import AreaFactory
from tests.groups.anglers import Angler
from tests.logbook.factories import CatchFactory


def create_public_shares(angler, share_count):
    catches = CatchFactory.create_batch(share_count, user=angler.user, lat=50.8, lon=-1.1)
    Share.objects.bulk_create(
        Share(user=angler.user, session=catch.session, catch=catch if index % 2 else None)
        for index, catch in enumerate(catches)
    )


def test_share_reaches_only_its_audience(group, owner, member):
    other_group = owner.create_group(member)

    owner.share_record(owner.create_catch(), group)

    assert len(member.list_posts(group)) == 1
    assert member.list_posts(other_group) == member.list_posts() == []


def test_repeated_share_changes_nothing(group, owner, member):
    catch_id = owner.create_catch()
    owner.share_record(catch_id, group)
    expected_items = member.list_feed_items(group)

    owner.share_record(catch_id, group)

    assert member.list_feed_items(group) == expected_items


def test_shared_catch_leaves_the_rest_of_its_session_private(group, owner, member):
    catch_id = owner.create_catch()
    photo_path = owner.upload_photo(owner.create_catch(sessionId=owner.get_session_id(catch_id)))

    owner.share_record(catch_id, group)

    assert [catch["id"] for catch in member.list_posts(group)[0]["catches"]] == [catch_id]
    assert member.client.get(photo_path).status_code == 404


def test_shared_session_lists_confirmed_catches_largest_first(group, owner, member):
    session_id = owner.create_record("sessions")
    for length_cm, is_draft in [(30, False), (50, False), (70, True)]:
        owner.create_catch(sessionId=session_id, lengthCm=length_cm, isDraft=is_draft)

    owner.share_record(session_id, group)

    assert [catch["lengthCm"] for catch in member.list_posts(group)[0]["catches"]] == [50, 30]


@pytest.mark.parametrize("hide_location", [True, False])
def test_preview_equals_the_post(group, owner, member, hide_location):
    AreaFactory()
    catch_id = owner.create_catch(lat=50.78, lon=-1.09)
    owner.upload_photo(catch_id)
    query = {"recordType": "catch", "recordId": catch_id, "hideLocation": hide_location}
    preview = owner.call_api("get", "/shares/preview", query)

    owner.share_record(catch_id, group, hide_location=hide_location)

    assert member.list_posts(group) == [preview["post"]]


def test_record_of_another_account_cannot_be_shared_or_previewed(group, owner, member):
    audience = owner.build_audience(owner.create_catch(), group)

    assert member.client.put("/shares", audience).status_code == 404
    assert member.client.get("/shares/preview", audience).status_code == 404


def test_group_of_others_is_ignored(group, owner, outsider):
    outsider.share_record(outsider.create_catch(), group)

    assert owner.list_posts(group) == []


def test_unfinished_records_are_refused(group, owner):
    session_id = owner.create_record("sessions", status="recording", end=None)

    for record_id in (session_id, owner.create_catch(isDraft=True)):
        response = owner.client.put("/shares", owner.build_audience(record_id, group))
        assert response.json()["code"] == "not_shareable"


def test_owner_lists_the_audiences(group, owner):
    catch_id = owner.create_catch()

    owner.share_record(catch_id, group, is_public=True)

    assert owner.call_api("get", "/shares")["audiences"] == [
        {"recordType": "catch", "recordId": catch_id, "groupIds": [group["id"]], "isPublic": True}
    ]


def test_stricter_synced_share_level_narrows_the_audience(group, owner, member):
    session_id = owner.create_record("sessions")
    owner.share_record(session_id, group, is_public=True)

    owner.update_record("sessions", session_id, shareLevel="group")

    assert (len(member.list_posts(group)), len(member.list_posts())) == (1, 0)


WITHDRAWALS = {
    "unshare": lambda angler, catch_id, group: angler.share_record(catch_id),
    "delete catch": lambda angler, catch_id, group: angler.delete_record("catches", catch_id),
    "leave": lambda angler, catch_id, group: angler.leave_group(group),
    "delete account": lambda angler, catch_id, group: angler.call_api("delete", "/me"),
}


@pytest.mark.parametrize("withdraw_share", WITHDRAWALS.values(), ids=WITHDRAWALS)
def test_withdrawal_removes_the_post_and_its_photo(group, owner, member, withdraw_share):
    catch_id = owner.create_catch()
    photo_path = owner.upload_photo(catch_id)
    owner.share_record(catch_id, group)
    assert member.client.get(photo_path, HTTP_ACCEPT="image/*").status_code == 200

    withdraw_share(owner, catch_id, group)

    assert member.list_posts(group) == []
    assert member.client.get(photo_path).status_code == 404


def test_cursor_is_stable_while_shares_are_added(owner, member):
    create_public_shares(owner, PAGE_SIZE + 3)
    expected_ids = list(Share.objects.order_by("-id").values_list("id", flat=True))
    first_page = member.call_api("get", "/feed")
    create_public_shares(owner, 2)

    last_page = member.call_api("get", "/feed", {"cursor": first_page["nextCursor"]})

    assert [item["shareId"] for item in first_page["items"] + last_page["items"]] == expected_ids
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("share_count", [2, PAGE_SIZE + 1])
def test_query_count_is_constant(owner, member, django_assert_num_queries, share_count):
    AreaFactory()
    create_public_shares(owner, share_count)
    # The first request builds the spatial index.
    member.list_posts()

    with django_assert_num_queries(4):
        member.list_posts()


def test_email_address_as_display_name_is_cut(member):
    author = Angler("skipper@example.com")

    author.share_record(author.create_catch(), is_public=True)

    assert member.list_posts()[0]["author"]["displayName"] == "skipper"
