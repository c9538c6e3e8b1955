"""The display unit of each quantity. API values are always metric, with speed in knots."""

from django.db import models


class HeightUnit(models.TextChoices):
    METRE = "m"
    FOOT = "ft"


class DistanceUnit(models.TextChoices):
    KILOMETRE = "km"
    MILE = "mi"
    NAUTICAL_MILE = "nmi"


class SpeedUnit(models.TextChoices):
    KNOT = "kn"
    KILOMETRE_PER_HOUR = "kmh"
    MILE_PER_HOUR = "mph"
    METRE_PER_SECOND = "ms"


class TemperatureUnit(models.TextChoices):
    CELSIUS = "c"
    FAHRENHEIT = "f"


class PressureUnit(models.TextChoices):
    HECTOPASCAL = "hpa"
    INCH_OF_MERCURY = "inhg"


class LengthUnit(models.TextChoices):
    CENTIMETRE = "cm"
    INCH = "in"


class WeightUnit(models.TextChoices):
    KILOGRAM = "kg"
    POUND = "lb"
