import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import jwt
import pytest
from celery.exceptions import Retry
from django.db import connection

from leemark.alerts import delivery, services
from leemark.alerts.models import Alert, PushToken
from leemark.alerts.push import apns
from leemark.alerts.push.errors import PushUnavailableError
from leemark.alerts.tasks import send_area_alerts
from tests.alerts.factories import Device, create_subscriber, run_job, store_good_days
from tests.alerts.push_servers import build_fcm_error


class WorkerLostError(BaseException):
    pass


@pytest.fixture(autouse=True)
def store_good_weather(area):
    store_good_days(4)


def create_iphones(area, device_count):
    for index in range(device_count):
        Device(create_subscriber(area), "ios", f"token-{index}")


def list_paths(server):
    return [request.path for request in server.accepted_requests]


def test_apns_request(area, subscriber, apns_server):
    Device(subscriber, "ios", "00fc13")

    run_job(area)

    alert, [request] = Alert.objects.get(), apns_server.accepted_requests
    provider_token = request.headers["authorization"].removeprefix("bearer ")
    assert jwt.get_unverified_header(provider_token)["kid"] == "KEY1234567"
    assert request.path == "/3/device/00fc13"
    assert {name: value for name, value in request.headers.items() if "apns" in name} == {
        "apns-topic": "app.leemark",
        "apns-push-type": "alert",
        "apns-collapse-id": str(alert.id),
        "apns-expiration": str(int(alert.sent_at.timestamp()) + 86400),
    }
    assert request.payload["aps"]["alert"]["title"] == "Sunday looks good"
    assert request.payload["body"] == {"path": f"/day/2026-05-17?areaId={area.id}"}


def test_fcm_request(area, subscriber, fcm_server):
    Device(subscriber, "android", "abc:APA91b")

    run_job(area)

    [request] = fcm_server.accepted_requests
    data = request.payload["data"]
    assert request.path == "/v1/projects/leemark-test/messages:send"
    assert request.payload["token"] == "abc:APA91b"
    assert request.payload["android"] == {"priority": "HIGH", "ttl": "86400s"}
    assert (data["title"], data["tag"]) == ("Sunday looks good", str(Alert.objects.get().id))
    assert data["message"].startswith("Portsmouth: best window")
    assert json.loads(data["body"]) == {"path": f"/day/2026-05-17?areaId={area.id}"}


def test_service_credentials_are_reused(area, subscriber, apns_server, fcm_server):
    create_iphones(area, 2)
    Device(subscriber, "android", "phone")
    Device(subscriber, "android", "tablet")

    run_job(area)

    first_request, second_request = apns_server.accepted_requests
    assert first_request.headers["authorization"] == second_request.headers["authorization"]
    assert fcm_server.token_request_count == 1


def test_each_device_has_one_channel(area, subscriber, apns_server):
    iphone = Device(subscriber, "ios", "iphone")
    android_without_credentials = Device(subscriber, "android", "android")

    run_job(area)
    run_job(area)

    assert list_paths(apns_server) == ["/3/device/iphone"]
    assert iphone.fetch_alerts() == []
    assert len(android_without_credentials.fetch_alerts()) == 1


def test_token_registered_after_the_job_gets_no_push(area, subscriber, apns_server):
    device = Device(subscriber)
    run_job(area)
    device.register_token("ios", "late")

    run_job(area)

    assert apns_server.accepted_requests == []


def test_unregistered_tokens_are_deleted(area, subscriber, apns_server, fcm_server):
    Device(subscriber, "ios", "iphone")
    Device(subscriber, "android", "android")
    apns_server.errors = [(410, {}, {"reason": "Unregistered"})]
    fcm_server.errors = [build_fcm_error(404, "UNREGISTERED")]

    run_job(area)

    assert not PushToken.objects.exists()


