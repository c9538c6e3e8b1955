from concurrent.futures import ThreadPoolExecutor
from functools import partial
from io import BytesIO
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.shortcuts import get_object_or_404
from PIL import Image, ImageOps

from leemark.accounts.models import User
from leemark.core.errors import ApiError, PayloadTooLargeError
from leemark.logbook.models import Catch
from leemark.revisions.models import SyncTable
from leemark.revisions.services import open_revision_log

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
STORED_SIZE = (2048, 2048)
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]

# malloc keeps freed pixel buffers per thread, so decoding in request threads multiplies the memory.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


class InvalidImageError(ApiError):
    default_code = "invalid_image"
    default_detail = "The request body is not a complete JPEG, PNG or WebP image."


def decode_photo(content: bytes, max_size: tuple[int, int] = STORED_SIZE) -> Image.Image:
    """Return the upright RGB pixels of `content`, within `max_size` and without metadata."""
    return IMAGE_EXECUTOR.submit(decode_image, content, max_size).result()


def decode_image(content: bytes, max_size: tuple[int, int]) -> Image.Image:
    size_error = PayloadTooLargeError(f"The image has more than {MAX_PIXEL_COUNT} pixels.")
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise size_error
        image.thumbnail(max_size, reducing_gap=1)
        ImageOps.exif_transpose(image, in_place=True)
        upright_image = image.convert("RGB")
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error
    # Pillow would copy a JPEG comment from `info` into the output.
    upright_image.info.clear()
    return upright_image


def get_photo_catch(*, user: User, catch_id: UUID, photo_id: UUID) -> Catch:
    return get_object_or_404(Catch, user=user, id=catch_id, photo_id=photo_id)


def store_photo(*, user: User, catch_id: UUID, photo_id: UUID, content: bytes) -> None:
    """Store the file of the catch's current `photo_id`. A repeated upload changes nothing."""
    if get_photo_catch(user=user, catch_id=catch_id, photo_id=photo_id).is_photo_uploaded:
        return
    output = BytesIO()
    decode_photo(content).save(output, "JPEG", quality=85)
    with open_revision_log(user) as log:
        # The image was encoded without the lock, so the catch may have changed.
        catch = get_photo_catch(user=user, catch_id=catch_id, photo_id=photo_id)
        if not catch.is_photo_uploaded:
            catch.photo.save(f"{photo_id}.jpg", ContentFile(output.getvalue()))
            log.record_change(SyncTable.CATCHES, catch_id)


def delete_photo_on_commit(catch: Catch) -> None:
    if catch.photo.name:
        transaction.on_commit(partial(catch.photo.storage.delete, catch.photo.name), robust=True)
