from datetime import UTC, datetime

import factory

from leemark.accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    class Params:
        is_subscribed = factory.Trait(pro_until=datetime(2100, 1, 1, tzinfo=UTC))

    email = factory.Sequence(lambda index: f"angler{index}@example.com")
