from collections.abc import Mapping
from typing import IO, Any

import orjson
from django.conf import settings
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

from leemark.core.errors import PayloadTooLargeError


def encode_json(data: Any) -> bytes:
    """Encode `data`, with numpy values as numbers, NaN as null and UTC instants ending in Z."""
    return orjson.dumps(data, option=orjson.OPT_SERIALIZE_NUMPY | orjson.OPT_UTC_Z)


class OrjsonRenderer(BaseRenderer):
    """Renders JSON. `bytes` are taken as already encoded, so that a view can cache its body."""

    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        if data is None:
            return b""
        return data if isinstance(data, bytes) else encode_json(data)


class OrjsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        size_limit = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        body = stream.read(size_limit + 1)
        if len(body) > size_limit:
            raise PayloadTooLargeError(f"The request body exceeds {size_limit} bytes.")
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The request body is not valid JSON: {error}") from error
