from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user, require_pro
from leemark.accounts.throttling import UserThrottle
from leemark.areas.selectors import get_area
from leemark.assistant.coach import suggest_next_trips
from leemark.assistant.serializers import (
    AnswerSerializer,
    AssistantUsageSerializer,
    CoachQuerySerializer,
    CoachSuggestionsSerializer,
    QuestionSerializer,
)
from leemark.assistant.services import answer_question
from leemark.assistant.usage import get_usage


class RankingThrottle(UserThrottle):
    scope = "trip_ranking"
    rate = "60/minute"


class AssistantView(APIView):
    throttle_classes = [RankingThrottle]

    @extend_schema(
        operation_id="askAssistant", request=QuestionSerializer, responses=AnswerSerializer
    )
    def post(self, request: Request) -> Response:
        """Answers a question. Past the free tier's limit: 429 with code=daily_limit_reached."""
        values = QuestionSerializer.parse(request.data)
        area = get_area(values.pop("area_id"))
        answer = answer_question(user=get_request_user(request), area=area, **values)
        return Response(AnswerSerializer(answer).data)


class AssistantUsageView(APIView):
    @extend_schema(operation_id="getAssistantUsage", responses=AssistantUsageSerializer)
    def get(self, request: Request) -> Response:
        return Response(AssistantUsageSerializer(get_usage(get_request_user(request))).data)


class CoachView(APIView):
    throttle_classes = [RankingThrottle]

    @extend_schema(
        operation_id="getCoachSuggestions",
        parameters=[CoachQuerySerializer],
        responses=CoachSuggestionsSerializer,
    )
    def get(self, request: Request) -> Response:
        """The next windows, each with a spot, a species and a method. Requires tier=pro."""
        user = get_request_user(request)
        require_pro(user)
        values = CoachQuerySerializer.parse(request.query_params)
        suggestions = suggest_next_trips(
            user=user, area=get_area(values["area_id"]), species=tuple(values.get("species", ()))
        )
        return Response(CoachSuggestionsSerializer(suggestions).data)
