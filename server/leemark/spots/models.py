import uuid

from django.conf import settings
from django.db import models

from leemark.areas.models import Area
from leemark.spots.name_parts import NameParts, build_name_parts


class SpotType(models.TextChoices):
    SHORE = "shore"
    WRECK = "wreck"
    REEF = "reef"
    MARK = "mark"


class Seabed(models.TextChoices):
    SAND = "sand"
    ROCK = "rock"
    MUD = "mud"
    MIXED = "mixed"


# The `source` of the bundled shore spots.
COASTLINE_SOURCE = "osm"


class Spot(models.Model):
    """A catalogue spot, or a user's mark when it has an owner. Null means unknown."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=120)
    # Set while `name` is generated from the area's name and this offset from the area.
    name_distance_km = models.FloatField(null=True, blank=True)
    name_bearing_deg = models.PositiveSmallIntegerField(null=True, blank=True)
    lat = models.FloatField()
    lon = models.FloatField()
    type = models.CharField(max_length=5, choices=SpotType, default=SpotType.MARK)
    depth_m = models.FloatField(null=True, blank=True)
    seabed = models.CharField(max_length=5, choices=Seabed, null=True, blank=True)  # noqa: DJ001 (null is the API's value for unknown)
    seaward_bearing_deg = models.PositiveSmallIntegerField(null=True, blank=True)
    exposure_arc_deg = models.PositiveSmallIntegerField(null=True, blank=True)
    free_tier = models.BooleanField(default=False)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, null=True, blank=True, related_name="marks"
    )
    is_private = models.BooleanField(default=False)
    # Empty, with a null area, outside the covered regions.
    region_code = models.CharField(max_length=24, blank=True)
    area = models.ForeignKey(Area, models.SET_NULL, null=True, blank=True, related_name="spots")
    # The publisher of a catalogue spot. Empty for a mark.
    source = models.CharField(max_length=24, blank=True)
    # The source does not confirm that the wreck or reef still exists.
    is_unverified = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["lat", "lon"], name="spot_position")]

    def __str__(self) -> str:
        return self.name

    @property
    def name_parts(self) -> NameParts | None:
        return build_name_parts(self.name, self.name_distance_km, self.name_bearing_deg)


class CatalogueVersion(models.Model):
    """One row, whose token changes whenever catalogue spots are added, changed or deleted."""

    token = models.UUIDField()

    def __str__(self) -> str:
        return str(self.token)


class SavedSpot(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="saved_spots")
    spot = models.ForeignKey(Spot, models.CASCADE, related_name="saves")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "spot"], name="saved_spot_once")]

    def __str__(self) -> str:
        return f"Spot {self.spot_id} saved by {self.user_id}"
