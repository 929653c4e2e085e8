from siteattest.submissions.flags import has_reused_photo
from siteattest.submissions.models import Submission
from siteattest.sync.write import CompanyWrite
from siteattest.tasks.service import refresh_task_statuses


async def complete_submission(write: CompanyWrite, submission: Submission) -> None:
    """Call when the last photo has arrived. It puts the submission in the review queue."""
    submission.is_complete = True
    if await has_reused_photo(write.session, submission):
        submission.flags = [*submission.flags, "photoReused"]
    await refresh_task_statuses(write, {submission.task_id})
    write.queue_event("submission:new", submission.get_audience(), submission.id)
