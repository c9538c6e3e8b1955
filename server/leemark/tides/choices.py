from django.db.models import TextChoices


class TideStage(TextChoices):
    LOW = "low"
    FLOOD = "flood"
    HIGH = "high"
    EBB = "ebb"


class ExtremeType(TextChoices):
    HIGH = "high"
    LOW = "low"


class CurrentStrength(TextChoices):
    SLACK = "slack"
    MODERATE = "moderate"
    STRONG = "strong"


class CurrentEventType(TextChoices):
    SLACK = "slack"
    FLOOD = "flood"
    EBB = "ebb"


class TideDatum(TextChoices):
    CHART_DATUM = "CD"
    LOWEST_ASTRONOMICAL_TIDE = "LAT"
    MEAN_LOWER_LOW_WATER = "MLLW"
    MEAN_SEA_LEVEL = "MSL"
