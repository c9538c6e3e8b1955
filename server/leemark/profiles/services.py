from typing import Any

from django.db import transaction

from leemark.accounts.models import SignInCode, User
from leemark.areas.selectors import get_area, get_nearest_area
from leemark.logbook.services import delete_catches_and_sessions
from leemark.revisions.services import lock_revision_counter


def resolve_home(changes: dict[str, Any]) -> dict[str, Any]:
    """Return the home fields that `changes` implies: the area or the position sets the other."""
    if "home_area_id" in changes:
        area = get_area(changes["home_area_id"])
        return {"home_lat": area.lat, "home_lon": area.lon}
    if "home_lat" in changes:
        return {"home_area_id": get_nearest_area(changes["home_lat"], changes["home_lon"]).area.id}
    return {}


def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    """Write only the given fields, so that a concurrent purchase or edit is not overwritten."""
    values = resolve_home(changes) | changes
    if "units" in changes:
        values["units"] = user.units | changes["units"]
    for name, value in values.items():
        setattr(user, name, value)
    user.save(update_fields=values)
    return user


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete `user` with its rows and files. The lock waits for a sync that is in progress."""
    lock_revision_counter(user)
    delete_catches_and_sessions(user=user)
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()
