"""Firebase Cloud Messaging HTTP v1, authenticated as a service account."""

import json
from datetime import timedelta
from functools import cache
from pathlib import Path

import httpx
import jwt
from django.conf import settings
from django.core.cache import cache as shared_cache
from django.utils import timezone

from leemark.alerts.messages import Message
from leemark.alerts.push.errors import TokenUnregisteredError, check_response

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# An access token is valid for 60 minutes.
ACCESS_TOKEN_LIFETIME_SECONDS = 45 * 60
# The app creates this channel in src/alerts/channel.ts.
ANDROID_CHANNEL_ID = "good-days"


@cache
def get_client() -> httpx.Client:
    return httpx.Client(http2=True, timeout=10)


def request_access_token(account: dict[str, str]) -> str:
    now = timezone.now()
    assertion = jwt.encode(
        {
            "iss": account["client_email"],
            "scope": OAUTH_SCOPE,
            "aud": account["token_uri"],
            "iat": now,
            "exp": now + timedelta(hours=1),
        },
        jwt.Key.load(account["private_key"], "RS256"),
        algorithm="RS256",
        headers={"kid": account["private_key_id"]},
    )
    response = get_client().post(
        account["token_uri"],
        data={"grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer", "assertion": assertion},
    )
    check_response(response)
    return str(response.json()["access_token"])


def send_message(token: str, message: Message) -> None:
    account = json.loads(Path(settings.FCM_SERVICE_ACCOUNT_FILE).read_text())
    access_token = shared_cache.get_or_set(
        f"fcm-token:{account['private_key_id']}",
        lambda: request_access_token(account),
        ACCESS_TOKEN_LIFETIME_SECONDS,
    )
    ttl_seconds = max(int((message.expires_at - timezone.now()).total_seconds()), 0)
    # expo-notifications shows a data message with these keys. `tag` is the notification's id.
    data = {
        "title": message.title,
        "message": message.body,
        "body": json.dumps({"path": message.path}),
        "channelId": ANDROID_CHANNEL_ID,
        "tag": message.id,
    }
    android = {"priority": "HIGH", "ttl": f"{ttl_seconds}s"}
    response = get_client().post(
        f"{settings.FCM_URL}/v1/projects/{account['project_id']}/messages:send",
        headers={"Authorization": f"Bearer {access_token}"},
        json={"message": {"token": token, "data": data, "android": android}},
    )
    if response.status_code == httpx.codes.NOT_FOUND and '"UNREGISTERED"' in response.text:
        raise TokenUnregisteredError("FCM returned errorCode=UNREGISTERED.")
    check_response(response)
