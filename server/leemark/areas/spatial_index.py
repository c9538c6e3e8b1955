"""A k-d tree of the areas' positions, built once per process."""

import threading
from typing import Any, NamedTuple
from uuid import UUID

from cachetools import LRUCache, cached
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver
from scipy.spatial import KDTree

from leemark.areas.models import Area
from leemark.core.geometry import convert_to_unit_vectors


class IndexedArea(NamedTuple):
    id: UUID
    time_zone: str


@cached(LRUCache(maxsize=1), condition=threading.Condition())
def build_spatial_index() -> tuple[list[IndexedArea], KDTree]:
    """Raise `Area.DoesNotExist` for an empty table, so that an empty index is never cached."""
    rows = list(Area.objects.values_list("id", "time_zone", "lat", "lon"))
    if not rows:
        raise Area.DoesNotExist
    ids, time_zones, lats, lons = zip(*rows, strict=True)
    return list(map(IndexedArea, ids, time_zones)), KDTree(convert_to_unit_vectors(lats, lons))


@receiver([post_save, post_delete], sender=Area)
def clear_spatial_index(**kwargs: Any) -> None:
    build_spatial_index.cache_clear()


def query_spatial_index(lat: float, lon: float, count: int) -> list[IndexedArea]:
    """Return up to `count` areas, nearest first."""
    try:
        areas, tree = build_spatial_index()
    except Area.DoesNotExist:
        return []
    ranks = range(1, min(count, len(areas)) + 1)
    _, indices = tree.query(convert_to_unit_vectors(lat, lon), k=ranks)
    return [areas[index] for index in indices]
