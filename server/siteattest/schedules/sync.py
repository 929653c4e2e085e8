from datetime import timedelta
from functools import partial

from siteattest.schedules import series_operations, shift_operations
from siteattest.schedules.models import Series, Shift, ShiftSeries, TaskSeries
from siteattest.schedules.schemas import SeriesRow, ShiftRow, ShiftSeriesRow, TaskSeriesRow
from siteattest.schedules.scope import build_schedule_scope
from siteattest.sync.operation import Operation
from siteattest.sync.tables import Filter, SyncTable, WorkingSet

# An ended series stays in a snapshot for as long as its occurrences do.
ENDED_SERIES_RETENTION = timedelta(days=9)


def list_shift_filters(working_set: WorkingSet) -> list[Filter]:
    is_own = Shift.member_id == working_set.actor.member_id
    filters: list[Filter] = [is_own & working_set.build_own_range(Shift.starts_at) & ~Shift.deleted]
    if working_set.actor.has_role("supervisor"):
        filters.append(working_set.build_team_range(Shift.starts_at) & ~Shift.deleted)
    return filters


def build_series_table(model: type[Series], row_schema: type[SeriesRow]) -> SyncTable:
    def list_filters(working_set: WorkingSet) -> list[Filter]:
        oldest_end_date = working_set.utc_date - ENDED_SERIES_RETENTION
        return [model.ends_on.is_(None) | (model.ends_on >= oldest_end_date)]

    return SyncTable(model, row_schema, partial(build_schedule_scope, model), list_filters)


SHIFT_TABLE = SyncTable(Shift, ShiftRow, partial(build_schedule_scope, Shift), list_shift_filters)
TABLES = [
    build_series_table(TaskSeries, TaskSeriesRow),
    build_series_table(ShiftSeries, ShiftSeriesRow),
    SHIFT_TABLE,
]
OPERATIONS: list[type[Operation]] = [
    series_operations.CreateTaskSeries,
    series_operations.UpdateTaskSeries,
    series_operations.EndTaskSeries,
    series_operations.CreateShiftSeries,
    series_operations.UpdateShiftSeries,
    series_operations.EndShiftSeries,
    shift_operations.CreateShift,
    shift_operations.UpdateShift,
    shift_operations.DeleteShift,
    shift_operations.CoverShift,
]
