"""Builds the bodies of `/spots` as plain dicts, which is several times faster than serializers."""

from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from pydantic.alias_generators import to_camel

from leemark.accounts.models import User
from leemark.areas.spatial_index import find_areas_near
from leemark.spots.bounding_box import BoundingBox
from leemark.spots.catalogue_index import get_catalogue_index
from leemark.spots.clusters import build_clusters
from leemark.spots.models import Spot
from leemark.spots.name_parts import build_name_parts
from leemark.spots.selectors import get_visible_spot, list_catalogue_spots
from leemark.spots.shelter_days import Json, add_shelter, select_shelter_day

MAX_SPOT_COUNT = 600
SPOT_FIELDS = (
    "id",
    "name",
    "lat",
    "lon",
    "type",
    "depth_m",
    "seabed",
    "seaward_bearing_deg",
    "exposure_arc_deg",
    "free_tier",
    "owner_id",
    "is_private",
    "region_code",
    "area_id",
    "source",
    "is_unverified",
)
SPOT_KEYS = tuple(map(to_camel, SPOT_FIELDS))


def read_spots(spots: QuerySet[Spot]) -> list[Json]:
    rows = spots.values_list("area__name", "name_distance_km", "name_bearing_deg", *SPOT_FIELDS)
    return [
        dict(zip(SPOT_KEYS, row[3:], strict=True), nameParts=build_name_parts(*row[:3]))
        for row in rows[:MAX_SPOT_COUNT]
    ]


def find_time_zone(lat: float, lon: float) -> str:
    return next((area.time_zone for area in find_areas_near(lat, lon, count=1)), "UTC")


def build_box_response(user: User, box: BoundingBox, hour: datetime) -> Json:
    """Return the user's marks, and the catalogue as spots or, past `MAX_SPOT_COUNT`, clusters."""
    index = get_catalogue_index()
    points = index.all_spots if user.is_pro else index.free_spots
    spots = read_spots(Spot.objects.filter(box.build_filter(), owner=user))
    clusters = [] if user.is_pro else build_clusters(index.locked_spots, box, is_locked=True)
    if len(points.select(box).lats) > MAX_SPOT_COUNT:
        clusters += build_clusters(points, box, is_locked=False)
    else:
        spots += read_spots(list_catalogue_spots(user).filter(box.build_filter()))
    day = select_shelter_day(user, hour, find_time_zone(*box.center))
    return add_shelter(spots, day) | {"spots": spots, "clusters": clusters}


def build_spot_response(user: User, spot_id: UUID, hour: datetime) -> Json:
    spot = get_visible_spot(user, spot_id)
    values = {key: getattr(spot, field) for key, field in zip(SPOT_KEYS, SPOT_FIELDS, strict=True)}
    values["nameParts"] = spot.name_parts
    day = select_shelter_day(user, hour, find_time_zone(spot.lat, spot.lon))
    return add_shelter([values], day) | {"spot": values}
