from typing import NamedTuple
from uuid import UUID

from django.db.models import Case, When

from leemark.areas.coverage import is_covered
from leemark.areas.errors import AreaNotFoundError, NotCoveredError
from leemark.areas.models import Area
from leemark.areas.search_text import normalize_name
from leemark.areas.spatial_index import query_spatial_index
from leemark.core.geometry import compute_distance_km

SEARCH_RESULT_LIMIT = 20


class NearbyArea(NamedTuple):
    area: Area
    distance_km: float


def get_area(area_id: UUID | str) -> Area:
    try:
        return Area.objects.get(id=area_id)
    except Area.DoesNotExist:
        raise AreaNotFoundError(f"No area has id={area_id}.") from None


def measure_distance(area: Area, lat: float, lon: float) -> NearbyArea:
    return NearbyArea(area, round(float(compute_distance_km(lat, lon, area.lat, area.lon)), 1))


def list_nearest_areas(
    lat: float, lon: float, limit: int = SEARCH_RESULT_LIMIT
) -> list[NearbyArea]:
    areas = Area.objects.filter(id__in=[area.id for area in query_spatial_index(lat, lon, limit)])
    nearby_areas = [measure_distance(area, lat, lon) for area in areas]
    return sorted(nearby_areas, key=lambda nearby: (nearby.distance_km, nearby.area.name))


def find_nearest_area(lat: float, lon: float) -> NearbyArea | None:
    """Return None for a position outside Europe, the United States and Canada."""
    nearby_areas = list_nearest_areas(lat, lon, limit=1) if is_covered(lat, lon) else []
    return next(iter(nearby_areas), None)


def find_nearest_area_id(lat: float, lon: float) -> UUID | None:
    """Like `find_nearest_area`, without a query. Another process may have deleted the area."""
    areas = query_spatial_index(lat, lon, count=1) if is_covered(lat, lon) else []
    return next((area.id for area in areas), None)


def get_nearest_area(lat: float, lon: float) -> NearbyArea:
    nearby_area = find_nearest_area(lat, lon)
    if nearby_area is None:
        raise NotCoveredError(f"lat={lat}, lon={lon} is outside the covered regions.")
    return nearby_area


def find_time_zone(lat: float, lon: float) -> str:
    """Return the zone of the nearest area, without a query."""
    return next((area.time_zone for area in query_spatial_index(lat, lon, count=1)), "UTC")


def search_areas(query: str) -> list[Area]:
    """Match the start of any word of a name. Text after a comma narrows by subdivision.

    An exact name comes first, then its prefixes and exact other names, each by population.
    """
    name, _, subdivision = query.partition(",")
    text = normalize_name(name)
    if not text:
        return []
    rank = Case(
        When(search_text__startswith=f"| {text} |", then=0),
        When(search_text__startswith=f"| {text}", then=1),
        When(search_text__contains=f"| {text} |", then=1),
        default=2,
    )
    areas = Area.objects.filter(search_text__contains=f" {text}")
    ranked_areas = areas.order_by(rank, "-population", "id")
    if qualifier := normalize_name(subdivision):
        matches = [area for area in ranked_areas if is_qualified_by(area, qualifier)]
        if matches:
            return matches[:SEARCH_RESULT_LIMIT]
    return list(ranked_areas[:SEARCH_RESULT_LIMIT])


def is_qualified_by(area: Area, qualifier: str) -> bool:
    label = f"{area.subdivision} {area.country_code} {area.region_code}"
    return f" {qualifier}" in f" {normalize_name(label)}"
