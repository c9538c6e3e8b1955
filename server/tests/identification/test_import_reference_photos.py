from io import BytesIO, StringIO

import pytest
from django.core.management import CommandError, call_command
from PIL import Image, ImageOps

from leemark.identification import embedding
from leemark.identification.models import ActiveClassifier, ReferencePhoto
from tests.identification.photos import BASS, MACKEREL, POLLACK, encode_photo

HEADER = "file,scientific_name\n"
BASS_ROW = "photos/bass.jpg,Dicentrarchus labrax\n"
MANIFEST = f"{HEADER}{BASS_ROW}photos/mackerel.jpg,Scomber scombrus\n"


@pytest.fixture
def import_manifest(fake_model, tmp_path):
    (tmp_path / "photos").mkdir()
    (tmp_path / "photos/bass.jpg").write_bytes(encode_photo(BASS))
    (tmp_path / "photos/mackerel.jpg").write_bytes(encode_photo(MACKEREL))

    def run_command(text):
        (tmp_path / "photos.csv").write_text(text, newline="")
        output = StringIO()
        call_command("import_reference_photos", tmp_path, stdout=output)
        return output.getvalue()

    return run_command


@pytest.mark.parametrize(
    "text",
    [
        MANIFEST,
        "\ufeff" + MANIFEST.replace(",", ";").replace("\n", "\r\n\r\n"),
        "My photos\n" + MANIFEST.replace(HEADER, '"File", Scientific Name\n'),
        MANIFEST.replace("/", "\\").replace("Scomber scombrus", " SCOMBER_scombrus "),
    ],
)
def test_the_listed_photos_train_a_classifier(import_manifest, text):
    import_manifest(text)

    assert ActiveClassifier.objects.get().species_ids == [BASS, MACKEREL]


def test_an_unchanged_directory_loads_no_model_and_does_not_train(import_manifest):
    import_manifest(MANIFEST)
    classifier = ActiveClassifier.objects.get()
    embedding.load_embedder.cache_clear()

    assert "0 added, 0 relabelled, 2 unchanged" in import_manifest(MANIFEST)
    assert embedding.load_embedder.cache_info().currsize == 0
    assert ActiveClassifier.objects.get() == classifier


def test_a_corrected_name_relabels_the_photo(import_manifest):
    import_manifest(MANIFEST)

    import_manifest(MANIFEST.replace("Scomber scombrus", "Pollachius pollachius"))

    assert ActiveClassifier.objects.get().species_ids == [BASS, POLLACK]


def test_a_species_outside_the_catalogue_is_skipped_and_named(import_manifest):
    output = import_manifest(MANIFEST.replace("Scomber scombrus", "Carassius auratus"))

    assert "Carassius auratus" in output
    assert ReferencePhoto.objects.get().species == BASS


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("absent.jpg,Scomber scombrus", "Line 3.*No such file"),
        ("photos.csv,Scomber scombrus", "Line 3.*not a complete JPEG"),
        ("../bass.jpg,Scomber scombrus", "Line 3.*inside it"),
        ("photos/bass.jpg,Scomber scombrus", "Line 3.*also listed as dicentrarchus-labrax"),
        ("photos/mackerel.jpg,", "line 3 needs both"),
    ],
)
def test_an_invalid_row_imports_nothing(import_manifest, row, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_manifest(HEADER + BASS_ROW + row)

    assert not ReferencePhoto.objects.exists()


def test_a_missing_model_names_the_setting(import_manifest, settings):
    settings.IDENTIFICATION_MODEL_DIR = ""

    with pytest.raises(CommandError, match="IDENTIFICATION_MODEL_DIR"):
        import_manifest(MANIFEST)


def test_mobilenet_recognises_a_mirrored_reference_photo(dataset_directory, settings, api_client):
    directory = dataset_directory / "identification"
    settings.IDENTIFICATION_MODEL_DIR = str(directory / "models")
    call_command("import_reference_photos", directory, stdout=StringIO())
    content = BytesIO()
    ImageOps.mirror(Image.open(directory / "photos/Sparus_aurata/01.jpg")).save(content, "JPEG")

    response = api_client.post("/identify", content.getvalue(), content_type="image/jpeg")

    assert response.json()["suggestions"][0]["species"] == "sparus-aurata"
