from django.db.models import TextChoices


class SpringNeap(TextChoices):
    SPRING = "spring"
    NEAP = "neap"


class MoonQuarter(TextChoices):
    """In the order of the lunation."""

    NEW = "new"
    FIRST_QUARTER = "firstQuarter"
    FULL = "full"
    LAST_QUARTER = "lastQuarter"
