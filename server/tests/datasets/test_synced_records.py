"""What a phone pulls after an import changes a catalogue spot that its records refer to."""

import pytest

from leemark.spots.models import Spot
from tests.datasets.factories import LAT, POSITION, format_site_csv
from tests.sync.devices import Device

PROTECTED_SITE = f"type,lat,lon\nprotected,{POSITION}"


@pytest.fixture
def phone(pro_user):
    return Device(pro_user)


@pytest.fixture
def spot_id(run_import):
    run_import({"a.csv": format_site_csv()})
    return str(Spot.objects.get().id)


def test_saved_spot_follows_a_corrected_position(run_import, phone, spot_id):
    record_id = phone.create_record("savedSpots", spotId=spot_id)

    run_import({"a.csv": format_site_csv(lat=LAT + 0.001)})
    phone.sync_changes()

    assert phone.records[record_id]["lat"] == pytest.approx(LAT + 0.001)


def test_unchanged_saved_spot_is_not_sent_again(run_import, phone, spot_id):
    phone.create_record("savedSpots", spotId=spot_id)

    run_import({"b.csv": format_site_csv("Luis", lat=50.5311)})

    assert phone.sync_changes()["records"]["savedSpots"] == []


def test_protected_wreck_leaves_the_saved_spots_of_each_user(run_import, phone, user, spot_id):
    phones = [phone, Device(user)]
    for device in phones:
        device.create_record("savedSpots", spotId=spot_id)

    run_import({"b.csv": PROTECTED_SITE})

    for device in phones:
        device.sync_changes()
        assert device.records == {}


@pytest.mark.parametrize("table", ["sessions", "heightMarkers"])
def test_record_loses_its_reference_to_a_protected_wreck(run_import, phone, spot_id, table):
    record_id = phone.create_record(table, spotId=spot_id)

    run_import({"b.csv": PROTECTED_SITE})
    phone.sync_changes()

    assert phone.records[record_id]["spotId"] is None
