from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.throttling import UserThrottle
from leemark.maps.chart_tiles import get_chart_tile_json
from leemark.maps.serializers import ChartTileSerializer, TileAddressSerializer
from leemark.maps.tile_geometry import Tile


class ChartTileThrottle(UserThrottle):
    scope = "chart_tiles"
    rate = "600/min"


class ChartTileView(APIView):
    throttle_classes = [ChartTileThrottle]

    @extend_schema(operation_id="getChartTile", responses=ChartTileSerializer)
    def get(self, request: Request, **address: int) -> Response:
        """Depth bands, depth contours and seabed of a Web Mercator tile, from imported data."""
        return Response(get_chart_tile_json(Tile(**TileAddressSerializer.parse(address))))
