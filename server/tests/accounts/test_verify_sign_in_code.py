from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection

from tests.accounts.factories import UserFactory
from tests.accounts.sign_in import EMAIL, get_other_code, get_profile, request_code, verify_code

pytestmark = pytest.mark.django_db


def get_error(response):
    return response.status_code, response.json()["code"]


def test_first_sign_in_creates_the_account():
    credentials = verify_code(request_code()).json()

    assert get_profile(credentials["access"]).json()["email"] == EMAIL


def test_letter_case_and_surrounding_spaces_select_the_same_account():
    user = UserFactory(email=EMAIL)

    response = verify_code(request_code("Angler@Example.com"), " ANGLER@example.com ")

    assert response.json()["user"]["id"] == str(user.id)


def test_incorrect_code_is_rejected():
    assert get_error(verify_code(get_other_code(request_code()))) == (400, "code_incorrect")


def test_fifth_attempt_can_succeed():
    code = request_code()
    for _ in range(4):
        verify_code(get_other_code(code))

    assert verify_code(code).status_code == 200


def test_correct_code_is_rejected_after_five_failed_attempts():
    code = request_code()
    for _ in range(5):
        verify_code(get_other_code(code))

    assert get_error(verify_code(code)) == (400, "code_attempts_exceeded")


def test_code_expires_after_ten_minutes(time_machine):
    time_machine.move_to("2027-05-17T06:00:00Z", tick=False)
    code = request_code()
    time_machine.shift(timedelta(minutes=10))

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_works_once():
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_used")


def test_new_code_replaces_the_previous_code(monkeypatch):
    numbers = iter([111_111, 222_222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))
    previous_code = request_code()
    request_code()

    assert get_error(verify_code(previous_code)) == (400, "code_incorrect")


def test_disabled_account_cannot_sign_in():
    UserFactory(email=EMAIL, is_active=False)

    assert get_error(verify_code(request_code())) == (403, "account_disabled")


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_redeem_a_code_once():
    def verify_in_thread(code):
        try:
            return verify_code(code).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(4) as executor:
        status_codes = executor.map(verify_in_thread, [request_code()] * 4)

    assert sorted(status_codes) == [200, 400, 400, 400]
