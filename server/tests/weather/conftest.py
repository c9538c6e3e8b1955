import uuid

import pytest

from tests.weather.grib_files import import_paths


@pytest.fixture
def import_messages(db, tmp_path):
    def write_and_import(*messages, name=None):
        path = tmp_path / (name or f"{uuid.uuid4()}.grib2")
        path.write_bytes(b"".join(messages))
        import_paths(path)

    return write_and_import
