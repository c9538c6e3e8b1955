from typing import Any
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.groups.feed import get_feed_page, get_shared_photo_catch
from leemark.groups.serializers import (
    AudienceChangeSerializer,
    AudienceListSerializer,
    FeedPageSerializer,
    FeedQuerySerializer,
    SharePreviewQuerySerializer,
    SharePreviewSerializer,
)
from leemark.groups.sharing import list_audiences, preview_share, set_audience
from leemark.groups.views.throttles import GroupThrottle


class FeedView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(
        operation_id="getFeed", parameters=[FeedQuerySerializer], responses=FeedPageSerializer
    )
    def get(self, request: Request) -> Response:
        query = FeedQuerySerializer.parse(request.query_params)
        page = get_feed_page(
            viewer=get_request_user(request),
            group_id=query.get("group_id"),
            cursor=query.get("cursor"),
        )
        return Response(page)


class AudienceView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(operation_id="listAudiences", responses=AudienceListSerializer)
    def get(self, request: Request) -> Response:
        return Response({"audiences": list_audiences(user=get_request_user(request))})

    @extend_schema(
        operation_id="setAudience", request=AudienceChangeSerializer, responses={204: None}
    )
    def put(self, request: Request) -> Response:
        """Replace the feeds that show one record. An empty audience unshares it."""
        set_audience(user=get_request_user(request), **AudienceChangeSerializer.parse(request.data))
        return Response(status=204)


class SharePreviewView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(
        operation_id="previewShare",
        parameters=[SharePreviewQuerySerializer],
        responses=SharePreviewSerializer,
    )
    def get(self, request: Request) -> Response:
        query = SharePreviewQuerySerializer.parse(request.query_params)
        return Response(preview_share(user=get_request_user(request), **query))


class SharedPhotoView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(
        operation_id="downloadSharedPhoto", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, **path: UUID) -> FileResponse:
        catch = get_shared_photo_catch(
            viewer=get_request_user(request), catch_id=path["catchId"], photo_id=path["photoId"]
        )
        return FileResponse(
            catch.photo.open(), content_type="image/jpeg", headers={"Cache-Control": "no-store"}
        )

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Image loaders send `Accept: image/*`, which the JSON renderer of errors would refuse."""
        return super().perform_content_negotiation(request, force=True)
