from datetime import datetime

from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from leemark.accounts.models import User
from leemark.billing.models import Subscription
from leemark.billing.receipts import VerifiedPurchase, get_receipt_verifier
from leemark.core.errors import ApiError


class TrialAlreadyUsedError(ApiError):
    status_code = 409
    default_code = "trial_already_used"
    default_detail = "The receipt starts a trial, but the account has trialUsed=true."


class SubscriptionExpiredError(ApiError):
    status_code = 409
    default_code = "subscription_expired"
    default_detail = "The subscription of the receipt has expired."


def get_latest_time(*times: datetime | None) -> datetime | None:
    return max(filter(None, times), default=None)


def submit_receipt(*, user: User, receipt: str) -> User:
    """Grant Pro for a new, renewed or restored purchase. Submitting it again changes nothing."""
    purchase = get_receipt_verifier().verify_receipt(receipt)
    if purchase.expires_at <= timezone.now():
        raise SubscriptionExpiredError
    return apply_purchase(user=user, purchase=purchase)


@transaction.atomic
def apply_purchase(*, user: User, purchase: VerifiedPurchase) -> User:
    user = User.objects.select_for_update().get(pk=user.pk)
    if purchase.is_trial:
        if user.trial_used and user.trial_ends_at != purchase.expires_at:
            raise TrialAlreadyUsedError
        user.trial_used = True
        user.trial_ends_at = purchase.expires_at

    subscription, _ = Subscription.objects.select_for_update().get_or_create(
        store_id=purchase.subscription_id,
        defaults={"user": user, "expires_at": purchase.expires_at},
    )
    if subscription.user_id != user.pk:
        revoke_subscription(subscription)
    subscription.user = user
    subscription.expires_at = max(subscription.expires_at, purchase.expires_at)
    subscription.save()

    user.pro_until = get_latest_time(user.pro_until, subscription.expires_at)
    user.save(update_fields=["pro_until", "trial_used", "trial_ends_at"])
    return user


def revoke_subscription(subscription: Subscription) -> None:
    """End the Pro period that `subscription` grants. A grant from the admin site is kept."""
    others = Subscription.objects.filter(user_id=subscription.user_id).exclude(pk=subscription.pk)
    User.objects.filter(pk=subscription.user_id, pro_until=subscription.expires_at).update(
        pro_until=others.aggregate(latest=Max("expires_at"))["latest"]
    )


@transaction.atomic
def move_entitlement(*, source: User, target: User) -> None:
    source.subscriptions.update(user=target)
    target.pro_until = get_latest_time(source.pro_until, target.pro_until)
    target.trial_ends_at = get_latest_time(source.trial_ends_at, target.trial_ends_at)
    target.trial_used = source.trial_used or target.trial_used
    target.save(update_fields=["pro_until", "trial_used", "trial_ends_at"])
