import pytest

from tests.forecasts.factories import create_town
from tests.spots.factories import SpotFactory


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    """04:10 on a Monday in Portsmouth, with spring tides."""
    time_machine.move_to("2026-05-18T03:10:00Z", tick=False)


@pytest.fixture
def area(db):
    return create_town("Portsmouth")


@pytest.fixture
def spot(area):
    return SpotFactory(area=area, name="South Beach", free_tier=True)


@pytest.fixture
def ask(area, spot):
    def post_question(client, question, **body):
        body = {"question": question, "areaId": str(area.id), **body}
        return client.post("/assistant", body, format="json")

    return post_question
