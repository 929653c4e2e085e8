"""Puts a submission in the review queue when its last photo has arrived."""

from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, case, func, literal, select, update
from sqlalchemy.orm import aliased

from siteattest.compiled_query import CompiledQuery
from siteattest.photos.models import Photo
from siteattest.submissions.models import Submission, build_audience
from siteattest.submissions.schemas import SubmissionFlag
from siteattest.sync.write import MemberWrite
from siteattest.tasks.service import refresh_task_statuses

PHOTO_REUSED: SubmissionFlag = "photoReused"

SUBMISSION_ID = bindparam("submission_id", type_=Uuid)
DUPLICATE = aliased(Photo)
DUPLICATE_SUBMISSION = aliased(Submission)

# A file counts as reused in another complete submission of the company, or twice in this one.
HAS_REUSED_PHOTO = (
    select(DUPLICATE.id)
    .select_from(Photo)
    .join(DUPLICATE, (DUPLICATE.sha256 == Photo.sha256) & (DUPLICATE.id != Photo.id))
    .join(DUPLICATE_SUBMISSION, DUPLICATE_SUBMISSION.id == DUPLICATE.submission_id)
    .where(
        Photo.submission_id == SUBMISSION_ID,
        DUPLICATE.company_id == Photo.company_id,
        DUPLICATE_SUBMISSION.is_complete | (DUPLICATE_SUBMISSION.id == SUBMISSION_ID),
    )
    .exists()
)

# The task's earlier attempts take the revision too, which puts them in the next delta: an old
# task enters a reviewer's cache only with this submission.
COMPLETE_QUERY = CompiledQuery(
    update(Submission)
    .where(
        Submission.task_id == bindparam("attempted_task_id"),
        Submission.is_complete | (Submission.id == SUBMISSION_ID),
    )
    .values(
        is_complete=True,
        revision=bindparam("new_revision"),
        flags=case(
            (
                (Submission.id == SUBMISSION_ID) & HAS_REUSED_PHOTO,
                func.array_append(Submission.flags, literal(PHOTO_REUSED, Text)),
            ),
            else_=Submission.flags,
        ),
    )
    .returning(Submission.site_id)
)


async def complete_submission(write: MemberWrite, submission_id: UUID, task_id: UUID) -> None:
    """The submission must be the actor's own."""
    parameters = {
        "submission_id": submission_id,
        "attempted_task_id": task_id,
        "new_revision": write.revision,
    }
    site_id = (await write.execute(COMPLETE_QUERY, parameters))[0]["site_id"]
    audience = build_audience(write.actor.member_id, site_id, is_complete=True)
    write.record_change(Submission, audience)
    write.queue_event("submission:new", audience, submission_id)
    await refresh_task_statuses(write, {task_id})
