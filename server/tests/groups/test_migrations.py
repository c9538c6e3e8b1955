from django.core.management import call_command
from django.db import connection

from leemark.groups.models import Share
from tests.logbook.factories import CatchFactory
from tests.spots.factories import MarkFactory


def test_data_of_the_first_schema_can_be_edited_after_migrating(owner):
    call_command("migrate", "groups", "0001", verbosity=0)
    mark = MarkFactory(owner=owner.user, is_private=True)
    Share.objects.create(user=owner.user, session=CatchFactory(user=owner.user).session)
    # PostgreSQL refuses to alter a table while its deferred constraints are unchecked.
    connection.check_constraints()

    call_command("migrate", "groups", verbosity=0)

    assert owner.delete_record("marks", str(mark.id))["rejection"] is None
    assert len(owner.list_posts()) == 1
