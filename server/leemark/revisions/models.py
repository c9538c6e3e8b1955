from django.conf import settings
from django.db import models


class SyncTable(models.TextChoices):
    SESSIONS = "sessions"
    TRACK_CHUNKS = "trackChunks"
    CATCHES = "catches"
    MARKS = "marks"
    SAVED_SPOTS = "savedSpots"
    HEIGHT_MARKERS = "heightMarkers"


class RevisionCounter(models.Model):
    """The user's latest revision. Its row lock serialises all writes to the user's records."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True, related_name="+"
    )
    revision = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Revision {self.revision} of user {self.user_id}"


class RecordRevision(models.Model):
    """The version of one synced record. It outlives the record as its tombstone."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    table = models.CharField(max_length=20, choices=SyncTable)
    record_id = models.UUIDField()
    revision = models.BigIntegerField()
    is_deleted = models.BooleanField(default=False)
    # The last write of each field: `{field name: {revision, clock, device_id}}`.
    field_writes = models.JSONField(default=dict)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "revision"], name="unique_user_revision"),
            models.UniqueConstraint(
                fields=["record_id", "table", "user"], name="unique_user_record"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.table} {self.record_id} at revision {self.revision}"
