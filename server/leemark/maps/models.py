from django.db import models

from leemark.maps.tile_geometry import Bounds


class ChartSource(models.Model):
    """One imported file. Importing it again replaces the row, which changes the tile revision."""

    name = models.TextField(unique=True)
    imported_at = models.DateTimeField(auto_now_add=True)
    # In square degrees, of a grid's cell or of all features. The smaller source wins an overlap.
    footprint = models.FloatField()

    def __str__(self) -> str:
        return self.name


class BoundedRecord(models.Model):
    source = models.ForeignKey(ChartSource, models.CASCADE)
    west = models.FloatField()
    south = models.FloatField()
    east = models.FloatField()
    north = models.FloatField()

    class Meta:
        abstract = True
        indexes = [
            models.Index(fields=["west", "east", "south", "north"], name="%(class)s_bounds"),
        ]

    @staticmethod
    def build_overlap_filter(bounds: Bounds) -> models.Q:
        west, south, east, north = bounds
        return models.Q(west__lte=east, east__gte=west, south__lte=north, north__gte=south)


class DepthGridChunk(BoundedRecord):
    """A rectangle of a depth grid, in the encoding of `leemark.maps.grid_chunks`."""

    row_count = models.PositiveSmallIntegerField()
    column_count = models.PositiveSmallIntegerField()
    data = models.BinaryField()

    def __str__(self) -> str:
        return f"Depth grid chunk at {self.north:.2f}, {self.west:.2f}"


class FeatureKind(models.TextChoices):
    CONTOUR = "contour"
    DEPTH_AREA = "depth_area"
    SEABED = "seabed"


class ChartFeature(BoundedRecord):
    kind = models.TextField(choices=FeatureKind)
    depth_m = models.FloatField(null=True)
    seabed = models.TextField(blank=True)
    world_wkb = models.BinaryField(help_text="The geometry in Web Mercator world coordinates.")

    def __str__(self) -> str:
        return f"{self.kind} at {self.north:.3f}, {self.west:.3f}"
