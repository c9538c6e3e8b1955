"""Access to the authenticated user and to the limits of its tier."""

from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from leemark.accounts.models import RefreshToken, User
from leemark.accounts.tokens import DEVICE_CLAIM
from leemark.core.errors import ApiError


class ProRequiredError(ApiError):
    status_code = 403
    default_code = "pro_required"
    default_detail = "This request requires tier=pro."


def get_request_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def get_request_device(request: Request) -> RefreshToken:
    """Return the sign-in for which the request's access token was issued."""
    device_id = request.auth.get(DEVICE_CLAIM, 0) if isinstance(request.auth, AccessToken) else 0
    device = get_request_user(request).refresh_tokens.filter(id=device_id).first()
    if device is None:
        raise NotAuthenticated("The device of the access token is signed out.")
    return device


def require_pro(user: User) -> None:
    if not user.is_pro:
        raise ProRequiredError
