import pytest
from django.http import HttpResponse

from leemark.core.compression import CompressionMiddleware


@pytest.mark.parametrize(
    ("content_type", "expected_encoding"), [("application/json", "gzip"), ("image/jpeg", None)]
)
def test_images_are_not_compressed(rf, content_type, expected_encoding):
    middleware = CompressionMiddleware(lambda _: HttpResponse(b"0" * 1000, content_type))

    response = middleware(rf.get("/", headers={"Accept-Encoding": "gzip"}))

    assert response.get("Content-Encoding") == expected_encoding
