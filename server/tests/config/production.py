import secrets
import subprocess
import sys

from django.conf import settings

# No test that uses these variables opens a connection.
PRODUCTION_VARIABLES = {
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://localhost/leemark",
    "EMAIL_FROM": "Leemark <no-reply@example.com>",
    "EMAIL_URL": "smtp://localhost",
    "MEDIA_DIR": "/var/lib/leemark/media",
    "REDIS_URL": "redis://localhost/0",
    "SECRET_KEY": secrets.token_hex(32),
    "WEATHER_IMPORT_DIR": "/var/lib/leemark/weather",
}


def run_production_python(*arguments, variables=PRODUCTION_VARIABLES):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.SERVER_DIR,
        env=variables,
        capture_output=True,
        text=True,
    )
