from rest_framework.exceptions import APIException


class ApiError(APIException):
    """Base class of domain errors. The app translates `default_code`."""

    status_code: int = 400


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"
    default_detail = "The request body exceeds the size limit."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    default_code = "database_unavailable"
    default_detail = "The database did not complete the request. Retry."
