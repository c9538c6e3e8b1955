from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.groups import memberships
from leemark.groups.selectors import get_group_details, list_groups
from leemark.groups.serializers import (
    GroupDetailsSerializer,
    GroupJoinSerializer,
    GroupListSerializer,
    GroupNameSerializer,
)
from leemark.groups.views.throttles import GroupThrottle, JoinAddressThrottle, JoinThrottle


class GroupListView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(operation_id="listGroups", responses=GroupListSerializer)
    def get(self, request: Request) -> Response:
        return Response({"groups": list_groups(user=get_request_user(request))})

    @extend_schema(
        operation_id="createGroup",
        request=GroupNameSerializer,
        responses={201: GroupDetailsSerializer},
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        group = memberships.create_group(user=user, **GroupNameSerializer.parse(request.data))
        return Response(get_group_details(user=user, group_id=group.id), status=201)


class GroupJoinView(APIView):
    throttle_classes = [JoinThrottle, JoinAddressThrottle]

    @extend_schema(
        operation_id="joinGroup", request=GroupJoinSerializer, responses=GroupDetailsSerializer
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        group = memberships.join_group(user=user, **GroupJoinSerializer.parse(request.data))
        return Response(get_group_details(user=user, group_id=group.id))


class GroupView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(operation_id="getGroup", responses=GroupDetailsSerializer)
    def get(self, request: Request, **path: UUID) -> Response:
        return Response(get_group_details(user=get_request_user(request), group_id=path["groupId"]))

    @extend_schema(operation_id="renameGroup", request=GroupNameSerializer, responses={204: None})
    def put(self, request: Request, **path: UUID) -> Response:
        values = GroupNameSerializer.parse(request.data)
        memberships.rename_group(user=get_request_user(request), group_id=path["groupId"], **values)
        return Response(status=204)

    @extend_schema(operation_id="deleteGroup", responses={204: None})
    def delete(self, request: Request, **path: UUID) -> Response:
        memberships.delete_group(user=get_request_user(request), group_id=path["groupId"])
        return Response(status=204)


class InviteCodeView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(operation_id="rotateInviteCode", request=None, responses={204: None})
    def post(self, request: Request, **path: UUID) -> Response:
        memberships.rotate_invite_code(user=get_request_user(request), group_id=path["groupId"])
        return Response(status=204)


class MemberView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(operation_id="removeGroupMember", responses={204: None})
    def delete(self, request: Request, **path: UUID) -> Response:
        """With the caller's own id, leave the group."""
        memberships.remove_member(
            user=get_request_user(request), group_id=path["groupId"], member_id=path["userId"]
        )
        return Response(status=204)
