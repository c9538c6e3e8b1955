"""Builds the bodies of `/spots` as plain dicts, which is several times faster than serializers."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet

from leemark.accounts.models import User
from leemark.areas.selectors import find_time_zone
from leemark.spots.bounding_box import BoundingBox
from leemark.spots.catalogue_index import get_catalogue_index
from leemark.spots.clusters import build_clusters
from leemark.spots.models import Spot
from leemark.spots.name_parts import build_name_parts
from leemark.spots.selectors import get_visible_spot, list_visible_spots
from leemark.spots.shelter_days import Json, add_shelter, select_shelter_day

MAX_SPOT_COUNT = 600
MAX_ROW_COUNT = 1200
COLUMNS = [field.attname for field in Spot._meta.fields]


def describe_spot(spot: Any) -> Json:
    """Match `SpotSerializer`. `spot` is a `Spot`, or a named tuple of its `COLUMNS`."""
    return {
        "id": spot.id,
        "name": spot.name,
        "nameParts": build_name_parts(spot.name, spot.name_distance_km, spot.name_bearing_deg),
        "lat": spot.lat,
        "lon": spot.lon,
        "type": spot.type,
        "depthM": spot.depth_m,
        "seabed": spot.seabed,
        "seawardBearingDeg": spot.seaward_bearing_deg,
        "exposureArcDeg": spot.exposure_arc_deg,
        "freeTier": spot.free_tier,
        "ownerId": spot.owner_id,
        "isPrivate": spot.is_private,
        "regionCode": spot.region_code,
        "areaId": spot.area_id,
        "source": spot.source,
        "isUnverified": spot.is_unverified,
    }


def read_spots(spots: QuerySet[Spot], box: BoundingBox) -> list[Json]:
    """Catalogue spots sort first, so that the row limit only ever omits marks."""
    in_box = spots.filter(box.build_filter()).order_by(F("owner_id").asc(nulls_first=True))
    return list(map(describe_spot, in_box.values_list(*COLUMNS, named=True)[:MAX_ROW_COUNT]))


def build_box_response(user: User, box: BoundingBox, hour: datetime) -> Json:
    """Return the user's marks, and the catalogue as spots or, past `MAX_SPOT_COUNT`, clusters."""
    index = get_catalogue_index()
    points = index.all_spots if user.is_pro else index.free_spots
    clusters = [] if user.is_pro else build_clusters(index.locked_spots, box, is_locked=True)
    if len(points.select(box).lats) > MAX_SPOT_COUNT:
        clusters += build_clusters(points, box, is_locked=False)
        spots = read_spots(Spot.objects.filter(owner=user), box)
    else:
        spots = read_spots(list_visible_spots(user), box)
    day = select_shelter_day(user, hour, find_time_zone(*box.center))
    return add_shelter(spots, day) | {"spots": spots, "clusters": clusters}


def build_spot_response(user: User, spot_id: UUID, hour: datetime) -> Json:
    spot = get_visible_spot(user, spot_id)
    values = describe_spot(spot)
    day = select_shelter_day(user, hour, find_time_zone(spot.lat, spot.lon))
    return add_shelter([values], day) | {"spot": values}
