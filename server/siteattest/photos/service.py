import asyncio
from hashlib import sha256
from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy import insert, select

from siteattest.auth.actor import Actor
from siteattest.compiled_query import CompiledQuery, open_driver_connection
from siteattest.errors import DomainError, NotFoundError
from siteattest.executors import RENDER_EXECUTOR, VALIDATION_EXECUTOR, run_in_executor
from siteattest.photos.images import validate_jpeg
from siteattest.photos.models import Photo
from siteattest.photos.schemas import PhotoSize, PhotoUpload
from siteattest.photos.storage import PhotoStorage
from siteattest.photos.upload_target import UploadTarget, load_upload_target
from siteattest.resources import Resources
from siteattest.submissions.completion import complete_submission
from siteattest.submissions.models import Submission
from siteattest.submissions.scope import build_submission_scope
from siteattest.sync.write import MemberWrite, open_member_write

INSERT_PHOTO_QUERY = CompiledQuery(insert(Photo))


class ChecksumMismatchError(DomainError):
    code = "checksum_mismatch"
    status_code = 422


def validate_file(content: bytes, expected_digest: str) -> None:
    digest = sha256(content).hexdigest()
    if digest != expected_digest:
        raise ChecksumMismatchError(f"sha256 is {expected_digest}, but the file's is {digest}")
    validate_jpeg(content)


def store_file(storage: PhotoStorage, upload: PhotoUpload) -> None:
    content = upload.file.file.read()
    validation = VALIDATION_EXECUTOR.submit(validate_file, content, upload.sha256)
    storage.save_original(upload.sha256, content, validation)


async def record_photo(write: MemberWrite, upload: PhotoUpload, target: UploadTarget) -> None:
    if target.is_recorded:
        return
    await write.execute(
        INSERT_PHOTO_QUERY,
        {
            "id": upload.id,
            "company_id": write.company_id,
            "submission_id": upload.submission_id,
            "sha256": upload.sha256,
            "taken_at": upload.taken_at,
            "received_at": write.now,
        },
    )
    if target.missing_photo_count == 1:
        await complete_submission(write, upload.submission_id, target.task_id)


async def receive_photo(
    resources: Resources, actor: Actor, upload: PhotoUpload, background_tasks: BackgroundTasks
) -> None:
    """Authorize, store the file, then record it, so that the company's lock covers no file I/O."""
    async with open_driver_connection(resources.engine) as connection:
        target = await load_upload_target(connection, actor, upload)
    storage = PhotoStorage(resources.settings.photo_directory, actor.company_id)
    await asyncio.to_thread(store_file, storage, upload)
    async with open_member_write(resources, actor, background_tasks) as write:
        if not write.is_first_since(actor.head_revision):
            target = await load_upload_target(write.connection, write.actor, upload)
        await record_photo(write, upload, target)


async def get_visible_photo_digest(resources: Resources, actor: Actor, photo_id: UUID) -> str:
    query = select(Photo.sha256).join(Submission).where(build_submission_scope(actor))
    async with resources.autocommit_engine.connect() as connection:
        digest = await connection.scalar(query.where(Photo.id == photo_id))
    if digest is None:
        raise NotFoundError(f"photo_id {photo_id} does not exist")
    return digest


async def read_photo(storage: PhotoStorage, digest: str, size: PhotoSize) -> bytes:
    read_file = storage.read_thumbnail if size == "thumbnail" else storage.read_full_size
    return await run_in_executor(RENDER_EXECUTOR, read_file, digest)
