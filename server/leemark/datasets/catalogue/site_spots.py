"""Turns wrecks and reefs into spots."""

import uuid

from django.db.models import QuerySet
from tqdm import tqdm

from leemark.areas.models import Area
from leemark.coastline.exposure import compute_exposure
from leemark.coastline.segments import is_on_land
from leemark.coastline.shore_points import PositionTree
from leemark.datasets.catalogue.names import assign_generated_names
from leemark.datasets.catalogue.positions import get_positions, match_nearest
from leemark.datasets.records import Site, Source
from leemark.spots.models import Spot

ID_NAMESPACE = uuid.UUID("0b0d4f0e-7c55-4f7b-8f43-5d1a9c2e6a17")
# A spot keeps its id when a better source moves it by up to this distance.
MAX_MOVE_KM = 0.2


def list_site_spots() -> QuerySet[Spot]:
    return Spot.objects.filter(owner=None, source__in=list(Source))


def build_site_spots(sites: list[Site], *, show_progress: bool) -> list[Spot]:
    """Return unsaved spots for the sites that are at sea."""
    spots = []
    # In the order of the coastline's tiles, of which only a few stay decoded.
    sites = sorted(sites, key=lambda site: (site.lat // 2, site.lon))
    for site in tqdm(sites, desc="Casting rays", unit="spot", disable=not show_progress):
        exposure = None if is_on_land(site.lat, site.lon) else compute_exposure(site.lat, site.lon)
        if exposure is not None:
            spot_id = uuid.uuid5(ID_NAMESPACE, f"{site.lat:.5f},{site.lon:.5f}")
            spots.append(Spot(id=spot_id, **site._asdict(), **exposure._asdict()))
    assign_areas(spots)
    assign_generated_names([spot for spot in spots if not spot.name])
    reuse_stored_ids(spots)
    return spots


def assign_areas(spots: list[Spot]) -> None:
    areas = list(Area.objects.only("name", "lat", "lon", "region_code"))
    _, indices = PositionTree(get_positions(areas)).find_nearest(get_positions(spots))
    for spot, index in zip(spots, indices, strict=True):
        spot.area, spot.region_code = areas[index], areas[index].region_code


def reuse_stored_ids(spots: list[Spot]) -> None:
    stored_spots = list(list_site_spots().only("lat", "lon"))
    stored_ids = {spot.id for spot in stored_spots}
    matches = match_nearest(get_positions(spots), get_positions(stored_spots), MAX_MOVE_KM)
    for index, spot in enumerate(spots):
        if index in matches:
            spot.id = stored_spots[matches[index]].id
        elif spot.id in stored_ids:
            # The spot that was created at this position has moved, with the derived id.
            spot.id = uuid.uuid4()
