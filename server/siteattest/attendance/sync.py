from sqlalchemy import literal_column

from siteattest.attendance.corrections import CorrectCheckIn, CreateManualEntry
from siteattest.attendance.hours import IS_UNCONFIRMED
from siteattest.attendance.models import CheckIn, ShiftAlert
from siteattest.attendance.operations import CreateCheckIn, EstimateCheckOut, RecordCheckOut
from siteattest.attendance.schemas import CheckInRow, ShiftAlertRow
from siteattest.attendance.scope import build_alert_scope, build_check_in_scope
from siteattest.sync.operation import Operation
from siteattest.sync.tables import Filter, SyncTable, WorkingSet

# Unconfirmed hours stay on the phone until the following month's payroll is done.
UNCONFIRMED_DAY_COUNT = 62
# `IS_UNCONFIRMED` implies it. Stating it lets PostgreSQL use `ix_check_ins_flagged`.
IS_FLAGGED = CheckIn.flags != literal_column("'{}'")


def list_check_in_snapshot_filters(working_set: WorkingSet) -> list[Filter]:
    actor = working_set.actor
    filters: list[Filter] = [
        CheckIn.out_at.is_(None),
        IS_UNCONFIRMED
        & IS_FLAGGED
        & working_set.build_range(CheckIn.in_at, UNCONFIRMED_DAY_COUNT, 1),
        (CheckIn.member_id == actor.member_id) & working_set.build_own_range(CheckIn.in_at),
    ]
    if actor.has_role("supervisor"):
        filters.append(working_set.build_team_range(CheckIn.in_at))
    return filters


def list_alert_snapshot_filters(working_set: WorkingSet) -> list[Filter]:
    return [ShiftAlert.resolved_at.is_(None) & working_set.build_team_range(ShiftAlert.starts_at)]


CHECK_IN_TABLE = SyncTable(
    CheckIn, CheckInRow, build_check_in_scope, list_check_in_snapshot_filters
)
TABLES = [
    CHECK_IN_TABLE,
    SyncTable(ShiftAlert, ShiftAlertRow, build_alert_scope, list_alert_snapshot_filters),
]
OPERATIONS: list[type[Operation]] = [
    CreateCheckIn,
    RecordCheckOut,
    EstimateCheckOut,
    CorrectCheckIn,
    CreateManualEntry,
]
