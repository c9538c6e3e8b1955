import zipfile

import numpy as np
import pyogrio
import pytest
import shapely

from tests.datasets.factories import LAT, LON, POSITION, format_geojson, list_spot_values

POINT = shapely.Point(LON, LAT)
UKHO_ROW = {
    "wreck_category": "dangerous wreck",
    "status": "",
    "latitude": "50 33.072 N",
    "longitude": "1 0.204 W",
    "position_method": "",
    "depth": "",
    "water_depth": "32",
    "name": "HMS BOXER",
}


def format_ukho_text(**overrides):
    row = UKHO_ROW | overrides
    return "\n".join(["\t".join(row), "\t".join(row.values())])


def test_ukho_archive_gives_a_verified_wreck(run_import, directory):
    with zipfile.ZipFile(directory / "download.zip", "w") as archive:
        archive.writestr("Wrecks.txt", format_ukho_text())

    run_import()

    values = list_spot_values("name", "type", "source", "depth_m", "is_unverified", "lat", "lon")
    assert values == [("HMS Boxer", "wreck", "ukho", 32, False, *map(pytest.approx, (LAT, LON)))]


@pytest.mark.parametrize(
    ("overrides", "reason"),
    [
        ({"status": "dead"}, "dead, lifted or doubtful"),
        ({"status": "Lifted"}, "dead, lifted or doubtful"),
        ({"status": "historic"}, "protected sites"),
        ({"wreck_category": "foul ground"}, "not a wreck or reef"),
        ({"latitude": "50 33 N", "longitude": "1 0 W"}, "poorly located"),
        ({"latitude": "33 50.1 S"}, "outside the covered regions"),
        ({"latitude": "51 10.1 N"}, "on land or in inland water"),
        ({"water_level_effect": "always dry"}, "always dry"),
    ],
)
def test_unusable_ukho_wreck_is_skipped_with_a_reason(run_import, overrides, reason):
    report = run_import({"data.txt": format_ukho_text(**overrides)})

    assert list_spot_values("name") == []
    assert f"1 {reason}" in report


def test_without_a_status_column_only_wrecks_with_a_depth_import_as_unverified(run_import):
    rows = f"Deep,dangerous wreck,{POSITION},20\nUnsounded,dangerous wreck,50.5611,-1.0212,\n"

    run_import({"data.csv": f"name,wreck_category,latitude,longitude,depth\n{rows}"})

    assert list_spot_values("name", "is_unverified") == [("Deep", True)]


@pytest.mark.parametrize(
    ("quality", "unit", "expected_depths_m"),
    [
        ("High", "Feet and tenths", [3.0]),
        ("Med", "Fathoms and tenths", [18.3]),
        ("High", "Meters and tenths", [10]),
        ("High", "", []),
        ("Low", "Meters and tenths", []),
    ],
)
def test_awois_wreck_needs_a_unit_and_a_good_position(run_import, quality, unit, expected_depths_m):
    header = "VESSLTERMS,LATDEC,LONDEC,GP_QUALITY,DEPTH,SOUNDING_TYPE"

    run_import({"data.csv": f"{header}\nA,{POSITION},{quality},10,{unit}"})

    assert list_spot_values("depth_m") == expected_depths_m


def test_noaa_enc_depth_is_metres_whatever_the_sounding_type(run_import):
    header = "feature_type,latdec,londec,gp_quality,depth,sounding_type,quasou"

    run_import({"data.csv": f"{header}\nWrecks,{POSITION},,10,Wire-drag feet,least depth known"})

    assert list_spot_values("depth_m") == [10]


@pytest.mark.parametrize(
    ("quality", "expected_depths_m"),
    [("profondeur mini (brassiage) connue", [6.5]), ("brassiage inconnu mais estimé", [])],
)
def test_shom_wreck_needs_a_measured_depth(run_import, quality, expected_depths_m):
    run_import({"data.json": format_geojson(POINT, nom="A", brassiage=6.5, precis_bra=quality)})

    assert list_spot_values("depth_m") == expected_depths_m


def test_fwc_depth_is_feet(run_import):
    run_import({"data.geojson": format_geojson(POINT, DeployID="BA1", Depth=100, LocAccuracy=3)})

    assert list_spot_values("type", "depth_m", "is_unverified") == [("reef", 30.5, False)]


def test_projected_shapefile_with_truncated_column_names_imports(run_import, directory):
    pyogrio.raw.write(
        directory / "Points.shp",
        geometry=shapely.to_wkb([shapely.Point(-111_698, 6_542_287)]),
        field_data=[np.array(["dangerous wreck"], object), np.array([20.0])],
        fields=["wreck_cate", "depth"],
        geometry_type="Point",
        crs="EPSG:3857",
    )

    run_import()

    assert list_spot_values("lat", "lon") == [pytest.approx((LAT, LON), abs=0.001)]


@pytest.mark.parametrize(
    "text",
    [
        f"name,type,lat,lon,depth_m\nÉole,wreck,{POSITION},30.5",
        "\ufeffMy list\r\n\r\nName;Type;Latitude;Longitude;Depth (ft)\r\n"
        "Éole;Wreck;50,5512;-1,0034;100\r\n;;;;\r\n",
        format_geojson(POINT, name="Éole", type="wreck", depth="100 ft"),
    ],
)
def test_plain_table_imports_as_people_save_it(run_import, text):
    run_import({"data.txt": text})

    assert list_spot_values("name", "lat", "lon", "depth_m") == [("Éole", LAT, LON, 30.5)]


def test_file_name_gives_the_type_to_a_table_without_one(run_import):
    run_import({"club_reefs.csv": f"name,lat,lon\nLedge,{POSITION}"})

    assert list_spot_values("type") == ["reef"]


@pytest.mark.parametrize("file_name", ["data.gpkg", "data.xlsx"])
def test_geopackage_and_excel_workbook_import(run_import, directory, file_name):
    pyogrio.raw.write(
        directory / file_name,
        geometry=None,
        field_data=[np.array(["reef"], object), np.array([LAT]), np.array([LON])],
        fields=["type", "latitude", "longitude"],
    )

    run_import()

    assert list_spot_values("type", "lat", "lon") == [("reef", LAT, LON)]
