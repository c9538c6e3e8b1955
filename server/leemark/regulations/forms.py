from django import forms

from leemark.regulations import form_fields
from leemark.regulations.models import Regulation

COLUMN_NAMES = [
    "region_code",
    "species",
    "scope",
    "min_size_cm",
    "max_size_cm",
    "is_reference_size",
    "bag_limit",
    "shared_bag_species",
    "is_retention_prohibited",
    "closed_periods",
    "valid_from",
    "valid_until",
    "source",
    "source_url",
    "source_date",
    "source_type",
    "notes",
    "notes_fr",
    "notes_es",
    "notes_it",
    "notes_pt",
]
LIMIT_FIELDS = ("min_size_cm", "max_size_cm", "is_retention_prohibited", "closed_periods", "notes")


class RegulationForm(forms.ModelForm[Regulation]):
    region_code = form_fields.RegionCodeField()
    species = form_fields.SpeciesField(help_text="A scientific name or an id.")
    min_size_cm = form_fields.SizeField()
    max_size_cm = form_fields.SizeField()
    shared_bag_species = form_fields.SpeciesListField(
        required=False, help_text="Other species that count towards bag_limit, comma-separated."
    )
    closed_periods = form_fields.ClosedPeriodsField(
        required=False, help_text="Inclusive, for example: 12-01..02-29, 05-01..08-31"
    )
    valid_from = form_fields.UnambiguousDateField()
    valid_until = form_fields.UnambiguousDateField()
    source_url = forms.URLField(required=False, max_length=500, assume_scheme="https")
    source_date = form_fields.PartialDateField(
        required=False, help_text="YYYY, YYYY-MM or YYYY-MM-DD"
    )

    class Meta:
        model = Regulation
        fields = COLUMN_NAMES

    def clean(self) -> None:
        super().clean()
        has_limit = any(self.cleaned_data.get(name) for name in LIMIT_FIELDS)
        if not (self.errors or has_limit) and self.cleaned_data["bag_limit"] is None:
            raise forms.ValidationError(f"Set bag_limit or one of {', '.join(LIMIT_FIELDS)}.")


class RegulationRowForm(RegulationForm):
    """Validates one row of a CSV file, where a flag is text and not a checkbox."""

    is_reference_size = form_fields.YesNoField(required=False)
    is_retention_prohibited = form_fields.YesNoField(required=False)

    def validate_unique(self) -> None:
        """Accept the key of a stored rule, since the row then replaces that rule."""
