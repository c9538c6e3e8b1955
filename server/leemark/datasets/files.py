"""Lists the files of a directory or a ZIP archive, and identifies their content."""

import glob
import hashlib
import tempfile
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

from leemark.datasets.errors import DatasetError

# Increment it when a reader or a catalogue rule changes, so that every file is imported again.
RULES_VERSION = 2
MAX_EXTRACTED_BYTES = 20 * 2**30
SHAPEFILE_SUFFIXES = {".dbf", ".shx", ".prj", ".cpg"}


def is_sidecar_file(path: Path) -> bool:
    """GDAL reads these along with a shapefile or an S-57 cell."""
    suffix = path.suffix.lower()
    is_cell_update = len(suffix) == 4 and suffix[1:].isdecimal() and suffix != ".000"
    return is_cell_update or suffix in SHAPEFILE_SUFFIXES


def list_files(directory: Path) -> list[Path]:
    return sorted(
        path
        for path in directory.rglob("*")
        if path.is_file()
        and not is_sidecar_file(path)
        and not any(part.startswith((".", "~$")) for part in path.relative_to(directory).parts)
    )


def compute_checksum(path: Path) -> str:
    """Hash the file together with its sidecar files."""
    sidecar_files = filter(is_sidecar_file, path.parent.glob(f"{glob.escape(path.stem)}.*"))
    checksum = hashlib.sha256(str(RULES_VERSION).encode())
    for part in (path, *sorted(sidecar_files)):
        with part.open("rb") as file:
            checksum.update(hashlib.file_digest(file, "sha256").digest())
    return checksum.hexdigest()


def is_archive(path: Path) -> bool:
    with path.open("rb") as file:
        return file.read(4) == b"PK\x03\x04" and path.suffix.lower() != ".xlsx"


def list_member_paths(path: Path) -> list[Path]:
    """Return the stored path of each member of an archive, or `path` if it has no readable list."""
    with suppress(zipfile.BadZipFile, OSError):
        if is_archive(path):
            with zipfile.ZipFile(path) as archive:
                return [path / name for name in archive.namelist() if not name.endswith("/")]
    return [path]


@contextmanager
def extract_archive(path: Path) -> Iterator[Path]:
    with tempfile.TemporaryDirectory() as directory:
        try:
            with zipfile.ZipFile(path) as archive:
                size = sum(member.file_size for member in archive.infolist())
                if size > MAX_EXTRACTED_BYTES:
                    raise DatasetError(f"{size} extracted bytes exceed {MAX_EXTRACTED_BYTES}")
                archive.extractall(directory)
        # zipfile raises RuntimeError for an encrypted member or an unsupported compression.
        except (zipfile.BadZipFile, zlib.error, RuntimeError) as error:
            raise DatasetError(f"the ZIP archive is unreadable: {error}") from error
        yield Path(directory)
