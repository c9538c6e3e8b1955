import pytest

from tests.areas.factories import AreaFactory
from tests.tides import station_ids


@pytest.fixture
def area(db):
    return AreaFactory(
        tide_station_id=station_ids.PORTSMOUTH,
        tide_station_distance_km=1.46,
        alternative_tide_stations=[{"id": station_ids.BREST, "distance_km": 380}],
    )
