"""Selects the wrecks and reefs of all imported files that become spots."""

from collections import Counter
from itertools import chain, compress
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray

from leemark.coastline.shore_points import Positions
from leemark.datasets.catalogue.merging import merge_duplicates
from leemark.datasets.catalogue.positions import get_positions, list_close_pairs
from leemark.datasets.models import ImportedFile
from leemark.datasets.records import DeadSite, Site, SkipReason

DEAD_SITE_RADIUS_KM = 0.03


def load_records(field_name: str) -> list[Any]:
    files = ImportedFile.objects.order_by("checksum")
    return list(chain.from_iterable(files.values_list(field_name, flat=True)))


def detect_protected(positions: Positions) -> NDArray[np.bool_]:
    areas = shapely.STRtree(shapely.from_wkb(np.array(load_records("protected_areas"), object)))
    indices, _ = areas.query(shapely.points(positions[:, ::-1]), predicate="intersects")
    return np.isin(np.arange(len(positions)), indices)


def detect_dead(sites: list[Site]) -> list[bool]:
    """A report that a wreck is gone overrides a record that does not confirm it."""
    dead_positions = get_positions([DeadSite(*values) for values in load_records("dead_sites")])
    pairs = list_close_pairs(get_positions(sites), dead_positions, DEAD_SITE_RADIUS_KM)
    indices = {index for index, _, _ in pairs}
    return [site.is_unverified and index in indices for index, site in enumerate(sites)]


def select_sites() -> tuple[list[Site], Counter[SkipReason]]:
    records = [Site(*values) for values in load_records("sites")]
    is_protected = detect_protected(get_positions(records))
    is_dead = ~is_protected & np.array(detect_dead(records), bool)
    live_records = list(compress(records, ~is_protected & ~is_dead))
    sites = merge_duplicates(live_records)
    skip_counts = Counter(
        {
            SkipReason.PROTECTED: int(is_protected.sum()),
            SkipReason.DEAD: int(is_dead.sum()),
            SkipReason.DUPLICATE: len(live_records) - len(sites),
        }
    )
    return sites, skip_counts
