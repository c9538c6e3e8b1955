"""Tells devices to refetch. A message has no content, so HTTP is the only path to a share."""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from leemark.groups.models import Membership, Share
from leemark.live_updates.services import broadcast_message, send_to_users


def list_member_ids(group_id: UUID) -> list[UUID]:
    return list(Membership.objects.filter(group_id=group_id).values_list("user_id", flat=True))


def notify_feeds(group_ids: Iterable[UUID | None]) -> None:
    """A `group_id` of None is the public feed."""
    for group_id in set(group_ids):
        message = {"type": "feedChanged", "groupId": group_id}
        if group_id is None:
            broadcast_message(message)
        else:
            send_to_users(list_member_ids(group_id), message)


def notify_feeds_of_shares(shares: QuerySet[Share]) -> None:
    notify_feeds(shares.values_list("group_id", flat=True).distinct())


def notify_group_changed(group_id: UUID) -> None:
    """Call it before a removal and after an addition, so that it reaches that member too."""
    send_to_users(list_member_ids(group_id), {"type": "groupsChanged"})
