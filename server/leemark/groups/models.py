import uuid

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from leemark.logbook.models import Catch, FishingSession

INVITE_CODE_LENGTH = 6


class MemberRole(models.TextChoices):
    OWNER = "owner"
    MEMBER = "member"


class SharedRecordType(models.TextChoices):
    SESSION = "session"
    CATCH = "catch"


class ReportReason(models.TextChoices):
    OFFENSIVE = "offensive"
    SPAM = "spam"
    REVEALS_MARK = "revealsMark"
    ILLEGAL_FISHING = "illegalFishing"


class TrophyKind(models.TextChoices):
    FIRST_CATCH = "firstCatch"
    TEN_SESSIONS = "tenSessions"
    SPECIES_FIVE = "speciesFive"
    BIG_FISH = "bigFish"


class Group(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=60)
    invite_code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True)

    def __str__(self) -> str:
        return self.name


class Membership(models.Model):
    """Ids ascend in the order of joining."""

    group = models.ForeignKey(Group, models.CASCADE, related_name="memberships")
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    role = models.CharField(max_length=6, choices=MemberRole, default=MemberRole.MEMBER)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["group", "user"], name="unique_membership"),
            models.UniqueConstraint(
                fields=["group"], condition=Q(role="owner"), name="unique_group_owner"
            ),
        ]

    def __str__(self) -> str:
        return f"User {self.user_id} in group {self.group_id}"


class Share(models.Model):
    """One record in one feed. It copies nothing, so an edit of the record applies at once."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    # Null for the public feed.
    group = models.ForeignKey(
        Group, models.CASCADE, null=True, blank=True, related_name="+", db_index=False
    )
    # With `catch`, the session that the catch had when it was shared.
    session = models.ForeignKey(FishingSession, models.CASCADE, related_name="+", db_index=False)
    # Null when the whole session is shared.
    catch = models.ForeignKey(Catch, models.CASCADE, null=True, blank=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["session", "catch", "group"], nulls_distinct=False, name="unique_share"
            )
        ]
        indexes = [
            models.Index(fields=["group", "-id"], name="group_feed"),
            # PostgreSQL does not use the order of `group_feed` for `group IS NULL`.
            models.Index(fields=["-id"], condition=Q(group=None), name="public_feed"),
        ]

    def __str__(self) -> str:
        return f"Share {self.id}"


def match_shares_of_catch(catch: Catch) -> Q:
    """The shares that show `catch`: its own, and those of its whole session."""
    return Q(catch=catch) | Q(session_id=catch.session_id, catch=None)


class FormerPrivateMark(models.Model):
    """The position of a private mark until it was deleted, moved or made public.

    A device that was offline can still upload a session from that time.
    """

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    mark_id = models.UUIDField()
    lat = models.FloatField()
    lon = models.FloatField()
    private_until = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Mark {self.mark_id} until {self.private_until}"


class Block(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    blocked_user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "blocked_user"], name="unique_block"),
            models.CheckConstraint(condition=~Q(user=F("blocked_user")), name="block_other_user"),
        ]

    def __str__(self) -> str:
        return f"User {self.blocked_user_id} blocked by {self.user_id}"


class Report(models.Model):
    """It outlives its share, so that moderators see an author's history."""

    reporter = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    author = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    share = models.ForeignKey(Share, models.SET_NULL, null=True, blank=True, related_name="+")
    reason = models.CharField(max_length=14, choices=ReportReason)
    created_at = models.DateTimeField(default=timezone.now)
    is_resolved = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["reporter", "share"], name="unique_report")]

    def __str__(self) -> str:
        return f"Report {self.id}"


class Trophy(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=11, choices=TrophyKind)
    earned_at = models.DateTimeField(default=timezone.now)
    is_celebrated = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "kind"], name="unique_trophy")]
        verbose_name_plural = "trophies"

    def __str__(self) -> str:
        return f"{self.kind} of user {self.user_id}"
