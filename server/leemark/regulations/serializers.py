from typing import Any

from rest_framework import serializers

from leemark.core.serializers import ApiSerializer
from leemark.regulations.models import Regulation, RegulationScope, SourceType


class RegulationQuerySerializer(ApiSerializer):
    region_code = serializers.RegexField(r"^[A-Za-z0-9-]+$", max_length=32)


class ClosedPeriodSerializer(ApiSerializer):
    start = serializers.CharField(help_text="MM-DD, inclusive.")
    end = serializers.CharField(help_text="MM-DD, inclusive. Before `start` across New Year.")


class RegulationSerializer(ApiSerializer):
    """Documents the result of `serialize_regulation`."""

    id = serializers.IntegerField()
    region_code = serializers.CharField()
    species = serializers.CharField()
    scope = serializers.ChoiceField(RegulationScope.choices)
    min_size_cm = serializers.FloatField(allow_null=True)
    max_size_cm = serializers.FloatField(allow_null=True)
    is_reference_size = serializers.BooleanField()
    bag_limit = serializers.IntegerField(allow_null=True)
    shared_bag_species = serializers.ListField(child=serializers.CharField())
    is_retention_prohibited = serializers.BooleanField()
    closed_periods = ClosedPeriodSerializer(many=True)
    closed_from = serializers.CharField(allow_null=True, help_text="Of the first closed period.")
    closed_to = serializers.CharField(allow_null=True, help_text="Of the first closed period.")
    valid_from = serializers.DateField(allow_null=True)
    valid_until = serializers.DateField(allow_null=True)
    source = serializers.CharField()  # type: ignore[assignment]  # Declared fields leave the class.
    source_url = serializers.CharField(allow_null=True)
    source_date = serializers.CharField(allow_null=True, help_text="YYYY, YYYY-MM or YYYY-MM-DD.")
    source_type = serializers.ChoiceField(SourceType.choices)
    notes = serializers.CharField(allow_blank=True, help_text="In English.")
    note_translations = serializers.DictField(child=serializers.CharField())
    updated_at = serializers.DateTimeField()


class RegulationListSerializer(ApiSerializer):
    regulations = RegulationSerializer(many=True)


def serialize_regulation(rule: Regulation) -> dict[str, Any]:
    first_period = rule.closed_periods[0] if rule.closed_periods else {}
    notes = {"fr": rule.notes_fr, "es": rule.notes_es, "it": rule.notes_it, "pt": rule.notes_pt}
    return {
        "id": rule.pk,
        "regionCode": rule.region_code,
        "species": rule.species,
        "scope": rule.scope,
        "minSizeCm": rule.min_size_cm,
        "maxSizeCm": rule.max_size_cm,
        "isReferenceSize": rule.is_reference_size,
        "bagLimit": rule.bag_limit,
        "sharedBagSpecies": rule.shared_bag_species,
        "isRetentionProhibited": rule.is_retention_prohibited,
        "closedPeriods": rule.closed_periods,
        "closedFrom": first_period.get("start"),
        "closedTo": first_period.get("end"),
        "validFrom": rule.valid_from,
        "validUntil": rule.valid_until,
        "source": rule.source,
        "sourceUrl": rule.source_url or None,
        "sourceDate": rule.source_date or None,
        "sourceType": rule.source_type,
        "notes": rule.notes,
        "noteTranslations": {language: text for language, text in notes.items() if text},
        "updatedAt": rule.updated_at,
    }
