"""The owner's side of a share: its preview and its audience."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404

from leemark.accounts.models import User
from leemark.groups.errors import NotShareableError
from leemark.groups.models import Membership, Share, SharedRecordType
from leemark.groups.notifications import notify_feeds
from leemark.groups.private_marks import RecordIds
from leemark.groups.redaction import JsonObject, SharedRecord, build_posts
from leemark.logbook.models import Catch, FishingSession, SessionStatus, ShareLevel
from leemark.revisions.models import SyncTable
from leemark.revisions.services import RevisionLog, open_revision_log

IS_SESSION_SHARE = Q(catch=None)
IS_WITHDRAWN = Q(catch__is_draft=True) | IS_SESSION_SHARE & (
    ~Q(session__status=SessionStatus.COMPLETED)
    | Q(session__share_level=ShareLevel.PRIVATE)
    | Q(session__share_level=ShareLevel.GROUP, group=None)
)


def get_own_record(
    user: User, record_type: str, record_id: UUID
) -> tuple[FishingSession, Catch | None]:
    if record_type == SharedRecordType.CATCH:
        catch = get_object_or_404(Catch, user=user, id=record_id)
        if catch.is_draft:
            raise NotShareableError
        return catch.session, catch
    session = get_object_or_404(FishingSession, user=user, id=record_id)
    if session.status != SessionStatus.COMPLETED:
        raise NotShareableError
    return session, None


def preview_share(
    *, user: User, record_type: str, record_id: UUID, hide_location: bool
) -> JsonObject:
    session, catch = get_own_record(user, record_type, record_id)
    record = SharedRecord(session, catch, hide_location or session.is_near_private_mark)
    return {"post": build_posts([record])[0], "isNearPrivateMark": session.is_near_private_mark}


def get_share_level(feed_ids: Collection[UUID | None]) -> ShareLevel:
    if None in feed_ids:
        return ShareLevel.PUBLIC
    return ShareLevel.GROUP if feed_ids else ShareLevel.PRIVATE


def update_session(log: RevisionLog, session: FishingSession, **values: object) -> None:
    if any(getattr(session, name) != value for name, value in values.items()):
        FishingSession.objects.filter(id=session.id).update(**values)
        log.record_change(SyncTable.SESSIONS, session.id)


def set_audience(
    *,
    user: User,
    record_type: str,
    record_id: UUID,
    group_ids: list[UUID],
    is_public: bool,
    hide_location: bool,
) -> None:
    """Replace the feeds that show the record. A phone may send it late, from its offline queue.

    Groups that the user is not in are therefore ignored, and `hide_location=False` changes
    nothing: only sync reveals a location, because it keeps the stricter of concurrent values.
    """
    with open_revision_log(user) as log:
        session, catch = get_own_record(user, record_type, record_id)
        # The lock makes a concurrent removal wait, so that it also deletes the new shares.
        memberships = Membership.objects.select_for_update().filter(user=user, group__in=group_ids)
        feed_ids: set[UUID | None] = {membership.group_id for membership in memberships}
        if is_public:
            feed_ids.add(None)

        shares = Share.objects.filter(Q(catch=catch) if catch else Q(session=session, catch=None))
        share_ids = dict(shares.values_list("group_id", "id"))
        shares.filter(id__in=[share_ids[id_] for id_ in share_ids.keys() - feed_ids]).delete()
        shares.update(session=session)
        Share.objects.bulk_create(
            Share(user=user, group_id=group_id, session=session, catch=catch)
            for group_id in feed_ids - share_ids.keys()
        )

        if hide_location:
            update_session(log, session, hide_location=True)
        if catch is None:
            update_session(log, session, share_level=get_share_level(feed_ids))
        notify_feeds(share_ids.keys() - feed_ids)
        # After a change of the session, `update_shares_of_records` notifies its feeds.
        if not log.changed_entries:
            notify_feeds(feed_ids)


def list_audiences(*, user: User) -> list[JsonObject]:
    feed_ids: dict[tuple[SharedRecordType, UUID], list[UUID | None]] = defaultdict(list)
    shares = Share.objects.filter(user=user).values_list("session_id", "catch_id", "group_id")
    for session_id, catch_id, group_id in shares:
        record_type = SharedRecordType.CATCH if catch_id else SharedRecordType.SESSION
        feed_ids[record_type, catch_id or session_id].append(group_id)
    return [
        {
            "recordType": record_type,
            "recordId": record_id,
            "groupIds": [group_id for group_id in group_ids if group_id],
            "isPublic": None in group_ids,
        }
        for (record_type, record_id), group_ids in feed_ids.items()
    ]


def update_shares_of_records(*, user: User, changed_ids: RecordIds) -> None:
    """Notify the feeds that show changed records, and delete the shares that an edit withdrew."""
    session_ids = changed_ids.get(SyncTable.SESSIONS, set())
    catch_ids = changed_ids.get(SyncTable.CATCHES, set())
    if session_ids or catch_ids:
        catch_session_ids = Catch.objects.filter(id__in=catch_ids).values("session_id")
        shares = Share.objects.filter(
            Q(session__in=session_ids)
            | Q(catch__session__in=session_ids)
            | Q(catch__in=catch_ids)
            | Q(session__in=catch_session_ids, catch=None),
            user=user,
        )
        if group_ids := dict(shares.values_list("id", "group_id")):
            notify_feeds(group_ids.values())
            Share.objects.filter(IS_WITHDRAWN, id__in=group_ids).delete()
