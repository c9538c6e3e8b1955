import csv
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

BREST_OPTIONS = {"lat": "48.38", "lon": "-4.49", "start": "2021-06-27", "days": "1"}


def run_command(**overrides):
    output = StringIO()
    arguments = [f"--{name}={value}" for name, value in (BREST_OPTIONS | overrides).items()]
    call_command("predict_tides", *arguments, stdout=output, stderr=StringIO())
    return list(csv.DictReader(StringIO(output.getvalue())))


def test_writes_the_extremes_of_the_utc_days_without_a_database():
    rows = run_command()

    assert list(rows[0]) == ["time_utc", "event", "height_m", "coefficient"]
    assert [(row["time_utc"][:13], row["event"]) for row in rows] == [
        ("2021-06-27T05", "high"),
        ("2021-06-27T12", "low"),
        ("2021-06-27T18", "high"),
    ]


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"lat": "91"}, "--lat=91"),
        ({"lon": "nan"}, "--lon=nan"),
        ({"days": "0"}, "--days=0"),
        ({"start": "1800-01-01"}, "--start=1800-01-01"),
        ({"start": "27/06/2021"}, "--start"),
        ({"lat": "-34", "lon": "18"}, "No station is within 500 km"),
    ],
)
def test_invalid_option_is_named_in_the_error(overrides, message):
    with pytest.raises(CommandError, match=message):
        run_command(**overrides)
