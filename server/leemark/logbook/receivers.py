from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from leemark.logbook.models import Catch
from leemark.logbook.photos import delete_photo_on_commit


@receiver(post_delete, sender=Catch)
def delete_catch_photo(instance: Catch, **kwargs: Any) -> None:
    delete_photo_on_commit(instance)
