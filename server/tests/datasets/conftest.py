import io

import pytest
from django.core.management import call_command

from tests.areas.factories import AreaFactory


@pytest.fixture
def area(db):
    return AreaFactory()


@pytest.fixture
def directory(tmp_path):
    path = tmp_path / "datasets"
    path.mkdir()
    return path


@pytest.fixture
def run_import(area, directory):
    """Write `files`, a mapping of names to text, import the directory and return the report."""

    def run_import(files=None, **options):
        for name, text in (files or {}).items():
            (directory / name).write_text(text, encoding="utf-8")
        output = io.StringIO()
        call_command("import_datasets", directory, stdout=output, verbosity=0, **options)
        return output.getvalue()

    return run_import
