import shutil

import pytest
from django.core.management import CommandError

from leemark.datasets.readers.formats import find_reader
from leemark.datasets.records import SkipReason
from leemark.maps.models import ChartFeature
from leemark.spots.models import Spot


def read_dataset(path):
    return find_reader(path)(path)


@pytest.mark.parametrize(
    ("name", "label", "kind", "min_count"),
    [
        ("wrecks/noaa_awois_wrecks.csv", "NOAA AWOIS wrecks", "wrecks and reefs", 1000),
        ("wrecks/noaa_enc_wrecks.csv", "NOAA ENC wrecks", "wrecks and reefs", 2000),
        ("wrecks/shom_epaves.geojson", "Shom wrecks", "wrecks and reefs", 1500),
        ("wrecks/ukho_wrecks.csv", "UKHO wrecks", "wrecks and reefs", 20_000),
        ("reefs/Artificial_Reefs_in_Florida.geojson", "FWC reefs", "wrecks and reefs", 3500),
        ("seabed/noaa_florida_seabed.csv", "seabed", "seabed features", 10_000),
        (
            "wrecks/historic_england_protected_wrecks.geojson",
            "Historic England sites",
            "protected sites",
            57,
        ),
    ],
)
def test_published_table_is_read_without_errors(dataset_directory, name, label, kind, min_count):
    dataset = read_dataset(dataset_directory / name)

    assert (dataset.label, dataset.row_errors) == (label, [])
    assert dataset.count_records()[kind] >= min_count


def test_gebco_grid_has_deep_sea_in_the_north_and_land_in_the_south(dataset_directory):
    [grid] = read_dataset(next(dataset_directory.glob("bathymetry/gebco*.nc"))).grids

    assert (grid.west, grid.south, grid.east, grid.north) == pytest.approx((-4.5, 43, -2.5, 44))
    assert grid.depths_m[0].mean() > 1000
    assert grid.depths_m[-1].max() < 0


def test_s57_wrecks_with_an_approximate_position_or_doubtful_status_are_skipped(dataset_directory):
    skip_counts = read_dataset(dataset_directory / "enc/US5FL4DR.000").skip_counts

    assert (skip_counts[SkipReason.POORLY_LOCATED], skip_counts[SkipReason.DEAD]) == (6, 3)


def test_s57_cell_gives_chart_features_and_spots(dataset_directory, directory, run_import):
    shutil.copy(dataset_directory / "enc/US5MIACC.000", directory)

    run_import()

    kinds = set(ChartFeature.objects.values_list("kind", flat=True))
    assert kinds == {"contour", "depth_area", "seabed"}
    assert set(Spot.objects.values_list("type", "source")) == {("wreck", "noaa"), ("reef", "noaa")}


@pytest.mark.parametrize("size", [3000, 200_000, 1_000_000])
def test_truncated_s57_cell_is_refused(dataset_directory, directory, run_import, size):
    content = (dataset_directory / "enc/US5MIACC.000").read_bytes()
    (directory / "US5MIACC.000").write_bytes(content[:size])

    with pytest.raises(CommandError, match="Refused US5MIACC"):
        run_import()
