"""Which rows count, as SQL expressions that the reports and the client's proof share."""

from siteattest.submissions.models import Submission
from siteattest.tasks.models import Task

IS_COUNTED_SUBMISSION = Submission.is_complete & ~Submission.deleted

IS_COMPLETED_TASK = Task.status.in_(["submitted", "approved"])

# Deleting a task after it was due hides no missed work, and deleting a completed one no proof.
IS_COUNTED_TASK = ~Task.deleted | (Task.deleted_at > Task.due_at) | IS_COMPLETED_TASK
