from leemark.tide_tables.serializers import TideStationListSerializer
from tests.areas.factories import AreaFactory


def test_lists_the_default_station_first_and_marks_a_distant_one(api_client, area):
    body = api_client.get("/tide-stations", {"areaId": area.id}).json()

    assert TideStationListSerializer(data=body).is_valid(raise_exception=True)
    assert [
        (station["name"], station["distanceKm"], station["isDefault"], station["isApproximate"])
        for station in body["stations"]
    ] == [("Portsmouth", 1.5, True, False), ("Brest", 380, False, True)]


def test_area_without_a_station_has_an_empty_list(api_client):
    response = api_client.get("/tide-stations", {"areaId": AreaFactory().id})

    assert response.json() == {"stations": []}
