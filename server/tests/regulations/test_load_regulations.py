import pytest
from django.core.management import call_command
from django.test import Client

from leemark.regulations.models import Regulation
from leemark.regulations.selectors import list_regulations
from leemark.regulations.services import load_bundled_regulations
from tests.accounts.factories import UserFactory
from tests.regulations.factories import RegulationFactory

pytestmark = pytest.mark.django_db


def load_rule(**values):
    return load_bundled_regulations(regulations=[RegulationFactory.build(**values)])


@pytest.fixture
def operator_client():
    client = Client()
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


def edit_rule(client, **values):
    url = f"/admin/regulations/regulation/{Regulation.objects.get().pk}/change/"
    form = client.get(url).context["adminform"].form
    data = {field.name: field.value() for field in form if field.value()}
    assert client.post(url, data | values).status_code == 302


def test_command_loads_the_bass_size_for_the_solent():
    call_command("load_regulations")
    rules = list_regulations("UK-ENG-SIFCA").filter(species="dicentrarchus-labrax")
    assert {rule.min_size_cm for rule in rules} == {42}


def test_second_load_writes_nothing():
    load_rule()
    assert load_rule() == 0


def test_updates_unedited_rule():
    load_rule(min_size_cm=38)
    load_rule(min_size_cm=42)
    assert Regulation.objects.get().min_size_cm == 42


def test_deletes_rule_that_left_the_bundle():
    load_rule()
    load_bundled_regulations(regulations=[])
    assert not Regulation.objects.exists()


def test_keeps_rule_that_an_operator_created():
    RegulationFactory(min_size_cm=50)
    load_rule(min_size_cm=38)
    assert Regulation.objects.get().min_size_cm == 50


def test_keeps_admin_edit_that_changed_the_key(operator_client):
    load_rule()
    edit_rule(operator_client, source="New order", min_size_cm="45")
    load_rule()
    assert list(Regulation.objects.values_list("source", "min_size_cm")) == [("New order", 45)]


def test_admin_edit_keeps_list_values(operator_client):
    values = {
        "closed_periods": [{"start": "12-01", "end": "02-29"}],
        "shared_bag_species": ["dicentrarchus-punctatus"],
    }
    load_rule(**values)
    edit_rule(operator_client, bag_limit="2")
    assert Regulation.objects.values(*values).get() == values


def test_admin_refuses_to_delete_bundled_rule(operator_client):
    load_rule()
    url = f"/admin/regulations/regulation/{Regulation.objects.get().pk}/delete/"
    assert operator_client.post(url, {"post": "yes"}).status_code == 403
