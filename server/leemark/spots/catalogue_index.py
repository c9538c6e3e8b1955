"""The positions of all catalogue spots in memory, for counting and clustering any box."""

import threading
import uuid
from typing import Any, NamedTuple

import numpy as np
from cachetools import LRUCache, cached
from django.db.models.signals import post_save
from django.dispatch import receiver

from leemark.spots.clusters import Points, snap_to_locked_grid
from leemark.spots.models import CatalogueVersion, Spot


class CatalogueIndex(NamedTuple):
    all_spots: Points
    free_spots: Points
    # At the centres of their grid cells, so that no sequence of boxes reveals a position.
    locked_spots: Points


def invalidate_catalogue_index() -> None:
    """Make every process reload its index. Call it after a bulk write or a deletion."""
    CatalogueVersion.objects.update_or_create(pk=1, defaults={"token": uuid.uuid4()})


@receiver(post_save, sender=Spot)
def handle_spot_save(instance: Spot, **kwargs: Any) -> None:
    if instance.owner_id is None:
        invalidate_catalogue_index()


@cached(LRUCache(maxsize=1), condition=threading.Condition())
def load_catalogue_index(tokens: tuple[uuid.UUID, ...]) -> CatalogueIndex:
    """`tokens` is the cache key. Concurrent callers wait for one load, which takes 15 MB."""
    rows = Spot.objects.filter(owner=None).values_list("lat", "lon", "free_tier")
    values = np.fromiter(rows.iterator(chunk_size=10_000), dtype=(np.float64, 3))
    lats, lons, is_free = values[values[:, 0].argsort()].T.copy()
    return CatalogueIndex(
        all_spots=Points(lats, lons),
        free_spots=Points(lats[is_free == 1], lons[is_free == 1]),
        locked_spots=snap_to_locked_grid(Points(lats[is_free == 0], lons[is_free == 0])),
    )


def get_catalogue_version() -> tuple[uuid.UUID, ...]:
    return tuple(CatalogueVersion.objects.values_list("token", flat=True))
