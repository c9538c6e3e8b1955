import pytest

from tests.groups.anglers import Angler


@pytest.fixture
def owner(db):
    return Angler("Owner")


@pytest.fixture
def member(db):
    return Angler("Member")


@pytest.fixture
def outsider(db):
    return Angler("Outsider")


@pytest.fixture
def group(owner, member):
    return owner.create_group(member)
