from rest_framework import serializers

from leemark.alerts.models import PushPlatform
from leemark.core.serializers import ApiSerializer


class PushTokenSerializer(ApiSerializer):
    platform = serializers.ChoiceField(PushPlatform.choices)
    # An APNs token becomes a segment of a URL path.
    token = serializers.RegexField(r"^[A-Za-z0-9:_-]+$", max_length=1024)


class AlertMessageSerializer(ApiSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    path = serializers.CharField()


class AlertListSerializer(ApiSerializer):
    alerts = AlertMessageSerializer(many=True)
