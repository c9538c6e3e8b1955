from uuid import UUID

from django.http import FileResponse, Http404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.accounts.throttling import UserThrottle
from leemark.core.errors import PayloadTooLargeError
from leemark.logbook.photos import MAX_PHOTO_BYTES, get_photo_catch, store_photo


class PhotoThrottle(UserThrottle):
    scope = "photo"
    rate = "300/minute"


def read_photo_body(request: Request) -> bytes:
    content: bytes = request.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(f"The photo exceeds {MAX_PHOTO_BYTES} bytes.")
    return content


class CatchPhotoView(APIView):
    throttle_classes = [PhotoThrottle]

    @extend_schema(
        operation_id="downloadCatchPhoto", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, **path: UUID) -> FileResponse:
        catch = get_photo_catch(
            user=get_request_user(request), catch_id=path["catchId"], photo_id=path["photoId"]
        )
        if not catch.is_photo_uploaded:
            raise Http404("The photo has not been uploaded yet.")
        return FileResponse(
            catch.photo.open(), content_type="image/jpeg", headers={"Cache-Control": "no-store"}
        )

    @extend_schema(
        operation_id="uploadCatchPhoto",
        request={"application/octet-stream": OpenApiTypes.BINARY},
        responses={204: None},
    )
    def put(self, request: Request, **path: UUID) -> Response:
        store_photo(
            user=get_request_user(request),
            catch_id=path["catchId"],
            photo_id=path["photoId"],
            content=read_photo_body(request),
        )
        return Response(status=204)
