from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.core.serializers import ApiSerializer, FiniteFloatField
from leemark.regulations.models import Regulation
from leemark.regulations.services import import_regulations
from leemark.species.catalogue import get_species_catalogue
from leemark.species.regions import get_ranges_by_code


class FixtureRegulationSerializer(ApiSerializer):
    region_code = serializers.ChoiceField(list(get_ranges_by_code()))
    species = serializers.ChoiceField(list(get_species_catalogue()))
    min_size_cm = FiniteFloatField(min_value=1, max_value=300)


class FixtureRegulationView(APIView):
    """Stores a minimum size for an end-to-end test. Its source names it as a fixture."""

    permission_classes = [AllowAny]

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        values = FixtureRegulationSerializer.parse(request.data)
        import_regulations(regulations=[Regulation(source="Test fixture", **values)])
        return Response(status=204)
