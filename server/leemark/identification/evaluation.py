"""Measures a classifier on the photos of anglers that it was not trained on."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

from leemark.identification.classifier import Classifier, Vectors

HELD_OUT_MODULUS = 5
MIN_PRECISION = 0.8
PROBABILITY_THRESHOLDS = (0.1, 0.2, 0.3, 0.4, 0.5, 0.7, 0.9)
# One-sided 95%, with a Bonferroni correction for the seven thresholds.
Z_SCORE = 2.45


@dataclass(frozen=True)
class Evaluation:
    # The mean of the anglers' top-1 accuracies.
    accuracy: float
    # The lowest top-1 probability from which precision is at least `MIN_PRECISION`, if any.
    min_reliable_probability: float | None


def is_held_out(angler_id: UUID) -> bool:
    """The split depends only on `angler_id`, so it is the same at every training."""
    return int.from_bytes(hashlib.sha256(angler_id.bytes).digest()) % HELD_OUT_MODULUS == 0


def compute_angler_accuracies(is_correct: NDArray[np.bool_], angler_ids: np.ndarray) -> np.ndarray:
    _, indexes, photo_counts = np.unique(angler_ids, return_inverse=True, return_counts=True)
    return np.asarray(np.bincount(indexes, weights=is_correct) / photo_counts)


def compute_wilson_lower_bound(accuracies: np.ndarray) -> float:
    """Each angler is one trial, because one angler's photos are not independent."""
    count, mean, z_squared = len(accuracies), accuracies.mean(), Z_SCORE**2
    margin = Z_SCORE * np.sqrt(mean * (1 - mean) / count + z_squared / (4 * count**2))
    return float((mean + z_squared / (2 * count) - margin) / (1 + z_squared / count))


def evaluate_classifier(
    classifier: Classifier, embeddings: Vectors, labels: list[str], angler_ids: list[UUID]
) -> Evaluation:
    """A label that `classifier` does not know counts as an error."""
    probabilities = classifier.predict_probabilities(embeddings)
    is_correct = np.array(classifier.species_ids)[probabilities.argmax(axis=1)] == np.array(labels)
    anglers = np.array([angler_id.hex for angler_id in angler_ids])
    accuracy = float(compute_angler_accuracies(is_correct, anglers).mean())
    for threshold in PROBABILITY_THRESHOLDS:
        is_accepted = probabilities.max(axis=1) >= threshold
        if is_accepted.any():
            precisions = compute_angler_accuracies(is_correct[is_accepted], anglers[is_accepted])
            if compute_wilson_lower_bound(precisions) >= MIN_PRECISION:
                return Evaluation(accuracy, threshold)
    return Evaluation(accuracy, None)
