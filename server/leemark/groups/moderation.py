from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from leemark.accounts.models import User
from leemark.groups.feed import select_visible_shares
from leemark.groups.models import Block, Report, Share
from leemark.groups.notifications import notify_feeds_of_shares
from leemark.groups.redaction import JsonObject, build_angler
from leemark.live_updates.services import send_to_users


def report_share(*, user: User, share_id: int, reason: str) -> None:
    share = get_object_or_404(select_visible_shares(user).exclude(user=user), id=share_id)
    Report.objects.get_or_create(
        reporter=user, share=share, defaults={"author_id": share.user_id, "reason": reason}
    )


@transaction.atomic
def remove_reported_shares(*, reports: QuerySet[Report]) -> None:
    """Remove each reported record from all of its feeds, and resolve its reports."""
    for share in Share.objects.filter(id__in=reports.values("share")):
        shares = Share.objects.filter(Q(session_id=share.session_id, catch_id=share.catch_id))
        Report.objects.filter(share__in=shares).update(is_resolved=True)
        notify_feeds_of_shares(shares)
        shares.delete()


def block_user(*, user: User, blocked_user_id: UUID) -> None:
    blocked_user = get_object_or_404(User.objects.exclude(id=user.id), id=blocked_user_id)
    Block.objects.get_or_create(user=user, blocked_user=blocked_user)
    send_to_users([user.id, blocked_user.id], {"type": "groupsChanged"})


def unblock_user(*, user: User, blocked_user_id: UUID) -> None:
    Block.objects.filter(user=user, blocked_user_id=blocked_user_id).delete()


def list_blocked_anglers(*, user: User) -> list[JsonObject]:
    blocks = Block.objects.filter(user=user).select_related("blocked_user").order_by("id")
    return [build_angler(block.blocked_user) for block in blocks]
