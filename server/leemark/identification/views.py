from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.accounts.throttling import UserThrottle
from leemark.identification.catch_samples import has_training_consent, set_training_consent
from leemark.identification.serializers import (
    IdentificationSerializer,
    IdentifyQuerySerializer,
    TrainingConsentSerializer,
)
from leemark.identification.suggestions import identify_species
from leemark.logbook.views import read_photo_body


class IdentifyThrottle(UserThrottle):
    scope = "identify"
    rate = "20/minute"


class IdentifyView(APIView):
    throttle_classes = [IdentifyThrottle]

    @extend_schema(
        operation_id="identifySpecies",
        parameters=[IdentifyQuerySerializer],
        request={"application/octet-stream": OpenApiTypes.BINARY},
        responses=IdentificationSerializer,
    )
    def post(self, request: Request) -> Response:
        query = IdentifyQuerySerializer.parse(request.query_params)
        identification = identify_species(content=read_photo_body(request), prior=query["prior"])
        return Response(IdentificationSerializer(identification).data)


class TrainingConsentView(APIView):
    @extend_schema(operation_id="getTrainingConsent", responses=TrainingConsentSerializer)
    def get(self, request: Request) -> Response:
        is_granted = has_training_consent(get_request_user(request))
        return Response(TrainingConsentSerializer({"is_granted": is_granted}).data)

    @extend_schema(
        operation_id="setTrainingConsent",
        request=TrainingConsentSerializer,
        responses=TrainingConsentSerializer,
    )
    def put(self, request: Request) -> Response:
        values = TrainingConsentSerializer.parse(request.data)
        set_training_consent(user=get_request_user(request), **values)
        return Response(TrainingConsentSerializer(values).data)
