import pytest

from leemark.tides.stations import UnknownStationError, find_nearest_stations, get_station
from tests.tides import station_ids


def test_unknown_id_is_named_in_the_error():
    with pytest.raises(UnknownStationError, match="noaa/0"):
        get_station("noaa/0")


def test_nearest_stations_are_ordered_by_distance():
    nearest = find_nearest_stations(48.38, -4.49, count=5)

    distances = [distance_km for _, distance_km in nearest]
    assert nearest[0][0].id == station_ids.BREST
    assert distances == sorted(distances)


def test_great_lakes_have_no_station():
    [(_, distance_km)] = find_nearest_stations(43.64, -79.38, count=1)

    assert distance_km > 300


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        (38.7, -9.4, True),
        (43.3, -2.0, True),
        (53.87, 8.72, True),
        (69.65, 18.96, True),
        (43.3, 5.35, False),
        (54.18, 12.1, False),
        (42.35, -71.05, False),
    ],
    ids=["Lisbon", "Biscay", "Cuxhaven", "Tromsø", "Marseille", "Baltic", "Boston"],
)
def test_brest_coefficient_applies_to_european_ocean_coasts(lat, lon, expected):
    [(station, _)] = find_nearest_stations(lat, lon, count=1)

    assert station.uses_brest_coefficient == expected


def test_coastal_observatory_gauge_is_named_after_its_own_town():
    [(station, _)] = find_nearest_stations(50.81, -0.1, count=1)

    assert station.name == "Brighton"
