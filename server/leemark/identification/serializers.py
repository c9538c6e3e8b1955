from typing import Any

from rest_framework import serializers

from leemark.core.serializers import ApiSerializer, FiniteFloatField
from leemark.identification.suggestions import IdentificationBasis, Weights
from leemark.species.catalogue import get_species_catalogue

MAX_PRIOR_LENGTH = 4000
WEIGHT_FIELD = FiniteFloatField(min_value=0.001, max_value=1000)


class IdentifyQuerySerializer(ApiSerializer):
    prior = serializers.CharField(
        default="",
        allow_blank=True,
        max_length=MAX_PRIOR_LENGTH,
        help_text="Comma-separated `speciesId:weight` pairs, from region, month and history.",
    )

    def validate_prior(self, text: str) -> Weights:
        """An unknown species is ignored, because the app's catalogue can be newer."""
        pairs = (entry.partition(":") for entry in text.split(",") if entry)
        weights: dict[str, Any] = {
            species: WEIGHT_FIELD.run_validation(weight) for species, _, weight in pairs
        }
        catalogue = get_species_catalogue()
        return {species: weight for species, weight in weights.items() if species in catalogue}


class SpeciesSuggestionSerializer(ApiSerializer):
    species = serializers.CharField()
    confidence = serializers.FloatField()


class IdentificationSerializer(ApiSerializer):
    basis = serializers.ChoiceField(IdentificationBasis.choices)
    suggestions = SpeciesSuggestionSerializer(many=True)


class TrainingConsentSerializer(ApiSerializer):
    is_granted = serializers.BooleanField()
