import pytest

from tests.forecasts.factories import create_town


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    """04:10 in Portsmouth, on a day of spring tides."""
    time_machine.move_to("2026-05-18T03:10:00Z", tick=False)


@pytest.fixture
def area(db):
    return create_town("Portsmouth")
