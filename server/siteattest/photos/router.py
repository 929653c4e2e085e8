from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Form, Response

from siteattest.auth.dependencies import CurrentActor, SessionActor
from siteattest.photos.schemas import PhotoReceipt, PhotoSize, PhotoUpload
from siteattest.photos.service import get_visible_photo_digest, read_photo, receive_photo
from siteattest.photos.storage import PhotoStorage
from siteattest.resources import CurrentResources

upload_router = APIRouter(tags=["photos"])
router = APIRouter(tags=["photos"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@upload_router.post("/photos")
async def upload_photo(
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    actor: SessionActor,
    resources: CurrentResources,
    background_tasks: BackgroundTasks,
) -> PhotoReceipt:
    await receive_photo(resources, actor, upload, background_tasks)
    return PhotoReceipt(id=upload.id, remote_url=f"/photos/{upload.id}", sha256=upload.sha256)


@router.get("/photos/{photo_id}", response_class=JpegResponse)
async def download_photo(
    photo_id: UUID,
    actor: CurrentActor,
    resources: CurrentResources,
    size: PhotoSize = "full",
) -> JpegResponse:
    digest = await get_visible_photo_digest(resources, actor, photo_id)
    storage = PhotoStorage(resources.settings.photo_directory, actor.company_id)
    # The app keeps its own per-member cache; an HTTP cache would outlive sign-out.
    content = await read_photo(storage, digest, size)
    return JpegResponse(content, headers={"Cache-Control": "no-store"})
