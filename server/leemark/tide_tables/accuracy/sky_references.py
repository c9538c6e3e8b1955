"""The US Naval Observatory's daily sun and moon tables in the dataset directory."""

from collections import defaultdict
from datetime import datetime
from pathlib import Path

from leemark.astronomy.sky import compute_sky
from leemark.core.time_series import SECONDS_PER_DAY
from leemark.tide_tables.accuracy.comparison import Comparison, Event, parse_time, read_rows

SKY_FIELD_BY_EVENT = {
    ("sun", "rise"): "sunrises",
    ("sun", "set"): "sunsets",
    ("sun", "begin_civil_twilight"): "dawns",
    ("sun", "end_civil_twilight"): "dusks",
    ("moon", "rise"): "moonrises",
    ("moon", "set"): "moonsets",
    ("moon", "upper_transit"): "moon_upper_transits",
}


def compare_sky_table(dataset_directory: Path) -> Comparison:
    events_by_day = defaultdict(list)
    for row in read_rows(dataset_directory / "astronomy" / "usno_daily_events.csv"):
        if field := SKY_FIELD_BY_EVENT.get((row["body"], row["event"])):
            key = float(row["latitude"]), float(row["longitude"]), row["date_utc"]
            events_by_day[key].append(Event(parse_time(row), field, value=0))

    comparison = Comparison()
    for (lat, lon, date_utc), published in events_by_day.items():
        start = datetime.fromisoformat(f"{date_utc}T00:00Z").timestamp()
        sky = compute_sky(lat, lon, start, start + SECONDS_PER_DAY)
        predicted = [
            Event(float(time), field, value=0)
            for field in SKY_FIELD_BY_EVENT.values()
            for time in getattr(sky, field)
        ]
        comparison.add_excerpt(sorted(published, key=lambda event: event.time), predicted)
    return comparison
