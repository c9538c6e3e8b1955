import pytest
import shapely

from leemark.spots.models import Spot
from tests.datasets.factories import (
    LAT,
    LON,
    POSITION,
    format_geojson,
    format_site_csv,
    list_spot_values,
)
from tests.spots.factories import MarkFactory, SavedSpotFactory

PROTECTED_SITE = format_geojson(
    shapely.Point(LON, LAT).buffer(0.003), ListEntry=1000043, DesigDate="1998-11-04"
)


def test_offshore_wreck_is_open_water_in_the_nearest_area(run_import, area):
    run_import({"a.csv": format_site_csv()})

    values = list_spot_values("exposure_arc_deg", "area", "region_code", "free_tier")
    assert values == [(360, area.id, "UK-ENG", False)]


def test_inshore_wreck_faces_the_open_sea(run_import):
    run_import({"a.csv": format_site_csv(lat=50.5712, lon=-1.2811)})

    spot = Spot.objects.get()
    assert 135 < spot.seaward_bearing_deg < 225
    assert spot.exposure_arc_deg < 270


def test_unnamed_wreck_is_named_by_its_offset_from_the_area(run_import):
    run_import({"a.csv": format_site_csv(name="UNKNOWN")})

    expected = {"settlement": "Portsmouth", "distanceKm": 28.3, "bearingDeg": 180}
    assert Spot.objects.get().name_parts == expected


def test_duplicates_merge_into_the_verified_record(run_import):
    unverified = f"name,type,lat,lon,depth\nCamswan,wreck,{LAT + 0.0005},{LON},18"

    run_import({"a.csv": unverified, "b.csv": format_site_csv(name="", depth="")})

    values = list_spot_values("name", "lat", "depth_m", "is_unverified")
    assert values == [("Camswan", LAT, 18, False)]


@pytest.mark.parametrize(("name", "expected_count"), [("CAMSWAN", 1), ("Luis", 2)])
def test_records_300_m_apart_merge_only_by_name(run_import, name, expected_count):
    run_import({"a.csv": format_site_csv(), "b.csv": format_site_csv(name, lat=LAT + 0.0027)})

    assert Spot.objects.count() == expected_count


def test_dead_record_removes_an_unverified_duplicate(run_import):
    unverified = f"name,type,lat,lon,depth\nCamswan,wreck,{POSITION},18"

    run_import({"a.csv": unverified, "b.csv": format_site_csv(status="lifted")})

    assert Spot.objects.count() == 0


def test_spot_keeps_its_id_when_its_position_is_corrected(run_import):
    run_import({"a.csv": format_site_csv()})
    spot_id = Spot.objects.get().id

    run_import({"a.csv": format_site_csv(lat=50.552)})

    assert list_spot_values("id", "lat") == [(spot_id, 50.552)]


def test_withdrawn_spot_returns_with_the_same_id(run_import):
    run_import({"a.csv": format_site_csv()})
    spot_id = Spot.objects.get().id
    assert "1 withdrawn" in run_import({"a.csv": format_site_csv(status="dead")})

    run_import({"a.csv": format_site_csv()})

    assert list_spot_values("id") == [spot_id]


def test_saved_spot_stays_as_unverified_when_its_source_withdraws_it(run_import):
    run_import({"a.csv": format_site_csv()})
    SavedSpotFactory(spot=Spot.objects.get())

    run_import({"a.csv": format_site_csv(status="dead")})

    assert list_spot_values("is_unverified") == [True]


def test_protected_site_removes_even_a_saved_wreck(run_import):
    run_import({"a.csv": format_site_csv()})
    SavedSpotFactory(spot=Spot.objects.get())

    report = run_import({"b.geojson": PROTECTED_SITE})

    assert Spot.objects.count() == 0
    assert "1 in a protected site" in report


@pytest.mark.parametrize(("radius_m", "expected_count"), [(250, 0), (150, 1)])
def test_protected_point_excludes_wrecks_within_its_radius(run_import, radius_m, expected_count):
    protected = f"type,lat,lon,radius_m\nprotected,{LAT},{LON + 0.0028},{radius_m}"

    run_import({"a.csv": format_site_csv(), "b.csv": protected})

    assert Spot.objects.count() == expected_count


def test_mark_is_left_unchanged(run_import):
    MarkFactory(name="Mine", lat=LAT, lon=LON)

    run_import({"a.csv": f"lat,lon,seabed\n{POSITION},sand", "b.geojson": PROTECTED_SITE})

    assert list_spot_values("name", "seabed") == [("Mine", None)]


def test_running_api_serves_the_new_spots(run_import, pro_client):
    query = {"bbox": "-1.1,50.5,-0.9,50.6"}
    assert pro_client.get("/spots", query).json()["spots"] == []

    run_import({"a.csv": format_site_csv()})

    assert [spot["name"] for spot in pro_client.get("/spots", query).json()["spots"]] == ["Camswan"]
