"""Moves a device account's groups, shares, blocks, reports and trophies to an email account."""

from django.db import transaction

from leemark.accounts.models import User
from leemark.groups.memberships import lock_membership
from leemark.groups.models import (
    Block,
    FormerPrivateMark,
    MemberRole,
    Membership,
    Report,
    Share,
    Trophy,
)
from leemark.groups.notifications import notify_group_changed


def move_memberships(source: User, target: User) -> None:
    group_ids = Membership.objects.filter(user=source).values_list("group_id", flat=True)
    for group_id in group_ids.order_by("group_id"):
        membership = lock_membership(source.id, group_id)
        duplicates = Membership.objects.filter(user=target, group_id=group_id)
        if duplicates.filter(role=MemberRole.OWNER).exists():
            membership.delete()
        else:
            duplicates.delete()
            membership.user = target
            membership.save()
        notify_group_changed(group_id)


def move_blocks(source: User, target: User) -> None:
    for field, other_field in (("user", "blocked_user"), ("blocked_user", "user")):
        known_users = Block.objects.filter(**{field: target}).values(other_field)
        blocks = Block.objects.filter(**{field: source}).exclude(**{other_field: target})
        blocks.exclude(**{f"{other_field}__in": known_users}).update(**{field: target})


def move_reports(source: User, target: User) -> None:
    Report.objects.filter(author=source).update(author=target)
    known_shares = Report.objects.filter(reporter=target, share__isnull=False).values("share")
    Report.objects.filter(reporter=source).exclude(share__in=known_shares).update(reporter=target)


@transaction.atomic
def move_social_data(*, source: User, target: User) -> None:
    """Call it before the logbook moves, which would award the moved trophies a second time.

    A row that `target` already has stays with `source`, and is deleted with it.
    """
    move_memberships(source, target)
    move_blocks(source, target)
    move_reports(source, target)
    Share.objects.filter(user=source).update(user=target)
    FormerPrivateMark.objects.filter(user=source).update(user=target)
    known_kinds = Trophy.objects.filter(user=target).values("kind")
    Trophy.objects.filter(user=source).exclude(kind__in=known_kinds).update(user=target)
    User.objects.filter(id=target.id, display_name="").update(display_name=source.display_name)
    target.refresh_from_db(fields=["display_name"])
