from hashlib import sha256
from io import BytesIO
from pathlib import Path

from PIL import Image

from siteattest.photos.storage import PhotoStorage

DEMO_PHOTO_DIRECTORY = Path(__file__).parents[3] / "dev" / "demo-photos"
PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX = 1200, 1600
# The crops that stand for a submission's second and third photo.
CLOSE_UP_BOXES = [(0, 480, 780, 1520), (420, 400, 1200, 1440)]


def render_close_up(path: Path, box: tuple[int, int, int, int]) -> bytes:
    output = BytesIO()
    with Image.open(path) as image:
        image.resize(image.size, Image.Resampling.BILINEAR, box).save(output, "JPEG")
    return output.getvalue()


def store_photo(storage: PhotoStorage, content: bytes) -> str:
    digest = sha256(content).hexdigest()
    storage.save_original(digest, content)
    return digest


def store_demo_photos(storage: PhotoStorage) -> dict[str, list[str]]:
    """Return the digests of each photo and of its close-ups, by file stem."""
    return {
        path.stem: [
            store_photo(storage, path.read_bytes()),
            *(store_photo(storage, render_close_up(path, box)) for box in CLOSE_UP_BOXES),
        ]
        for path in DEMO_PHOTO_DIRECTORY.glob("*.jpg")
    }
