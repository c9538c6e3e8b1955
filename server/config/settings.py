"""Production settings. Every environment variable is listed in `.env.example`."""

import os
from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

from config.environment import validate_environment

django_stubs_ext.monkeypatch()
validate_environment(os.environ)

env = environ.Env()

SERVER_DIR = Path(__file__).resolve().parent.parent
SERVER_DATA_DIR = SERVER_DIR / "data"
SHARED_DATA_DIR = SERVER_DIR.parent / "data"

# `env.str` would read a key that starts with "$" as the name of another variable.
SECRET_KEY = os.environ["SECRET_KEY"]
ALLOWED_HOSTS = [host.strip() for host in env.list("ALLOWED_HOSTS")]
DEBUG = False

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
    "rest_framework",
    "leemark.accounts",
    "leemark.alerts",
    "leemark.areas",
    "leemark.assistant",
    "leemark.billing",
    "leemark.coastline",
    "leemark.core",
    "leemark.datasets",
    "leemark.forecasts",
    "leemark.groups",
    "leemark.health",
    "leemark.identification",
    "leemark.live_updates",
    "leemark.logbook",
    "leemark.maps",
    "leemark.profiles",
    "leemark.regulations",
    "leemark.revisions",
    "leemark.species",
    "leemark.spots",
    "leemark.sync",
    "leemark.tide_tables",
    "leemark.tides",
    "leemark.weather",
]

MIDDLEWARE = [
    "leemark.core.request_log.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "leemark.core.compression.CompressionMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
API_THREAD_COUNT = env.int("API_THREAD_COUNT", default=6)

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Storage

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    # One more for the thread that authenticates WebSockets. A thread thus waits only in an outage.
    "max_size": API_THREAD_COUNT + 1,
    "timeout": 3,
    # Bounds the exponential backoff, so that a long outage does not delay the reconnection.
    "reconnect_timeout": 10,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = env.str("REDIS_URL")
CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": "leemark",
        "OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
    },
}
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": "leemark"},
    },
}

MEDIA_ROOT = Path(env.str("MEDIA_DIR"))
WEATHER_IMPORT_DIR = Path(env.str("WEATHER_IMPORT_DIR"))
IDENTIFICATION_MODEL_DIR = env.str("IDENTIFICATION_MODEL_DIR", default="")
STATIC_ROOT = SERVER_DIR / "var" / "static"
STATIC_URL = "static/"

# Jobs

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete-expired-credentials": {
        "task": "leemark.accounts.tasks.delete_expired_credentials",
        "schedule": 3600,
    },
    "import-weather-files": {"task": "leemark.weather.tasks.import_weather_files", "schedule": 60},
    "queue-alert-jobs": {
        "task": "leemark.alerts.tasks.queue_alert_jobs",
        "schedule": crontab(minute=5),
    },
    "retrain-classifier": {
        "task": "leemark.identification.tasks.retrain_classifier",
        "schedule": crontab(hour=3, minute=0),
    },
}

# Push notifications. Without the credentials of a platform, its phones fetch their alerts.

APNS_KEY_FILE = env.str("APNS_KEY_FILE", default="")
APNS_KEY_ID = env.str("APNS_KEY_ID", default="")
APNS_TEAM_ID = env.str("APNS_TEAM_ID", default="")
APNS_TOPIC = env.str("APNS_TOPIC", default="app.leemark")
APNS_URL = env.str("APNS_URL", default="https://api.push.apple.com")
FCM_SERVICE_ACCOUNT_FILE = env.str("FCM_SERVICE_ACCOUNT_FILE", default="")
FCM_URL = "https://fcm.googleapis.com"

# Stand-ins that `dev.settings` names by dotted path. Production has none.

FALLBACK_WEATHER_SOURCE: str | None = None
RECEIPT_VERIFIER: str | None = None

# Email

globals().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")
EMAIL_TIMEOUT = 10

# Accounts

AUTH_USER_MODEL = "accounts.User"
# Only staff have passwords.
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=15)}

# Languages

