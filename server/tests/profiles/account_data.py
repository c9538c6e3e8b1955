"""An account that uses every feature. A new model with user data needs a row here."""

import uuid

from django.core.files.base import ContentFile
from django.utils import timezone

from leemark.alerts.models import Alert, AlertDelivery, PushToken
from leemark.assistant.models import AiUsage
from leemark.billing.models import Subscription
from leemark.groups.models import Block, FormerPrivateMark, Group, Membership, Report, Share, Trophy
from leemark.identification.models import CatchSample, TrainingConsent
from leemark.logbook.models import HeightMarker, TrackChunk
from leemark.revisions.models import RecordRevision, RevisionCounter
from leemark.spots.models import SavedSpot
from leemark.sync.models import AppliedChange
from tests.accounts.factories import UserFactory
from tests.accounts.sign_in import request_code, verify_code
from tests.areas.factories import AreaFactory
from tests.logbook.factories import CatchFactory
from tests.spots.factories import MarkFactory


def create_logbook_data(user, area):
    catch = CatchFactory(user=user)
    catch.photo.save("catch.jpg", ContentFile(b"jpeg"))
    TrackChunk.objects.create(user=user, session=catch.session, points=[])
    HeightMarker.objects.create(user=user, height_m=2)
    SavedSpot.objects.create(user=user, spot=MarkFactory(owner=user, area=area))
    RevisionCounter.objects.create(user=user)
    RecordRevision.objects.create(user=user, table="catches", record_id=catch.id, revision=1)
    AppliedChange.objects.create(user=user, change_id=uuid.uuid4())
    consent = TrainingConsent.objects.create(user=user)
    CatchSample.objects.create(catch=catch, consent=consent, photo_id=uuid.uuid4(), embedding=b"0")
    return catch


def create_group_data(user, other_user, catch):
    group = Group.objects.create(name="Pier club", invite_code="ABC234")
    Membership.objects.create(group=group, user=user, role="owner")
    share = Share.objects.create(user=user, group=group, session=catch.session)
    Report.objects.create(reporter=other_user, author=user, share=share, reason="spam")
    Block.objects.create(user=user, blocked_user=other_user)
    Block.objects.create(user=other_user, blocked_user=user)
    FormerPrivateMark.objects.create(user=user, mark_id=uuid.uuid4(), lat=50, lon=-1)
    Trophy.objects.create(user=user, kind="firstCatch")


def create_alert_data(user, area):
    now, device = timezone.now(), user.refresh_tokens.get()
    alert = Alert.objects.create(
        user=user,
        area=area,
        date=now.date(),
        window_start=now,
        window_end=now,
        score=85,
        is_sample=False,
        sent_at=now,
    )
    AlertDelivery.objects.create(alert=alert, device=device, status="local")
    PushToken.objects.create(device=device, platform="ios", token="00fc13")


def create_account_data(user):
    """Return the only rows that do not belong to `user`: another user and an area."""
    other_user, area = UserFactory(), AreaFactory()
    verify_code(request_code(user.email), user.email)
    Subscription.objects.create(user=user, store_id="store-id", expires_at=timezone.now())
    AiUsage.objects.create(user=user, date=timezone.now().date())
    create_group_data(user, other_user, create_logbook_data(user, area))
    create_alert_data(user, area)
    return other_user, area
