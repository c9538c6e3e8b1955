from leemark.core.errors import ApiError


class InviteCodeNotFoundError(ApiError):
    status_code = 404
    default_code = "invite_code_not_found"
    default_detail = "No group has this invite code."


class OwnerRequiredError(ApiError):
    status_code = 403
    default_code = "owner_required"
    default_detail = "This request requires role=owner."


class GroupFullError(ApiError):
    status_code = 409
    default_code = "group_full"


class GroupLimitError(ApiError):
    status_code = 409
    default_code = "group_limit"


class NotShareableError(ApiError):
    status_code = 409
    default_code = "not_shareable"
    default_detail = "Only a session with status=completed or a confirmed catch can be shared."
