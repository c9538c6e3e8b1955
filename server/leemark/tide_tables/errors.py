from leemark.core.errors import ApiError


class UnknownStationChoiceError(ApiError):
    default_code = "unknown_station"
