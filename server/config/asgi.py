import logging
import os

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
logging.captureWarnings(True)

# Every view is synchronous. Django's ASGI handler would give each request a new thread, without
# a limit, and would buffer a body of any size before a view can refuse it.
http_application = WSGIMiddleware(
    get_wsgi_application(),  # type: ignore[arg-type]  # a2wsgi declares its own WSGI types.
    workers=settings.API_THREAD_COUNT,
)

# These modules need the app registry that the call above loads.
from leemark.live_updates.consumers import LiveUpdateConsumer  # noqa: E402
from leemark.tides.currents import load_current_stations  # noqa: E402
from leemark.tides.stations import load_stations  # noqa: E402

# A process that starts under load would otherwise parse these files once in every thread.
load_stations()
load_current_stations()

application = ProtocolTypeRouter(
    {
        "http": http_application,
        "websocket": URLRouter([path("live-updates", LiveUpdateConsumer.as_asgi())]),
    }
)
