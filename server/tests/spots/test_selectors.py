from leemark.spots.selectors import list_nearby_spots
from tests.spots.factories import MarkFactory, SpotFactory


def list_nearby_names(user, radius_km=10, limit=10):
    nearby = list_nearby_spots(user, 50.8, -1.088, radius_km=radius_km, limit=limit)
    return [spot.name for spot, _ in nearby]


def test_nearby_spots_are_the_nearest_up_to_the_limit(pro_user):
    for name, lat in [("third", 50.83), ("first", 50.81), ("second", 50.78)]:
        SpotFactory(name=name, lat=lat)

    assert list_nearby_names(pro_user, limit=2) == ["first", "second"]


def test_nearby_spots_exclude_the_corners_of_the_box(pro_user):
    SpotFactory(lat=50.88, lon=-0.96)

    assert list_nearby_names(pro_user) == []


def test_nearby_spots_of_a_free_user_are_free_spots_and_own_marks(user):
    SpotFactory(name="free", lat=50.81, free_tier=True)
    MarkFactory(name="own", lat=50.82, owner=user)
    SpotFactory(name="locked")
    MarkFactory(name="another user's", is_private=False)

    assert list_nearby_names(user) == ["free", "own"]


def test_nearby_spots_can_be_limited_to_types(pro_user):
    SpotFactory()
    wreck = SpotFactory(type="wreck")

    nearby = list_nearby_spots(pro_user, 50.78, -1.09, radius_km=5, limit=5, spot_types=["wreck"])

    assert [item.spot for item in nearby] == [wreck]
