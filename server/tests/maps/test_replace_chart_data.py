import numpy as np
import pytest
import shapely

from leemark.maps.chart_data import SeabedShape
from leemark.maps.grid_chunks import sample_depths_m
from leemark.maps.models import ChartFeature, DepthGridChunk
from leemark.maps.services import replace_chart_features, replace_depth_grids
from tests.maps.factories import create_flat_grid, create_grid

pytestmark = pytest.mark.django_db


def test_repeated_grid_import_adds_no_chunks():
    for _ in range(2):
        replace_depth_grids(source_name="grid.tif", grids=[create_flat_grid(30, size=200)])

    assert DepthGridChunk.objects.count() == 4


def test_chunks_of_land_are_not_stored():
    assert replace_depth_grids(source_name="land.tif", grids=[create_flat_grid(-100)]) == 0


def test_interpolation_is_continuous_across_chunks():
    depths_m = np.random.default_rng(1).uniform(5, 100, (10, 256))
    replace_depth_grids(source_name="grid.tif", grids=[create_grid(depths_m, west=0, east=2)])

    (samples,) = sample_depths_m(
        DepthGridChunk.objects.all(), np.array([1 - 1e-9, 1 + 1e-9]), np.array([51.0])
    )

    assert samples[0] == pytest.approx(samples[1])


def test_repeated_feature_import_replaces_only_its_source():
    sample = shapely.Point(-80, 25)
    replace_chart_features(source_name="first.csv", seabed=[SeabedShape(sample, "sand")])
    replace_chart_features(source_name="second.csv", seabed=[SeabedShape(sample, "mud")])

    replace_chart_features(source_name="first.csv", seabed=[SeabedShape(sample, "rock")])

    assert sorted(ChartFeature.objects.values_list("seabed", flat=True)) == ["mud", "rock"]


def test_source_without_features_stores_nothing():
    assert replace_chart_features(source_name="empty.000") == 0
