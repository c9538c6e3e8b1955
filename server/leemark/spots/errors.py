from leemark.core.errors import ApiError


class SpotNotFoundError(ApiError):
    status_code = 404
    default_code = "spot_not_found"
