from django.conf import settings
from rest_framework import serializers

from leemark.accounts import units
from leemark.accounts.models import FishingStyle, Level, Tier
from leemark.core.serializers import ApiSerializer


class LowercaseEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class UnitsSerializer(ApiSerializer):
    height = serializers.ChoiceField(units.HeightUnit.choices)
    distance = serializers.ChoiceField(units.DistanceUnit.choices)
    speed = serializers.ChoiceField(units.SpeedUnit.choices)
    temperature = serializers.ChoiceField(units.TemperatureUnit.choices)
    pressure = serializers.ChoiceField(units.PressureUnit.choices)
    length = serializers.ChoiceField(units.LengthUnit.choices)
    weight = serializers.ChoiceField(units.WeightUnit.choices)


class PreferencesSerializer(ApiSerializer):
    """The fields of a user that the user can edit freely."""

    display_name = serializers.CharField(max_length=40, allow_blank=True)
    level = serializers.ChoiceField(Level.choices)
    # `Field.style` is the name of an unrelated rendering option.
    style = serializers.ChoiceField(FishingStyle.choices)  # type: ignore[assignment]
    fishes_at_night = serializers.BooleanField()
    language = serializers.ChoiceField(settings.LANGUAGES)
    units = UnitsSerializer()
    alerts_on = serializers.BooleanField()


class UserSerializer(PreferencesSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField(allow_null=True)
    home_lat = serializers.FloatField(allow_null=True)
    home_lon = serializers.FloatField(allow_null=True)
    home_area_id = serializers.UUIDField(allow_null=True)
    tier = serializers.ChoiceField(Tier.choices)
    pro_until = serializers.DateTimeField(allow_null=True)
    trial_used = serializers.BooleanField()
    trial_ends_at = serializers.DateTimeField(allow_null=True)


class CredentialsSerializer(ApiSerializer):
    access = serializers.CharField()
    refresh = serializers.CharField()
    user = UserSerializer()


class SignInCodeSerializer(ApiSerializer):
    email = LowercaseEmailField()
    language = serializers.ChoiceField(settings.LANGUAGES, default=settings.LANGUAGE_CODE)


class CodeVerificationSerializer(ApiSerializer):
    email = LowercaseEmailField()
    code = serializers.RegexField(r"^[0-9]{6}$")


class RefreshTokenSerializer(ApiSerializer):
    refresh = serializers.CharField(max_length=200)


class AccessTokenSerializer(ApiSerializer):
    access = serializers.CharField()
