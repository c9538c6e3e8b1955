"""Reads groups, with their members and the season's standings."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.db.models import Count, DateTimeField, ExpressionWrapper, F, Max
from django.shortcuts import get_object_or_404
from django.utils import timezone

from leemark.accounts.models import User
from leemark.groups.feed import select_unblocked_shares
from leemark.groups.models import Group, MemberRole, Membership
from leemark.groups.redaction import JsonObject, build_angler
from leemark.logbook.models import Catch

LOCAL_TIME = ExpressionWrapper(
    F("time") + F("utc_offset_minutes") * timedelta(minutes=1), DateTimeField()
)


def list_groups(*, user: User) -> list[JsonObject]:
    groups = Group.objects.filter(id__in=Membership.objects.filter(user=user).values("group"))
    return [
        {"id": group.id, "name": group.name, "memberCount": group.member_count}
        for group in groups.annotate(member_count=Count("memberships")).order_by("name", "id")
    ]


def get_season_lengths(
    viewer: User, group_id: UUID, year: int
) -> dict[UUID, dict[str, float | None]]:
    """Map each member to the greatest length per species among the catches in the group's feed."""
    shares = select_unblocked_shares(viewer).filter(group_id=group_id)
    season_catches = Catch.objects.alias(local_time=LOCAL_TIME).filter(
        is_draft=False, species__isnull=False, local_time__year=year
    )
    shared_catch_ids = shares.values("catch").union(
        Catch.objects.filter(session__in=shares.filter(catch=None).values("session")).values("id")
    )
    lengths: dict[UUID, dict[str, float | None]] = defaultdict(dict)
    rows = season_catches.filter(id__in=shared_catch_ids).values_list("user_id", "species")
    for user_id, species, length_cm in rows.annotate(Max("length_cm")):
        lengths[user_id][species] = length_cm
    return lengths


def build_member(membership: Membership, lengths: dict[str, float | None]) -> JsonObject:
    measured = [(length_cm, species) for species, length_cm in lengths.items() if length_cm]
    length_cm, species = max(measured, default=(None, None))
    return {
        **build_angler(membership.user),
        "role": membership.role,
        "speciesCount": len(lengths),
        "longestCatch": species and {"species": species, "lengthCm": length_cm},
    }


def get_group_details(*, user: User, group_id: UUID) -> JsonObject:
    group = get_object_or_404(Group, id=group_id, memberships__user=user)
    season_year = timezone.now().year
    lengths = get_season_lengths(user, group_id, season_year)
    memberships = group.memberships.select_related("user").order_by("id")
    return {
        "id": group.id,
        "name": group.name,
        "inviteCode": group.invite_code,
        "ownerId": next(row.user_id for row in memberships if row.role == MemberRole.OWNER),
        "seasonYear": season_year,
        "members": [build_member(row, lengths[row.user_id]) for row in memberships],
    }
