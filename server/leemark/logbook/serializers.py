from typing import Any

from rest_framework import serializers

from leemark.core.serializers import Fields, FiniteFloatField
from leemark.forecasts.serializers import ConditionHourSerializer

RECORDED_CONDITION_FIELDS = [
    *("time", "tideHeightM", "tideStage", "coefficient", "currentKn", "solunar", "light"),
    *("windKn", "gustKn", "windDirDeg", "swellM", "swellPeriodS", "swellDirDeg"),
    *("waterTempC", "pressureHpa", "cloudPct", "precipMm", "score", "isSample"),
]
NUMBER_LIMITS: dict[str, Any] = {"min_value": -10_000, "max_value": 10_000}


def limit_number_field(
    field: serializers.Field[Any, Any, Any, Any],
) -> serializers.Field[Any, Any, Any, Any]:
    """The forecast's fields only describe output, so they accept NaN and integers of any size."""
    if isinstance(field, serializers.FloatField):
        return FiniteFloatField(source=field.source, allow_null=field.allow_null, **NUMBER_LIMITS)
    if isinstance(field, serializers.IntegerField):
        return serializers.IntegerField(
            source=field.source, allow_null=field.allow_null, **NUMBER_LIMITS
        )
    return field


class RecordedConditionsSerializer(ConditionHourSerializer):
    """The part of a forecast hour that the logbook keeps."""

    def get_fields(self) -> Fields:
        fields = super().get_fields()
        return {name: limit_number_field(fields[name]) for name in RECORDED_CONDITION_FIELDS}
