import pytest

from leemark.spots import map_responses
from leemark.spots.serializers import MapSpotSerializer, SpotListSerializer
from tests.spots.factories import MarkFactory, SpotFactory
from tests.spots.requests import SOLENT_BOX, get_spots
from tests.weather.factories import CALM_WEATHER, store_weather


def list_names(body):
    return sorted(spot["name"] for spot in body["spots"])


def test_response_matches_its_schema(api_client):
    store_weather(**CALM_WEATHER)
    SpotFactory(free_tier=True, name_distance_km=2.4, name_bearing_deg=180)
    SpotFactory()

    body = get_spots(api_client)

    assert len(SpotListSerializer.parse(body)["clusters"]) == 1
    assert body["spots"][0].keys() == MapSpotSerializer().fields.keys()


def test_pro_user_gets_the_catalogue_and_own_marks_in_the_box(pro_client, pro_user):
    SpotFactory(name="catalogue")
    MarkFactory(name="own", owner=pro_user)
    MarkFactory(name="another user's", is_private=False)
    SpotFactory(name="outside", lat=51)

    assert list_names(get_spots(pro_client)) == ["catalogue", "own"]


def test_free_user_gets_other_spots_only_as_a_count_at_a_cell_center(api_client):
    SpotFactory(name="free", free_tier=True)
    SpotFactory.create_batch(2, lat=50.761, lon=-1.088)
    MarkFactory()

    body = get_spots(api_client)

    assert list_names(body) == ["free"]
    assert body["clusters"] == [{"lat": 50.775, "lon": -1.075, "spotCount": 2, "isLocked": True}]


def test_small_boxes_do_not_reveal_where_a_locked_spot_is_in_its_cell(api_client):
    SpotFactory(lat=50.761, lon=-1.088)

    around_spot = get_spots(api_client, "-1.089,50.760,-1.087,50.762")
    beside_spot = get_spots(api_client, "-1.062,50.790,-1.060,50.792")

    assert around_spot["clusters"] == beside_spot["clusters"] != []


def test_box_over_the_limit_gives_clusters_and_still_own_marks(pro_client, pro_user, monkeypatch):
    monkeypatch.setattr(map_responses, "MAX_SPOT_COUNT", 2)
    for lat in (50.7, 50.8, 60.4):
        SpotFactory(lat=lat, lon=1)
    MarkFactory(name="own", owner=pro_user)

    body = get_spots(pro_client, "-10,40,10,65")

    assert list_names(body) == ["own"]
    assert body["clusters"] == [
        {"lat": 50.75, "lon": 1, "spotCount": 2, "isLocked": False},
        {"lat": 60.4, "lon": 1, "spotCount": 1, "isLocked": False},
    ]


def test_row_limit_drops_marks_before_catalogue_spots(pro_client, pro_user, monkeypatch):
    monkeypatch.setattr(map_responses, "MAX_ROW_COUNT", 2)
    MarkFactory.create_batch(2, name="own", owner=pro_user)
    SpotFactory(name="catalogue")

    assert list_names(get_spots(pro_client)) == ["catalogue", "own"]


def test_counts_include_a_spot_added_after_the_first_request(api_client):
    SpotFactory()
    get_spots(api_client)
    SpotFactory()

    assert get_spots(api_client)["clusters"][0]["spotCount"] == 2


def test_box_across_the_antimeridian_has_the_spots_of_both_sides(pro_client):
    for name, lon in [("east", 179.5), ("west", -179.5), ("outside", 0)]:
        SpotFactory(name=name, lat=52, lon=lon)

    assert list_names(get_spots(pro_client, "179,51,-179,53")) == ["east", "west"]


@pytest.mark.parametrize("bbox", ["179,51,-179,53", "-180,-90,180,90", "10,51,9.9,53"])
def test_wide_and_wrapping_boxes_count_each_locked_spot_once(api_client, bbox):
    SpotFactory(lat=52, lon=179.5)
    SpotFactory(lat=52, lon=-179.5)

    assert sum(cluster["spotCount"] for cluster in get_spots(api_client, bbox)["clusters"]) == 2


def test_empty_database_gives_empty_lists(api_client):
    body = get_spots(api_client)

    assert (body["spots"], body["clusters"], body["weather"]) == ([], [], [])


@pytest.mark.parametrize("bbox", ["", "1,2,3", "a,b,c,d", "nan,0,1,1", "0,51,1,50", "0,0,181,1"])
def test_invalid_box_is_named(api_client, bbox):
    assert list(api_client.get("/spots", {"bbox": bbox}).json()["fields"]) == ["bbox"]


@pytest.mark.parametrize("hour", ["noon", "9999-12-31T23:00:00Z"])
def test_invalid_hour_is_named(api_client, hour):
    response = api_client.get("/spots", {"bbox": SOLENT_BOX, "hour": hour})

    assert list(response.json()["fields"]) == ["hour"]


def test_requires_a_token(anonymous_client):
    assert anonymous_client.get("/spots", {"bbox": SOLENT_BOX}).status_code == 401
