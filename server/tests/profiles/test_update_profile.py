import uuid

import pytest

from leemark.accounts.models import User
from tests.areas.factories import AreaFactory


def test_preferences_are_saved(api_client, user):
    changes = {"level": "expert", "style": "boat", "fishesAtNight": True, "language": "pt"}

    api_client.patch("/me", changes)
    user.refresh_from_db()

    assert changes.items() <= api_client.get("/me").json().items()


def test_one_unit_changes_alone(api_client):
    units = api_client.patch("/me", {"units": {"weight": "lb"}}).json()["units"]

    assert (units["weight"], units["height"]) == ("lb", "m")


def test_position_selects_the_nearest_area(api_client):
    AreaFactory(name="Portsmouth", lat=50.8, lon=-1.09)
    brest = AreaFactory(name="Brest", lat=48.39, lon=-4.49)

    profile = api_client.patch("/me", {"homeLat": 48.4, "homeLon": -4.3}).json()

    assert (profile["homeAreaId"], profile["homeLon"]) == (str(brest.id), -4.3)


def test_area_sets_the_position(api_client):
    area = AreaFactory()

    profile = api_client.patch("/me", {"homeAreaId": str(area.id)}).json()

    assert (profile["homeLat"], profile["homeLon"]) == (area.lat, area.lon)


def test_position_outside_coverage_is_rejected(api_client):
    AreaFactory()

    response = api_client.patch("/me", {"homeLat": -33.9, "homeLon": 151.2})

    assert response.json()["code"] == "not_covered"


def test_unknown_area_is_rejected(api_client):
    response = api_client.patch("/me", {"homeAreaId": str(uuid.uuid4())})

    assert response.json()["code"] == "area_not_found"


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"level": "master"}, "level"),
        ({"language": "de"}, "language"),
        ({"units": {"speed": "beaufort"}}, "units.speed"),
        ({"displayName": "a" * 41}, "displayName"),
        ({"homeLat": "NaN", "homeLon": 0}, "homeLat"),
        ({"homeLat": 50}, "non_field_errors"),
    ],
)
def test_invalid_value_is_rejected(api_client, changes, expected_field):
    assert list(api_client.patch("/me", changes).json()["fields"]) == [expected_field]


def test_entitlement_and_email_are_read_only(api_client, user):
    changes = {"tier": "pro", "proUntil": "2100-01-01T00:00:00Z", "email": "other@example.com"}

    profile = api_client.patch("/me", changes).json()

    assert (profile["tier"], profile["email"]) == ("free", user.email)


def test_concurrent_purchase_is_not_overwritten(api_client):
    User.objects.update(pro_until="2100-01-01T00:00:00Z")

    api_client.patch("/me", {"level": "expert"})

    assert User.objects.get().is_pro


def test_requires_authentication(anonymous_client):
    assert anonymous_client.patch("/me", {}).status_code == 401
