"""The failures of a push request. No message contains a device token."""

import httpx


class PushRejectedError(Exception):
    """The service refused the message, and would refuse it again."""


class TokenUnregisteredError(PushRejectedError):
    """The device token is no longer valid."""


class PushUnavailableError(Exception):
    """A later attempt may succeed."""

    def __init__(self, message: str, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


def check_response(response: httpx.Response) -> None:
    if response.is_success:
        return
    message = f"host={response.url.host} status={response.status_code} body={response.text[:200]}"
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
        retry_after = response.headers.get("Retry-After", "")
        raise PushUnavailableError(message, int(retry_after) if retry_after.isdecimal() else 0)
    raise PushRejectedError(message)
