import pytest
from rest_framework.exceptions import ValidationError

from leemark.core.error_responses import describe_error
from leemark.core.serializers import ApiSerializer, LatitudeField


class PositionSerializer(ApiSerializer):
    home_lat = LatitudeField()


class RouteSerializer(ApiSerializer):
    way_points = PositionSerializer(many=True)


def test_parse_maps_camel_case_to_snake_case():
    assert PositionSerializer.parse({"homeLat": 50.8}) == {"home_lat": 50.8}


def test_output_is_camel_case():
    assert PositionSerializer({"home_lat": 50.8}).data == {"homeLat": 50.8}


def test_latitude_rejects_nan():
    with pytest.raises(ValidationError):
        PositionSerializer.parse({"homeLat": "nan"})


def test_nested_error_names_the_path_of_the_field():
    with pytest.raises(ValidationError) as error:
        RouteSerializer.parse({"wayPoints": [{"homeLat": 1}, {"homeLat": 91}]})

    assert list(describe_error(error.value)["fields"]) == ["wayPoints.1.homeLat"]
