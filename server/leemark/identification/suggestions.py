"""Combines the classifier's output with the caller's prior."""

from dataclasses import dataclass
from functools import lru_cache

import numpy as np
from django.db import models

from leemark.identification.classifier import Classifier
from leemark.identification.embedding import decode_pixels, find_model_path, load_embedder
from leemark.identification.evaluation import MIN_PRECISION
from leemark.identification.models import ActiveClassifier
from leemark.species.catalogue import get_species_catalogue

SUGGESTION_COUNT = 3
MAX_UNVERIFIED_CONFIDENCE = 0.59
# The prior of a species that the request omits, as a fraction of the largest weight.
OMITTED_SPECIES_FRACTION = 0.001

Weights = dict[str, float]


class IdentificationBasis(models.TextChoices):
    PHOTO = "photo"
    PLACE_AND_SEASON = "place_and_season"


@dataclass(frozen=True)
class Suggestion:
    species: str
    confidence: float


@dataclass(frozen=True)
class Identification:
    basis: IdentificationBasis
    suggestions: list[Suggestion]


@lru_cache(maxsize=1)
def load_classifier(classifier_id: int) -> tuple[Classifier, float | None] | None:
    """Return the classifier and its `min_reliable_probability`, or None once it is replaced."""
    row = ActiveClassifier.objects.filter(id=classifier_id).first()
    if row is None:
        return None
    mean_embedding = np.frombuffer(row.mean_embedding, np.float32)
    centroids = np.frombuffer(row.centroids, np.float32).reshape(len(row.species_ids), -1)
    return Classifier(row.species_ids, mean_embedding, centroids), row.min_reliable_probability


def apply_prior(probabilities: Weights, prior: Weights) -> Weights:
    """A species that the classifier lacks has a likelihood ratio of 1, so it keeps its prior."""
    min_weight = OMITTED_SPECIES_FRACTION * max(prior.values(), default=1)
    class_count = len(probabilities)
    return {
        species: max(prior.get(species, 0), min_weight)
        * (probabilities[species] * class_count if species in probabilities else 1)
        for species in get_species_catalogue()
    }


def rank_suggestions(weights: Weights, reliable_species: str | None = None) -> list[Suggestion]:
    total = sum(weights.values())
    suggestions = []
    for species in sorted(weights, key=weights.__getitem__, reverse=True)[:SUGGESTION_COUNT]:
        limit = MIN_PRECISION if species == reliable_species else MAX_UNVERIFIED_CONFIDENCE
        suggestions.append(Suggestion(species, round(min(weights[species] / total, limit), 3)))
    return suggestions


def identify_species(*, content: bytes, prior: Weights) -> Identification:
    pixels = decode_pixels(content)
    model_path = find_model_path()
    classifier_id = ActiveClassifier.objects.values_list("id", flat=True).first()
    loaded = load_classifier(classifier_id) if classifier_id else None
    if model_path is None or loaded is None:
        return Identification(IdentificationBasis.PLACE_AND_SEASON, rank_suggestions(prior))

    classifier, min_probability = loaded
    output = classifier.predict_probabilities(load_embedder(model_path).embed_pixels(pixels))
    is_reliable = min_probability is not None and output.max() >= min_probability
    reliable_species = classifier.species_ids[output.argmax()] if is_reliable else None
    weights = apply_prior(dict(zip(classifier.species_ids, output.tolist(), strict=True)), prior)
    return Identification(IdentificationBasis.PHOTO, rank_suggestions(weights, reliable_species))
