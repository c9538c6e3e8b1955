"""Access to the authenticated user and to the limits of its tier."""

from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from leemark.accounts.models import User
from leemark.core.errors import ApiError


class ProRequiredError(ApiError):
    status_code = 403
    default_code = "pro_required"
    default_detail = "This request requires tier=pro."


def get_request_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def require_pro(user: User) -> None:
    if not user.is_pro:
        raise ProRequiredError
