"""The interface that a store binding implements. `settings.RECEIPT_VERIFIER` names the class."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from leemark.core.errors import ApiError


class InvalidReceiptError(ApiError):
    default_code = "receipt_invalid"
    default_detail = "The store did not confirm the receipt."


class PurchasesUnavailableError(ApiError):
    status_code = 503
    default_code = "purchases_unavailable"
    default_detail = "Purchases are unavailable: RECEIPT_VERIFIER is not set."


@dataclass(frozen=True)
class VerifiedPurchase:
    # The store's identifier of the subscription, constant across its renewals.
    subscription_id: str
    expires_at: datetime
    is_trial: bool


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Return the purchase that the store confirms, or raise `InvalidReceiptError`."""


def get_receipt_verifier() -> ReceiptVerifier:
    if settings.RECEIPT_VERIFIER is None:
        raise PurchasesUnavailableError
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)()
    return verifier
