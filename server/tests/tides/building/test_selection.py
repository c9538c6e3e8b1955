import pytest

from leemark.tides.building.selection import select_tide_stations
from tests.tides.building.source_records import create_gauge


def select_ids(sources, sea_distance_km=0):
    selected = select_tide_stations(sources, lambda lat, lon, radius: sea_distance_km <= radius)
    return [source["id"] for source in selected]


NOAA_STATION = create_gauge("noaa/1", latitude=42, longitude=-71)


def test_duplicate_of_a_non_commercial_record_is_kept():
    restricted = create_gauge("ticon/a-cmems", license={"commercial_use": False})
    duplicate = create_gauge("ticon/a-noc", quality={"score": 50, "reason": "duplicate"})

    assert select_ids([NOAA_STATION, restricted, duplicate]) == ["noaa/1", "ticon/a-noc"]


def test_record_on_chart_datum_wins_among_duplicates():
    on_chart_datum = create_gauge("ticon/a-refmar", quality={"score": 10})

    assert select_ids([NOAA_STATION, create_gauge(), on_chart_datum]) == [
        "noaa/1",
        "ticon/a-refmar",
    ]


@pytest.mark.parametrize(
    ("amplitudes", "sea_distance_km", "is_kept"),
    [({"M2": 0.01}, 1, True), ({"M2": 0.01}, 10, False), ({}, 10, True), ({"SA": 0.5}, 1, False)],
    ids=["tideless sea", "lake", "estuary", "river discharge"],
)
def test_only_sea_gauges_are_kept(amplitudes, sea_distance_km, is_kept):
    gauge = create_gauge(amplitudes=amplitudes)

    assert (gauge["id"] in select_ids([NOAA_STATION, gauge], sea_distance_km)) == is_kept
