from django.conf import settings
from django.db import models


class AppliedChange(models.Model):
    """The result of a change, stored with its effect so that a retry returns the same result."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    change_id = models.UUIDField()
    # JSON text. A rejection can quote a NUL character of the input, which jsonb refuses.
    result = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "change_id"], name="unique_user_change")
        ]

    def __str__(self) -> str:
        return f"Change {self.change_id}"
