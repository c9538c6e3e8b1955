import logging
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

logging.captureWarnings(True)
http_application = get_asgi_application()

# These modules need the settings and the app registry that the call above loads.
from leemark.core.body_limit import BodyLimitMiddleware  # noqa: E402
from leemark.live_updates.consumers import LiveUpdateConsumer  # noqa: E402
from leemark.logbook.photos import MAX_PHOTO_BYTES  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application, max_bytes=MAX_PHOTO_BYTES),
        "websocket": URLRouter([path("live-updates", LiveUpdateConsumer.as_asgi())]),
    }
)
