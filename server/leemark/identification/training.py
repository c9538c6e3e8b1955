"""Chooses the samples of the active classifier."""

from dataclasses import dataclass
from uuid import UUID

import numpy as np
from django.db import connection, transaction

from leemark.identification.classifier import Classifier, Vectors, fit_classifier
from leemark.identification.evaluation import Evaluation, evaluate_classifier, is_held_out
from leemark.identification.models import ActiveClassifier, CatchSample, ReferencePhoto

MIN_HELD_OUT_ANGLERS = 5
MIN_HELD_OUT_PHOTOS = 30
TRAINING_LOCK_ID = 0x1DE7


@dataclass(frozen=True)
class LabelledSample:
    id: int
    embedding: bytes
    is_active: bool
    species: str
    # None for a reference photo.
    angler_id: UUID | None = None


@dataclass(frozen=True)
class Candidate:
    samples: list[LabelledSample]
    classifier: Classifier | None
    evaluation: Evaluation | None

    @property
    def accuracy(self) -> float:
        return self.evaluation.accuracy if self.evaluation else 0


def load_samples() -> list[LabelledSample]:
    fields = ("id", "embedding", "is_active")
    references = ReferencePhoto.objects.values_list(*fields, "species")
    catches = CatchSample.objects.exclude(catch__species=None).values_list(
        *fields, "catch__species", "consent_id"
    )
    return [LabelledSample(*row) for row in [*references, *catches]]


def stack_embeddings(samples: list[LabelledSample]) -> Vectors:
    return np.array([np.frombuffer(sample.embedding, np.float32) for sample in samples])


def train_candidate(samples: list[LabelledSample], held_out: list[LabelledSample]) -> Candidate:
    classifier = fit_classifier(stack_embeddings(samples), [sample.species for sample in samples])
    if classifier is None or not held_out:
        return Candidate(samples, classifier, None)
    labels = [sample.species for sample in held_out]
    angler_ids = [sample.angler_id for sample in held_out if sample.angler_id]
    evaluation = evaluate_classifier(classifier, stack_embeddings(held_out), labels, angler_ids)
    return Candidate(samples, classifier, evaluation)


def choose_candidate(samples: list[LabelledSample]) -> Candidate:
    training: list[LabelledSample] = []
    held_out: list[LabelledSample] = []
    for sample in samples:
        is_test_sample = sample.angler_id is not None and is_held_out(sample.angler_id)
        (held_out if is_test_sample else training).append(sample)

    angler_count = len({sample.angler_id for sample in held_out})
    if len(held_out) < MIN_HELD_OUT_PHOTOS or angler_count < MIN_HELD_OUT_ANGLERS:
        # No comparison is possible, so only the operator's reference photos are added.
        trusted = [sample for sample in training if sample.is_active or sample.angler_id is None]
        return train_candidate(trusted, held_out=[])

    # The incumbent is fitted again, so that it keeps nothing of a deleted sample.
    incumbent = train_candidate([sample for sample in training if sample.is_active], held_out)
    challenger = train_candidate(training, held_out)
    return challenger if challenger.accuracy > incumbent.accuracy else incumbent


@transaction.atomic
def train_classifier() -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [TRAINING_LOCK_ID])
    candidate = choose_candidate(load_samples())
    classifier, evaluation = candidate.classifier, candidate.evaluation
    ActiveClassifier.objects.all().delete()
    if classifier is None:
        return
    ActiveClassifier.objects.create(
        species_ids=classifier.species_ids,
        mean_embedding=classifier.mean_embedding.tobytes(),
        centroids=classifier.centroids.tobytes(),
        held_out_accuracy=evaluation.accuracy if evaluation else None,
        min_reliable_probability=evaluation.min_reliable_probability if evaluation else None,
    )
    added = [sample for sample in candidate.samples if not sample.is_active]
    reference_ids = [sample.id for sample in added if sample.angler_id is None]
    catch_sample_ids = [sample.id for sample in added if sample.angler_id is not None]
    ReferencePhoto.objects.filter(id__in=reference_ids).update(is_active=True)
    CatchSample.objects.filter(id__in=catch_sample_ids).update(is_active=True)
