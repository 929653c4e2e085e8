from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256
from uuid import UUID

from fastapi import BackgroundTasks
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.access import require_active_member, require_subscription
from siteattest.auth.actor import Actor
from siteattest.errors import DomainError, IdConflictError, NotFoundError
from siteattest.photos.images import validate_jpeg
from siteattest.photos.models import Photo
from siteattest.photos.schemas import PhotoUpload
from siteattest.photos.storage import PhotoStorage
from siteattest.resources import Resources
from siteattest.submissions.models import Submission
from siteattest.submissions.scope import build_submission_scope
from siteattest.submissions.service import complete_submission
from siteattest.sync.write import MemberWrite, open_member_write

VALIDATION_EXECUTOR = ThreadPoolExecutor(thread_name_prefix="validate-jpeg")

PHOTOS_QUERY = select(Photo.id, Photo.submission_id, Photo.sha256).where(
    (Photo.submission_id == bindparam("submission_id")) | (Photo.id == bindparam("photo_id"))
)


class ChecksumMismatchError(DomainError):
    code = "checksum_mismatch"
    status_code = 422


async def get_upload_target(session: AsyncSession, actor: Actor, upload: PhotoUpload) -> Submission:
    submission = await session.get(Submission, upload.submission_id)
    if submission is None or submission.member_id != actor.member_id or submission.deleted:
        raise NotFoundError(f"submission_id {upload.submission_id} does not exist")
    if all(photo["id"] != str(upload.id) for photo in submission.photos):
        raise NotFoundError(f"submission_id {submission.id} does not declare photo {upload.id}")
    # The value of `get_earliest_estimate` with which the submission was accepted.
    captured_at = min(submission.captured_at, submission.captured_at - submission.clock_error)
    require_active_member(actor, captured_at)
    require_subscription(actor, captured_at)
    return submission


def store_file(storage: PhotoStorage, upload: PhotoUpload) -> None:
    content = upload.file.file.read()
    # Decoding takes about as long as the write and its fsync, so the two run side by side.
    validation = VALIDATION_EXECUTOR.submit(validate_jpeg, content)
    digest = sha256(content).hexdigest()
    if digest != upload.sha256:
        raise ChecksumMismatchError(f"sha256 is {upload.sha256}, but the file's is {digest}")
    with storage.stage_file(storage.get_original_path(digest), content):
        validation.result()


async def record_photo(write: MemberWrite, upload: PhotoUpload) -> None:
    submission = await get_upload_target(write.session, write.actor, upload)
    parameters = {"submission_id": submission.id, "photo_id": upload.id}
    stored_photos = {row.id: row for row in await write.session.execute(PHOTOS_QUERY, parameters)}
    if existing := stored_photos.get(upload.id):
        if (existing.submission_id, existing.sha256) != (submission.id, upload.sha256):
            raise IdConflictError(f"Photo {upload.id} already exists with other content")
        return
    write.session.add(
        Photo(
            id=upload.id,
            company_id=write.company_id,
            submission_id=submission.id,
            sha256=upload.sha256,
            taken_at=upload.taken_at,
            received_at=write.now,
        )
    )
    if len(stored_photos) + 1 == len(submission.photos):
        await complete_submission(write, submission)


async def receive_photo(
    resources: Resources, actor: Actor, upload: PhotoUpload, background_tasks: BackgroundTasks
) -> None:
    """Authorize, store the file, then record it, so that the company's lock covers no file I/O."""
    async with resources.create_session(bind=resources.autocommit_engine) as session:
        await get_upload_target(session, actor, upload)
    storage = PhotoStorage(resources.settings.photo_directory, actor.company_id)
    await run_in_threadpool(store_file, storage, upload)
    async with open_member_write(resources, actor, background_tasks) as write:
        await record_photo(write, upload)


async def get_visible_photo_digest(resources: Resources, actor: Actor, photo_id: UUID) -> str:
    query = select(Photo.sha256).join(Submission).where(build_submission_scope(actor))
    async with resources.autocommit_engine.connect() as connection:
        digest = await connection.scalar(query.where(Photo.id == photo_id))
    if digest is None:
        raise NotFoundError(f"photo_id {photo_id} does not exist")
    return digest