def test_rejected_push_is_fetched_instead(area, subscriber, apns_server):
    device = Device(subscriber, "ios")
    apns_server.errors = [(400, {}, {"reason": "BadDeviceToken"})]

    run_job(area)

    assert len(device.fetch_alerts()) == 1
    assert PushToken.objects.exists()


@pytest.mark.parametrize("status", [429, 500, 503])
def test_temporary_failure_is_retried(area, subscriber, apns_server, settings, status):
    settings.CELERY_TASK_EAGER_PROPAGATES = False
    device = Device(subscriber, "ios")
    apns_server.errors = [(status, {}, {"reason": "ServiceUnavailable"})] * 2

    send_area_alerts.apply([str(area.id)])

    assert len(apns_server.accepted_requests) == 1
    assert device.fetch_alerts() == []


@pytest.mark.parametrize(("headers", "expected_seconds"), [({}, 60), ({"Retry-After": "300"}, 300)])
def test_retry_delay(area, subscriber, fcm_server, headers, expected_seconds):
    Device(subscriber, "android")
    fcm_server.errors = [build_fcm_error(429, "QUOTA_EXCEEDED", headers)]

    with pytest.raises(Retry) as retry:
        send_area_alerts.apply([str(area.id)], throw=True)

    assert retry.value.when == expected_seconds


def test_outage_of_one_service_does_not_delay_the_other(area, subscriber, apns_server, fcm_server):
    create_iphones(area, 2)
    Device(subscriber, "android")
    fcm_server.shutdown()
    fcm_server.server_close()

    with pytest.raises(PushUnavailableError):
        run_job(area)

    assert len(apns_server.accepted_requests) == 2


def test_pending_push_expires_after_a_day(area, subscriber, apns_server, time_machine):
    Device(subscriber, "ios")
    services.create_area_alerts(area_id=area.id)
    time_machine.shift(timedelta(hours=24))

    run_job(area)

    assert apns_server.accepted_requests == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_jobs_notify_once(area, apns_server, monkeypatch):
    # Workers are processes, which share no connection.
    monkeypatch.setattr(apns, "get_client", apns.get_client.__wrapped__)
    create_iphones(area, 8)
    barrier = Barrier(2)

    def run_job_in_thread():
        barrier.wait()
        try:
            run_job(area)
        finally:
            connection.close()

    with ThreadPoolExecutor(2) as executor:
        for future in [executor.submit(run_job_in_thread) for _ in range(2)]:
            future.result()

    assert sorted(list_paths(apns_server)) == [f"/3/device/token-{index}" for index in range(8)]


@pytest.mark.parametrize(
    ("module", "function_name", "call_count"),
    [(services, "create_deliveries", 0), (delivery, "send_push", 0), (delivery, "send_push", 2)],
)
def test_job_restarted_after_a_lost_worker_notifies_once(
    area, apns_server, monkeypatch, module, function_name, call_count
):
    create_iphones(area, 3)
    function, calls = getattr(module, function_name), []

    def call_until_worker_is_lost(*args, **kwargs):
        if len(calls) == call_count:
            raise WorkerLostError
        calls.append(args)
        return function(*args, **kwargs)

    with monkeypatch.context() as patch:
        patch.setattr(module, function_name, call_until_worker_is_lost)
        with pytest.raises(WorkerLostError):
            run_job(area)
    run_job(area)

    assert sorted(list_paths(apns_server)) == [f"/3/device/token-{index}" for index in range(3)]


def test_unrecorded_push_is_repeated_with_the_same_collapse_id(area, apns_server, monkeypatch):
    create_iphones(area, 1)

    def lose_worker(*args, **kwargs):
        raise WorkerLostError

    with monkeypatch.context() as patch:
        patch.setattr(delivery.AlertDelivery, "save", lose_worker)
        with pytest.raises(WorkerLostError):
            run_job(area)
    run_job(area)

    first_request, second_request = apns_server.accepted_requests
    assert first_request.headers["apns-collapse-id"] == second_request.headers["apns-collapse-id"]
