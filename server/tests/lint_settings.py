"""Settings without a database, so that `makemigrations --check` waits for no connection."""

from tests.settings import *  # noqa: F403

DATABASES = {}
