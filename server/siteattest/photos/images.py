"""JPEG validation and rendering. These functions block: call them in a thread."""

from contextlib import suppress
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from siteattest.errors import DomainError

MAX_EDGE_PX = 4096
JPEG_QUALITY = 85


class InvalidPhotoError(DomainError):
    code = "invalid_photo"
    status_code = 422


def validate_jpeg(content: bytes) -> None:
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            if max(image.size) > MAX_EDGE_PX:
                raise InvalidPhotoError(f"An edge exceeds {MAX_EDGE_PX} px, got {image.size}")
            # `verify` accepts a truncated file. Decoding at the smallest scale rejects it cheaply.
            image.draft("L", (1, 1))
            image.load()
    except (OSError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidPhotoError("file must be a complete JPEG image") from error


def render_jpeg(path: Path, max_edge_px: int = MAX_EDGE_PX) -> bytes:
    """Return the image upright and without metadata, so without any EXIF location."""
    with Image.open(path) as image:
        image.thumbnail((max_edge_px, max_edge_px))
        # Pillow raises unrelated exception types for malformed EXIF tags. The pixels are intact.
        with suppress(Exception):
            ImageOps.exif_transpose(image, in_place=True)
        upright_image = image.convert("RGB")
    upright_image.info.clear()
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
