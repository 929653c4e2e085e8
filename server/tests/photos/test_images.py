from io import BytesIO

import pytest
from PIL import Image

from siteattest.photos.images import InvalidPhotoError, render_jpeg, validate_jpeg

HUFFMAN_TABLE_MARKER = b"\xff\xc4"
SAVE_OPTIONS = {
    "baseline": {},
    "progressive": {"progressive": True},
    "restart_markers": {"restart_marker_blocks": 3},
    # As in a photo with an embedded thumbnail.
    "end_marker_in_header": {"comment": b"\xff\xd9"},
}


@pytest.fixture(params=SAVE_OPTIONS)
def content(request):
    output = BytesIO()
    image = Image.effect_mandelbrot((96, 128), (-2, -1.5, 1, 1.5), 100).convert("RGB")
    image.save(output, "JPEG", **SAVE_OPTIONS[request.param])
    return output.getvalue()


def is_valid(content):
    try:
        validate_jpeg(content)
    except InvalidPhotoError:
        return False
    return True


def test_complete_file_is_valid(content):
    assert is_valid(content)


def test_file_with_data_after_the_image_is_valid(content):
    assert is_valid(content + b"camera trailer")


def test_file_truncated_at_any_byte_of_its_data_is_invalid(content):
    # The last two bytes are the end marker, which holds no data.
    assert [length for length in range(len(content) - 2) if is_valid(content[:length])] == []


def test_file_with_a_damaged_huffman_table_is_invalid(content):
    counts_offset = content.index(HUFFMAN_TABLE_MARKER) + 5

    assert not is_valid(content[:counts_offset] + b"\xfe" + content[counts_offset + 1 :])


def test_valid_file_with_damaged_pixels_can_be_rendered(content, tmp_path):
    path = tmp_path / "photo.jpg"
    path.write_bytes(content[:-12] + bytes(10) + content[-2:])

    assert is_valid(path.read_bytes())
    assert Image.open(BytesIO(render_jpeg(path))).size == (96, 128)
