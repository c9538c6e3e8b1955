"""Reads shares on behalf of a viewer. Every request checks membership and blocks anew."""

from uuid import UUID

from django.db.models import Q, QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404

from leemark.accounts.models import User
from leemark.groups.models import Block, Membership, Report, Share, match_shares_of_catch
from leemark.groups.redaction import JsonObject, SharedRecord, build_posts, is_session_hidden
from leemark.logbook.models import Catch

PAGE_SIZE = 20


def select_unblocked_shares(viewer: User) -> QuerySet[Share]:
    """A block applies in both directions. A reported share is hidden from its reporter."""
    reports = Report.objects.filter(reporter=viewer, share__isnull=False)
    return (
        Share.objects.filter(user__is_active=True)
        .exclude(user__in=Block.objects.filter(user=viewer).values("blocked_user"))
        .exclude(user__in=Block.objects.filter(blocked_user=viewer).values("user"))
        .exclude(id__in=reports.values("share"))
    )


def select_visible_shares(viewer: User) -> QuerySet[Share]:
    group_ids = Membership.objects.filter(user=viewer).values("group")
    return select_unblocked_shares(viewer).filter(Q(group=None) | Q(group__in=group_ids))


def get_shared_record(share: Share) -> SharedRecord:
    """A catch that moved to another session is hidden when either session is."""
    sessions = [share.session, share.catch.session] if share.catch else [share.session]
    return SharedRecord(share.session, share.catch, any(map(is_session_hidden, sessions)))


def build_feed_items(share_ids: list[int]) -> list[JsonObject]:
    shares = (
        Share.objects.filter(id__in=share_ids)
        .select_related("session__user", "session__spot", "catch__session")
        .defer("catch__session__conditions")
        .order_by("-id")
    )
    posts = build_posts([get_shared_record(share) for share in shares])
    return [{"shareId": share.id, "post": post} for share, post in zip(shares, posts, strict=True)]


def get_feed_page(*, viewer: User, group_id: UUID | None, cursor: int | None) -> JsonObject:
    """Return the shares with ids below `cursor`. A `group_id` of None is the public feed."""
    if group_id is not None:
        get_object_or_404(Membership, group_id=group_id, user=viewer)
    shares = select_unblocked_shares(viewer).filter(Q(group_id=group_id)).order_by("-id")
    if cursor is not None:
        shares = shares.filter(id__lt=cursor)
    share_ids = list(shares.values_list("id", flat=True)[: PAGE_SIZE + 1])
    page_ids = share_ids[:PAGE_SIZE]
    return {
        "items": build_feed_items(page_ids),
        "nextCursor": page_ids[-1] if len(share_ids) > PAGE_SIZE else None,
    }


def get_shared_photo_catch(*, viewer: User, catch_id: UUID, photo_id: UUID) -> Catch:
    """The owner may see the photo too, for the preview."""
    catch = Catch.objects.filter(id=catch_id, photo_id=photo_id, is_draft=False).first()
    if catch is not None and catch.is_photo_uploaded:
        shares = select_visible_shares(viewer).filter(match_shares_of_catch(catch))
        if catch.user_id == viewer.id or shares.exists():
            return catch
    raise Http404("No photo with these ids is shared with this account.")
