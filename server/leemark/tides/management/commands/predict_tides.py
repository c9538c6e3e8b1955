import csv
from datetime import UTC, date, datetime, time
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from leemark.core.time_series import SECONDS_PER_DAY
from leemark.tides.prediction import FIRST_DATE, LAST_DATE, predict_tide
from leemark.tides.stations import find_nearest_stations

MAX_DAY_COUNT = 3660
MAX_DISTANCE_KM = 500


class Command(BaseCommand):
    help = (
        "Writes the high and low waters of the nearest station to standard output as CSV, and the"
        " station to standard error. Days are UTC. Needs no database."
    )
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--lat", type=float, required=True, help="degrees north")
        parser.add_argument("--lon", type=float, required=True, help="degrees east")
        parser.add_argument("--start", type=date.fromisoformat, required=True, help="YYYY-MM-DD")
        parser.add_argument("--days", type=int, default=1, help=f"1 to {MAX_DAY_COUNT}")

    def handle(self, *args: Any, lat: float, lon: float, start: date, days: int, **_: Any) -> None:
        check_range("--lat", lat, -90, 90)
        check_range("--lon", lon, -180, 180)
        check_range("--start", start, FIRST_DATE, LAST_DATE)
        check_range("--days", days, 1, MAX_DAY_COUNT)
        [(station, distance_km)] = find_nearest_stations(lat, lon, count=1)
        if distance_km > MAX_DISTANCE_KM:
            raise CommandError(
                f"No station is within {MAX_DISTANCE_KM} km of lat={lat}, lon={lon}."
            )
        self.stderr.write(
            f"{station.name} ({station.id}), {distance_km:.1f} km away, datum {station.datum}",
            style_func=str,
        )

        start_time = datetime.combine(start, time.min, UTC).timestamp()
        tide = predict_tide(station, start_time, start_time + days * SECONDS_PER_DAY)
        extremes = tide.extremes
        writer = csv.writer(self.stdout, lineterminator="\n")
        writer.writerow(["time_utc", "event", "height_m", "coefficient"])
        writer.writerows(
            zip(
                (f"{datetime.fromtimestamp(t, UTC):%Y-%m-%dT%H:%M:%SZ}" for t in extremes.times),
                extremes.types,
                (f"{height:z.3f}" for height in extremes.heights),
                tide.compute_coefficients(extremes.times),
                strict=True,
            )
        )


def check_range(option: str, value: Any, minimum: Any, maximum: Any) -> None:
    if not minimum <= value <= maximum:
        raise CommandError(f"{option}={value} is outside the range {minimum} to {maximum}.")
