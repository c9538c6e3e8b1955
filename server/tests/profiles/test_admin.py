import pytest

from tests.accounts.factories import UserFactory


@pytest.fixture
def staff_client(client, db):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


def test_search_finds_an_account_by_email(staff_client, user):
    response = staff_client.get("/admin/accounts/user/", {"q": user.email})

    assert list(response.context["cl"].result_list) == [user]


def test_form_grants_pro(staff_client, user):
    form = {
        "pro_until_0": "2100-01-01",
        "pro_until_1": "00:00",
        "is_active": "on",
        "subscriptions-TOTAL_FORMS": 0,
        "subscriptions-INITIAL_FORMS": 0,
    }

    staff_client.post(f"/admin/accounts/user/{user.id}/change/", form)

    user.refresh_from_db()
    assert user.tier == "pro"
