from django.contrib.auth.hashers import make_password
from django.db import transaction

from leemark.accounts.emails import send_code_email
from leemark.accounts.models import User
from leemark.accounts.sign_in_codes import create_code, redeem_code
from leemark.accounts.tokens import Credentials, issue_credentials
from leemark.core.errors import ApiError


class AccountDisabledError(ApiError):
    status_code = 403
    default_code = "account_disabled"
    default_detail = "The account has is_active=false."


@transaction.atomic
def create_device_account() -> Credentials:
    return issue_credentials(user=User.objects.create(password=make_password(None)))


@transaction.atomic
def request_sign_in_code(*, email: str, language: str) -> None:
    """Email a new code. If delivery fails, the previous code and request count are kept."""
    send_code_email(email=email, code=create_code(email=email), language=language)


def require_active(user: User) -> None:
    if not user.is_active:
        raise AccountDisabledError


def sign_in_with_code(*, email: str, code: str) -> Credentials:
    """Sign in to the account of `email`, which is created on its first sign-in."""
    with redeem_code(email=email, code=code):
        user, _ = User.objects.get_or_create(
            email=email, defaults={"password": make_password(None)}
        )
        require_active(user)
        return issue_credentials(user=user)
