from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

import numpy as np
from django.db.models import Q, QuerySet

from leemark.accounts.access import require_pro
from leemark.accounts.models import User
from leemark.core.geometry import compute_distance_km
from leemark.spots.bounding_box import BoundingBox
from leemark.spots.errors import SpotNotFoundError
from leemark.spots.models import Spot, SpotType


class NearbySpot(NamedTuple):
    spot: Spot
    distance_km: float


def build_catalogue_filter(*, is_pro: bool) -> Q:
    return Q(owner=None) if is_pro else Q(owner=None, free_tier=True)


def list_visible_spots(user: User) -> QuerySet[Spot]:
    """Return the user's marks, and the catalogue spots that the user's tier includes."""
    return Spot.objects.filter(build_catalogue_filter(is_pro=user.is_pro) | Q(owner=user))


def get_visible_spot(user: User, spot_id: UUID | str) -> Spot:
    """Another user's mark gives the same error as a spot that does not exist."""
    spots = Spot.objects.filter(Q(owner=None) | Q(owner=user)).select_related("area")
    try:
        spot = spots.get(id=spot_id)
    except Spot.DoesNotExist:
        raise SpotNotFoundError(f"No spot has id={spot_id}.") from None
    if spot.owner_id is None and not spot.free_tier:
        require_pro(user)
    return spot


def list_nearby_spots(
    user: User,
    lat: float,
    lon: float,
    *,
    radius_km: float,
    limit: int,
    spot_types: Iterable[str] = tuple(SpotType),
) -> list[NearbySpot]:
    """Return the visible spots within `radius_km`, nearest first, each with its area."""
    box = BoundingBox.from_circle(lat, lon, radius_km)
    candidates = list_visible_spots(user).filter(box.build_filter(), type__in=spot_types)
    rows = list(candidates.values_list("id", "lat", "lon"))
    if not rows:
        return []
    ids, lats, lons = zip(*rows, strict=True)
    distances_km = compute_distance_km(lat, lon, lats, lons)
    indices = [i for i in np.argsort(distances_km)[:limit] if distances_km[i] <= radius_km]
    spots = Spot.objects.prefetch_related("area").in_bulk([ids[index] for index in indices])
    return [NearbySpot(spots[ids[index]], float(distances_km[index])) for index in indices]
