import uuid
from concurrent.futures import ThreadPoolExecutor

from django.db import connection

from leemark.spots.catalogue_index import load_catalogue_index


def test_concurrent_requests_share_one_index(transactional_db):
    version = (uuid.uuid4(),)

    def load_index(_):
        try:
            return load_catalogue_index(version)
        finally:
            connection.close()

    with ThreadPoolExecutor(6) as executor:
        indices = list(executor.map(load_index, range(6)))

    assert len(set(map(id, indices))) == 1
