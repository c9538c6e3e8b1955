from django.db import models

from leemark.accounts.models import User


class Subscription(models.Model):
    """A store subscription, and the one account to which it grants Pro."""

    store_id = models.CharField(max_length=255, unique=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="subscriptions")
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.store_id
