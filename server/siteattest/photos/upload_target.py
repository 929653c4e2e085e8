"""Decides whether a member may upload a photo, and what its submission still lacks."""

from dataclasses import dataclass
from uuid import UUID

from asyncpg import Connection
from sqlalchemy import bindparam, func, select

from siteattest.auth.access import require_active_member, require_subscription
from siteattest.auth.actor import Actor
from siteattest.compiled_query import CompiledQuery
from siteattest.errors import IdConflictError, NotFoundError
from siteattest.photos.models import Photo
from siteattest.photos.schemas import PhotoUpload
from siteattest.submissions.models import Submission

RECORDED_COUNT = select(func.count()).where(Photo.submission_id == Submission.id)
TARGET_QUERY = CompiledQuery(
    select(
        Submission.task_id,
        Submission.photos,
        Submission.captured_at,
        Submission.clock_error,
        RECORDED_COUNT.correlate(Submission).scalar_subquery().label("recorded_count"),
        Photo.submission_id.label("recorded_submission_id"),
        Photo.sha256.label("recorded_sha256"),
    )
    .outerjoin_from(Submission, Photo, Photo.id == bindparam("photo_id"))
    .where(
        Submission.id == bindparam("submission_id"),
        Submission.member_id == bindparam("member_id"),
        ~Submission.deleted,
    )
)


@dataclass(frozen=True)
class UploadTarget:
    task_id: UUID
    # True when the upload is a retry.
    is_recorded: bool
    missing_photo_count: int


async def load_upload_target(
    connection: Connection, actor: Actor, upload: PhotoUpload
) -> UploadTarget:
    submission_id = upload.submission_id
    parameters = {
        "submission_id": submission_id,
        "photo_id": upload.id,
        "member_id": actor.member_id,
    }
    rows = await TARGET_QUERY.fetch_rows(connection, parameters)
    if not rows:
        raise NotFoundError(f"submission_id {submission_id} does not exist")
    [row] = rows
    if str(upload.id) not in (photo["id"] for photo in row["photos"]):
        raise NotFoundError(f"submission_id {submission_id} does not declare photo {upload.id}")
    # The value of `get_earliest_estimate` with which the submission was accepted.
    captured_at = min(row["captured_at"], row["captured_at"] - row["clock_error"])
    require_active_member(actor, captured_at)
    require_subscription(actor, captured_at)

    is_recorded = row["recorded_sha256"] is not None
    is_same = (row["recorded_submission_id"], row["recorded_sha256"]) == (
        submission_id,
        upload.sha256,
    )
    if is_recorded and not is_same:
        raise IdConflictError(f"Photo {upload.id} already exists with other content")
    return UploadTarget(row["task_id"], is_recorded, len(row["photos"]) - row["recorded_count"])
