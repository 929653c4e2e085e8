from sqlalchemy import update

from siteattest.submissions.flags import has_reused_photo
from siteattest.submissions.models import Submission
from siteattest.sync.write import CompanyWrite
from siteattest.tasks.service import refresh_task_statuses


async def resend_earlier_attempts(write: CompanyWrite, submission: Submission) -> None:
    """Put them in the next delta: an old task enters a reviewer's cache only with `submission`."""
    await write.session.execute(
        update(Submission)
        .where(
            Submission.task_id == submission.task_id,
            Submission.id != submission.id,
            Submission.is_complete,
        )
        .values(revision=write.revision)
        .execution_options(synchronize_session=False)
    )


async def complete_submission(write: CompanyWrite, submission: Submission) -> None:
    """Call when the last photo has arrived. It puts the submission in the review queue."""
    submission.is_complete = True
    if await has_reused_photo(write.session, submission):
        submission.flags = [*submission.flags, "photoReused"]
    await resend_earlier_attempts(write, submission)
    await refresh_task_statuses(write, {submission.task_id})
    write.queue_event("submission:new", submission.get_audience(), submission.id)
