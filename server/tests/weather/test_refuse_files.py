import pytest
from django.core.management import CommandError

from leemark.weather.selectors import get_weather, get_weather_version
from tests.weather.grib_files import (
    CLOUD,
    GUST,
    RUN_TIME,
    WAVE_HEIGHT,
    encode_message,
    import_paths,
)

MESSAGE = encode_message(GUST, [1, 2, 3, 4, 5])
INVALID_CONTENTS = {
    "empty": (b"", "no GRIB message"),
    "error page": (b"<html>404 Not Found</html>", "no GRIB message"),
    "cut inside a message": (MESSAGE + MESSAGE[:-20], "truncated"),
    "cut inside a start marker": (MESSAGE + b"GR", "not a GRIB message"),
    "damaged start marker": (MESSAGE + b"XXXX" + MESSAGE[4:] + MESSAGE, "not a GRIB message"),
    "damaged end marker": (MESSAGE + MESSAGE[:-4] + b"XXXX", "corrupt"),
    "impossible value": (MESSAGE + encode_message(CLOUD, 5000), "values outside"),
    "other continent": (encode_message(GUST, 5, lats=(-30, -31)), "no supported field"),
}


@pytest.mark.parametrize(("content", "reason"), INVALID_CONTENTS.values(), ids=INVALID_CONTENTS)
def test_invalid_file_is_refused_by_name(import_messages, content, reason):
    with pytest.raises(CommandError, match=rf"bad\.grib2: .*{reason}"):
        import_messages(content, name="bad.grib2")


def test_missing_file_is_refused_by_name(tmp_path):
    with pytest.raises(CommandError, match=r"absent\.grib2: .*No such file"):
        import_paths(tmp_path / "absent.grib2")


def test_failure_after_the_first_variable_leaves_the_store_unchanged(import_messages, settings):
    import_messages(encode_message(GUST, 10))
    version, cube_paths = get_weather_version(), list(settings.MEDIA_ROOT.rglob("*.cube"))

    with pytest.raises(CommandError):
        import_messages(encode_message(GUST, 20), encode_message(WAVE_HEIGHT, 900))

    assert get_weather(48.5, -4.5, RUN_TIME, 1).gust_kn[0] == 19.4
    assert get_weather_version() == version
    assert list(settings.MEDIA_ROOT.rglob("*.cube")) == cube_paths


def test_zero_padding_between_messages_is_accepted(import_messages):
    import_messages(MESSAGE, bytes(8), encode_message(CLOUD, 40), bytes(8))

    assert get_weather(48.5, -4.5, RUN_TIME, 1).cloud_pct[0] == 40
