from sqlalchemy import bindparam, update

from siteattest.submissions.flags import has_reused_photo
from siteattest.submissions.models import Submission
from siteattest.sync.write import CompanyWrite
from siteattest.tasks.service import refresh_task_statuses

RESEND_ATTEMPTS_QUERY = (
    update(Submission)
    .where(
        Submission.task_id == bindparam("attempted_task_id"),
        Submission.revision != bindparam("new_revision"),
        Submission.is_complete,
    )
    .values(revision=bindparam("new_revision"))
    .execution_options(synchronize_session=False)
)


async def resend_earlier_attempts(write: CompanyWrite, submission: Submission) -> None:
    """Put them in the next delta: an old task enters a reviewer's cache only with `submission`."""
    parameters = {"attempted_task_id": submission.task_id, "new_revision": write.revision}
    await write.session.execute(RESEND_ATTEMPTS_QUERY, parameters)


async def complete_submission(write: CompanyWrite, submission: Submission) -> None:
    """Call when the last photo has arrived. It puts the submission in the review queue."""
    submission.is_complete = True
    if await has_reused_photo(write.session, submission):
        submission.flags = [*submission.flags, "photoReused"]
    await resend_earlier_attempts(write, submission)
    await refresh_task_statuses(write, {submission.task_id})
    write.queue_event("submission:new", submission.get_audience(), submission.id)
