from django.test import Client

from leemark.groups.models import Report
from tests.accounts.factories import UserFactory


def report_first_post(angler, group=None):
    share_id = angler.list_feed_items(group)[0]["shareId"]
    angler.call_api("post", "/reports", {"shareId": share_id, "reason": "spam"})


def create_admin_client():
    client = Client()
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


def test_report_hides_the_post_from_the_reporter_only(owner, member, outsider):
    owner.share_record(owner.create_catch(), is_public=True)

    report_first_post(member)

    assert (len(member.list_posts()), len(outsider.list_posts())) == (0, 1)


def test_outsider_cannot_report_a_post_of_a_group(group, owner, outsider):
    owner.share_record(owner.create_catch(), group)
    body = {"shareId": owner.list_feed_items(group)[0]["shareId"], "reason": "spam"}

    assert outsider.client.post("/reports", body).status_code == 404


def test_admin_shows_the_reported_photo_and_escaped_text(owner, member):
    catch_id = owner.create_catch(bait="<b>worm</b>")
    owner.upload_photo(catch_id)
    owner.share_record(catch_id, is_public=True)
    report_first_post(member)

    page = create_admin_client().get(f"/admin/groups/report/{Report.objects.get().id}/change/").text

    assert '<img src="data:image/jpeg' in page
    assert "&lt;b&gt;worm" in page


def test_moderator_removes_a_post_from_all_feeds(group, owner, member):
    owner.share_record(owner.create_catch(), group, is_public=True)
    report_first_post(member)
    action = {"action": "remove_shares", "_selected_action": [Report.objects.get().id]}

    create_admin_client().post("/admin/groups/report/", action)

    assert owner.list_posts(group) == owner.list_posts() == []
    assert Report.objects.get().is_resolved


def test_block_hides_posts_and_photos_in_both_directions(group, owner, member):
    catch_id = owner.create_catch()
    photo_path = owner.upload_photo(catch_id)
    owner.share_record(catch_id, group)
    member.share_record(member.create_catch(), is_public=True)

    owner.call_api("put", f"/blocks/{member.user_id}")

    assert owner.list_posts() == member.list_posts(group) == []
    assert member.client.get(photo_path).status_code == 404


def test_unblocking_restores_the_posts(owner, member):
    member.share_record(member.create_catch(), is_public=True)
    owner.call_api("put", f"/blocks/{member.user_id}")
    [blocked_angler] = owner.call_api("get", "/blocks")["anglers"]

    owner.call_api("delete", f"/blocks/{blocked_angler['id']}")

    assert len(owner.list_posts()) == 1


def test_user_cannot_block_themselves(owner):
    assert owner.client.put(f"/blocks/{owner.user_id}").status_code == 404


def test_posts_of_a_deactivated_account_are_hidden(owner, member):
    owner.share_record(owner.create_catch(), is_public=True)

    owner.user.is_active = False
    owner.user.save()

    assert member.list_posts() == []
