from django.core.exceptions import ValidationError
from django.db import models

# The fields that identify a rule in an imported file and in the bundled file.
KEY_FIELDS = ("region_code", "species", "scope", "source")


class RegulationScope(models.TextChoices):
    ALL = "all"
    SHORE = "shore"
    BOAT = "boat"


class SourceType(models.TextChoices):
    LEGAL_TEXT = "legal_text"
    AGENCY = "agency"
    SECONDARY = "secondary"


class Regulation(models.Model):
    region_code = models.CharField(max_length=32)
    species = models.CharField(max_length=64)
    scope = models.CharField(max_length=8, choices=RegulationScope, default=RegulationScope.ALL)
    min_size_cm = models.FloatField(null=True, blank=True)
    max_size_cm = models.FloatField(null=True, blank=True)
    is_reference_size = models.BooleanField(
        default=False, help_text="The size is set for commercial fishing and may not bind anglers."
    )
    bag_limit = models.PositiveSmallIntegerField(null=True, blank=True)
    shared_bag_species = models.JSONField(default=list, blank=True)
    is_retention_prohibited = models.BooleanField(default=False)
    closed_periods = models.JSONField(default=list, blank=True)
    valid_from = models.DateField(null=True, blank=True)
    valid_until = models.DateField(null=True, blank=True)
    source = models.CharField(max_length=200)
    source_url = models.URLField(max_length=500, blank=True)
    source_date = models.CharField(max_length=10, blank=True)
    source_type = models.CharField(max_length=16, choices=SourceType, default=SourceType.SECONDARY)
    notes = models.TextField(max_length=1000, blank=True)
    notes_fr = models.TextField(max_length=1000, blank=True)
    notes_es = models.TextField(max_length=1000, blank=True)
    notes_it = models.TextField(max_length=1000, blank=True)
    notes_pt = models.TextField(max_length=1000, blank=True)
    is_active = models.BooleanField(default=True, help_text="Clear this to withdraw the rule.")
    is_edited = models.BooleanField(default=True, editable=False)
    # The key that the rule had in the bundled file. It is kept when an operator edits the rule.
    bundled_key = models.TextField(blank=True, editable=False)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        ordering = KEY_FIELDS
        unique_together = [KEY_FIELDS]

    def __str__(self) -> str:
        return f"{self.region_code} {self.species} ({self.scope})"

    def clean(self) -> None:
        if self.min_size_cm and self.max_size_cm and self.min_size_cm > self.max_size_cm:
            raise ValidationError({"max_size_cm": "Must not be less than min_size_cm."})
        if self.valid_from and self.valid_until and self.valid_from > self.valid_until:
            raise ValidationError({"valid_until": "Must not be before valid_from."})

    @property
    def key(self) -> str:
        return "|".join(getattr(self, name) for name in KEY_FIELDS)
