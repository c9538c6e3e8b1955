"""Apple Push Notification service, with token-based authentication."""

from functools import cache
from pathlib import Path

import httpx
import jwt
from django.conf import settings
from django.core.cache import cache as shared_cache
from django.utils import timezone

from leemark.alerts.messages import Message
from leemark.alerts.push.errors import TokenUnregisteredError, check_response

# APNs refuses a provider token older than 60 minutes, and a renewal within 20 minutes.
PROVIDER_TOKEN_LIFETIME_SECONDS = 45 * 60


@cache
def get_client() -> httpx.Client:
    """APNs accepts only HTTP/2, and treats frequent reconnection as an attack."""
    limits = httpx.Limits(keepalive_expiry=600)
    return httpx.Client(http1=False, http2=True, timeout=10, limits=limits)


def create_provider_token() -> str:
    return jwt.encode(
        {"iss": settings.APNS_TEAM_ID, "iat": timezone.now()},
        jwt.Key.load(Path(settings.APNS_KEY_FILE).read_text(), "ES256"),
        algorithm="ES256",
        headers={"kid": settings.APNS_KEY_ID},
    )


def send_message(token: str, message: Message) -> None:
    provider_token = shared_cache.get_or_set(
        f"apns-token:{settings.APNS_KEY_ID}", create_provider_token, PROVIDER_TOKEN_LIFETIME_SECONDS
    )
    response = get_client().post(
        f"{settings.APNS_URL}/3/device/{token}",
        headers={
            "authorization": f"bearer {provider_token}",
            "apns-topic": settings.APNS_TOPIC,
            "apns-push-type": "alert",
            "apns-collapse-id": message.id,
            "apns-expiration": str(int(message.expires_at.timestamp())),
        },
        json={
            "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
            # expo-notifications reads custom data from this key.
            "body": {"path": message.path},
        },
    )
    if response.status_code == httpx.codes.GONE:
        raise TokenUnregisteredError("APNs returned status=410.")
    check_response(response)
