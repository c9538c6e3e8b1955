import pytest
import shapely
from rasterio.transform import from_origin

from leemark.maps.models import DepthGridChunk
from tests.datasets.factories import (
    LAT,
    LON,
    format_geojson,
    format_geonames_line,
    format_site_csv,
    list_spot_values,
    write_grid,
    write_raster,
)
from tests.spots.factories import SpotFactory

SHORE_LAT, SHORE_LON = 50.778, -1.088
GENERATED_NAME = "Portsmouth 2.5 km S"


@pytest.fixture
def shore_spot(area):
    return SpotFactory(area=area, name=GENERATED_NAME, name_distance_km=2.5, name_bearing_deg=180)


@pytest.mark.parametrize(("cell_deg", "expected_m"), [(0.0002, 6), (1 / 240, None), (1 / 60, None)])
def test_only_a_survey_grid_gives_a_shore_spot_its_depth(
    run_import, directory, shore_spot, cell_deg, expected_m
):
    write_grid(directory / "grid.tif", -6, cell_deg, SHORE_LAT, SHORE_LON)

    run_import()

    assert list_spot_values("depth_m") == [expected_m]
    assert DepthGridChunk.objects.count() == 1


@pytest.mark.parametrize(
    ("elevation_m", "cell_deg", "expected_m"),
    [(-40, 1 / 240, 40), (-10, 1 / 240, None), (-40, 1 / 60, None)],
)
def test_only_a_fine_grid_in_deep_water_gives_a_wreck_its_depth(
    run_import, directory, elevation_m, cell_deg, expected_m
):
    write_grid(directory / "grid.tif", elevation_m, cell_deg)

    run_import({"a.csv": format_site_csv(depth="")})

    assert list_spot_values("depth_m") == [expected_m]


def test_grid_does_not_replace_the_depth_of_a_wreck(run_import, directory):
    write_grid(directory / "grid.tif", -40, 1 / 240)

    run_import({"a.csv": format_site_csv(depth=33)})

    assert list_spot_values("depth_m") == [33]


def test_grid_in_feet_with_longitudes_up_to_360_is_converted(run_import, directory):
    write_grid(directory / "grid.tif", -100, 1 / 240, lon=LON + 360, unit="ft")

    run_import({"a.csv": format_site_csv(depth="")})

    assert list_spot_values("depth_m") == [30.5]


def test_projected_grid_is_reprojected(run_import, directory):
    write_raster(
        directory / "grid.tif", -40, from_origin(640_450, 5_602_800, 100, 100), "EPSG:32630"
    )

    run_import({"a.csv": format_site_csv(depth="")})

    assert list_spot_values("depth_m") == [40]


@pytest.mark.parametrize(
    ("lat", "expected"), [(SHORE_LAT - 0.001, "mud"), (SHORE_LAT - 0.004, None)]
)
def test_only_a_nearby_sample_gives_the_seabed(run_import, shore_spot, lat, expected):
    run_import({"a.csv": f"latitude,longitude,seabed\n{lat},{SHORE_LON},silt"})

    assert list_spot_values("seabed") == [expected]


@pytest.mark.parametrize(
    ("scale", "expected"),
    [
        (25_000, "sand"),
        (25_000.0, "sand"),
        ("1:25,000", "sand"),
        (1_000_000, None),
        ("1:250 000", None),
        ("250,000", None),
        (10**12, None),
    ],
)
def test_only_a_detailed_polygon_gives_the_seabed(run_import, scale, expected):
    polygon = shapely.Point(LON, LAT).buffer(0.1)
    seabed = format_geojson(polygon, folk_5cl_txt="2. Sand", scale=scale)

    run_import({"a.csv": format_site_csv(), "b.geojson": seabed})

    assert list_spot_values("seabed") == [expected]


@pytest.mark.parametrize(
    ("code", "expected"), [("BCH", "Southsea"), ("PIER", GENERATED_NAME), ("HTL", GENERATED_NAME)]
)
def test_spot_400_m_away_takes_only_the_name_of_a_beach(run_import, shore_spot, code, expected):
    run_import({"GB.txt": format_geonames_line("Southsea", SHORE_LAT, SHORE_LON + 0.0057, code)})

    assert list_spot_values("name") == [expected]


def test_name_goes_to_the_nearest_spot_only(run_import, shore_spot, area):
    SpotFactory(area=area, lon=SHORE_LON + 0.004, name_distance_km=2.5, name_bearing_deg=180)

    run_import({"GB.txt": format_geonames_line("Eastney", SHORE_LAT, SHORE_LON, "BCH")})

    name_distances_km = dict(list_spot_values("lon", "name_distance_km"))
    assert name_distances_km == {SHORE_LON: None, SHORE_LON + 0.004: 2.5}


def test_pruning_restores_the_generated_name(run_import, directory, shore_spot):
    run_import({"GB.txt": format_geonames_line("Eastney", SHORE_LAT, SHORE_LON, "BCH")})
    (directory / "GB.txt").unlink()

    run_import(prune=True)

    assert list_spot_values("name", "name_distance_km") == [(GENERATED_NAME, 2.5)]
