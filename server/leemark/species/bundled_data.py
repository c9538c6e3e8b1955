"""Base types of the JSON files in `data/`, which the app reads too."""

from typing import Annotated

from django.conf import settings
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

Identifier = Annotated[str, Field(pattern=r"^[a-z]+(-[a-z]+)*$")]
Name = Annotated[str, Field(min_length=1)]


class BundledRecord(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", frozen=True)


class Names(BundledRecord):
    en: Name
    fr: Name
    es: Name
    it: Name
    pt: Name


class NamedRecord(BundledRecord):
    id: Identifier
    names: Names
    synonyms: tuple[Name, ...]


def read_bundled_file(file_name: str) -> bytes:
    return (settings.SHARED_DATA_DIR / file_name).read_bytes()
