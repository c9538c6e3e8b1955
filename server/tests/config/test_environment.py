import re

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config.environment import REQUIRED_VARIABLES, validate_environment
from tests.config.production import PRODUCTION_VARIABLES, run_production_python


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_blank_variable_is_refused_by_name(name):
    with pytest.raises(ImproperlyConfigured, match=f"empty: {name}\\."):
        validate_environment(PRODUCTION_VARIABLES | {name: " "})


@pytest.mark.parametrize(
    "secret_key", ["changeme", "ab" * 40, "development-secret-key-that-must-not-be-deployed"]
)
def test_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ImproperlyConfigured, match="SECRET_KEY must be"):
        validate_environment(PRODUCTION_VARIABLES | {"SECRET_KEY": secret_key})


def test_apns_key_requires_its_ids():
    with pytest.raises(ImproperlyConfigured, match="APNS_KEY_ID, APNS_TEAM_ID"):
        validate_environment(PRODUCTION_VARIABLES | {"APNS_KEY_FILE": "AuthKey.p8"})


def test_api_does_not_start_without_variables():
    result = run_production_python("-c", "import config.asgi", variables={})

    assert result.returncode == 1
    assert ", ".join(REQUIRED_VARIABLES) in result.stderr


def test_deployment_checks_pass():
    result = run_production_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


def test_example_file_lists_every_variable():
    source = (settings.SERVER_DIR / "config" / "settings.py").read_text()
    example = (settings.SERVER_DIR.parent / ".env.example").read_text()

    names = {*re.findall(r'env\.\w+\("(\w+)"', source), *REQUIRED_VARIABLES}

    assert names <= set(re.findall(r"^# (\w+)=", example, re.MULTILINE))
