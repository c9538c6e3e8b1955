from django.db import transaction

from leemark.accounts.models import RefreshToken
from leemark.alerts.models import PushToken


@transaction.atomic
def register_push_token(*, device: RefreshToken, platform: str, token: str) -> None:
    """A token identifies an installation, so it moves from an earlier sign-in to `device`."""
    PushToken.objects.filter(device=device).exclude(token=token).delete()
    PushToken.objects.update_or_create(
        token=token, defaults={"device": device, "platform": platform}
    )
