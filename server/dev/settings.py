"""Development settings: the production settings with local defaults and stand-ins."""

import dev.environment  # noqa: F401

# isort: split
from config.settings import *  # noqa: F403
from config.settings import INSTALLED_APPS, MIDDLEWARE, REST_FRAMEWORK

DEBUG = True
# Constant, so that access tokens survive a restart. Production refuses a key this short.
SECRET_KEY = "development-secret-key-that-must-not-be-deployed"
# The plain-text defaults of Django and uvicorn, which include URLs and exception messages.
LOGGING = {}

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    "dev.clock.ClockOffsetMiddleware",
    *MIDDLEWARE,
]

# The browser preview has another origin than the API.
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["*", "authorization"]
CORS_EXPOSE_HEADERS = ["*"]

# Parallel end-to-end tests share one IP address, so the limits per address are off.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] = dict.fromkeys(REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"])

EMAIL_BACKEND = "dev.mailbox.RecordingEmailBackend"
FALLBACK_WEATHER_SOURCE = "dev.sample_weather.SampleWeatherSource"
RECEIPT_VERIFIER = "dev.fake_receipts.FakeReceiptVerifier"
ROOT_URLCONF = "dev.urls"

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
