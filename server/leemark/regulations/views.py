from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.regulations.selectors import list_regulations
from leemark.regulations.serializers import (
    RegulationListSerializer,
    RegulationQuerySerializer,
    serialize_regulation,
)


class RegulationListView(APIView):
    @extend_schema(
        operation_id="getRegulations",
        parameters=[RegulationQuerySerializer],
        responses=RegulationListSerializer,
    )
    def get(self, request: Request) -> Response:
        query = RegulationQuerySerializer.parse(request.query_params)
        regulations = list_regulations(query["region_code"].upper())
        return Response({"regulations": [serialize_regulation(rule) for rule in regulations]})
