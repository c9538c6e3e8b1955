import uuid

from django.db import models


class Area(models.Model):
    """A coastal settlement, shared by all users. Its id derives from its GeoNames id."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=200)
    # The spellings of the name, from `build_search_text`.
    search_text = models.TextField()
    # The state, province or county. With `country_code` it disambiguates equal names.
    subdivision = models.CharField(max_length=200, blank=True)
    country_code = models.CharField(max_length=2)
    population = models.PositiveIntegerField()
    lat = models.FloatField()
    lon = models.FloatField()
    time_zone = models.CharField(max_length=40)
    region_code = models.CharField(max_length=24)
    # The nearest open shore, which the bearing, the arc and the station distances describe.
    shore_lat = models.FloatField()
    shore_lon = models.FloatField()
    seaward_bearing_deg = models.PositiveSmallIntegerField()
    exposure_arc_deg = models.PositiveSmallIntegerField()
    # Empty, with a null distance, where no station is on the same body of water.
    tide_station_id = models.CharField(max_length=120, blank=True)
    tide_station_distance_km = models.FloatField(null=True, blank=True)
    # `{"id": ..., "distance_km": ...}` for the next nearest stations by water.
    alternative_tide_stations = models.JSONField(default=list, blank=True)

    def __str__(self) -> str:
        return f"{self.name} ({self.region_code})"


class LoadedBundle(models.Model):
    """The version of a bundled file that is in the database."""

    file_name = models.CharField(max_length=60, primary_key=True)
    sha256 = models.CharField(max_length=64)

    def __str__(self) -> str:
        return self.file_name
