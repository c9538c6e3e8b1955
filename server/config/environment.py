"""Validates the environment variables that production cannot start without."""

from collections.abc import Mapping

from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = [
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "EMAIL_FROM",
    "EMAIL_URL",
    "MEDIA_DIR",
    "REDIS_URL",
    "SECRET_KEY",
    "WEATHER_IMPORT_DIR",
]
# The thresholds of `manage.py check --deploy`, which only warns. The development key is shorter.
MIN_SECRET_KEY_LENGTH = 50
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 5


def validate_environment(variables: Mapping[str, str]) -> None:
    required_names = REQUIRED_VARIABLES
    if variables.get("APNS_KEY_FILE"):
        required_names = [*required_names, "APNS_KEY_ID", "APNS_TEAM_ID"]
    if missing_names := [name for name in required_names if not variables.get(name, "").strip()]:
        raise ImproperlyConfigured(
            f"Required environment variables are unset or empty: {', '.join(missing_names)}. "
            "See .env.example."
        )
    secret_key = variables["SECRET_KEY"]
    if (
        len(secret_key) < MIN_SECRET_KEY_LENGTH
        or len(set(secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
    ):
        raise ImproperlyConfigured(
            f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters. "
            "Generate one with `openssl rand -hex 32`."
        )
