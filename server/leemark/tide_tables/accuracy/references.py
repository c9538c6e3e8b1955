"""The published tide and current tables in the dataset directory."""

from pathlib import Path

from leemark.tide_tables.accuracy.comparison import Comparison, Event, Row, compare_rows, read_rows
from leemark.tides.currents import load_current_stations, predict_current
from leemark.tides.prediction import predict_tide
from leemark.tides.stations import find_nearest_stations, load_stations

# Label: file name and the prefix of the station ids to take from it.
TIDE_TABLES = {
    "NOAA reference": ("noaa_reference_extremes.csv", "noaa/"),
    "NOAA subordinate": ("noaa_subordinate_extremes.csv", "noaa/"),
    "Norway": ("kartverket_extremes.csv", "kartverket/"),
    "Cuxhaven": ("bsh_extremes.csv", "bsh/"),
    "Vlissingen": ("rws_extremes.csv", "rws/VLISSGN"),
    "Hoek van Holland": ("rws_extremes.csv", "rws/HOEKVHLD"),
}
# The tables of these ports cannot be redistributed. Port: position, and (UTC time, event, height in
# metres above chart datum) as published.
PUBLISHED_PORT_VALUES = {
    "Brest": (
        ("48.383", "-4.495"),
        [("2021-06-27T05:43Z", "high", "6.75"), ("2021-06-27T12:02Z", "low", "1.35")],
    ),
    "Liverpool": (
        ("53.450", "-3.018"),
        [("2019-01-27T03:27Z", "high", "8.72"), ("2019-01-27T10:07Z", "low", "2.13")],
    ),
    "Portsmouth": (
        ("50.802", "-1.111"),
        [("2026-08-31T06:18Z", "low", "0.71"), ("2026-08-31T13:19Z", "high", "4.66")],
    ),
}
# NAP, the Dutch land datum, is within about 0.1 m of mean sea level.
MEAN_LEVEL_DATUMS = {"MSL", "NAP"}


def compare_tide_table(dataset_directory: Path, label: str) -> Comparison:
    file_name, id_prefix = TIDE_TABLES[label]
    rows = read_rows(dataset_directory / "tides" / file_name)
    selected_rows = [row for row in rows if row["station_id"].startswith(id_prefix)]
    return compare_rows(selected_rows, "height_m", predict_tide_events)


def compare_port_values(port: str) -> Comparison:
    (lat, lon), values = PUBLISHED_PORT_VALUES[port]
    station = {"station_id": port, "latitude": lat, "longitude": lon, "datum": "CD"}
    rows = [
        station | {"time_utc": time, "event": event, "height_m": height}
        for time, event, height in values
    ]
    return compare_rows(rows, "height_m", predict_tide_events)


def compare_current_table(dataset_directory: Path) -> Comparison:
    rows = read_rows(dataset_directory / "currents" / "noaa_current_events.csv")
    return compare_rows(rows, "velocity_kn", predict_current_events)


def predict_tide_events(row: Row, start: float, end: float) -> list[Event]:
    [(nearest, _)] = find_nearest_stations(float(row["latitude"]), float(row["longitude"]), count=1)
    station = load_stations().station_by_id.get(row["station_id"], nearest)
    datum_level = station.harmonics.mean if row["datum"] in MEAN_LEVEL_DATUMS else 0
    extremes = predict_tide(station, start, end).extremes
    events = zip(extremes.times, extremes.types, extremes.heights - datum_level, strict=True)
    return [Event(float(time), str(kind), float(height)) for time, kind, height in events]


def predict_current_events(row: Row, start: float, end: float) -> list[Event]:
    station = load_current_stations().station_by_id[row["station_id"]]
    predicted = predict_current(station, start, end).events
    events = zip(predicted.times, predicted.types, predicted.velocities, strict=True)
    return [Event(float(time), str(kind), float(velocity)) for time, kind, velocity in events]
