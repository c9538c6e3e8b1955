"""A nearest-centroid classifier on embeddings."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Vectors = NDArray[np.float32]

# With one photo per species, a lower value made the result worse than the prior alone.
SOFTMAX_TEMPERATURE = 0.15
MIN_SPECIES_COUNT = 2


def normalize_vectors(vectors: Vectors) -> Vectors:
    norms = np.linalg.norm(vectors, axis=-1, keepdims=True)
    return np.asarray(vectors / np.maximum(norms, 1e-6), dtype=np.float32)


@dataclass(frozen=True)
class Classifier:
    species_ids: list[str]
    mean_embedding: Vectors
    centroids: Vectors

    def predict_probabilities(self, embeddings: Vectors) -> Vectors:
        """Return a probability per `species_ids` on the last axis, under a uniform prior."""
        centered = normalize_vectors(normalize_vectors(embeddings) - self.mean_embedding)
        weights = np.exp(centered @ self.centroids.T / SOFTMAX_TEMPERATURE)
        return np.asarray(weights / weights.sum(axis=-1, keepdims=True), dtype=np.float32)


def fit_classifier(embeddings: Vectors, labels: list[str]) -> Classifier | None:
    """Return None when `labels` has fewer than `MIN_SPECIES_COUNT` species."""
    species_ids = sorted(set(labels))
    if len(species_ids) < MIN_SPECIES_COUNT:
        return None
    unit_vectors, label_array = normalize_vectors(embeddings), np.array(labels)
    means = np.stack([unit_vectors[label_array == label].mean(axis=0) for label in species_ids])
    mean_embedding = means.mean(axis=0)
    return Classifier(species_ids, mean_embedding, normalize_vectors(means - mean_embedding))
