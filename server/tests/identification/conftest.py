import pytest

from leemark.identification import embedding
from tests.identification.photos import FakeEmbedder


@pytest.fixture
def fake_model(db, settings, tmp_path, monkeypatch):
    (tmp_path / embedding.MODEL_FILE_NAME).touch()
    settings.IDENTIFICATION_MODEL_DIR = str(tmp_path)
    monkeypatch.setattr(embedding, "Embedder", FakeEmbedder)
