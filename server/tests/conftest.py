import os
import uuid
from pathlib import Path

import pytest
from rest_framework.test import APIClient

from tests.accounts.factories import UserFactory
from tests.clients import create_api_client


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    """Give each test its own Redis key prefix and media directory."""
    cache = settings.CACHES["default"]
    settings.CACHES = {
        **settings.CACHES,
        "default": {**cache, "KEY_PREFIX": f"test-{uuid.uuid4()}"},
    }
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(scope="session")
def dataset_directory():
    if not os.environ.get("DATASET_DIR"):
        pytest.skip("DATASET_DIR is not set; this test reads third-party datasets from it")
    return Path(os.environ["DATASET_DIR"])


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def pro_user(db):
    return UserFactory(is_subscribed=True)


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def api_client(user):
    return create_api_client(user)


@pytest.fixture
def pro_client(pro_user):
    return create_api_client(pro_user)
