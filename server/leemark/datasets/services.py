"""Stores the records of one file, in place of those of its previous version."""

from collections.abc import Set
from pathlib import Path

from django.db import transaction
from django.db.models import QuerySet

from leemark.datasets.models import ImportedFile
from leemark.datasets.records import Dataset
from leemark.maps.models import ChartSource
from leemark.maps.services import replace_chart_features, replace_depth_grids


@transaction.atomic
def delete_files(files: QuerySet[ImportedFile]) -> None:
    ChartSource.objects.filter(importedfile__in=files).delete()
    files.delete()


def prune_files(*, retained_paths: Set[Path]) -> list[str]:
    """Delete the other files, except members of a retained archive, and return their paths."""
    paths = [
        path
        for path in ImportedFile.objects.order_by("path").values_list("path", flat=True)
        if retained_paths.isdisjoint([Path(path), *Path(path).parents])
    ]
    delete_files(ImportedFile.objects.filter(path__in=paths))
    return paths


@transaction.atomic
def store_dataset(*, path: str, checksum: str, dataset: Dataset) -> dict[str, int]:
    """Return the number of stored records of each kind."""
    delete_files(ImportedFile.objects.filter(path=path))
    counts = dataset.count_records()
    if dataset.grids is not None:
        counts["grid chunks"] = replace_depth_grids(source_name=path, grids=dataset.grids)
    elif dataset.contours or dataset.depth_areas or dataset.seabed:
        replace_chart_features(
            source_name=path,
            contours=dataset.contours,
            depth_areas=dataset.depth_areas,
            seabed=dataset.seabed,
        )
    ImportedFile.objects.create(
        path=path,
        checksum=checksum,
        chart_source=ChartSource.objects.filter(name=path).first(),
        scale=dataset.scale,
        sites=dataset.sites,
        dead_sites=dataset.dead_sites,
        place_names=dataset.place_names,
        protected_areas=[area.geometry.wkb_hex for area in dataset.protected_areas],
    )
    return counts
