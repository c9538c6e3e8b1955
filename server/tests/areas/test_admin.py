from tests.accounts.factories import UserFactory
from tests.areas.factories import AreaFactory


def test_area_cannot_be_deleted(client, db):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))

    response = client.post(f"/admin/areas/area/{AreaFactory().id}/delete/", {"post": "yes"})

    assert response.status_code == 403
