"""Form fields that parse a rule's values as an operator types them, in admin or in a CSV file."""

import re
from datetime import date
from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from leemark.species.catalogue import get_species_catalogue
from leemark.species.regions import get_ranges_by_code

# 01/02/2026 is left out, since it can be either of two days.
DATE_FORMATS = [
    "%Y-%m-%d",
    "%Y-%m-%d %H:%M:%S",
    "%Y-%m-%dT%H:%M:%S",
    "%Y/%m/%d",
    "%d.%m.%Y",
    "%d %b %Y",
    "%d-%b-%Y",
    "%d %B %Y",
    "%b %d, %Y",
    "%B %d, %Y",
]
LEAP_YEAR = 2000
TRUE_VALUES = {"yes", "y", "true", "1", "x"}
FALSE_VALUES = {"no", "n", "false", "0", ""}


def split_list(text: str) -> list[str]:
    return [item.strip() for item in re.split(r"[,;]", text) if item.strip()]


def parse_species_id(text: str) -> str:
    species_id = "-".join(text.lower().split())
    if species_id not in get_species_catalogue():
        raise ValidationError("Expected an id or a scientific name from data/species.json.")
    return species_id


def parse_closed_period(text: str) -> dict[str, str]:
    match = re.fullmatch(r"(\d\d-\d\d) *\.\. *(\d\d-\d\d)", text)
    if match is None:
        raise ValidationError("Expected MM-DD..MM-DD, such as 12-01..02-29.")
    for month_day in match.groups():
        try:
            date.fromisoformat(f"{LEAP_YEAR}-{month_day}")
        except ValueError:
            raise ValidationError(f"{month_day} is not a valid MM-DD.") from None
    return {"start": match[1], "end": match[2]}


class RegionCodeField(forms.CharField):
    def clean(self, value: Any) -> str:
        region_code: str = super().clean(value).upper()
        if region_code not in get_ranges_by_code():
            raise ValidationError("Expected a code from data/regions.json.")
        return region_code


class SpeciesField(forms.CharField):
    def clean(self, value: Any) -> str:
        return parse_species_id(super().clean(value))


class SpeciesListField(forms.CharField):
    def clean(self, value: Any) -> list[str]:
        return [parse_species_id(item) for item in split_list(super().clean(value))]

    def prepare_value(self, value: Any) -> Any:
        return ", ".join(value) if isinstance(value, list) else value


class ClosedPeriodsField(forms.CharField):
    def clean(self, value: Any) -> list[dict[str, str]]:
        return [parse_closed_period(item) for item in split_list(super().clean(value))]

    def prepare_value(self, value: Any) -> Any:
        if isinstance(value, list):
            return ", ".join(f"{period['start']}..{period['end']}" for period in value)
        return value


class SizeField(forms.DecimalField):
    """Centimetres with a decimal point or comma. Three decimals could be a thousands group."""

    def __init__(self) -> None:
        super().__init__(required=False, min_value=1, max_value=300, decimal_places=2)

    def clean(self, value: Any) -> float | None:
        size = super().clean((value or "").lower().removesuffix("cm").strip().replace(",", "."))
        return None if size is None else float(size)


class UnambiguousDateField(forms.DateField):
    default_error_messages = {"invalid": "Expected a date as YYYY-MM-DD."}

    def __init__(self) -> None:
        super().__init__(required=False, input_formats=DATE_FORMATS)


class PartialDateField(forms.CharField):
    """A year, a month or a day, in ISO 8601."""

    def clean(self, value: Any) -> str:
        text: str = super().clean(value)
        if re.fullmatch(r"(\d{4}(-(0[1-9]|1[0-2]))?)?", text):
            return text
        return str(UnambiguousDateField().clean(text))


class YesNoField(forms.CharField):
    def clean(self, value: Any) -> bool:
        text = super().clean(value).lower()
        if text not in TRUE_VALUES | FALSE_VALUES:
            raise ValidationError("Expected yes or no.")
        return text in TRUE_VALUES
