"""Derives the catalogue from the records of every imported file."""

import hashlib
from collections import Counter
from operator import attrgetter
from typing import NamedTuple

from django.db import connection, transaction

from leemark.areas.models import LoadedBundle
from leemark.datasets.catalogue.exclusions import select_sites
from leemark.datasets.catalogue.positions import get_positions
from leemark.datasets.catalogue.sampling import ChartSampler
from leemark.datasets.catalogue.shore_spots import build_shore_spot_updates
from leemark.datasets.catalogue.site_spots import build_site_spots
from leemark.datasets.catalogue.withdrawal import withdraw_other_spots
from leemark.datasets.models import CatalogueBuild, ImportedFile
from leemark.datasets.records import SkipReason
from leemark.spots.catalogue_index import invalidate_catalogue_index
from leemark.spots.models import Spot, SpotType
from leemark.spots.saved_spots import record_saved_spot_changes

# A grid gives the depth of a wreck or reef only if it is this fine, and the water this deep.
MAX_GRID_CELL_KM = 0.5
MIN_GRID_DEPTH_M = 20


class CatalogueResult(NamedTuple):
    counts: dict[str, int]
    skip_counts: Counter[SkipReason]


def compute_input_checksum() -> str:
    checksums = [
        *ImportedFile.objects.values_list("checksum", flat=True),
        *LoadedBundle.objects.values_list("sha256", flat=True),
    ]
    return hashlib.sha256("".join(sorted(checksums)).encode()).hexdigest()


def fill_depth_and_seabed(spots: list[Spot]) -> None:
    sampler = ChartSampler(get_positions(spots))
    seabeds = sampler.sample_seabed()
    depths_m = sampler.sample_depths_m(
        max_cell_km=MAX_GRID_CELL_KM, min_grid_depth_m=MIN_GRID_DEPTH_M
    )
    for index, spot in enumerate(spots):
        spot.depth_m = spot.depth_m or depths_m.get(index)
        spot.seabed = spot.seabed or seabeds.get(index)


def save_spots(spots: list[Spot]) -> None:
    """Insert or update with COPY, which is several times faster than `bulk_create`."""
    columns = [field.attname for field in Spot._meta.fields]
    # An assignment to `id` would lock the rows against new references until the commit.
    assignments = ", ".join(f"{name} = excluded.{name}" for name in columns if name != "id")
    with connection.cursor() as cursor:
        cursor.execute("CREATE TEMP TABLE imported_spot (LIKE spots_spot)")
        with cursor.copy(f"COPY imported_spot ({', '.join(columns)}) FROM STDIN") as copy:
            for values in map(attrgetter(*columns), spots):
                copy.write_row(values)
        cursor.execute(
            f"""INSERT INTO spots_spot SELECT * FROM imported_spot
            ON CONFLICT (id) DO UPDATE SET {assignments}"""
        )
        cursor.execute("DROP TABLE imported_spot")
        cursor.execute("ANALYZE spots_spot, maps_chartfeature, maps_depthgridchunk")


@transaction.atomic
def rebuild_catalogue(*, show_progress: bool = False) -> CatalogueResult | None:
    """Return None if neither a file nor a bundle has changed since the last build."""
    build, _ = CatalogueBuild.objects.select_for_update().get_or_create(pk=1)
    checksum = compute_input_checksum()
    if build.checksum == checksum:
        return None
    sites, skip_counts = select_sites()
    site_spots = build_site_spots(sites, show_progress=show_progress)
    skip_counts[SkipReason.INLAND] = len(sites) - len(site_spots)
    fill_depth_and_seabed(site_spots)
    shore_spots = build_shore_spot_updates()
    # The writes come last, because they hold the sync locks of the affected users.
    withdrawn_count = withdraw_other_spots(site_spots)
    with record_saved_spot_changes():
        save_spots(site_spots + shore_spots)
    invalidate_catalogue_index()
    build.checksum = checksum
    build.save()
    counts = {
        "wrecks": sum(spot.type == SpotType.WRECK for spot in site_spots),
        "reefs": sum(spot.type == SpotType.REEF for spot in site_spots),
        "of them unverified": sum(spot.is_unverified for spot in site_spots),
        "withdrawn": withdrawn_count,
        "shore spots with a real name": sum(spot.name_parts is None for spot in shore_spots),
        "with a depth": sum(spot.depth_m is not None for spot in shore_spots),
        "with a seabed": sum(spot.seabed is not None for spot in shore_spots),
    }
    return CatalogueResult(counts, skip_counts)
