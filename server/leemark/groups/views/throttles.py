from leemark.accounts.throttling import AddressThrottle, UserThrottle


class GroupThrottle(UserThrottle):
    scope = "groups"
    rate = "600/minute"


class JoinThrottle(UserThrottle):
    scope = "group_join_user"
    rate = "20/hour"


class JoinAddressThrottle(AddressThrottle):
    """Device accounts are free to create, so the limit per user alone does not stop guessing."""

    scope = "group_join"


class ReportThrottle(UserThrottle):
    scope = "report"
    rate = "30/hour"
