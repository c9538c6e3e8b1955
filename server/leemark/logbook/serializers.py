from rest_framework import serializers

from leemark.core.serializers import Fields
from leemark.forecasts.serializers import ConditionHourSerializer

RECORDED_CONDITION_FIELDS = [
    *("time", "tideHeightM", "tideStage", "coefficient", "currentKn", "solunar", "light"),
    *("windKn", "gustKn", "windDirDeg", "swellM", "swellPeriodS", "swellDirDeg"),
    *("waterTempC", "pressureHpa", "cloudPct", "precipMm", "score", "isSample"),
]
MAX_NUMBER = 10_000


def validate_magnitude(value: float) -> None:
    """The forecast's fields only describe output, so they accept NaN and integers of any size."""
    if not abs(value) <= MAX_NUMBER:
        raise serializers.ValidationError(f"The value must be within ±{MAX_NUMBER}.")


class RecordedConditionsSerializer(ConditionHourSerializer):
    """The part of a forecast hour that the logbook keeps."""

    def get_fields(self) -> Fields:
        all_fields = super().get_fields()
        fields = {name: all_fields[name] for name in RECORDED_CONDITION_FIELDS}
        for field in fields.values():
            if isinstance(field, serializers.FloatField | serializers.IntegerField):
                field.validators = [*field.validators, validate_magnitude]
        return fields
