from django.db.models import TextChoices


class SolunarPeriod(TextChoices):
    MAJOR = "major"
    MINOR = "minor"
    NONE = "none"
