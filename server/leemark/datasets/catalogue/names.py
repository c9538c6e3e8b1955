import numpy as np

from leemark.coastline.shore_points import Positions
from leemark.datasets.catalogue.exclusions import load_records
from leemark.datasets.catalogue.positions import get_positions, match_nearest
from leemark.datasets.records import PlaceName
from leemark.spots.models import Spot
from leemark.spots.name_parts import format_spot_name
from leemark.spots.shore_spots import measure_name_offsets


def match_place_names(positions: Positions) -> dict[int, str]:
    """Return real names by index of `positions`. A name goes to one position only."""
    names = sorted({PlaceName(*values) for values in load_records("place_names")})
    radii_km = np.array([name.radius_km for name in names])
    matches = match_nearest(get_positions(names), positions, radii_km)
    return {index: names[name_index].name for name_index, index in matches.items()}


def assign_generated_names(spots: list[Spot]) -> None:
    """Name each spot that has an area by its offset from that area."""
    pairs = [(spot, spot.area) for spot in spots if spot.area]
    distances_km, bearings_deg = measure_name_offsets(
        get_positions([area for _, area in pairs]), get_positions([spot for spot, _ in pairs])
    )
    offsets = zip(distances_km.tolist(), bearings_deg.tolist(), strict=True)
    for (spot, area), offset in zip(pairs, offsets, strict=True):
        spot.name = format_spot_name(area.name, *offset)
        spot.name_distance_km, spot.name_bearing_deg = offset
