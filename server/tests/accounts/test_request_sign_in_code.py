from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest

from leemark.accounts.emails import send_code_email
from leemark.accounts.models import SignInCode
from tests.accounts.sign_in import EMAIL, request_code, verify_code

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "is your Leemark code"),
        ("fr", "est votre code Leemark"),
        ("es", "es tu código de Leemark"),
        ("it", "è il tuo codice Leemark"),
        ("pt", "é o seu código Leemark"),
    ],
)
def test_email_is_translated(anonymous_client, mailoutbox, language, expected_subject):
    anonymous_client.post("/auth/code", {"email": EMAIL, "language": language})

    assert mailoutbox[0].subject.endswith(expected_subject)


@pytest.mark.parametrize("language", ["fr", "es", "it", "pt"])
def test_translated_email_has_no_english_paragraph(mailoutbox, language):
    for email_language in ("en", language):
        send_code_email(email=EMAIL, code="123456", language=email_language)

    english, translated = (set(email.body.split("\n\n")) for email in mailoutbox)

    assert english & translated == {"123456"}


def test_code_is_not_stored_in_plain_text():
    code = request_code()

    assert code not in SignInCode.objects.values_list().get()


def test_response_does_not_reveal_whether_an_account_exists(anonymous_client, user):
    responses = [anonymous_client.post("/auth/code", {"email": e}) for e in [user.email, EMAIL]]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize("email", ["", "angler", "a@example.com\nBcc: b@example.com", None, 5])
def test_invalid_email_is_rejected(anonymous_client, email):
    response = anonymous_client.post("/auth/code", {"email": email})

    assert list(response.json()["fields"]) == ["email"]


def test_sixth_request_in_an_hour_is_throttled(anonymous_client):
    for _ in range(5):
        request_code()

    response = anonymous_client.post("/auth/code", {"email": EMAIL.upper()})

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_request_count_resets_after_an_hour(anonymous_client, time_machine):
    time_machine.move_to("2027-05-17T06:00:00Z")
    for _ in range(5):
        request_code()
    time_machine.shift(timedelta(hours=1, seconds=1))

    assert anonymous_client.post("/auth/code", {"email": EMAIL}).status_code == 204


def test_smtp_failure_is_reported_and_keeps_the_previous_code(anonymous_client):
    code = request_code()

    with patch("leemark.accounts.emails.send_mail", side_effect=SMTPServerDisconnected):
        response = anonymous_client.post("/auth/code", {"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
    assert verify_code(code).status_code == 200
