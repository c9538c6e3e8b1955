import json
import logging
import smtplib

import pytest
from django.db import OperationalError, connection

from leemark.accounts.tasks import delete_expired_credentials
from leemark.core.log_format import JsonFormatter
from tests.config.production import run_production_python

pytestmark = pytest.mark.django_db

EMAIL = "angler@example.com"
LATITUDE = "50.77812"


@pytest.fixture
def log_capture(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


def parse_entries(text, logger_name):
    entries = map(json.loads, text.splitlines())
    return [entry for entry in entries if entry["logger"] == logger_name]


def test_request_has_one_entry_with_route_status_and_duration(api_client, log_capture):
    api_client.get("/chart-tiles/10/508/343")

    (entry,) = parse_entries(log_capture.text, "leemark.core.request_log")
    assert entry["route"] == "/chart-tiles/<int:zoom>/<int:x>/<int:y>"
    assert (entry["method"], entry["status"]) == ("GET", 200)
    assert entry["duration_ms"] >= 0


@pytest.mark.parametrize("url", [f"/areas/nearest?lat={LATITUDE}&lon=x", f"/unknown/{LATITUDE}"])
def test_url_is_not_logged(api_client, log_capture, url):
    api_client.get(url)

    assert parse_entries(log_capture.text, "leemark.core.request_log")
    assert LATITUDE not in log_capture.text


@pytest.mark.parametrize(("error_class", "status"), [(ValueError, 500), (OperationalError, 503)])
def test_exception_is_logged_without_its_message(api_client, log_capture, error_class, status):
    def fail_query(*args):
        raise error_class(f"Failing row contains ({LATITUDE})")

    api_client.raise_request_exception = False
    with connection.execute_wrapper(fail_query):
        response = api_client.get("/groups")

    assert response.status_code == status
    assert error_class.__name__ in log_capture.text
    assert "in fail_query" in log_capture.text
    assert LATITUDE not in log_capture.text


def test_refused_recipient_is_not_logged(anonymous_client, log_capture, monkeypatch):
    def refuse_recipient(*args, **kwargs):
        raise smtplib.SMTPRecipientsRefused({EMAIL: (550, b"No such user")})

    monkeypatch.setattr("leemark.accounts.emails.send_mail", refuse_recipient)

    anonymous_client.post("/auth/code", {"email": EMAIL})

    assert "SMTPRecipientsRefused" in log_capture.text
    assert EMAIL not in log_capture.text


def test_arguments_of_library_loggers_are_omitted(log_capture):
    logging.getLogger("httpx").info("HTTP Request: %s", "/3/device/device-token")

    assert parse_entries(log_capture.text, "httpx")[0]["message"] == "HTTP Request: %s"


def test_task_has_one_entry_with_its_state(log_capture):
    delete_expired_credentials.delay()

    (entry,) = parse_entries(log_capture.text, "leemark.core.task_log")
    assert (entry["task"], entry["state"]) == (delete_expired_credentials.name, "SUCCESS")


def test_production_replaces_the_handlers_of_uvicorn():
    script = """
import logging, uvicorn
uvicorn.Config("config.asgi:application").load()
logging.getLogger("uvicorn.access").info("%s %s %s %s %d", "client", "GET", "/?lat=50", "1.1", 200)
logging.getLogger("uvicorn.error").warning("Invalid HTTP request received.")
"""

    result = run_production_python("-c", script)

    (entry,) = parse_entries(result.stderr, "uvicorn.error")
    assert entry["message"] == "Invalid HTTP request received."
    assert "lat=50" not in result.stdout + result.stderr
