from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from siteattest.auth.actor import Actor
from siteattest.photos.models import Photo
from siteattest.sites.flags import list_access_flags
from siteattest.sites.models import Site
from siteattest.submissions.models import Submission
from siteattest.submissions.schemas import SubmissionFlag
from siteattest.tasks.models import Task

DUPLICATE = aliased(Photo)
REUSED_PHOTO_QUERY = select(
    select(DUPLICATE.id)
    .select_from(Photo)
    .join(DUPLICATE, (DUPLICATE.sha256 == Photo.sha256) & (DUPLICATE.id != Photo.id))
    .join(Submission, Submission.id == DUPLICATE.submission_id)
    .where(
        Photo.submission_id == bindparam("submission_id"),
        DUPLICATE.company_id == bindparam("company_id"),
        Submission.is_complete,
    )
    .exists()
)


def list_change_flags(
    actor: Actor, task: Task, site: Site, photo_count: int
) -> list[SubmissionFlag]:
    """Return what changed on the server while the member worked offline."""
    flags: list[SubmissionFlag] = []
    if task.deleted:
        flags.append("taskDeleted")
    if task.assignee_id != actor.member_id:
        flags.append("taskReassigned")
    flags += list_access_flags(actor, site)
    if photo_count < task.photos_required:
        flags.append("fewerPhotos")
    return flags


async def has_reused_photo(session: AsyncSession, submission: Submission) -> bool:
    """Return whether one of its files occurs again in the company's complete submissions.

    `submission` must be complete already, so that a file used twice within it counts.
    """
    parameters = {"submission_id": submission.id, "company_id": submission.company_id}
    return bool(await session.scalar(REUSED_PHOTO_QUERY, parameters))
