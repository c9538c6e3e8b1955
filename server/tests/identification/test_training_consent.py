import uuid

import pytest

from leemark.identification.models import CatchSample, TrainingConsent
from leemark.identification.tasks import retrain_classifier
from leemark.profiles.email_linking import merge_accounts
from leemark.profiles.services import delete_account
from tests.accounts.factories import UserFactory
from tests.identification.factories import create_photo_catch

pytestmark = pytest.mark.usefixtures("fake_model")


@pytest.fixture
def sampled_catch(fake_model, user, api_client):
    catch = create_photo_catch(user)
    api_client.put("/identify/consent", {"isGranted": True})
    retrain_classifier()
    assert CatchSample.objects.get().catch == catch
    return catch


def test_consent_is_off_by_default(user, api_client):
    create_photo_catch(user)

    retrain_classifier()

    assert api_client.get("/identify/consent").json() == {"isGranted": False}
    assert not CatchSample.objects.exists()


def test_granting_twice_keeps_the_samples(sampled_catch, api_client):
    api_client.put("/identify/consent", {"isGranted": True})

    assert api_client.get("/identify/consent").json() == {"isGranted": True}
    assert CatchSample.objects.exists()


def test_a_draft_is_not_sampled(user):
    TrainingConsent.objects.create(user=user)
    create_photo_catch(user, is_draft=True)

    retrain_classifier()

    assert not CatchSample.objects.exists()


def test_a_missing_file_does_not_stop_the_other_samples(user):
    TrainingConsent.objects.create(user=user)
    broken, intact = create_photo_catch(user), create_photo_catch(user)
    broken.photo.storage.delete(broken.photo.name)

    retrain_classifier()

    assert CatchSample.objects.get().catch == intact


def test_withdrawal_deletes_the_samples(sampled_catch, api_client):
    api_client.put("/identify/consent", {"isGranted": False})

    assert not CatchSample.objects.exists()


def test_deleting_the_catch_deletes_its_sample(sampled_catch):
    sampled_catch.delete()

    assert not CatchSample.objects.exists()


def test_deleting_the_account_deletes_its_samples(sampled_catch, user):
    delete_account(user=user)

    assert not CatchSample.objects.exists()


def test_a_replaced_photo_replaces_the_sample(sampled_catch):
    sampled_catch.photo_id = uuid.uuid4()
    sampled_catch.save()

    retrain_classifier()

    assert CatchSample.objects.get().photo_id == sampled_catch.photo_id


@pytest.mark.parametrize("has_target_consent", [False, True])
def test_after_a_merge_the_consent_of_the_target_applies(sampled_catch, user, has_target_consent):
    target = UserFactory(email="angler@example.com")
    if has_target_consent:
        TrainingConsent.objects.create(user=target)

    merge_accounts(source=user, target=target)
    retrain_classifier()

    assert CatchSample.objects.exists() == has_target_consent
    assert target.catches.get() == sampled_catch
