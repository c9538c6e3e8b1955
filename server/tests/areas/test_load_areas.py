import pytest

from leemark.areas.models import Area
from leemark.areas.services import load_areas
from tests.areas.bundles import write_areas_file

pytestmark = pytest.mark.django_db


def test_first_station_is_the_default_and_the_rest_are_alternatives(tmp_path):
    load_areas(path=write_areas_file(tmp_path))

    area = Area.objects.get()
    assert (area.tide_station_id, area.tide_station_distance_km) == ("near", 1)
    assert area.alternative_tide_stations == [{"id": "far", "distance_km": 20}]


def test_area_may_have_no_station(tmp_path):
    load_areas(path=write_areas_file(tmp_path, tide_stations="[]"))

    assert Area.objects.values_list("tide_station_id", "tide_station_distance_km").get() == (
        "",
        None,
    )


def test_same_file_loads_once(tmp_path):
    path = write_areas_file(tmp_path)

    assert [load_areas(path=path), load_areas(path=path)] == [1, 0]


def test_new_file_updates_an_area_under_the_same_id(tmp_path):
    load_areas(path=write_areas_file(tmp_path))
    area_id = Area.objects.get().id

    load_areas(path=write_areas_file(tmp_path, population=150_000))

    assert Area.objects.values_list("id", "population").get() == (area_id, 150_000)


def test_failed_load_is_not_recorded_as_loaded(tmp_path):
    path = write_areas_file(tmp_path, population="many")

    for _ in range(2):
        with pytest.raises(ValueError, match="population"):
            load_areas(path=path)
