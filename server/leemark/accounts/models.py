import uuid

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.utils import timezone


class Level(models.TextChoices):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    EXPERT = "expert"


class FishingStyle(models.TextChoices):
    SHORE = "shore"
    BOAT = "boat"
    BOTH = "both"


class Tier(models.TextChoices):
    FREE = "free"
    PRO = "pro"


def get_default_units() -> dict[str, str]:
    return {
        "height": "m",
        "distance": "km",
        "speed": "kn",
        "temperature": "c",
        "pressure": "hpa",
        "length": "cm",
        "weight": "kg",
    }


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str) -> "User":
        user = self.model(email=email.lower(), is_staff=True, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


class User(AbstractBaseUser, PermissionsMixin):
    """An angler's account. `email` is null for a device account."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True, null=True, blank=True)
    display_name = models.CharField(max_length=40, blank=True)
    level = models.CharField(max_length=12, choices=Level, default=Level.BEGINNER)
    style = models.CharField(max_length=5, choices=FishingStyle, default=FishingStyle.SHORE)
    fishes_at_night = models.BooleanField(default=False)
    language = models.CharField(max_length=2, choices=settings.LANGUAGES, default="en")
    units = models.JSONField(default=get_default_units)
    home_lat = models.FloatField(null=True, blank=True)
    home_lon = models.FloatField(null=True, blank=True)
    # Not a foreign key, because `areas` is a higher layer than `accounts`.
    home_area_id = models.UUIDField(null=True, blank=True, db_index=True)
    alerts_on = models.BooleanField(default=False)
    pro_until = models.DateTimeField(null=True, blank=True)
    trial_used = models.BooleanField(default=False)
    trial_ends_at = models.DateTimeField(null=True, blank=True)
    is_staff = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = UserManager()

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return self.email or f"Device account {self.id}"

    @property
    def is_pro(self) -> bool:
        return self.pro_until is not None and self.pro_until > timezone.now()

    @property
    def tier(self) -> Tier:
        return Tier.PRO if self.is_pro else Tier.FREE


class RefreshToken(models.Model):
    """The sign-in of one device. Only the SHA-256 digest of the token is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="refresh_tokens")
    token_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Refresh token of user {self.user_id}"


class SignInCode(models.Model):
    """The newest code sent to an email address, and that address's request counter."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    is_used = models.BooleanField(default=False)
    request_count = models.PositiveSmallIntegerField(default=0)
    request_count_resets_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Sign-in code for {self.email}"
