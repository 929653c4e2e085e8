"""JPEG validation and rendering. These functions block: call them in a thread."""

import re
from contextlib import suppress
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from siteattest.errors import DomainError

MAX_EDGE_PX = 4096
JPEG_QUALITY = 85
END_OF_IMAGE_MARKER = b"\xff\xd9"
# Any marker but a restart marker. Pixel data escapes its own 0xFF bytes with 0x00.
SCAN_END_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")


class InvalidPhotoError(DomainError):
    code = "invalid_photo"
    status_code = 422


def remove_pixel_data(content: bytes, header_length: int) -> bytes:
    """Return the headers alone if `content` has one complete scan, and `content` otherwise.

    Both decode, or neither does: libjpeg fails on a bad header or a missing end, but fills in
    pixels that are damaged or absent. Decoding the pixels would take most of an upload's time.
    """
    scan_end = SCAN_END_PATTERN.search(content, header_length)
    if scan_end and scan_end.group() == END_OF_IMAGE_MARKER:
        return content[:header_length] + END_OF_IMAGE_MARKER
    return content


def validate_jpeg(content: bytes) -> None:
    try:
        file = BytesIO(content)
        with Image.open(file, formats=["JPEG"]) as image:
            if max(image.size) > MAX_EDGE_PX:
                raise InvalidPhotoError(f"An edge exceeds {MAX_EDGE_PX} px, got {image.size}")
            header_length = file.tell()
        with Image.open(BytesIO(remove_pixel_data(content, header_length))) as image:
            # `verify` accepts a truncated file, so decode it, at the smallest scale.
            image.draft("L", (1, 1))
            image.load()
    except (OSError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidPhotoError("file must be a complete JPEG image") from error


def render_jpeg(path: Path, max_edge_px: int = MAX_EDGE_PX) -> bytes:
    """Return the image upright and without metadata, so without any EXIF location."""
    with Image.open(path) as image:
        # With this gap, libjpeg decodes the app's 1,600 px photo at half size for a thumbnail.
        image.thumbnail((max_edge_px, max_edge_px), reducing_gap=1.5)
        # Pillow raises unrelated exception types for malformed EXIF tags. The pixels are intact.
        with suppress(Exception):
            ImageOps.exif_transpose(image, in_place=True)
        # `convert` would copy the pixels even if they are RGB already.
        rgb_image = image if image.mode == "RGB" else image.convert("RGB")
        rgb_image.info.clear()
        output = BytesIO()
        rgb_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
