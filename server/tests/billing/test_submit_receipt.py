import json
from datetime import UTC, datetime, timedelta

import pytest

from tests.accounts.factories import UserFactory
from tests.clients import create_api_client

NOW = datetime(2027, 5, 17, tzinfo=UTC)


@pytest.fixture(autouse=True)
def configure_verifier(settings, time_machine):
    settings.RECEIPT_VERIFIER = "dev.fake_receipts.FakeReceiptVerifier"
    time_machine.move_to(NOW, tick=False)


def submit_receipt(user, *, day_count=30, is_trial=False, subscription_id="subscription-1"):
    receipt = {
        "subscriptionId": subscription_id,
        "expiresAt": (NOW + timedelta(days=day_count)).isoformat(),
        "isTrial": is_trial,
    }
    response = create_api_client(user).post("/billing/receipts", {"receipt": json.dumps(receipt)})
    user.refresh_from_db()
    return response


def test_purchase_grants_pro_until_its_expiry(user):
    profile = submit_receipt(user).json()

    assert (profile["tier"], profile["proUntil"]) == ("pro", "2027-06-16T00:00:00Z")


def test_tier_is_free_fifteen_days_after_a_trial_starts(user, api_client, time_machine):
    submit_receipt(user, day_count=14, is_trial=True)
    time_machine.shift(timedelta(days=15))

    profile = api_client.get("/me").json()

    assert (profile["tier"], profile["trialUsed"]) == ("free", True)


def test_second_trial_is_rejected(user, time_machine):
    submit_receipt(user, day_count=14, is_trial=True)
    time_machine.shift(timedelta(days=15))

    response = submit_receipt(user, day_count=29, is_trial=True, subscription_id="subscription-2")

    assert (response.json()["code"], user.tier) == ("trial_already_used", "free")


def test_trial_receipt_can_be_submitted_again(user):
    first_response = submit_receipt(user, day_count=14, is_trial=True)

    assert submit_receipt(user, day_count=14, is_trial=True).json() == first_response.json()


def test_renewal_extends_pro(user):
    submit_receipt(user, day_count=30)
    submit_receipt(user, day_count=60)

    assert user.pro_until == NOW + timedelta(days=60)


def test_older_receipt_does_not_shorten_pro(user):
    submit_receipt(user, day_count=60)
    submit_receipt(user, day_count=30)

    assert user.pro_until == NOW + timedelta(days=60)


def test_restore_on_another_account_moves_the_subscription(user):
    other_user = UserFactory()
    submit_receipt(user)

    submit_receipt(other_user)

    user.refresh_from_db()
    assert (user.tier, other_user.tier) == ("free", "pro")


def test_moving_a_subscription_keeps_a_grant_from_the_admin_site(pro_user):
    submit_receipt(pro_user)

    submit_receipt(UserFactory())

    pro_user.refresh_from_db()
    assert pro_user.tier == "pro"


def test_expired_receipt_is_rejected(user):
    assert submit_receipt(user, day_count=-1).json()["code"] == "subscription_expired"


def test_invalid_receipt_is_rejected(api_client):
    response = api_client.post("/billing/receipts", {"receipt": "not a receipt"})

    assert (response.status_code, response.json()["code"]) == (400, "receipt_invalid")


def test_purchases_are_unavailable_without_a_verifier(user, settings):
    settings.RECEIPT_VERIFIER = None

    assert (submit_receipt(user).json()["code"], user.tier) == ("purchases_unavailable", "free")
