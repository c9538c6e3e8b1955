"""Builds the bodies of `/spots` without serializers, which would take several times longer."""

from datetime import datetime
from functools import lru_cache
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

import msgspec
import orjson
from django.db.models import Q
from django.utils import timezone

from leemark.accounts.models import User
from leemark.areas.selectors import find_time_zone
from leemark.spots.bounding_box import BoundingBox
from leemark.spots.catalogue_index import get_catalogue_version, load_catalogue_index
from leemark.spots.clusters import Cluster, build_clusters
from leemark.spots.map_spots import COLUMNS, MapSpot, Row, describe_spots
from leemark.spots.models import Spot
from leemark.spots.selectors import build_catalogue_filter, get_visible_spot
from leemark.spots.shelter_days import Json, ShelterDay, describe_day, select_shelter_day
from leemark.weather.selectors import get_weather_version

MAX_SPOT_COUNT = 600
MAX_ROW_COUNT = 1200
ROWS = Spot.objects.values_list(*COLUMNS)
# A full box takes about 0.7 MB.
CACHED_BOX_COUNT = 32


class CataloguePart(NamedTuple):
    spot_count: int
    spots: list[orjson.Fragment]
    weather: list[Json]
    clusters: list[Cluster]


def read_rows(condition: Q, box: BoundingBox, limit: int) -> list[Row]:
    return list(ROWS.filter(condition, box.build_filter())[:limit])


def encode_items(spots: list[MapSpot]) -> list[orjson.Fragment]:
    """Return one fragment of comma-separated items, to be placed in a list."""
    return [orjson.Fragment(msgspec.json.encode(spots)[1:-1])] if spots else []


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
        return CataloguePart(0, [], [], clusters + build_clusters(points, box, is_locked=False))
    rows = read_rows(build_catalogue_filter(is_pro=is_pro), box, MAX_SPOT_COUNT)
    spots, weather = describe_spots(rows, day)
    return CataloguePart(len(spots), encode_items(spots), weather, clusters)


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
    mark_rows = read_rows(Q(owner=user), box, MAX_ROW_COUNT - catalogue.spot_count)
    marks, mark_weather = describe_spots(mark_rows, day, len(catalogue.weather))
    return describe_day(day) | {
        "spots": [*catalogue.spots, *encode_items(marks)],
        "weather": [*catalogue.weather, *mark_weather],
        "clusters": catalogue.clusters,
    }


def build_spot_response(user: User, spot_id: UUID, hour: datetime) -> Json:
    spot = get_visible_spot(user, spot_id)
    day = select_shelter_day(user, hour, find_time_zone(spot.lat, spot.lon))
    spots, weather = describe_spots([attrgetter(*COLUMNS)(spot)], day)
    [item] = encode_items(spots)
    return describe_day(day) | {"spot": item, "weather": weather}
