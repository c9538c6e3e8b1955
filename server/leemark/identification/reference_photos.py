"""Imports the labelled photos that a directory's `photos.csv` lists."""

import hashlib
from dataclasses import dataclass, field
from pathlib import Path, PureWindowsPath

from django.core.management.base import CommandError
from django.db import transaction

from leemark.core.errors import ApiError
from leemark.identification.embedding import decode_pixels, load_embedder
from leemark.identification.manifest import MANIFEST_NAME, read_manifest
from leemark.identification.models import ReferencePhoto
from leemark.identification.training import train_classifier
from leemark.logbook.photos import MAX_PHOTO_BYTES
from leemark.species.catalogue import get_species_catalogue


@dataclass
class ImportSummary:
    added_count: int = 0
    relabelled_count: int = 0
    unchanged_count: int = 0
    unknown_names: list[str] = field(default_factory=list)


def normalize_name(name: str) -> str:
    return " ".join(name.lower().replace("_", " ").replace("-", " ").split())


def read_photo(directory: Path, file_name: str) -> bytes:
    # `PureWindowsPath` accepts both separators.
    relative_path = PureWindowsPath(file_name)
    if relative_path.anchor or ".." in relative_path.parts:
        raise ValueError(f"the path must be relative to {directory}, and inside it")
    path = directory / relative_path.as_posix()
    if path.stat().st_size > MAX_PHOTO_BYTES:
        raise ValueError(f"the file exceeds {MAX_PHOTO_BYTES} bytes")
    return path.read_bytes()


@transaction.atomic
def import_reference_photos(*, directory: Path, model_path: Path) -> ImportSummary:
    """A photo is identified by its content, so an unchanged directory loads no model."""
    species_by_name = {
        normalize_name(species.scientific_name): species.id
        for species in get_species_catalogue().values()
    }
    stored_species = dict(ReferencePhoto.objects.values_list("sha256", "species"))
    listed_species: dict[str, str] = {}
    summary = ImportSummary()
    for row in read_manifest(directory / MANIFEST_NAME):
        species = species_by_name.get(normalize_name(row.scientific_name))
        if species is None:
            summary.unknown_names.append(row.scientific_name)
            continue
        try:
            content = read_photo(directory, row.file_name)
            sha256 = hashlib.sha256(content).hexdigest()
            if listed_species.setdefault(sha256, species) != species:
                raise ValueError(f"the same photo is also listed as {listed_species[sha256]}")
            if sha256 not in stored_species:
                embedding = load_embedder(model_path).embed_pixels(decode_pixels(content)).tobytes()
                ReferencePhoto.objects.create(
                    sha256=sha256, file_name=row.file_name, species=species, embedding=embedding
                )
                summary.added_count += 1
            elif stored_species[sha256] != species:
                ReferencePhoto.objects.filter(sha256=sha256).update(species=species)
                summary.relabelled_count += 1
            else:
                summary.unchanged_count += 1
            stored_species[sha256] = species
        except (OSError, ValueError, ApiError) as error:
            raise CommandError(
                f"Nothing was imported. Line {row.line_number}, file {row.file_name!r}: {error}"
            ) from error
    if summary.added_count or summary.relabelled_count:
        train_classifier()
    return summary
