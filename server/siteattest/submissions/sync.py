from siteattest.submissions.models import Submission
from siteattest.submissions.operations import CreateSubmission, ReviewSubmission, WithdrawSubmission
from siteattest.submissions.schemas import SubmissionRow
from siteattest.submissions.scope import build_submission_scope
from siteattest.sync.operation import Operation
from siteattest.sync.tables import Filter, SyncTable, WorkingSet, build_id_filter
from siteattest.tasks.sync import TASK_TABLE


def list_snapshot_filters(working_set: WorkingSet) -> list[Filter]:
    return [
        (Submission.status == "pending") & ~Submission.deleted,
        build_id_filter(Submission.task_id, TASK_TABLE.select_snapshot_ids(working_set))
        & ~Submission.deleted,
    ]


SUBMISSION_TABLE = SyncTable(
    Submission, SubmissionRow, build_submission_scope, list_snapshot_filters
)
TABLES = [SUBMISSION_TABLE]
OPERATIONS: list[type[Operation]] = [CreateSubmission, ReviewSubmission, WithdrawSubmission]
