import pytest

from leemark.datasets.errors import InvalidRowError
from leemark.datasets.readers.seabed import classify_seabed
from leemark.datasets.readers.values import parse_coordinate, parse_depth_m, parse_name


@pytest.mark.parametrize(
    "text",
    [
        "-1.09",
        "-1,09",
        "−1.09",
        "1.09W",
        "1 5.4 W",
        "001°05.400'W",
        "W 1° 5′ 24″",
        "-1:05.4",
        "1º 5.4 W",
    ],
)
def test_longitude_notations_are_equivalent(text):
    assert parse_coordinate(text, "longitude") == pytest.approx(-1.09)


@pytest.mark.parametrize("text", ["", "north", "91", "nan", "50 61 N", "50 30 E", "-50 30 S"])
def test_invalid_latitude_is_rejected(text):
    with pytest.raises(InvalidRowError, match="latitude="):
        parse_coordinate(text, "latitude")


@pytest.mark.parametrize(
    ("text", "expected_m"),
    [
        ("12,5", 12.5),
        ("12 m", 12),
        ("100 ft", 30.5),
        ("10 fathoms", 18.3),
        ("0", None),
        ("-1", None),
    ],
)
def test_depth_is_converted_to_metres(text, expected_m):
    assert parse_depth_m(text) == expected_m


@pytest.mark.parametrize("text", ["1,234", "deep", "12 yd", "99999"])
def test_ambiguous_or_invalid_depth_is_rejected(text):
    with pytest.raises(InvalidRowError, match="depth="):
        parse_depth_m(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("HMS WARSPITE (PART OF)", "HMS Warspite (Part Of)"),
        ("L'ESPÉRANCE II", "L'Espérance II"),
        ("ST MARY'S", "St Mary's"),
        ("McAllister  Reef", "McAllister Reef"),
        ("WRECK", ""),
        ("UNKNOWN BARGE", ""),
    ],
)
def test_name_is_normalized(text, expected):
    assert parse_name(text) == expected


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("sand,shells", "sand"),
        ("Coarse sand", "sand"),
        ("1. Mud to muddy Sand", "mud"),
        ("5. Rock & boulders", "rock"),
        ("mud,sand", "mixed"),
        ("shells", "mixed"),
        ("unknown", None),
    ],
)
def test_seabed_description_is_classified(description, expected):
    assert classify_seabed(description) == expected
