"""Gives the bundled shore spots their depth, seabed and real name."""

import numpy as np
from django.db.models import Q
from pyproj import Geod

from leemark.datasets.catalogue.names import assign_generated_names, match_place_names
from leemark.datasets.catalogue.sampling import ChartSampler
from leemark.spots.models import COASTLINE_SOURCE, Spot

# A shore spot is on the high-water line, so its depth and seabed are read this far seaward.
CAST_DISTANCE_M = 50
MAX_GRID_CELL_KM = 0.03


def build_shore_spot_updates() -> list[Spot]:
    """Return, unsaved, the shore spots that have imported values or lose them."""
    spots = Spot.objects.filter(owner=None, source=COASTLINE_SOURCE)
    rows = list(spots.values_list("id", "lat", "lon", "seaward_bearing_deg"))
    values = np.array([row[1:] for row in rows], dtype=float).reshape(-1, 3)
    positions, bearings_deg = values[:, :2], values[:, 2]
    lons, lats, _ = Geod(ellps="WGS84").fwd(
        positions[:, 1], positions[:, 0], bearings_deg, np.full(len(rows), CAST_DISTANCE_M)
    )
    sampler = ChartSampler(np.column_stack([lats, lons]))
    depths_m = sampler.sample_depths_m(max_cell_km=MAX_GRID_CELL_KM, min_grid_depth_m=0)
    seabeds, names = sampler.sample_seabed(), match_place_names(positions)

    index_by_id = {rows[index][0]: index for index in {*depths_m, *seabeds, *names}}
    has_values = Q(depth_m__isnull=False) | Q(seabed__isnull=False) | Q(name_distance_km=None)
    updates = list(spots.filter(has_values | Q(id__in=index_by_id)).select_related("area"))
    assign_generated_names(updates)
    for spot in updates:
        index = index_by_id.get(spot.id, -1)
        spot.depth_m, spot.seabed = depths_m.get(index), seabeds.get(index)
        if index in names:
            spot.name, spot.name_distance_km, spot.name_bearing_deg = names[index], None, None
    return updates
