"""Writes to groups and their members. A change of members holds the group's row lock."""

import secrets
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from leemark.accounts.models import User
from leemark.groups.errors import (
    GroupFullError,
    GroupLimitError,
    InviteCodeNotFoundError,
    OwnerRequiredError,
)
from leemark.groups.models import INVITE_CODE_LENGTH, Group, MemberRole, Membership, Share
from leemark.groups.notifications import notify_group_changed

# Without 0, O, 1, I and L, which people confuse.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
MAX_MEMBER_COUNT = 200
MAX_GROUPS_PER_USER = 30


def generate_invite_code() -> str:
    while True:
        code = "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        if not Group.objects.filter(invite_code=code).exists():
            return code


def lock_membership(user_id: UUID, group_id: UUID) -> Membership:
    group = get_object_or_404(Group.objects.select_for_update(no_key=True), id=group_id)
    return get_object_or_404(group.memberships, user_id=user_id)


def lock_owned_group(user: User, group_id: UUID) -> Group:
    membership = lock_membership(user.id, group_id)
    if membership.role != MemberRole.OWNER:
        raise OwnerRequiredError
    return membership.group


def add_member(group: Group, user: User, role: MemberRole) -> None:
    if Membership.objects.filter(user=user).count() >= MAX_GROUPS_PER_USER:
        raise GroupLimitError(f"An account can be in at most {MAX_GROUPS_PER_USER} groups.")
    if group.memberships.count() >= MAX_MEMBER_COUNT:
        raise GroupFullError(f"A group can have at most {MAX_MEMBER_COUNT} members.")
    group.memberships.create(user=user, role=role)
    notify_group_changed(group.id)


def delete_membership(membership: Membership) -> None:
    """Also delete the member's shares in the group. The earliest member succeeds an owner."""
    group = membership.group
    notify_group_changed(group.id)
    membership.delete()
    Share.objects.filter(group=group, user_id=membership.user_id).delete()
    successor = group.memberships.order_by("id").first()
    if successor is None:
        group.delete()
    elif membership.role == MemberRole.OWNER:
        successor.role = MemberRole.OWNER
        successor.save()


@transaction.atomic
def create_group(*, user: User, name: str) -> Group:
    group = Group.objects.create(name=name, invite_code=generate_invite_code())
    add_member(group, user, MemberRole.OWNER)
    return group


@transaction.atomic
def join_group(*, user: User, code: str) -> Group:
    """Joining twice changes nothing."""
    group = Group.objects.select_for_update(no_key=True).filter(invite_code=code).first()
    if group is None:
        raise InviteCodeNotFoundError
    if not group.memberships.filter(user=user).exists():
        add_member(group, user, MemberRole.MEMBER)
    return group


@transaction.atomic
def rename_group(*, user: User, group_id: UUID, name: str) -> None:
    group = lock_owned_group(user, group_id)
    group.name = name
    group.save()
    notify_group_changed(group.id)


@transaction.atomic
def rotate_invite_code(*, user: User, group_id: UUID) -> None:
    group = lock_owned_group(user, group_id)
    group.invite_code = generate_invite_code()
    group.save()
    notify_group_changed(group.id)


@transaction.atomic
def remove_member(*, user: User, group_id: UUID, member_id: UUID) -> None:
    """Any member may leave. Removing another member also replaces the code that they know."""
    if member_id != user.id:
        rotate_invite_code(user=user, group_id=group_id)
    delete_membership(lock_membership(member_id, group_id))


@transaction.atomic
def delete_group(*, user: User, group_id: UUID) -> None:
    group = lock_owned_group(user, group_id)
    notify_group_changed(group.id)
    group.delete()


@transaction.atomic
def leave_all_groups(*, user: User) -> None:
    for membership in Membership.objects.filter(user=user).order_by("group_id"):
        remove_member(user=user, group_id=membership.group_id, member_id=user.id)
