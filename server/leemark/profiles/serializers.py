from typing import Any

from rest_framework import serializers

from leemark.accounts.serializers import CodeVerificationSerializer, PreferencesSerializer
from leemark.core.serializers import LatitudeField, LongitudeField


class ProfileSerializer(PreferencesSerializer):
    home_lat = LatitudeField()
    home_lon = LongitudeField()
    home_area_id = serializers.UUIDField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("home_lat" in attrs) != ("home_lon" in attrs):
            raise serializers.ValidationError("homeLat and homeLon must be sent together.")
        return attrs


class EmailAdditionSerializer(CodeVerificationSerializer):
    confirm_merge = serializers.BooleanField(default=False)
