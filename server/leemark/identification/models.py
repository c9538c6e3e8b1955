from django.conf import settings
from django.db import models

from leemark.logbook.models import Catch


class TrainingConsent(models.Model):
    """Exists while the user allows training on their catch photos."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True
    )
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Training consent of {self.user_id}"


class Sample(models.Model):
    embedding = models.BinaryField()
    is_active = models.BooleanField(
        default=False, editable=False, help_text="The active classifier was trained on it."
    )

    class Meta:
        abstract = True


class ReferencePhoto(Sample):
    sha256 = models.CharField(max_length=64, unique=True)
    file_name = models.TextField()
    species = models.CharField(max_length=80)

    def __str__(self) -> str:
        return self.file_name


class CatchSample(Sample):
    """Its label is the catch's current species, so a correction applies at the next training."""

    catch = models.OneToOneField(Catch, on_delete=models.CASCADE, related_name="sample")
    consent = models.ForeignKey(TrainingConsent, on_delete=models.CASCADE)
    photo_id = models.UUIDField()

    def __str__(self) -> str:
        return f"Sample of catch {self.catch_id}"


class ActiveClassifier(models.Model):
    """At most one row. Each training replaces it, so the id identifies the parameters."""

    trained_at = models.DateTimeField(auto_now_add=True)
    species_ids = models.JSONField()
    mean_embedding = models.BinaryField()
    centroids = models.BinaryField()
    held_out_accuracy = models.FloatField(null=True)
    min_reliable_probability = models.FloatField(null=True)

    def __str__(self) -> str:
        return f"Classifier of {len(self.species_ids)} species"
