from tests.clients import create_api_client


def request_area(user, path, area, **params):
    """Each request has a new access token, so that a test can move the clock."""
    return create_api_client(user).get(path, {"areaId": area.id, **params})


def get_hours(user, area, **params):
    return request_area(user, "/forecast", area, **params).json()["hours"]


def get_verdicts(user, area, **params):
    return request_area(user, "/verdicts", area, **params).json()["verdicts"]
