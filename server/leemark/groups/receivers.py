from typing import Any

from django.db.models.signals import pre_delete
from django.dispatch import receiver

from leemark.accounts.models import User
from leemark.groups.memberships import leave_all_groups
from leemark.groups.models import Share, match_shares_of_catch
from leemark.groups.notifications import notify_feeds_of_shares
from leemark.groups.private_marks import RecordIds, flag_sessions_near_private_marks
from leemark.groups.sharing import update_shares_of_records
from leemark.groups.trophies import award_trophies
from leemark.logbook.models import Catch, FishingSession
from leemark.revisions.models import SyncTable
from leemark.revisions.signals import records_changed


@receiver(records_changed)
def handle_changed_records(user: User, changed_ids: RecordIds, **kwargs: Any) -> None:
    flag_sessions_near_private_marks(user=user, changed_ids=changed_ids)
    update_shares_of_records(user=user, changed_ids=changed_ids)
    if changed_ids.get(SyncTable.SESSIONS) or changed_ids.get(SyncTable.CATCHES):
        award_trophies(user=user)


@receiver(pre_delete, sender=FishingSession)
def notify_session_deletion(instance: FishingSession, origin: object, **kwargs: Any) -> None:
    if origin is instance:
        notify_feeds_of_shares(Share.objects.filter(session=instance))


@receiver(pre_delete, sender=Catch)
def notify_catch_deletion(instance: Catch, origin: object, **kwargs: Any) -> None:
    if origin is instance:
        notify_feeds_of_shares(Share.objects.filter(match_shares_of_catch(instance)))


@receiver(pre_delete, sender=User)
def release_groups_of_deleted_user(instance: User, **kwargs: Any) -> None:
    leave_all_groups(user=instance)
    notify_feeds_of_shares(Share.objects.filter(user=instance))
