"""Photo files, named by company and digest. These methods block: call them in a thread."""

import os
from concurrent.futures import Future
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from siteattest.photos.images import render_jpeg

THUMBNAIL_EDGE_PX = 480


def sync_directory(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_directory(path: Path) -> None:
    """Create `path` and its missing parents, each with a durable directory entry."""
    if not path.is_dir():
        create_directory(path.parent)
        path.mkdir(exist_ok=True)
        sync_directory(path.parent)


def write_file_durably(path: Path, content: bytes, validation: Future[None] | None = None) -> None:
    """The phone deletes its copy after our response, so the file must survive a power loss.

    `validation` runs during the write. If it raises, `path` is left as it was.
    """
    create_directory(path.parent)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        if validation:
            validation.result()
        temporary_path.replace(path)
    except Exception:
        temporary_path.unlink(missing_ok=True)
        raise
    sync_directory(path.parent)


@dataclass(frozen=True)
class PhotoStorage:
    photo_directory: Path
    company_id: UUID

    @property
    def company_directory(self) -> Path:
        return self.photo_directory / str(self.company_id)

    def get_original_path(self, sha256: str) -> Path:
        return self.company_directory / sha256[:2] / f"{sha256}.jpg"

    def save_original(
        self, sha256: str, content: bytes, validation: Future[None] | None = None
    ) -> None:
        write_file_durably(self.get_original_path(sha256), content, validation)

    def read_full_size(self, sha256: str) -> bytes:
        return render_jpeg(self.get_original_path(sha256))

    def read_thumbnail(self, sha256: str) -> bytes:
        original_path = self.get_original_path(sha256)
        thumbnail_path = original_path.with_suffix(".thumbnail.jpg")
        if not thumbnail_path.exists():
            write_file_durably(thumbnail_path, render_jpeg(original_path, THUMBNAIL_EDGE_PX))
        return thumbnail_path.read_bytes()
