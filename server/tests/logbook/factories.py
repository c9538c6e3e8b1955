from datetime import UTC, datetime, timedelta

import factory

from leemark.logbook.models import Catch, FishingSession, SessionStatus
from tests.accounts.factories import UserFactory


class FishingSessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FishingSession

    user = factory.SubFactory(UserFactory)
    status = SessionStatus.COMPLETED
    start = datetime(2026, 5, 16, 6, tzinfo=UTC)
    end = factory.LazyAttribute(lambda session: session.start + timedelta(hours=3))
    utc_offset_minutes = 60


class CatchFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Catch

    user = factory.SubFactory(UserFactory)
    session = factory.SubFactory(FishingSessionFactory, user=factory.SelfAttribute("..user"))
    species = "dicentrarchus-labrax"
    time = factory.LazyAttribute(lambda catch: catch.session.start + timedelta(hours=1))
    utc_offset_minutes = 60
