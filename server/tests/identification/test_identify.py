import pytest

from leemark.identification.models import ActiveClassifier
from leemark.identification.training import train_classifier
from leemark.logbook.photos import MAX_PHOTO_BYTES
from tests.identification.factories import create_references
from tests.identification.photos import BASS, MACKEREL, POLLACK, encode_photo

pytestmark = pytest.mark.usefixtures("fake_model")

PRIOR = f"{BASS}:3,{MACKEREL}:2,{POLLACK}:1"


def post_photo(client, content, prior=PRIOR):
    return client.post(f"/identify?prior={prior}", content, content_type="image/jpeg")


def list_species(response):
    return [suggestion["species"] for suggestion in response.json()["suggestions"]]


@pytest.fixture
def classifier(fake_model):
    create_references(BASS, MACKEREL)
    train_classifier()


def test_without_references_the_answer_is_the_prior(api_client):
    response = post_photo(api_client, encode_photo(MACKEREL))

    assert response.json()["basis"] == "place_and_season"
    assert list_species(response) == [BASS, MACKEREL, POLLACK]


def test_without_a_model_the_answer_is_the_prior(api_client, classifier, settings):
    settings.IDENTIFICATION_MODEL_DIR = ""

    assert post_photo(api_client, encode_photo(MACKEREL)).json()["basis"] == "place_and_season"


def test_the_photo_outweighs_a_small_difference_in_the_prior(api_client, classifier):
    response = post_photo(api_client, encode_photo(MACKEREL))

    assert response.json()["basis"] == "photo"
    assert list_species(response)[0] == MACKEREL


def test_a_species_without_references_keeps_its_prior(api_client, classifier):
    response = post_photo(api_client, encode_photo(MACKEREL), prior=f"{POLLACK}:3,{BASS}:1")

    assert list_species(response)[0] == POLLACK


@pytest.mark.parametrize(("min_reliable_probability", "expected"), [(None, 0.59), (0.5, 0.8)])
def test_confidence_reaches_0_6_only_with_held_out_support(
    api_client, classifier, min_reliable_probability, expected
):
    ActiveClassifier.objects.update(min_reliable_probability=min_reliable_probability)

    response = post_photo(api_client, encode_photo(BASS), prior=f"{BASS}:3")

    assert response.json()["suggestions"][0] == {"species": BASS, "confidence": expected}


def test_the_prior_alone_never_gives_confidence(api_client, classifier):
    ActiveClassifier.objects.update(min_reliable_probability=0.5)

    response = post_photo(api_client, encode_photo(BASS), prior=f"{POLLACK}:3")

    assert response.json()["suggestions"][0] == {"species": POLLACK, "confidence": 0.59}


def test_an_unknown_species_in_the_prior_is_ignored(api_client):
    assert list_species(post_photo(api_client, encode_photo(BASS), f"nessie:9,{BASS}:1")) == [BASS]


@pytest.mark.parametrize("prior", [BASS, f"{BASS}:nan", f"{BASS}:-1", f"{BASS}:1," * 200])
def test_an_invalid_prior_is_refused(api_client, prior):
    response = post_photo(api_client, encode_photo(BASS), prior)

    assert response.status_code == 400
    assert "prior" in response.json()["fields"]


@pytest.mark.parametrize("content", [b"", b"text", encode_photo(BASS)[:-20]])
def test_an_invalid_image_is_refused(api_client, content):
    assert post_photo(api_client, content).json()["code"] == "invalid_image"


def test_an_oversized_body_is_refused(api_client):
    assert post_photo(api_client, bytes(MAX_PHOTO_BYTES + 1)).status_code == 413


def test_the_21st_request_in_a_minute_is_refused(api_client):
    statuses = [post_photo(api_client, encode_photo(BASS)).status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]


def test_authentication_is_required(anonymous_client):
    assert post_photo(anonymous_client, encode_photo(BASS)).status_code == 401
