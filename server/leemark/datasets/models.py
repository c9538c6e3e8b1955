from django.db import models

from leemark.maps.models import ChartSource


class ImportedFile(models.Model):
    """The accepted records of one file. The catalogue is rebuilt from those of all files."""

    path = models.TextField(unique=True)
    checksum = models.CharField(max_length=64, unique=True)
    chart_source = models.OneToOneField(ChartSource, models.CASCADE, null=True)
    # The denominator of the map scale, where the file states one.
    scale = models.PositiveIntegerField(null=True)
    # Lists of the tuples in `leemark.datasets.records`.
    sites = models.JSONField()
    dead_sites = models.JSONField()
    place_names = models.JSONField()
    # Hexadecimal WKB, in degrees.
    protected_areas = models.JSONField()

    def __str__(self) -> str:
        return self.path


class CatalogueBuild(models.Model):
    """One row, with the checksum of the files and bundles that the catalogue was built from."""

    checksum = models.CharField(max_length=64)

    def __str__(self) -> str:
        return self.checksum
