import zipfile

import pytest
from django.core.management import CommandError, call_command

from leemark.areas.bundles import write_bundle
from leemark.areas.services import load_areas
from leemark.maps.models import DepthGridChunk
from leemark.spots.catalogue_index import get_catalogue_version
from leemark.spots.loading import load_spots
from leemark.spots.models import Spot
from tests.areas.bundles import write_areas_file
from tests.datasets.factories import (
    format_geonames_line,
    format_site_csv,
    list_spot_values,
    write_grid,
)
from tests.spots.test_load_spots import SPOT_ROW


def write_archive(path, files):
    with zipfile.ZipFile(path, "w") as archive:
        for name, text in files.items():
            archive.writestr(name, text)


def test_unchanged_rerun_writes_nothing(run_import):
    run_import({"a.csv": format_site_csv()})
    version = get_catalogue_version()

    assert run_import() == "Files: 1 unchanged\nCatalogue: up to date\n"
    assert get_catalogue_version() == version


@pytest.mark.parametrize("overrides", [{"depth": 25}, {"status": "dead"}])
def test_update_or_deletion_changes_the_catalogue_version(run_import, overrides):
    run_import({"a.csv": format_site_csv()})
    version = get_catalogue_version()

    run_import({"a.csv": format_site_csv(**overrides)})

    assert get_catalogue_version() != version


def test_data_of_a_renamed_file_survives_pruning(run_import, directory):
    run_import({"a.csv": format_site_csv()})
    (directory / "a.csv").rename(directory / "b.csv")

    run_import(prune=True)

    assert list_spot_values("name") == ["Camswan"]


def test_data_of_a_deleted_file_stays_without_pruning(run_import, directory):
    run_import({"a.csv": format_site_csv()})
    (directory / "a.csv").unlink()

    run_import()

    assert list_spot_values("name") == ["Camswan"]


def test_pruning_removes_a_member_that_the_archive_no_longer_has(run_import, directory):
    retained_files = {"sites/b.csv": format_site_csv("Luis", lat=50.5311)}
    write_archive(directory / "a.zip", {"a.csv": format_site_csv(), **retained_files})
    run_import()
    write_archive(directory / "a.zip", retained_files)

    report = run_import(prune=True)

    assert list_spot_values("name") == ["Luis"]
    assert "Files: 1 unchanged" in report


def test_pruning_keeps_the_members_of_a_damaged_archive(run_import, directory):
    write_archive(directory / "a.zip", {"a.csv": format_site_csv()})
    run_import()

    with pytest.raises(CommandError, match="unreadable"):
        run_import({"a.zip": "PK\x03\x04 truncated"}, prune=True)

    assert list_spot_values("name") == ["Camswan"]


def test_other_files_are_ignored(run_import):
    report = run_import({"README.md": "# Data", "tides.csv": "lat,lon,height_m\n50,-1,2"})

    assert "Ignored tides.csv: no type or seabed column\nFiles: 2 ignored" in report


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("", "neither UTF-8 text nor"),
        ("<html>Not found</html>", "no latitude and longitude columns"),
        ("name,type,lat,lon\n", "no rows"),
        (format_site_csv(lat="north"), "line 2: latitude='north'"),
        (format_site_csv(depth="18,5"), "line 2: 7 cells under 6 column names"),
        (format_site_csv(name='"Camswan') + "Luis,wreck,50,-1,9,live\n", "close its quote"),
        ("type;lat;lon;depth\nwreck;50,55;-1,01;1.200", "depth='1.200' is ambiguous"),
        ('{"features": [{"geometry": {"type": "Pt"}}]}', "feature 1 is not valid GeoJSON"),
        ('{"type": "FeatureCollection", "features": [{"type": "Feat', "GeoJSON"),
    ],
)
def test_bad_version_of_a_file_is_refused_by_name_and_loses_nothing(run_import, text, cause):
    run_import({"a.csv": format_site_csv()})

    with pytest.raises(CommandError, match=f"Refused a.csv: .*{cause}"):
        run_import({"a.csv": text, "b.csv": format_site_csv("Luis", lat=50.5311)})

    assert list_spot_values("name") == ["Camswan", "Luis"]


def test_truncated_grid_is_refused_and_loses_nothing(run_import, directory):
    path = directory / "grid.tif"
    write_grid(path, -40, 0.01)
    run_import()
    path.write_bytes(path.read_bytes()[:1000])

    with pytest.raises(CommandError, match=r"Refused grid\.tif"):
        run_import()

    assert DepthGridChunk.objects.count() == 1


def test_damaged_archive_is_refused(run_import):
    with pytest.raises(CommandError, match=r"Refused a\.zip: the ZIP archive is unreadable"):
        run_import({"a.zip": "PK\x03\x04 truncated"})


def test_name_in_another_encoding_is_refused(run_import, directory):
    (directory / "a.csv").write_bytes(format_site_csv("Éole").encode("cp1252"))

    with pytest.raises(CommandError, match="save the file as UTF-8"):
        run_import()


def test_invalid_row_is_reported_and_the_others_import(run_import):
    report = run_import({"a.csv": format_site_csv() + "Luis,wreck,50.53,-1.01,deep,live\n"})

    assert "line 3: depth='deep'" in report
    assert list_spot_values("name") == ["Camswan"]


def test_new_bundle_keeps_the_imported_spots_and_names(run_import, tmp_path):
    bundle_path = tmp_path / "test_spots.csv.gz"
    load_areas(path=write_areas_file(tmp_path))
    write_bundle(bundle_path, [SPOT_ROW])
    load_spots(path=bundle_path)
    names = format_geonames_line("Sainte-Anne", SPOT_ROW["lat"], SPOT_ROW["lon"], "BCH")
    run_import({"a.csv": format_site_csv(), "FR.txt": names})

    write_bundle(bundle_path, [SPOT_ROW | {"exposure_arc_deg": 110}])
    load_spots(path=bundle_path)

    assert list_spot_values("name") == ["Camswan", "Sainte-Anne"]


def test_database_without_areas_is_refused(db, directory):
    with pytest.raises(CommandError, match="load_spots"):
        call_command("import_datasets", directory)

    assert not Spot.objects.exists()


def test_missing_directory_is_refused(directory):
    with pytest.raises(CommandError, match="is not a directory"):
        call_command("import_datasets", directory / "missing")
