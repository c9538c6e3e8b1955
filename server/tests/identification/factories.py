import uuid

import numpy as np
from django.core.files.base import ContentFile

from leemark.identification.evaluation import is_held_out
from leemark.identification.models import ReferencePhoto, TrainingConsent
from tests.accounts.factories import UserFactory
from tests.identification.photos import BASS, COLORS, encode_photo
from tests.logbook.factories import CatchFactory


def create_references(*species_ids):
    for species in species_ids:
        embedding = np.array(COLORS[species], np.float32).tobytes()
        ReferencePhoto.objects.create(sha256=species, species=species, embedding=embedding)


def create_photo_catch(user, species=BASS, *, pictured_species=None, **values):
    photo = ContentFile(encode_photo(pictured_species or species), name="photo.jpg")
    return CatchFactory(user=user, species=species, photo_id=uuid.uuid4(), photo=photo, **values)


def create_consenting_angler(*, is_in_test_set):
    while is_held_out(user_id := uuid.uuid4()) != is_in_test_set:
        pass
    user = UserFactory(id=user_id)
    TrainingConsent.objects.create(user=user)
    return user
