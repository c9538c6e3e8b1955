import pytest

from leemark.areas.bundles import write_bundle
from leemark.areas.services import load_areas
from leemark.spots.catalogue_index import get_catalogue_version
from leemark.spots.loading import load_spots
from leemark.spots.models import Spot
from tests.areas.bundles import BREST_ROW, write_areas_file
from tests.sync.devices import Device

SPOT_ROW = {
    "geonames_id": BREST_ROW["geonames_id"],
    "lat": 48.371,
    "lon": -4.519,
    "seaward_bearing_deg": 170,
    "exposure_arc_deg": 100,
    "free_tier": 1,
}


@pytest.fixture
def load_spot(db, tmp_path):
    load_areas(path=write_areas_file(tmp_path))

    def load_spot(**overrides):
        write_bundle(tmp_path / "test_spots.csv.gz", [SPOT_ROW | overrides])
        return load_spots(path=tmp_path / "test_spots.csv.gz")

    return load_spot


def test_spot_is_named_by_settlement_distance_and_direction(load_spot):
    load_spot()

    spot = Spot.objects.get()
    assert spot.name == "Brest 3.0 km SW"
    assert spot.name_parts == {"settlement": "Brest", "distanceKm": 3.0, "bearingDeg": 225}


def test_spot_has_its_areas_region_and_no_invented_depth_or_seabed(load_spot):
    load_spot()

    values = Spot.objects.values_list("region_code", "depth_m", "seabed").get()
    assert values == ("FR-ATL-N48", None, None)


def test_same_file_loads_once(load_spot):
    assert [load_spot(), load_spot()] == [1, 0]


def test_spot_keeps_its_id_when_the_coastline_moves(load_spot):
    load_spot()
    spot_id = Spot.objects.get().id

    load_spot(lat=48.372)

    assert Spot.objects.values_list("id", "lat").get() == (spot_id, 48.372)


def test_new_file_changes_the_catalogue_version(load_spot):
    load_spot()
    version = get_catalogue_version()

    load_spot(exposure_arc_deg=110)

    assert get_catalogue_version() != version


def test_phone_pulls_the_new_position_of_a_saved_spot(load_spot, user):
    load_spot()
    phone = Device(user)
    record_id = phone.create_record("savedSpots", spotId=str(Spot.objects.get().id))

    load_spot(lat=48.372)
    phone.sync_changes()

    assert phone.records[record_id]["lat"] == 48.372


def test_new_file_keeps_what_a_dataset_import_added(load_spot):
    load_spot()
    imported = {"name": "Sainte-Anne", "name_distance_km": None, "depth_m": 6, "seabed": "sand"}
    Spot.objects.update(**imported)

    load_spot(exposure_arc_deg=110)

    assert Spot.objects.values(*imported).get() == imported
