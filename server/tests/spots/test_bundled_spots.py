"""Checks of the bundled file itself, without a database."""

from collections import Counter

import numpy as np
import pytest

from leemark.areas.bundles import read_bundle
from leemark.areas.services import AREAS_PATH
from leemark.coastline.exposure import compute_exposure
from leemark.spots.shore_spots import SPOTS_PATH, derive_spot_ids


@pytest.fixture(scope="module")
def rows():
    return list(read_bundle(SPOTS_PATH))


def test_has_130000_spots_with_distinct_ids(rows):
    positions = np.array([(row["lat"], row["lon"]) for row in rows], dtype=float)

    assert len(set(derive_spot_ids(positions))) == len(rows) >= 130_000


def test_every_spot_is_in_a_bundled_area(rows):
    area_ids = {area["geonames_id"] for area in read_bundle(AREAS_PATH)}

    assert {row["geonames_id"] for row in rows} <= area_ids


def test_every_area_has_two_free_spots(rows):
    counts = Counter(row["geonames_id"] for row in rows if row["free_tier"] == "1")

    assert [a["name"] for a in read_bundle(AREAS_PATH) if counts[a["geonames_id"]] != 2] == []


def test_mark_at_a_catalogue_spot_gets_the_same_bearing_and_arc(rows):
    sample = rows[::5000]

    exposures = [compute_exposure(float(row["lat"]), float(row["lon"])) for row in sample]

    assert exposures == [
        (int(r["seaward_bearing_deg"]), int(r["exposure_arc_deg"])) for r in sample
    ]
