"""A k-d tree of the areas' positions, built once per process."""

from functools import cache
from typing import Any
from uuid import UUID

from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver
from scipy.spatial import KDTree

from leemark.areas.models import Area
from leemark.core.geometry import convert_to_unit_vectors


@cache
def build_spatial_index() -> tuple[tuple[UUID, ...], KDTree]:
    ids, lats, lons = zip(*Area.objects.values_list("id", "lat", "lon"), strict=True)
    return ids, KDTree(convert_to_unit_vectors(lats, lons))


@receiver([post_save, post_delete], sender=Area)
def clear_spatial_index(**kwargs: Any) -> None:
    build_spatial_index.cache_clear()


def query_spatial_index(lat: float, lon: float, count: int) -> list[Area]:
    ids, tree = build_spatial_index()
    ranks = range(1, min(count, len(ids)) + 1)
    _, indices = tree.query(convert_to_unit_vectors(lat, lon), k=ranks)
    return list(Area.objects.filter(id__in=[ids[index] for index in indices]))


def find_areas_near(lat: float, lon: float, count: int) -> list[Area]:
    """Return the `count` nearest areas, in no order."""
    is_built = build_spatial_index.cache_info().currsize > 0
    if is_built and (areas := query_spatial_index(lat, lon, count)):
        return areas
    # The index is missing, or its rows are gone from the database.
    clear_spatial_index()
    return query_spatial_index(lat, lon, count) if Area.objects.exists() else []
