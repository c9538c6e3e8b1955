import uuid
from functools import cached_property
from pathlib import Path

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models

from leemark.weather.grids import Grid
from leemark.weather.variables import Variable


class WeatherStore(models.Model):
    """A single row. Every transaction that changes the cubes also changes its `version`."""

    version = models.UUIDField(default=uuid.uuid4)

    def __str__(self) -> str:
        return str(self.version)


class StoredCube(models.Model):
    """The metadata of a cube. Its values are in the immutable file at `path`."""

    file_id = models.UUIDField(default=uuid.uuid4, unique=True)
    variable_name = models.CharField(max_length=32)
    run_time = models.DateTimeField()
    grid_fields = models.JSONField()
    step_hours = ArrayField(models.FloatField(), help_text="Ascending, since the Unix epoch.")
    imported_at = models.DateTimeField()
    retired_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"{self.variable_name} of run {self.run_time:%Y-%m-%dT%H:%MZ}"

    @cached_property
    def variable(self) -> Variable:
        return Variable[self.variable_name]

    @cached_property
    def grid(self) -> Grid:
        return Grid(**self.grid_fields)

    @cached_property
    def path(self) -> Path:
        return Path(settings.MEDIA_ROOT, "weather", f"{self.file_id}.cube")


class ProcessedFile(models.Model):
    """A file in `WEATHER_IMPORT_DIR` that was imported, or refused with `error`."""

    path = models.TextField(unique=True)
    signature = models.CharField(max_length=64, help_text="Size and modification time.")
    error = models.TextField(blank=True)

    def __str__(self) -> str:
        return self.path
