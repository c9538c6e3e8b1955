from leemark.core.serializers import Fields
from leemark.forecasts.serializers import ConditionHourSerializer

RECORDED_CONDITION_FIELDS = [
    *("time", "tideHeightM", "tideStage", "coefficient", "currentKn", "solunar", "light"),
    *("windKn", "gustKn", "windDirDeg", "swellM", "swellPeriodS", "swellDirDeg"),
    *("waterTempC", "pressureHpa", "cloudPct", "precipMm", "score", "isSample"),
]


class RecordedConditionsSerializer(ConditionHourSerializer):
    """The part of a forecast hour that the logbook keeps."""

    def get_fields(self) -> Fields:
        fields = super().get_fields()
        return {name: fields[name] for name in RECORDED_CONDITION_FIELDS}
