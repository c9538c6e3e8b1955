from datetime import UTC, date, datetime, timedelta

import pytest

from leemark.alerts.messages import build_message
from leemark.alerts.models import Alert
from tests.accounts.factories import UserFactory
from tests.alerts.factories import Device, run_job, store_good_days
from tests.areas.factories import AreaFactory


@pytest.fixture
def device(area, subscriber):
    device = Device(subscriber)
    store_good_days(4)
    run_job(area)
    return device


def build_alert(language="en", is_sample=False, **area_fields):
    return Alert(
        user=UserFactory.build(language=language),
        area=AreaFactory.build(**area_fields),
        date=date(2026, 5, 17),
        window_start=datetime(2026, 5, 17, 15, 40, tzinfo=UTC),
        window_end=datetime(2026, 5, 17, 18, 10, tzinfo=UTC),
        score=85,
        is_sample=is_sample,
        sent_at=datetime(2026, 5, 13, tzinfo=UTC),
    )


def test_device_without_push_token_fetches_the_alert(area, device):
    [alert] = device.fetch_alerts()

    assert alert["title"] == "Sunday looks good"
    assert alert["path"] == f"/day/2026-05-17?areaId={area.id}"


def test_later_sign_in_does_not_repeat_the_alert(subscriber, device):
    assert Device(subscriber).fetch_alerts() == []


def test_other_user_gets_nothing(user, device):
    assert Device(user).fetch_alerts() == []


def test_alert_expires_after_a_day(device):
    Alert.objects.update(sent_at=Alert.objects.get().sent_at - timedelta(hours=24))

    assert device.fetch_alerts() == []


def test_alert_is_withheld_once_alerts_are_off(device):
    device.client.patch("/me", {"alertsOn": False})

    assert device.fetch_alerts() == []


def test_refreshed_access_token_identifies_the_same_device(device):
    response = device.client.post("/auth/refresh", {"refresh": device.credentials.refresh})
    device.client.credentials(HTTP_AUTHORIZATION=f"Bearer {response.json()['access']}")

    assert len(device.fetch_alerts()) == 1


@pytest.mark.parametrize(
    ("language", "expected_title", "expected_body"),
    [
        ("en", "Sunday looks good", "Portsmouth: best window 16:40–19:10, score 85."),
        ("fr", "Dimanche s’annonce bien", "Portsmouth : meilleur créneau 16:40–19:10, note 85."),
        ("es", "El domingo pinta bien", "Portsmouth: mejor franja 16:40–19:10, nota 85."),
        ("it", "Domenica promette bene", "Portsmouth: fascia migliore 16:40–19:10, voto 85."),
        ("pt", "Domingo promete boa pesca", "Portsmouth: melhor janela 16:40–19:10, nota 85."),
    ],
)
def test_text_has_the_local_day_and_time(language, expected_title, expected_body):
    message = build_message(build_alert(language))

    assert (message.title, message.body) == (expected_title, expected_body)


def test_united_states_have_a_12_hour_clock():
    alert = build_alert(country_code="US", time_zone="America/Chicago")

    assert "10:40 AM–1:10 PM" in build_message(alert).body


@pytest.mark.parametrize(
    ("language", "expected_label"),
    [
        ("en", "Sample weather."),
        ("fr", "Météo fictive."),
        ("es", "Tiempo de ejemplo."),
        ("it", "Meteo di esempio."),
        ("pt", "Tempo de exemplo."),
    ],
)
def test_sample_weather_is_labelled(language, expected_label):
    assert build_message(build_alert(language, is_sample=True)).body.endswith(expected_label)
