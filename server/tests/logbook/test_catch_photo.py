import uuid
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from leemark.logbook.photos import MAX_PHOTO_BYTES
from tests.accounts.factories import UserFactory
from tests.clients import create_api_client
from tests.logbook.factories import CatchFactory
from tests.sync.devices import Device


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def get_path(catch):
    return f"/catches/{catch.id}/photos/{catch.photo_id}"


def upload_photo(client, catch, content):
    return client.put(get_path(catch), content, content_type="application/octet-stream")


def download_photo(client, catch):
    return b"".join(client.get(get_path(catch)).streaming_content)


def list_stored_files(settings):
    return list(settings.MEDIA_ROOT.rglob("*.jpg"))


@pytest.fixture
def catch(user):
    return CatchFactory(user=user, photo_id=uuid.uuid4())


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_served_as_jpeg(api_client, catch, image_format):
    upload_photo(api_client, catch, encode_image(image_format=image_format))

    image = Image.open(BytesIO(download_photo(api_client, catch)))

    assert (image.format, image.size) == ("JPEG", (40, 20))


def test_metadata_is_removed(api_client, catch):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"secret"}
    content = encode_image(exif=exif, comment="secret", xmp=b"secret", icc_profile=b"secret")
    assert content.count(b"secret") == 4

    upload_photo(api_client, catch, content)

    assert b"secret" not in download_photo(api_client, catch)


def test_photo_is_rotated_and_scaled_down(api_client, catch):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upload_photo(api_client, catch, encode_image((4096, 1024), exif=exif))

    assert Image.open(BytesIO(download_photo(api_client, catch))).size == (512, 2048)


def test_repeated_upload_stores_one_file(api_client, catch, settings):
    responses = [upload_photo(api_client, catch, encode_image()) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert len(list_stored_files(settings)) == 1


def test_upload_reaches_another_device(api_client, user, catch):
    device = Device(user)

    upload_photo(api_client, catch, encode_image())
    device.sync_changes()

    assert device.records[str(catch.id)]["isPhotoUploaded"] is True


@pytest.mark.parametrize(
    ("build_content", "status", "code"),
    [
        (lambda: b"", 400, "invalid_image"),
        (lambda: b"<svg></svg>", 400, "invalid_image"),
        (lambda: encode_image((400, 400))[:-500], 400, "invalid_image"),
        (lambda: bytes(MAX_PHOTO_BYTES + 1), 413, "payload_too_large"),
        (lambda: encode_image((8000, 7000), "PNG", "1"), 413, "payload_too_large"),
    ],
    ids=["empty", "not an image", "truncated", "too many bytes", "too many pixels"],
)
def test_bad_photo_is_refused_and_the_catch_is_kept(api_client, catch, build_content, status, code):
    response = upload_photo(api_client, catch, build_content())

    catch.refresh_from_db()
    assert (response.status_code, response.json()["code"]) == (status, code)
    assert not catch.is_photo_uploaded


def test_other_account_cannot_upload(catch):
    assert upload_photo(create_api_client(UserFactory()), catch, encode_image()).status_code == 404


def test_other_account_cannot_download_through_its_own_catch(api_client, catch):
    upload_photo(api_client, catch, encode_image())
    other_catch = CatchFactory(photo_id=catch.photo_id)
    other_client = create_api_client(other_catch.user)

    assert other_client.get(get_path(catch)).status_code == 404
    assert other_client.get(get_path(other_catch)).status_code == 404


@pytest.mark.parametrize(
    "remove_photo",
    [
        lambda catch: Device(catch.user).update_record("catches", str(catch.id), photoId=None),
        lambda catch: Device(catch.user).delete_record("catches", str(catch.id)),
        lambda catch: catch.user.delete(),
    ],
    ids=["photo removed", "catch deleted", "account deleted"],
)
def test_file_is_deleted(
    api_client, catch, settings, django_capture_on_commit_callbacks, remove_photo
):
    upload_photo(api_client, catch, encode_image())

    with django_capture_on_commit_callbacks(execute=True):
        remove_photo(catch)

    assert list_stored_files(settings) == []
