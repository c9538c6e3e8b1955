import pytest

from leemark.identification.models import ActiveClassifier, CatchSample
from leemark.identification.tasks import retrain_classifier
from tests.identification.factories import (
    create_consenting_angler,
    create_photo_catch,
    create_references,
)
from tests.identification.photos import BASS, MACKEREL, POLLACK


@pytest.fixture(autouse=True)
def reference_classifier(fake_model):
    create_references(BASS, MACKEREL)
    retrain_classifier()


@pytest.fixture
def training_angler(db):
    return create_consenting_angler(is_in_test_set=False)


def create_held_out_catches(angler_count, species_ids):
    for _ in range(angler_count):
        angler = create_consenting_angler(is_in_test_set=True)
        for species in species_ids:
            create_photo_catch(angler, species)


def retrain_and_get_classifier():
    retrain_classifier()
    return ActiveClassifier.objects.get()


def test_catches_are_not_used_until_they_can_be_evaluated(training_angler):
    create_photo_catch(training_angler, POLLACK)

    assert retrain_and_get_classifier().species_ids == [BASS, MACKEREL]


def test_a_better_classifier_is_activated(training_angler):
    create_held_out_catches(5, [BASS, MACKEREL, POLLACK] * 2)
    create_photo_catch(training_angler, POLLACK)

    classifier = retrain_and_get_classifier()

    assert POLLACK in classifier.species_ids
    assert classifier.held_out_accuracy == 1


def test_a_worse_classifier_is_not_activated(training_angler):
    create_held_out_catches(5, [BASS, MACKEREL] * 3)
    for _ in range(5):
        create_photo_catch(training_angler, BASS, pictured_species=MACKEREL)
        create_photo_catch(training_angler, MACKEREL, pictured_species=BASS)

    assert retrain_and_get_classifier().held_out_accuracy == 1
    assert not CatchSample.objects.filter(is_active=True).exists()


def test_held_out_photos_are_never_trained_on():
    create_held_out_catches(5, [BASS, MACKEREL, POLLACK] * 2)

    classifier = retrain_and_get_classifier()

    assert classifier.species_ids == [BASS, MACKEREL]
    assert classifier.held_out_accuracy == pytest.approx(2 / 3)


def test_withdrawn_samples_leave_the_classifier_even_if_it_gets_worse(training_angler):
    create_held_out_catches(5, [BASS, MACKEREL, POLLACK] * 2)
    create_photo_catch(training_angler, POLLACK)
    retrain_classifier()

    training_angler.trainingconsent.delete()

    assert retrain_and_get_classifier().species_ids == [BASS, MACKEREL]


def test_many_correct_anglers_make_the_classifier_reliable():
    create_held_out_catches(30, [BASS])

    assert retrain_and_get_classifier().min_reliable_probability is not None


def test_many_photos_of_few_anglers_do_not_make_it_reliable():
    create_held_out_catches(5, [BASS] * 6)

    assert retrain_and_get_classifier().min_reliable_probability is None


def test_confident_errors_on_an_unknown_species_keep_it_unreliable():
    create_held_out_catches(30, [BASS])
    for _ in range(10):
        angler = create_consenting_angler(is_in_test_set=True)
        create_photo_catch(angler, POLLACK, pictured_species=BASS)

    assert retrain_and_get_classifier().min_reliable_probability is None
