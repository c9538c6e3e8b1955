"""Test logins, and the account shortcuts that end-to-end tests use."""

import re
from datetime import timedelta

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.mailbox import get_last_email_body
from leemark.accounts.access import get_request_user
from leemark.accounts.models import Tier, User
from leemark.accounts.serializers import CredentialsSerializer, SignInCodeSerializer, UserSerializer
from leemark.accounts.tokens import issue_credentials
from leemark.accounts.views import PublicView
from leemark.core.serializers import ApiSerializer
from leemark.profiles.services import update_profile

BREST_POSITION = {"home_lat": 48.39, "home_lon": -4.49}
PRO_DAY_COUNT = 30


class ProGrantSerializer(ApiSerializer):
    days = serializers.IntegerField(min_value=0, max_value=3650, default=PRO_DAY_COUNT)


def grant_pro(user: User, day_count: int) -> None:
    user.pro_until = timezone.now() + timedelta(days=day_count)
    user.save(update_fields=["pro_until"])


@extend_schema(exclude=True)
class TestLoginView(PublicView):
    def post(self, request: Request, tier: str) -> Response:
        user, _ = User.objects.get_or_create(
            email=f"{tier}@example.com", defaults={"display_name": f"Test {tier}"}
        )
        if user.home_area_id is None:
            update_profile(user=user, changes=BREST_POSITION)
        grant_pro(user, PRO_DAY_COUNT if tier == Tier.PRO else 0)
        return Response(CredentialsSerializer(issue_credentials(user=user)).data)


@extend_schema(exclude=True)
class ProGrantView(APIView):
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        grant_pro(user, ProGrantSerializer.parse(request.data)["days"])
        return Response(UserSerializer(user).data)


@extend_schema(exclude=True)
class LastSignInCodeView(PublicView):
    def get(self, request: Request) -> Response:
        email = SignInCodeSerializer.parse(request.query_params)["email"]
        match = re.search(r"\b\d{6}\b", get_last_email_body(email))
        if match is None:
            raise NotFound(f"No code was sent to email={email}.")
        return Response({"code": match[0]})
