from typing import Any

from rest_framework import serializers

from leemark.core.serializers import ApiSerializer
from leemark.maps.chart_tiles import MAX_TILE_ZOOM, MIN_TILE_ZOOM
from leemark.maps.tile_geometry import TILE_EXTENT


class TileAddressSerializer(ApiSerializer):
    zoom = serializers.IntegerField(min_value=MIN_TILE_ZOOM, max_value=MAX_TILE_ZOOM)
    x = serializers.IntegerField()
    y = serializers.IntegerField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        tile_count = 2 ** attrs["zoom"]
        if max(attrs["x"], attrs["y"]) >= tile_count:
            raise serializers.ValidationError(
                f"x and y must be less than {tile_count} at zoom {attrs['zoom']}."
            )
        return attrs


class CoordinatesField(serializers.ListField):
    child = serializers.IntegerField()

    def __init__(self, **kwargs: Any) -> None:
        description = f"x, y, x, y, … from the tile's north-west corner; {TILE_EXTENT} per side."
        super().__init__(help_text=description, **kwargs)


class DepthBandSerializer(ApiSerializer):
    depth_m = serializers.FloatField(help_text="The rings enclose water at least this deep.")
    rings = serializers.ListField(child=CoordinatesField())


class DepthContourSerializer(ApiSerializer):
    depth_m = serializers.FloatField()
    is_approximate = serializers.BooleanField(help_text="Traced from a grid, not from a chart.")
    lines = serializers.ListField(child=CoordinatesField())


class SeabedShapesSerializer(ApiSerializer):
    # The same choices as a spot's seabed, which this package may not import.
    seabed = serializers.ChoiceField(
        [(name, name.title()) for name in ("sand", "rock", "mud", "mixed")]
    )
    rings = serializers.ListField(child=CoordinatesField())
    samples = CoordinatesField()


class ChartTileSerializer(ApiSerializer):
    has_depth = serializers.BooleanField()
    has_seabed = serializers.BooleanField()
    bands = DepthBandSerializer(many=True)
    contours = DepthContourSerializer(many=True)
    seabed = SeabedShapesSerializer(many=True)
