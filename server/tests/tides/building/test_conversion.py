import pytest

from leemark.tides.building.conversion import convert_tide_station
from leemark.tides.constituents import UnknownConstituentError
from tests.tides.building.source_records import create_gauge


def convert_constituents(amplitudes):
    return convert_tide_station(create_gauge(amplitudes=amplitudes))["harmonics"]["constituents"]


def test_unknown_constituent_fails_the_build():
    with pytest.raises(UnknownConstituentError, match="XYZ9"):
        convert_constituents({"XYZ9": 0.1})


def test_ticon_alias_gets_its_phase_correction():
    assert convert_constituents({"SGM": 0.1})["SIGMA1"] == [0.1, 190]


def test_missing_compound_is_inferred_from_its_parents():
    assert convert_constituents({"M6": 0.1, "N2": 0.4})["2MN6"] == [0.06, 10]


@pytest.mark.parametrize(
    ("station_id", "datums", "expected"),
    [
        ("ticon/a-bodc", {"LAT": 0.3, "MSL": 2.9}, ("CD", 2.9)),
        ("ticon/a-bodc", {"LAT": 2.3, "MSL": 4.9}, ("LAT", 2.6)),
        ("ticon/a-meds", {"LAT": -0.5, "MSL": 0}, ("LAT", 0.5)),
        ("ticon/a-mi_c", {"LAT": -0.6, "MSL": 0.1}, ("LAT", 0.7)),
        ("noaa/1", {"MLLW": 1, "MSL": 2.6}, ("MLLW", 1.6)),
    ],
)
def test_datum_depends_on_the_agency_and_the_gauge_zero(station_id, datums, expected):
    record = convert_tide_station(create_gauge(station_id, datums=datums))

    assert (record["properties"]["datum"], record["harmonics"]["mean"]) == expected
