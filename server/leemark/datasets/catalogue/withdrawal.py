"""Withdraws the stored wrecks and reefs that no imported file supports any more."""

from itertools import compress
from typing import NamedTuple
from uuid import UUID

from leemark.accounts.models import User
from leemark.datasets.catalogue.exclusions import detect_protected
from leemark.datasets.catalogue.positions import get_positions
from leemark.datasets.catalogue.site_spots import list_site_spots
from leemark.logbook.models import FishingSession, HeightMarker
from leemark.revisions.services import open_revision_log
from leemark.spots.models import SavedSpot, Spot
from leemark.sync.spot_references import record_spot_deletion


class Reference(NamedTuple):
    user_id: UUID
    spot_id: UUID


def list_references(spot_ids: set[UUID]) -> set[Reference]:
    """Return the users whose synced records refer to each of `spot_ids`."""
    return {
        Reference(*row)
        for model in (FishingSession, HeightMarker, SavedSpot)
        for row in model.objects.filter(spot_id__in=spot_ids).values_list("user_id", "spot_id")
    }


def delete_spots(spot_ids: set[UUID]) -> None:
    user_ids = {reference.user_id for reference in list_references(spot_ids)}
    # Each user's lock lasts until the import commits, so no phone pulls before the deletion.
    for user in User.objects.filter(id__in=user_ids):
        with open_revision_log(user) as log:
            record_spot_deletion(log=log, spot_ids=spot_ids)
    Spot.objects.filter(id__in=spot_ids).delete()


def withdraw_other_spots(spots: list[Spot]) -> int:
    """Delete the stored wrecks and reefs that are not in `spots`, and return their count.

    One that a user's records refer to stays as unverified, unless it is in a protected site.
    Call it in the transaction that invalidates the catalogue index.
    """
    ids = set(list_site_spots().values_list("id", flat=True)) - {spot.id for spot in spots}
    # The row locks block new references, which would be deleted without a revision.
    withdrawn = list(Spot.objects.filter(id__in=ids).select_for_update())
    unprotected = compress(withdrawn, ~detect_protected(get_positions(withdrawn)))
    referenced_ids = {reference.spot_id for reference in list_references(ids)}
    retained_ids = referenced_ids & {spot.id for spot in unprotected}
    Spot.objects.filter(id__in=retained_ids).update(is_unverified=True)
    delete_spots(ids - retained_ids)
    return len(ids - retained_ids)
