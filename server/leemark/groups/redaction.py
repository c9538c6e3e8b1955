"""Builds everything that another user sees of a shared record, for feeds and the preview.

Each value is named here. No model is serialized as a whole, so a new field stays private.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from leemark.accounts.models import User
from leemark.areas.models import Area
from leemark.areas.spatial_index import query_spatial_index
from leemark.core.geometry import compute_distance_km
from leemark.groups.grid import compute_cell_centre
from leemark.groups.models import SharedRecordType
from leemark.logbook.models import Catch, FishingSession

JsonObject = dict[str, Any]

MAX_LISTED_CATCHES = 50
MAX_NAMED_AREA_DISTANCE_KM = 50
# Raw values of the area. The score is left out, because it depends on the spot's shelter.
SHARED_CONDITION_FIELDS = ["tideStage", "windKn", "windDirDeg", "swellM", "waterTempC", "isSample"]
EMAIL_DOMAIN_PATTERN = re.compile(r"@\S+\.\S+")


@dataclass(frozen=True)
class SharedRecord:
    """A whole session, or one `catch` of it."""

    session: FishingSession
    catch: Catch | None
    is_location_hidden: bool


def is_session_hidden(session: FishingSession) -> bool:
    return session.hide_location or session.is_near_private_mark


def build_angler(user: User) -> JsonObject:
    """Autofill can put an email address into the display name."""
    return {"id": user.id, "displayName": EMAIL_DOMAIN_PATTERN.sub("", user.display_name)}


def build_catch(catch: Catch) -> JsonObject:
    return {
        "id": catch.id,
        "species": catch.species,
        "quantity": catch.quantity,
        "lengthCm": catch.length_cm,
        "weightKg": catch.weight_kg,
        "bait": catch.bait,
        "technique": catch.technique,
        "released": catch.released,
        "photoId": catch.photo_id if catch.is_photo_uploaded else None,
    }


def get_catch_rank(catch: Catch) -> tuple[bool, float, float, str]:
    """Photos first, then by size. The order says nothing about the time of a catch."""
    return (catch.is_photo_uploaded, catch.length_cm or 0, catch.weight_kg or 0, str(catch.id))


def build_cell(record: SharedRecord, catches: Sequence[Catch]) -> JsonObject | None:
    for source in (record.catch, record.session, record.session.spot, *catches):
        if source is not None and source.lat is not None and source.lon is not None:
            lat, lon = compute_cell_centre(source.lat, source.lon)
            return {"lat": lat, "lon": lon, "areaName": None}
    return None


def build_conditions(record: SharedRecord) -> JsonObject | None:
    hours = [record.catch.conditions] if record.catch else record.session.conditions
    hour = hours[len(hours) // 2] if hours else None
    return hour and {name: hour.get(name) for name in SHARED_CONDITION_FIELDS}


def build_whereabouts(record: SharedRecord, catches: Sequence[Catch]) -> JsonObject:
    """Everything that can locate the record, in one value that is omitted as a whole."""
    session, catch = record.session, record.catch
    return {
        "start": catch.time if catch else session.start,
        "end": None if catch else session.end,
        "utcOffsetMinutes": (catch or session).utc_offset_minutes,
        "cell": build_cell(record, catches),
        "conditions": build_conditions(record),
    }


def build_post(record: SharedRecord, catches: Sequence[Catch]) -> JsonObject:
    source = record.catch or record.session
    time: datetime | None = record.catch.time if record.catch else record.session.start
    ranked_catches = sorted(catches, key=get_catch_rank, reverse=True)
    return {
        "recordType": SharedRecordType.CATCH if record.catch else SharedRecordType.SESSION,
        "recordId": source.id,
        "author": build_angler(record.session.user),
        "date": time and (time + timedelta(minutes=source.utc_offset_minutes)).date(),
        "fishCount": sum(catch.quantity for catch in catches),
        "catches": [build_catch(catch) for catch in ranked_catches[:MAX_LISTED_CATCHES]],
        "whereabouts": None
        if record.is_location_hidden
        else build_whereabouts(record, ranked_catches),
    }


def add_area_names(cells: Sequence[JsonObject]) -> None:
    """Name the area nearest to the cell's centre. The record's own area would narrow the cell."""
    matches = [
        (cell, area.id)
        for cell in cells
        for area in query_spatial_index(cell["lat"], cell["lon"], count=1)
    ]
    areas = Area.objects.only("name", "lat", "lon").in_bulk([area_id for _, area_id in matches])
    for cell, area_id in matches:
        area = areas.get(area_id)
        if area is not None:
            distance_km = compute_distance_km(cell["lat"], cell["lon"], area.lat, area.lon)
            cell["areaName"] = area.name if distance_km <= MAX_NAMED_AREA_DISTANCE_KM else None


def build_posts(records: Sequence[SharedRecord]) -> list[JsonObject]:
    """Return one value in the shape of `PostSerializer` per record, with at most two queries."""
    session_catches: dict[Any, list[Catch]] = {
        record.session.id: [] for record in records if record.catch is None
    }
    confirmed_catches = Catch.objects.filter(session_id__in=session_catches, is_draft=False)
    for catch in confirmed_catches.defer("conditions", "notes"):
        session_catches[catch.session_id].append(catch)
    posts = [
        build_post(record, [record.catch] if record.catch else session_catches[record.session.id])
        for record in records
    ]
    whereabouts = [post["whereabouts"] for post in posts if post["whereabouts"]]
    add_area_names([item["cell"] for item in whereabouts if item["cell"]])
    return posts
