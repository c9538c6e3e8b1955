import pytest

from tests.accounts.factories import UserFactory
from tests.sync.devices import Device


@pytest.fixture
def phone(user):
    return Device(user)


@pytest.fixture
def tablet(user):
    """A second device of the same account."""
    return Device(user)


@pytest.fixture
def other_account(db):
    return Device(UserFactory())
