import numpy as np
import pytest
import shapely

from leemark.maps.chart_data import DepthShape, SeabedShape
from leemark.maps.serializers import ChartTileSerializer
from leemark.maps.services import replace_chart_features, replace_depth_grids
from leemark.maps.tile_geometry import TILE_EXTENT, Tile
from tests.maps.factories import (
    SOLENT_TILE,
    convert_to_degrees,
    create_flat_grid,
    create_grid,
    request_tile,
)


def get_depth_at(tile_json, x, y):
    """Return the deepest band that contains the point, by the even-odd rule."""
    depths_m = [
        band["depthM"]
        for band in tile_json["bands"]
        if sum(
            shapely.contains_xy(shapely.Polygon(np.reshape(ring, (-1, 2))), x, y)
            for ring in band["rings"]
        )
        % 2
    ]
    return max(depths_m, default=0)


def get_contour(tile_json, depth_m):
    (contour,) = (item for item in tile_json["contours"] if item["depthM"] == depth_m)
    return shapely.MultiLineString([np.reshape(line, (-1, 2)) for line in contour["lines"]])


def import_depth_area(source_name, box, depth_m):
    area = DepthShape(convert_to_degrees(shapely.box(*box)), depth_m)
    replace_chart_features(source_name=source_name, depth_areas=[area])


def import_sloping_grid():
    """The depth is 20 m along 50.6° N, and grows southwards."""
    lats = 52 - (np.arange(400) + 0.5) / 200
    depths_m = np.tile((20 + (50.6 - lats) * 100)[:, np.newaxis], (1, 400))
    replace_depth_grids(source_name="slope.tif", grids=[create_grid(depths_m)])


def test_reports_no_data_without_imports(api_client):
    assert request_tile(api_client) == {
        "hasDepth": False,
        "hasSeabed": False,
        "bands": [],
        "contours": [],
        "seabed": [],
    }


def test_grid_contour_lies_at_its_latitude(api_client):
    import_sloping_grid()

    contour = convert_to_degrees(get_contour(request_tile(api_client), 20))

    assert shapely.get_coordinates(contour)[:, 1] == pytest.approx(50.6, abs=0.001)


def test_grid_contour_continues_in_the_adjacent_tile(api_client):
    import_sloping_grid()

    west = get_contour(request_tile(api_client), 20)
    east = get_contour(request_tile(api_client, SOLENT_TILE._replace(x=SOLENT_TILE.x + 1)), 20)

    assert west.intersects(
        shapely.transform(east, lambda units: units + np.array([TILE_EXTENT, 0]))
    )


def test_grid_contours_are_approximate(api_client):
    import_sloping_grid()

    assert {item["isApproximate"] for item in request_tile(api_client)["contours"]} == {True}


def test_grid_without_values_is_no_data(api_client):
    depths_m = np.full((20, 20), np.nan)
    depths_m[0, 0] = 30
    replace_depth_grids(source_name="sparse.tif", grids=[create_grid(depths_m)])

    assert request_tile(api_client)["hasDepth"] is False


def test_finer_grid_hides_a_coarser_one(api_client):
    replace_depth_grids(source_name="fine.tif", grids=[create_flat_grid(12, size=50)])
    replace_depth_grids(source_name="coarse.tif", grids=[create_flat_grid(60, size=10)])

    assert get_depth_at(request_tile(api_client), 2000, 2000) == 10


def test_chart_hides_the_grid_only_where_it_has_depth_areas(api_client):
    replace_depth_grids(source_name="grid.tif", grids=[create_flat_grid(60)])
    import_depth_area("harbour.000", (1000, 1000, 2000, 2000), depth_m=5.4)

    tile_json = request_tile(api_client)

    assert (get_depth_at(tile_json, 1500, 1500), get_depth_at(tile_json, 3000, 3000)) == (5, 50)


def test_harbour_chart_hides_a_coastal_chart(api_client):
    import_depth_area("coastal.000", (0, 0, 4000, 4000), depth_m=20)
    import_depth_area("harbour.000", (1000, 1000, 2000, 2000), depth_m=2)

    assert get_depth_at(request_tile(api_client), 1500, 1500) == 2


def test_charted_contour_keeps_its_depth(api_client):
    line = convert_to_degrees(shapely.LineString([(100, 200), (900, 700)]))
    replace_chart_features(source_name="cell.000", contours=[DepthShape(line, 9.1)])

    assert request_tile(api_client)["contours"] == [
        {"depthM": 9.1, "isApproximate": False, "lines": [[100, 200, 900, 700]]}
    ]


def test_close_seabed_samples_are_thinned(api_client):
    points = [convert_to_degrees(shapely.Point(x, 50)) for x in (10, 20, 1000)]
    replace_chart_features(source_name="s.csv", seabed=[SeabedShape(p, "mud") for p in points])

    assert request_tile(api_client)["seabed"] == [
        {"seabed": "mud", "rings": [], "samples": [10, 50, 1000, 50]}
    ]


def test_self_intersecting_seabed_polygon_is_repaired(api_client):
    polygon = convert_to_degrees(shapely.Polygon([(0, 0), (900, 900), (900, 0), (0, 900)]))
    replace_chart_features(source_name="s.geojson", seabed=[SeabedShape(polygon, "rock")])

    assert len(request_tile(api_client)["seabed"][0]["rings"]) == 2


def test_import_invalidates_the_cached_tile(api_client):
    replace_depth_grids(source_name="grid.tif", grids=[create_flat_grid(12)])
    request_tile(api_client)

    replace_depth_grids(source_name="grid.tif", grids=[create_flat_grid(60)])

    assert get_depth_at(request_tile(api_client), 2000, 2000) == 50


def test_response_matches_its_serializer(api_client):
    import_sloping_grid()
    sample = SeabedShape(convert_to_degrees(shapely.Point(5, 5)), "sand")
    replace_chart_features(source_name="samples.csv", seabed=[sample])

    assert ChartTileSerializer(data=request_tile(api_client)).is_valid()


@pytest.mark.parametrize("tile", [Tile(5, 0, 0), Tile(13, 0, 0), Tile(6, 64, 0), Tile(6, 0, 64)])
def test_rejects_an_address_out_of_range(api_client, tile):
    assert request_tile(api_client, tile)["code"] == "invalid"


def test_requires_authentication(anonymous_client):
    assert anonymous_client.get("/chart-tiles/10/508/344").status_code == 401
