import asyncio
from io import BytesIO
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image

from siteattest.app import MAX_BODY_BYTES
from siteattest.photos.models import Photo
from siteattest.photos.storage import PhotoStorage
from tests.support.phone import build_jpeg, build_submission_item


@pytest.fixture
async def item(factory, team):
    item = build_submission_item(await factory.create_task(team, photos_required=1))
    await team.staff.push(item)
    return item


async def download_image(phone, item, size):
    response = await phone.get(f"/photos/{item['payload']['photos'][0]['id']}", size=size)
    return Image.open(BytesIO(response.raise_for_status().content))


async def test_upload_returns_a_url_that_a_reviewer_can_read(team, item):
    receipt = (await team.staff.upload_photo(item)).json()

    response = await team.supervisor.get(receipt["remoteUrl"])

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


async def test_photo_is_hidden_from_other_staff(factory, team, item):
    colleague = await factory.create_member(team.company, "staff", [team.site])
    receipt = (await team.staff.upload_photo(item)).json()

    assert (await colleague.get(receipt["remoteUrl"])).status_code == 404


async def test_upload_with_a_wrong_digest_is_refused(team, item):
    response = await team.staff.upload_photo(item, sha256="0" * 64)

    assert response.json()["code"] == "checksum_mismatch"


async def test_stored_photo_cannot_be_replaced(team, item):
    await team.staff.upload_photo(item)

    response = await team.staff.upload_photo(item, content=build_jpeg())

    assert response.json()["code"] == "id_conflict"


@pytest.mark.parametrize(
    "content",
    [build_jpeg((800, 600))[:-2000], b"<html></html>", build_jpeg((5000, 8))],
    ids=["truncated", "not_jpeg", "too_many_pixels"],
)
async def test_invalid_file_is_refused_and_not_stored(settings, team, item, content):
    response = await team.staff.upload_photo(item, content=content)

    assert response.json()["code"] == "invalid_photo"
    paths = (settings.photo_directory / str(team.company.id)).rglob("*")
    assert [path for path in paths if path.is_file()] == []


async def test_upload_that_claims_a_stored_files_digest_leaves_that_file(
    factory, settings, team, item
):
    content = build_jpeg()
    digest = (await team.staff.upload_photo(item, content=content)).json()["sha256"]
    other_item = build_submission_item(await factory.create_task(team))
    await team.staff.push(other_item)

    await team.staff.upload_photo(other_item, sha256=digest)

    storage = PhotoStorage(settings.photo_directory, team.company.id)
    assert storage.get_original_path(digest).read_bytes() == content


async def test_upload_is_not_confirmed_if_the_disk_fails(factory, team, item, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError("Input/output error")))
    monkeypatch.setattr("siteattest.photos.storage.sync_directory", Mock())

    with pytest.raises(OSError, match="Input/output error"):
        await team.staff.upload_photo(item)

    assert await factory.load_all(Photo, Photo.company_id == team.company.id) == []


async def test_upload_over_the_body_limit_returns_413(team, item):
    response = await team.staff.upload_photo(item, content=bytes(MAX_BODY_BYTES + 1))

    assert response.status_code == 413


async def test_r5_thumbnail_applies_exif_orientation(team, item):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    await team.staff.upload_photo(item, content=build_jpeg((1600, 1200), exif=exif))

    thumbnail = await download_image(team.supervisor, item, "thumbnail")

    assert thumbnail.size == (360, 480)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_served_photo_has_no_exif_location(team, item, size):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    await team.staff.upload_photo(item, content=build_jpeg(exif=exif))

    image = await download_image(team.supervisor, item, size)

    assert dict(image.getexif()) == {}


async def test_concurrent_uploads_complete_their_submission_once(factory, team, events):
    item = build_submission_item(await factory.create_task(team, photos_required=5))
    await team.staff.push(item)

    await asyncio.gather(*(team.staff.upload_photo(item, index) for index in range(5)))

    assert [name for name, _ in events].count("submission:new") == 1
