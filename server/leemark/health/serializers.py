from rest_framework import serializers

from leemark.core.serializers import ApiSerializer
from leemark.health.selectors import ServiceStatus


class HealthSerializer(ApiSerializer):
    database = serializers.ChoiceField(ServiceStatus.choices)
    redis = serializers.ChoiceField(ServiceStatus.choices)
    weather_run_time = serializers.DateTimeField(allow_null=True)
    weather_age_hours = serializers.FloatField(allow_null=True)
