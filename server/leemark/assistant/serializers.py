from typing import Any

from rest_framework import serializers

from leemark.assistant.intent import BaitKind, Intent, Place, RefusalCode, TimeOfDay
from leemark.assistant.parsing.slots import MAX_DISTANCE_KM
from leemark.assistant.ranking.habitat import Factor
from leemark.core.serializers import ApiSerializer, FiniteFloatField
from leemark.forecasts.choices import FORECAST_STYLES
from leemark.forecasts.serializers import FishingWindowSerializer, ReasonSerializer
from leemark.species.catalogue import get_species_catalogue
from leemark.spots.choices import ShelterColor
from leemark.spots.serializers import SpotSerializer
from leemark.tides.choices import TideStage

MAX_QUESTION_LENGTH = 300
MAX_LIST_LENGTH = 400
FACTORS = [factor.value for factor in Factor]
REFUSAL_CODES = [code.value for code in RefusalCode]


def validate_species_id(species_id: str) -> None:
    if species_id not in get_species_catalogue():
        raise serializers.ValidationError(f"{species_id!r} is not a species id.")


def create_species_list_field(**kwargs: Any) -> serializers.ListField:
    child = serializers.CharField(max_length=80, validators=[validate_species_id])
    return serializers.ListField(child=child, max_length=MAX_LIST_LENGTH, **kwargs)


class QuestionPlaceSerializer(ApiSerializer):
    id = serializers.UUIDField(help_text="The id of an area, or of a mark.")
    name = serializers.CharField(max_length=200)
    is_mark = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> Place:
        return Place(**attrs)


class IntentSerializer(ApiSerializer):
    species = create_species_list_field()
    excluded_species = create_species_list_field()
    dates = serializers.ListField(child=serializers.DateField(), max_length=MAX_LIST_LENGTH)
    time_of_day = serializers.ChoiceField([name.value for name in TimeOfDay], allow_null=True)
    tide_stage = serializers.ChoiceField(TideStage.choices, allow_null=True)
    style = serializers.ChoiceField(FORECAST_STYLES, allow_null=True)  # type: ignore[assignment]  # Field.style is a rendering option that this API does not use.
    bait_kind = serializers.ChoiceField([kind.value for kind in BaitKind], allow_null=True)
    bait = serializers.CharField(max_length=80, allow_null=True)
    technique = serializers.CharField(max_length=80, allow_null=True)
    place = QuestionPlaceSerializer(allow_null=True)
    max_distance_km = FiniteFloatField(min_value=0, max_value=MAX_DISTANCE_KM, allow_null=True)
    is_sheltered = serializers.BooleanField()
    is_wreck = serializers.BooleanField()
    # An intent that an earlier release stored on the phone lacks it.
    is_reef = serializers.BooleanField(required=False)
    is_own_spot = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> Intent:
        tuples = {name: tuple(value) for name, value in attrs.items() if isinstance(value, list)}
        return Intent(**attrs | tuples)


class QuestionSerializer(ApiSerializer):
    question = serializers.CharField(max_length=MAX_QUESTION_LENGTH)
    area_id = serializers.UUIDField()
    previous_intent = IntentSerializer(
        required=False, help_text="`understood` of the previous answer, for a follow-up."
    )
    previous_distance_km = FiniteFloatField(
        required=False, min_value=0, max_value=MAX_DISTANCE_KM, help_text="Of the previous card."
    )


class AnglingMethodSerializer(ApiSerializer):
    """Ids in data/angling_tackle.json."""

    technique = serializers.CharField()
    rig = serializers.CharField()
    hook = serializers.CharField()
    hook_size = serializers.CharField(allow_null=True)
    bait = serializers.CharField()
    retrieve = serializers.CharField()


class SpeciesLimitsSerializer(ApiSerializer):
    min_size_cm = serializers.FloatField(allow_null=True)
    is_closed_season = serializers.BooleanField()
    is_retention_prohibited = serializers.BooleanField()


class TripTideCurveSerializer(ApiSerializer):
    start = serializers.DateTimeField()
    hourly_heights_m = serializers.ListField(child=serializers.FloatField())


class TripCardSerializer(ApiSerializer):
    date = serializers.DateField()
    window = FishingWindowSerializer(help_text="With result=no it is only the least bad window.")
    reason = ReasonSerializer()
    has_dangerous_hours = serializers.BooleanField()
    tide_curve = TripTideCurveSerializer(allow_null=True)
    spot = SpotSerializer()
    distance_km = serializers.FloatField(help_text="From the centre of the searched area.")
    shelter = serializers.ChoiceField(ShelterColor.choices, allow_null=True)
    species = serializers.CharField()
    is_in_season = serializers.BooleanField()
    limits = SpeciesLimitsSerializer()
    own_catch_count = serializers.IntegerField()
    technique = AnglingMethodSerializer()
    favourable_factors = serializers.ListField(child=serializers.ChoiceField(FACTORS))
    unfavourable_factors = serializers.ListField(child=serializers.ChoiceField(FACTORS))


class AssistantUsageSerializer(ApiSerializer):
    count = serializers.IntegerField()
    limit = serializers.IntegerField(allow_null=True, help_text="Null on the Pro tier.")
    resets_at = serializers.DateTimeField()


class AnswerSerializer(ApiSerializer):
    card = TripCardSerializer(allow_null=True)
    refusal = serializers.ChoiceField(REFUSAL_CODES, allow_null=True)
    understood = IntentSerializer()
    unknown_words = serializers.ListField(child=serializers.CharField())
    last_date = serializers.DateField(allow_null=True, help_text="The last day searched.")
    usage = AssistantUsageSerializer()


class CoachQuerySerializer(ApiSerializer):
    area_id = serializers.UUIDField()
    species = create_species_list_field(required=False, help_text="The preferred species.")


class CoachSuggestionsSerializer(ApiSerializer):
    cards = TripCardSerializer(many=True, help_text="Go and Marginal days, in date order.")
    refusal = serializers.ChoiceField(REFUSAL_CODES, allow_null=True)
