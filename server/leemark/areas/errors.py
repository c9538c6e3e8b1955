from leemark.core.errors import ApiError


class AreaNotFoundError(ApiError):
    status_code = 404
    default_code = "area_not_found"


class NotCoveredError(ApiError):
    status_code = 404
    default_code = "not_covered"
