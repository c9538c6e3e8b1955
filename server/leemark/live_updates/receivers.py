from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from leemark.accounts.models import User
from leemark.live_updates.services import disconnect_user


@receiver(post_delete, sender=User)
def disconnect_deleted_user(instance: User, **kwargs: Any) -> None:
    disconnect_user(instance.id)
