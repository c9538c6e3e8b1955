from django.conf import settings
from django.db import models


class AiUsage(models.Model):
    """The number of questions answered for a user on one of the account's local dates."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="ai_usages")
    date = models.DateField()
    count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "date"], name="ai_usage_per_date")]

    def __str__(self) -> str:
        return f"Usage of user {self.user_id} on {self.date}"
