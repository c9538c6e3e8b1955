import json
import uuid
from pathlib import Path

from django.conf import settings
from django.db import transaction

from leemark.areas.bundles import claim_bundle, read_bundle
from leemark.areas.models import Area
from leemark.areas.search_text import build_search_text
from leemark.areas.spatial_index import clear_spatial_index

AREAS_PATH = settings.SERVER_DATA_DIR / "areas.csv.gz"


def derive_area_id(geonames_id: str) -> uuid.UUID:
    return uuid.uuid5(uuid.NAMESPACE_URL, f"https://sws.geonames.org/{geonames_id}/")


def parse_area(row: dict[str, str]) -> Area:
    station, *alternatives = json.loads(row.pop("tide_stations")) or [{}]
    return Area(
        id=derive_area_id(row.pop("geonames_id")),
        search_text=build_search_text([row["name"], *json.loads(row.pop("other_names"))]),
        tide_station_id=station.get("id", ""),
        tide_station_distance_km=station.get("distance_km"),
        alternative_tide_stations=alternatives,
        **row,
    )


@transaction.atomic
def load_areas(*, path: Path = AREAS_PATH) -> int:
    """Insert or update the file's areas, and return their count, or 0 if it is already loaded.

    An area that a new file omits stays, because accounts and catches refer to it.
    """
    if not claim_bundle(path):
        return 0
    areas = Area.objects.bulk_create(
        map(parse_area, read_bundle(path)),
        batch_size=2000,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in Area._meta.fields if not field.primary_key],
    )
    clear_spatial_index()
    return len(areas)
