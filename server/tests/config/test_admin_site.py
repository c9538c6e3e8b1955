import runpy

import pytest
from django.contrib import admin
from django.core.management import call_command
from django.test import Client
from django.urls import reverse

from leemark.accounts.models import User

pytestmark = pytest.mark.django_db

CREDENTIALS = {"username": "staff@example.com", "password": "correct-horse-battery"}
PROXY_HEADERS = {"Host": "testserver", "X-Forwarded-Proto": "https"}


@pytest.fixture
def staff_user():
    return User.objects.create_superuser(CREDENTIALS["username"], CREDENTIALS["password"])


@pytest.fixture
def proxied_client(settings, monkeypatch):
    monkeypatch.setenv("PROXY_COUNT", "1")
    production_settings = runpy.run_path(settings.SERVER_DIR / "config" / "settings.py")
    settings.SECURE_PROXY_SSL_HEADER = production_settings["SECURE_PROXY_SSL_HEADER"]
    settings.SECURE_SSL_REDIRECT = production_settings["SECURE_SSL_REDIRECT"]
    return Client(enforce_csrf_checks=True, headers=PROXY_HEADERS)


@pytest.mark.parametrize(
    ("origin", "status"), [("https://testserver", 302), ("https://other", 403)]
)
def test_login_behind_a_proxy_checks_the_origin(proxied_client, staff_user, origin, status):
    token = proxied_client.get("/admin/login/").cookies["csrftoken"].value

    response = proxied_client.post(
        "/admin/login/", CREDENTIALS | {"csrfmiddlewaretoken": token}, headers={"Origin": origin}
    )

    assert response.status_code == status


def test_plain_http_is_redirected(proxied_client):
    response = proxied_client.get("/admin/login/", headers={"X-Forwarded-Proto": "http"})

    assert response.headers["Location"] == "https://testserver/admin/login/"


def test_collected_static_files_are_served(client, settings, tmp_path):
    settings.STATIC_ROOT = tmp_path / "static"
    call_command("collectstatic", interactive=False, verbosity=0)

    response = client.get("/static/admin/css/base.css")

    assert response.status_code == 200
    assert b"body" in b"".join(response.streaming_content)


def test_every_model_can_be_listed_and_searched(client, staff_user):
    client.force_login(staff_user)
    urls = [
        reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")
        for model in admin.site._registry
    ]

    statuses = {url: client.get(url, {"q": "bass"}).status_code for url in urls}

    assert statuses == dict.fromkeys(urls, 200)
