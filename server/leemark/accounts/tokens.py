"""Access tokens (JWT) and per-device refresh tokens.

A refresh token does not rotate, so a refresh whose response is lost can be retried.
"""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from leemark.accounts.models import RefreshToken, User
from leemark.core.errors import ApiError

REFRESH_TOKEN_LIFETIME = timedelta(days=180)
DEVICE_CLAIM = "device_id"


class InvalidRefreshTokenError(ApiError):
    status_code = 401
    default_code = "refresh_token_invalid"
    default_detail = "The refresh token is unknown, revoked or expired."


@dataclass(frozen=True)
class Credentials:
    access: str
    refresh: str
    user: User


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_access_token(device: RefreshToken) -> str:
    token = AccessToken.for_user(device.user)
    token[DEVICE_CLAIM] = device.id
    return str(token)


def issue_credentials(*, user: User) -> Credentials:
    refresh = secrets.token_urlsafe(32)
    device = RefreshToken.objects.create(
        user=user,
        token_hash=hash_token(refresh),
        expires_at=timezone.now() + REFRESH_TOKEN_LIFETIME,
    )
    return Credentials(access=create_access_token(device), refresh=refresh, user=user)


def refresh_access_token(*, refresh: str) -> str:
    """Return a new access token, and restart the lifetime of `refresh`."""
    now = timezone.now()
    tokens = RefreshToken.objects.filter(token_hash=hash_token(refresh), expires_at__gt=now)
    device = tokens.filter(user__is_active=True).select_related("user").first()
    if device is None:
        raise InvalidRefreshTokenError
    tokens.update(expires_at=now + REFRESH_TOKEN_LIFETIME)
    return create_access_token(device)


def revoke_refresh_token(*, refresh: str) -> None:
    RefreshToken.objects.filter(token_hash=hash_token(refresh)).delete()
