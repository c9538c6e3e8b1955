"""Consent, and the training samples that it allows."""

import logging

from django.db import IntegrityError, transaction
from django.db.models import F, QuerySet

from leemark.accounts.models import User
from leemark.core.errors import ApiError
from leemark.identification.embedding import decode_pixels, find_model_path, load_embedder
from leemark.identification.models import CatchSample, TrainingConsent
from leemark.logbook.models import Catch
from leemark.species.catalogue import get_species_catalogue

MAX_NEW_SAMPLES_PER_RUN = 10_000

logger = logging.getLogger(__name__)


def has_training_consent(user: User) -> bool:
    return TrainingConsent.objects.filter(user=user).exists()


def set_training_consent(*, user: User, is_granted: bool) -> None:
    """Withdrawal deletes the user's samples by cascade."""
    if is_granted:
        TrainingConsent.objects.get_or_create(user=user)
    else:
        TrainingConsent.objects.filter(user=user).delete()


def list_eligible_catches() -> QuerySet[Catch]:
    return Catch.objects.filter(
        user__trainingconsent__isnull=False,
        is_draft=False,
        species__in=get_species_catalogue(),
        photo_id__isnull=False,
    ).exclude(photo="")


def delete_obsolete_samples() -> None:
    current_catches = list_eligible_catches().filter(sample__photo_id=F("photo_id"))
    CatchSample.objects.exclude(catch__in=current_catches).delete()


def create_missing_samples() -> None:
    model_path = find_model_path()
    if model_path is None:
        return
    for catch in list_eligible_catches().filter(sample=None)[:MAX_NEW_SAMPLES_PER_RUN]:
        try:
            with catch.photo.open() as file:
                embedding = load_embedder(model_path).embed_pixels(decode_pixels(file.read()))
            # The foreign keys refuse the row if the consent or the catch was deleted meanwhile.
            with transaction.atomic():
                CatchSample.objects.create(
                    catch=catch,
                    consent_id=catch.user_id,
                    photo_id=catch.photo_id,  # type: ignore[misc]
                    embedding=embedding.tobytes(),
                )
        except (OSError, ApiError, IntegrityError) as error:
            logger.warning("No sample was created for catch_id=%s: %s", catch.id, error)
