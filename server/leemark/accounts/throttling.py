"""Request rate limits, counted in Redis."""

import logging

from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class FailOpenThrottle(SimpleRateThrottle):
    """Allows the request when Redis is unreachable."""

    def allow_request(self, request: Request, view: APIView) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError as error:
            logger.warning("Throttle scope=%s is not enforced: %s", self.scope, error)
            return True


class UserThrottle(FailOpenThrottle):
    """Counts per authenticated user. A subclass sets `scope` and `rate`."""

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"throttle:{self.scope}:{request.user.pk}"


class AddressThrottle(FailOpenThrottle):
    """Counts per IP address. A subclass sets `scope`, a key of `DEFAULT_THROTTLE_RATES`."""

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"throttle:{self.scope}:{self.get_ident(request)}"


class DeviceAccountThrottle(AddressThrottle):
    scope = "device_account"


class CodeRequestThrottle(AddressThrottle):
    scope = "code_request"


class CodeVerificationThrottle(AddressThrottle):
    scope = "code_verification"
