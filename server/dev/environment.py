"""Default environment for development and tests. Import it before `config.settings`."""

import os
import secrets
from pathlib import Path

import environ

SERVER_DIR = Path(__file__).resolve().parent.parent
DEFAULT_VARIABLES = {
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://localhost:5432/leemark",
    "EMAIL_FROM": "Leemark <no-reply@localhost>",
    "EMAIL_URL": "consolemail://",
    "MEDIA_DIR": str(SERVER_DIR / "var" / "media"),
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": secrets.token_hex(32),
    "WEATHER_IMPORT_DIR": str(SERVER_DIR / "var" / "weather_import"),
}

environ.Env.read_env(SERVER_DIR.parent / ".env")
for name, value in DEFAULT_VARIABLES.items():
    os.environ.setdefault(name, value)

if os.environ.get("DATASET_DIR"):
    model_directory = Path(os.environ["DATASET_DIR"]) / "identification" / "models"
    if model_directory.is_dir():
        os.environ.setdefault("IDENTIFICATION_MODEL_DIR", str(model_directory))
