from celery import shared_task
from django.utils import timezone

from leemark.accounts.models import RefreshToken, SignInCode


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    RefreshToken.objects.filter(expires_at__lte=now).delete()
    SignInCode.objects.filter(expires_at__lte=now, request_count_resets_at__lte=now).delete()
