"""Test settings: the production settings on the development environment, without stand-ins."""

import uuid

import dev.environment  # noqa: F401

# isort: split
from config.settings import *  # noqa: F403
from config.settings import CHANNEL_LAYERS, DATABASES

LOGGING = {}
SECURE_SSL_REDIRECT = False
WHITENOISE_AUTOREFRESH = True
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
APNS_KEY_FILE = FCM_SERVICE_ACCOUNT_FILE = IDENTIFICATION_MODEL_DIR = ""
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

# Concurrency tests start more threads than an API process has.
DATABASES["default"]["OPTIONS"]["pool"] |= {"max_size": 12, "timeout": 30}
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = f"test-{uuid.uuid4()}"
