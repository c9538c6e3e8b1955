"""Builds the bodies of `/spots` as plain dicts, which is several times faster than serializers."""

from datetime import datetime
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from django.db.models import QuerySet
from django.utils import timezone

from leemark.accounts.models import User
from leemark.areas.selectors import find_time_zone
from leemark.core.json_codec import encode_json
from leemark.spots.bounding_box import BoundingBox
from leemark.spots.catalogue_index import get_catalogue_version, load_catalogue_index
from leemark.spots.clusters import Cluster, build_clusters
from leemark.spots.models import Spot
from leemark.spots.name_parts import build_name_parts
from leemark.spots.selectors import get_visible_spot, list_catalogue_spots
from leemark.spots.shelter_days import (
    Json,
    ShelterDay,
    add_shelter,
    describe_day,
    select_shelter_day,
)
from leemark.weather.selectors import get_weather_version

MAX_SPOT_COUNT = 600
MAX_ROW_COUNT = 1200
COLUMNS = [field.attname for field in Spot._meta.fields]
# A full box takes about 0.7 MB.
CACHED_BOX_COUNT = 64


class CataloguePart(NamedTuple):
    spots: list[orjson.Fragment]
    weather: list[orjson.Fragment]
    clusters: list[Cluster]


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


def read_spots(spots: QuerySet[Spot], box: BoundingBox, limit: int) -> list[Json]:
    rows = spots.filter(box.build_filter()).values_list(*COLUMNS, named=True)[:limit]
    return list(map(describe_spot, rows))


@lru_cache(maxsize=CACHED_BOX_COUNT)
def build_catalogue_part(
    box: BoundingBox,
    day: ShelterDay,
    *,
    is_pro: bool,
    catalogue_version: tuple[UUID, ...],
    weather_version: str,
) -> CataloguePart:
    """The app requests fixed tiles, so accounts share this part. The versions are cache keys."""
    index = load_catalogue_index(catalogue_version)
    points = index.all_spots if is_pro else index.free_spots
    clusters = [] if is_pro else build_clusters(index.locked_spots, box, is_locked=True)
    if len(points.select(box).lats) > MAX_SPOT_COUNT:
        clusters += build_clusters(points, box, is_locked=False)
        spots = []
    else:
        spots = read_spots(list_catalogue_spots(is_pro=is_pro), box, MAX_SPOT_COUNT)
    weather = add_shelter(spots, day)
    return CataloguePart(encode_items(spots), encode_items(weather), clusters)


def encode_items(items: list[Json]) -> list[orjson.Fragment]:
    # A copy, because orjson's result keeps an allocation that is several times its length.
    return [orjson.Fragment(bytes(memoryview(encode_json(item)))) for item in items]


def build_box_response(user: User, box: BoundingBox, hour: datetime) -> Json:
    """Return the user's marks, and the catalogue as spots or, past `MAX_SPOT_COUNT`, clusters."""
    day = select_shelter_day(user, hour, find_time_zone(*box.center))
    catalogue = build_catalogue_part(
        box,
        day,
        is_pro=user.is_pro,
        catalogue_version=get_catalogue_version(),
        # The current hour decides which run counts as the newest.
        weather_version=f"{get_weather_version()} {timezone.now():%F %H}",
    )
    marks = read_spots(Spot.objects.filter(owner=user), box, MAX_ROW_COUNT - len(catalogue.spots))
    mark_weather = add_shelter(marks, day, first_weather_index=len(catalogue.weather))
    return describe_day(day) | {
        "spots": [*catalogue.spots, *marks],
        "weather": [*catalogue.weather, *mark_weather],
        "clusters": catalogue.clusters,
    }


def build_spot_response(user: User, spot_id: UUID, hour: datetime) -> Json:
    spot = get_visible_spot(user, spot_id)
    values = describe_spot(spot)
    day = select_shelter_day(user, hour, find_time_zone(spot.lat, spot.lon))
    return describe_day(day) | {"weather": add_shelter([values], day), "spot": values}
