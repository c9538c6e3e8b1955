"""Builds the bodies of `/spots` without serializers, which would take several times longer."""

from datetime import datetime
from operator import attrgetter
from uuid import UUID

import msgspec
import orjson
from django.db.models import F, Q

from leemark.accounts.models import User
from leemark.areas.selectors import find_time_zone
from leemark.spots.bounding_box import BoundingBox
from leemark.spots.catalogue_index import get_catalogue_version, load_catalogue_index
from leemark.spots.clusters import build_clusters
from leemark.spots.map_spots import COLUMNS, MapSpot, describe_spots
from leemark.spots.models import Spot
from leemark.spots.selectors import build_catalogue_filter, get_visible_spot
from leemark.spots.shelter_days import Json, describe_day, select_shelter_day

MAX_SPOT_COUNT = 600
MAX_ROW_COUNT = 1200
# The catalogue comes first, so that `MAX_ROW_COUNT` drops only marks, which the phone also has.
ROWS = Spot.objects.order_by(F("owner_id").asc(nulls_first=True)).values_list(*COLUMNS)


def encode_fragment(spots: MapSpot | list[MapSpot]) -> orjson.Fragment:
    return orjson.Fragment(msgspec.json.encode(spots))


def build_box_response(user: User, box: BoundingBox, hour: datetime) -> Json:
    """Return the user's marks, and the catalogue as spots or, past `MAX_SPOT_COUNT`, clusters."""
    index = load_catalogue_index(get_catalogue_version())
    points = index.all_spots if user.is_pro else index.free_spots
    clusters = [] if user.is_pro else build_clusters(index.locked_spots, box, is_locked=True)
    is_listed = Q(owner_id=user.id)
    if len(points.select(box).lats) > MAX_SPOT_COUNT:
        clusters += build_clusters(points, box, is_locked=False)
    else:
        is_listed |= build_catalogue_filter(is_pro=user.is_pro)
    rows = list(ROWS.filter(is_listed, box.build_filter())[:MAX_ROW_COUNT])
    day = select_shelter_day(user, hour, find_time_zone(*box.center))
    spots, weather = describe_spots(rows, day)
    body = {"spots": encode_fragment(spots), "weather": weather, "clusters": clusters}
    return describe_day(day) | body


def build_spot_response(user: User, spot_id: UUID, hour: datetime) -> Json:
    spot = get_visible_spot(user, spot_id)
    day = select_shelter_day(user, hour, find_time_zone(spot.lat, spot.lon))
    [item], weather = describe_spots([attrgetter(*COLUMNS)(spot)], day)
    return describe_day(day) | {"spot": encode_fragment(item), "weather": weather}