LANGUAGE_CODE = "en"
LANGUAGES = [
    ("en", "English"),
    ("fr", "Français"),
    ("es", "Español"),
    ("it", "Italiano"),
    ("pt", "Português"),
]
TIME_ZONE = "UTC"

# API

PROXY_COUNT = env.int("PROXY_COUNT", default=0)

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["leemark.core.json_codec.OrjsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["leemark.core.json_codec.OrjsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "leemark.core.schema.ErrorAwareAutoSchema",
    "DEFAULT_THROTTLE_RATES": {
        "areas": "120/minute",
        "code_request": "30/hour",
        "code_verification": "100/hour",
        "device_account": "30/hour",
        "group_join": "100/hour",
    },
    "EXCEPTION_HANDLER": "leemark.core.error_responses.handle_exception",
    "NUM_PROXIES": PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Leemark API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ChangeOperation": "leemark.sync.changes.ChangeOperation",
        "CurrentEventType": "leemark.tides.choices.CurrentEventType",
        "CurrentStrength": "leemark.tides.choices.CurrentStrength",
        "DistanceUnit": "leemark.accounts.units.DistanceUnit",
        "ExtremeType": "leemark.tides.choices.ExtremeType",
        "FishingStyle": "leemark.accounts.models.FishingStyle",
        "ForecastStyle": "leemark.forecasts.choices.FORECAST_STYLES",
        "HabitatFactor": "leemark.assistant.serializers.FACTORS",
        "HeightUnit": "leemark.accounts.units.HeightUnit",
        "LengthUnit": "leemark.accounts.units.LengthUnit",
        "Level": "leemark.accounts.models.Level",
        "LightBand": "leemark.forecasts.choices.LIGHT_BANDS",
        "LimitCause": "leemark.forecasts.choices.LIMIT_CAUSES",
        "MemberRole": "leemark.groups.models.MemberRole",
        "MoonQuarter": "leemark.tide_tables.choices.MoonQuarter",
        "PressureUnit": "leemark.accounts.units.PressureUnit",
        "ReasonCode": "leemark.forecasts.choices.REASON_CODES",
        "RefusalCode": "leemark.assistant.serializers.REFUSAL_CODES",
        "RegulationScope": "leemark.regulations.models.RegulationScope",
        "RegulationSourceType": "leemark.regulations.models.SourceType",
        "ReportReason": "leemark.groups.models.ReportReason",
        "Seabed": "leemark.spots.models.Seabed",
        "ServiceStatus": "leemark.health.selectors.ServiceStatus",
        "SessionStatus": "leemark.logbook.models.SessionStatus",
        "SharedRecordType": "leemark.groups.models.SharedRecordType",
        "ShelterColor": "leemark.spots.choices.ShelterColor",
        "SolunarPeriod": "leemark.astronomy.choices.SolunarPeriod",
        "SpeedUnit": "leemark.accounts.units.SpeedUnit",
        "SpotType": "leemark.spots.models.SpotType",
        "SpringNeap": "leemark.tide_tables.choices.SpringNeap",
        "SyncTable": "leemark.revisions.models.SyncTable",
        "TemperatureUnit": "leemark.accounts.units.TemperatureUnit",
        "TideDatum": "leemark.tides.choices.TideDatum",
        "TideStage": "leemark.tides.choices.TideStage",
        "TravelMode": "leemark.logbook.models.TravelMode",
        "TrophyKind": "leemark.groups.models.TrophyKind",
        "VerdictResult": "leemark.forecasts.choices.VERDICT_RESULTS",
        "WeightUnit": "leemark.accounts.units.WeightUnit",
    },
}

# Transport security

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
# A load balancer probes over plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 31_536_000
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# Logging

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "leemark.core.log_format.JsonFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    # Naming a logger removes the handlers that Django and uvicorn gave it.
    "loggers": {
        "django": {"level": "WARNING"},
        "django.request": {"level": "ERROR"},
        "leemark": {"level": "INFO"},
        "uvicorn": {"propagate": True},
        "uvicorn.access": {"propagate": False},
        "uvicorn.error": {"level": "WARNING"},
    },
}
