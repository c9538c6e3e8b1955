"""Six-digit codes that prove ownership of an email address."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.exceptions import Throttled

from leemark.accounts.models import SignInCode
from leemark.core.errors import ApiError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_REQUEST_COUNT = 5
REQUEST_COUNT_PERIOD = timedelta(hours=1)


class IncorrectCodeError(ApiError):
    default_code = "code_incorrect"
    default_detail = "The code does not match the newest code sent to this email. Retry."


class ExpiredCodeError(ApiError):
    default_code = "code_expired"
    default_detail = "The code has expired. Request a new code."


class UsedCodeError(ApiError):
    default_code = "code_used"
    default_detail = "The code was already used. Request a new code."


class CodeAttemptsExceededError(ApiError):
    default_code = "code_attempts_exceeded"
    default_detail = f"The code failed {MAX_ATTEMPT_COUNT} attempts. Request a new code."


def hash_code(email: str, code: str) -> str:
    """Return an HMAC keyed by `SECRET_KEY`: an unkeyed hash of six digits is easily reversed."""
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


@transaction.atomic
def create_code(*, email: str) -> str:
    """Return a new code for `email`, which replaces the previous one.

    The per-email limit is counted in PostgreSQL, so that it also holds while Redis is down.
    """
    now = timezone.now()
    record, _ = SignInCode.objects.select_for_update().get_or_create(
        email=email, defaults={"expires_at": now, "request_count_resets_at": now}
    )
    if record.request_count_resets_at <= now:
        record.request_count = 0
        record.request_count_resets_at = now + REQUEST_COUNT_PERIOD
    if record.request_count >= MAX_REQUEST_COUNT:
        raise Throttled(wait=(record.request_count_resets_at - now).total_seconds())

    code = f"{secrets.randbelow(1_000_000):06}"
    record.code_hash = hash_code(email, code)
    record.expires_at = now + CODE_LIFETIME
    record.failed_attempt_count = 0
    record.is_used = False
    record.request_count += 1
    record.save()
    return code


def lock_usable_code(email: str) -> SignInCode:
    record = SignInCode.objects.select_for_update().filter(email=email).first()
    if record is None or record.expires_at <= timezone.now():
        raise ExpiredCodeError
    if record.is_used:
        raise UsedCodeError
    if record.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise CodeAttemptsExceededError
    return record


@contextmanager
def redeem_code(*, email: str, code: str) -> Iterator[None]:
    """Run the block in the transaction that marks `code` as used.

    If the block raises, the code stays valid. A failed attempt is committed before its error is
    raised, so the caller must not be inside a transaction.
    """
    with transaction.atomic(durable=True):
        record = lock_usable_code(email)
        if constant_time_compare(record.code_hash, hash_code(email, code)):
            record.is_used = True
            record.save()
            yield
            return
        record.failed_attempt_count += 1
        record.save()
    if record.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise CodeAttemptsExceededError
    raise IncorrectCodeError
