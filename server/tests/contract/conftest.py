import pytest
from django.core import signals
from django.db import close_old_connections

from leemark.accounts.tokens import issue_credentials
from leemark.groups.models import Share
from tests.contract.accounts import Account
from tests.forecasts.factories import create_town
from tests.groups.anglers import Angler
from tests.maps.factories import SOLENT_TILE
from tests.spots.factories import SpotFactory
from tests.sync.devices import SESSION_VALUES
from tests.weather.factories import CALM_WEATHER, store_weather


@pytest.fixture(autouse=True)
def keep_test_transaction(account):
    """The WSGI handler would close the connection after a request, unlike Django's test client.

    This runs after `account`, because the test client reconnects the receiver.
    """
    request_signals = [signals.request_started, signals.request_finished]
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_signals:
        signal.connect(close_old_connections)


@pytest.fixture(autouse=True)
def disable_throttling(isolate_storage, settings):
    settings.CACHES = {"default": {"BACKEND": "django.core.cache.backends.dummy.DummyCache"}}


@pytest.fixture
def account(db):
    """A Pro account with an area, weather, a group and a shared catch that has a photo."""
    area = create_town("Portsmouth")
    spot = SpotFactory(area=area)
    store_weather(**CALM_WEATHER)
    owner, member = Angler(is_subscribed=True, home_area_id=area.id), Angler()
    group = owner.create_group(member)
    catch_id = owner.create_catch()
    photo_id = owner.upload_photo(catch_id).rpartition("/")[2]
    owner.share_record(catch_id, group, is_public=True)
    credentials = issue_credentials(user=owner.user)
    return Account(
        access_token=credentials.access,
        resource_ids={"/areas/{id}": str(area.id), "/spots/{id}": str(spot.id)},
        known_values={
            "areaId": str(area.id),
            "bbox": "-1.2,50.7,-1,50.9",
            "catchId": catch_id,
            "groupId": group["id"],
            "groupIds": [group["id"]],
            "homeAreaId": str(area.id),
            "lat": area.lat,
            "lon": area.lon,
            "photoId": photo_id,
            "recordId": catch_id,
            "refresh": credentials.refresh,
            "regionCode": area.region_code,
            "sessionId": owner.get_session_id(catch_id),
            "shareId": Share.objects.first().id,
            "spotId": str(spot.id),
            "spotIds": [str(spot.id)],
            "stationId": area.tide_station_id,
            "userId": member.user_id,
            **SOLENT_TILE._asdict(),
            **dict.fromkeys(["start", "plannedStart", "time"], SESSION_VALUES["start"]),
            **dict.fromkeys(["end", "plannedEnd"], SESSION_VALUES["end"]),
        },
    )
