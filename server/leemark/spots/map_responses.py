"""Builds the bodies of `/spots` as plain dicts, which is several times faster than serializers."""

from datetime import datetime
from operator import attrgetter
from typing import Any
from uuid import UUID

import numpy as np
from django.db.models import F

from leemark.accounts.models import User
from leemark.areas.selectors import find_time_zone
from leemark.spots.bounding_box import BoundingBox
from leemark.spots.catalogue_index import get_catalogue_version, load_catalogue_index
from leemark.spots.clusters import build_clusters
from leemark.spots.models import Spot
from leemark.spots.name_parts import build_name_parts
from leemark.spots.selectors import get_visible_spot, list_visible_spots
from leemark.spots.shelter_days import (
    Json,
    ShelterDay,
    compute_day_shelter,
    describe_day,
    select_shelter_day,
)

MAX_SPOT_COUNT = 600
MAX_ROW_COUNT = 1200
COLUMNS = [field.attname for field in Spot._meta.fields]


def describe_spots(spots: list[Any], day: ShelterDay) -> tuple[list[Json], list[Json]]:
    """Return the items of `MapSpotSerializer`, and the weather that they index.

    Each of `spots` is a `Spot`, or a named tuple of its `COLUMNS`.
    """
    if not spots:
        return [], []
    get_values = attrgetter("lat", "lon", "seaward_bearing_deg", "exposure_arc_deg")
    lats, lons, bearings, arcs = np.array(list(map(get_values, spots)), float).T
    hourly_values, weather = compute_day_shelter(lats, lons, bearings, arcs, day)
    items = [
        {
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
            "shelter": colors[day.hour_index],
            "shelterByHour": colors,
            "shelterScoreByHour": scores,
            "effectiveWindKnByHour": wind_kn,
            "effectiveSwellMByHour": swell_m,
            "weatherIndex": weather_index,
        }
        for spot, colors, scores, wind_kn, swell_m, weather_index in zip(
            spots, *hourly_values, strict=True
        )
    ]
    return items, weather


def build_box_response(user: User, box: BoundingBox, hour: datetime) -> Json:
    """Return the user's marks, and the catalogue as spots or, past `MAX_SPOT_COUNT`, clusters."""
    index = load_catalogue_index(get_catalogue_version())
    points = index.all_spots if user.is_pro else index.free_spots
    clusters = [] if user.is_pro else build_clusters(index.locked_spots, box, is_locked=True)
    if len(points.select(box).lats) > MAX_SPOT_COUNT:
        clusters += build_clusters(points, box, is_locked=False)
        spots = Spot.objects.filter(owner=user)
    else:
        # The limit then drops marks, which the phone also stores.
        spots = list_visible_spots(user).order_by(F("owner_id").asc(nulls_first=True))
    rows = spots.filter(box.build_filter()).values_list(*COLUMNS, named=True)[:MAX_ROW_COUNT]
    day = select_shelter_day(user, hour, find_time_zone(*box.center))
    items, weather = describe_spots(list(rows), day)
    return describe_day(day) | {"spots": items, "weather": weather, "clusters": clusters}


def build_spot_response(user: User, spot_id: UUID, hour: datetime) -> Json:
    spot = get_visible_spot(user, spot_id)
    day = select_shelter_day(user, hour, find_time_zone(spot.lat, spot.lon))
    [item], weather = describe_spots([spot], day)
    return describe_day(day) | {"spot": item, "weather": weather}
