from django.db import models


class ShelterColor(models.TextChoices):
    GREEN = "green"
    AMBER = "amber"
    RED = "red"
