import uuid

from django.conf import settings
from django.db import models

from leemark.areas.models import Area
from leemark.spots.models import Spot
from leemark.tides.choices import TideDatum


class SessionStatus(models.TextChoices):
    PLANNED = "planned"
    RECORDING = "recording"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class TravelMode(models.TextChoices):
    FOOT = "foot"
    BOAT = "boat"


class ShareLevel(models.TextChoices):
    """Ordered from the strictest level."""

    PRIVATE = "private"
    GROUP = "group"
    PUBLIC = "public"


class LogbookRecord(models.Model):
    """A record that a phone creates. Its JSON fields hold the API's camelCase documents."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)

    class Meta:
        abstract = True


class FishingSession(LogbookRecord):
    status = models.CharField(max_length=9, choices=SessionStatus)
    planned_start = models.DateTimeField(null=True, blank=True)
    planned_end = models.DateTimeField(null=True, blank=True)
    start = models.DateTimeField(null=True, blank=True)
    end = models.DateTimeField(null=True, blank=True)
    utc_offset_minutes = models.SmallIntegerField()
    pauses = models.JSONField(default=list, blank=True)
    spot = models.ForeignKey(Spot, on_delete=models.SET_NULL, null=True, blank=True)
    spot_name = models.CharField(max_length=200, blank=True)
    area = models.ForeignKey(Area, on_delete=models.SET_NULL, null=True, blank=True)
    lat = models.FloatField(null=True, blank=True)
    lon = models.FloatField(null=True, blank=True)
    mode = models.CharField(max_length=4, choices=TravelMode, default=TravelMode.FOOT)
    tackle_changes = models.JSONField(default=list, blank=True)
    conditions = models.JSONField(default=list, blank=True)
    is_implicit = models.BooleanField(default=False)
    notes = models.TextField(blank=True)
    share_level = models.CharField(max_length=7, choices=ShareLevel, default=ShareLevel.PRIVATE)
    hide_location = models.BooleanField(default=False)
    is_near_private_mark = models.BooleanField(default=False)

    class Meta:
        default_related_name = "fishing_sessions"

    def __str__(self) -> str:
        return f"Session {self.id}"


class TrackChunk(LogbookRecord):
    session = models.ForeignKey(FishingSession, on_delete=models.CASCADE)
    points = models.JSONField()

    class Meta:
        default_related_name = "track_chunks"

    def __str__(self) -> str:
        return f"Track chunk {self.id}"


class Catch(LogbookRecord):
    session = models.ForeignKey(FishingSession, on_delete=models.CASCADE)
    is_draft = models.BooleanField(default=False)
    species = models.CharField(max_length=80, null=True, blank=True)  # noqa: DJ001
    confidence = models.FloatField(null=True, blank=True)
    quantity = models.PositiveSmallIntegerField(default=1)
    length_cm = models.FloatField(null=True, blank=True)
    weight_kg = models.FloatField(null=True, blank=True)
    # The API tells "not recorded" from text with null, as for `species`.
    bait = models.CharField(max_length=80, null=True, blank=True)  # noqa: DJ001
    technique = models.CharField(max_length=80, null=True, blank=True)  # noqa: DJ001
    released = models.BooleanField(default=False)
    time = models.DateTimeField()
    utc_offset_minutes = models.SmallIntegerField()
    lat = models.FloatField(null=True, blank=True)
    lon = models.FloatField(null=True, blank=True)
    area = models.ForeignKey(Area, on_delete=models.SET_NULL, null=True, blank=True)
    # Null while the conditions are pending.
    conditions = models.JSONField(null=True, blank=True)
    notes = models.TextField(blank=True)
    # The phone sets `photo_id`. `photo` is empty until the file with that id is uploaded.
    photo_id = models.UUIDField(null=True, blank=True)
    photo = models.FileField(upload_to="catch_photos/%Y/%m", blank=True)

    class Meta:
        default_related_name = "catches"
        verbose_name_plural = "catches"

    def __str__(self) -> str:
        return f"Catch {self.id}"

    @property
    def is_photo_uploaded(self) -> bool:
        return bool(self.photo)


class HeightMarker(LogbookRecord):
    """A named tide height. It is valid only on the curve of `station_id`, above `datum`."""

    name = models.CharField(max_length=60)
    height_m = models.FloatField()
    area = models.ForeignKey(Area, on_delete=models.SET_NULL, null=True, blank=True)
    spot = models.ForeignKey(Spot, on_delete=models.SET_NULL, null=True, blank=True)
    station_id = models.CharField(max_length=100)
    datum = models.CharField(max_length=8, choices=TideDatum)
    margin_minutes = models.PositiveSmallIntegerField(default=30)
    is_alarm_on = models.BooleanField(default=False)

    class Meta:
        default_related_name = "height_markers"

    def __str__(self) -> str:
        return self.name
