import uuid

from django.db import models

from leemark.accounts.models import RefreshToken, User
from leemark.areas.models import Area


class PushPlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class DeliveryStatus(models.TextChoices):
    PUSH_PENDING = "push_pending"
    PUSHED = "pushed"
    LOCAL = "local"


class Alert(models.Model):
    """A good window that one user was told about. `date` is local to the area."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    area = models.ForeignKey(Area, on_delete=models.CASCADE)
    date = models.DateField()
    window_start = models.DateTimeField()
    window_end = models.DateTimeField()
    score = models.PositiveSmallIntegerField()
    is_sample = models.BooleanField()
    sent_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "area", "date"], name="one_alert_per_day")
        ]

    def __str__(self) -> str:
        return f"Alert for user {self.user_id} on {self.date}"


class AlertDelivery(models.Model):
    """The one channel by which a device gets an alert. With `local` the device fetches it."""

    alert = models.ForeignKey(Alert, on_delete=models.CASCADE, related_name="deliveries")
    device = models.ForeignKey(RefreshToken, on_delete=models.CASCADE)
    status = models.CharField(max_length=12, choices=DeliveryStatus)

    def __str__(self) -> str:
        return f"Delivery of alert {self.alert_id} to device {self.device_id}"


class PushToken(models.Model):
    """The APNs or FCM token of a device. Sign-out deletes it with the refresh token."""

    device = models.OneToOneField(RefreshToken, on_delete=models.CASCADE, related_name="push_token")
    platform = models.CharField(max_length=7, choices=PushPlatform)
    token = models.CharField(max_length=1024, unique=True)

    def __str__(self) -> str:
        return f"Push token of device {self.device_id}"
