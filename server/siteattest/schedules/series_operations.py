from datetime import date
from typing import ClassVar, Literal

from sqlalchemy import select

from siteattest.errors import DomainError, NotFoundError
from siteattest.members.models import Member
from siteattest.schedules.expansion import expand_series_by_id
from siteattest.schedules.models import Occurrence, Series, ShiftSeries, TaskSeries
from siteattest.schedules.occurrences import (
    ALL_MEMBERS,
    build_upcoming_filter,
    cancel_occurrence,
    merge_schedule_fields,
)
from siteattest.schedules.recurrence import ONE_DAY, get_local_date
from siteattest.schedules.schemas import (
    NewSeries,
    NewShiftSeries,
    NewTaskSeries,
    SeriesChanges,
    SeriesRange,
    ShiftSeriesChanges,
    TaskSeriesChanges,
)
from siteattest.sites.models import Site
from siteattest.sites.service import get_schedulable_site
from siteattest.submissions.models import Submission
from siteattest.sync.batch import Batch, Reference, RowFilter
from siteattest.sync.operation import Operation
from siteattest.sync.tables import build_id_filter
from siteattest.tasks.service import get_managed_row, require_assignable


class AlreadyRepeatingError(DomainError):
    code = "already_repeating"


class SeriesRangeOperation(Operation):
    """Acts on the occurrence of `from_date` and the upcoming ones after it."""

    series_model: ClassVar[type[Series]]
    payload: SeriesRange

    def list_row_filters(self, batch: Batch) -> list[RowFilter]:
        model = self.series_model.occurrence_model
        is_candidate = build_upcoming_filter(model, batch.write.now)
        if self.payload.from_date:
            is_candidate |= model.occurrence_date == self.payload.from_date
        is_candidate &= model.series_id == self.entity_id
        has_candidate_task = build_id_filter(
            Submission.task_id, select(model.id).where(is_candidate)
        )
        return [(model, is_candidate), (Submission, has_candidate_task)]

    def list_selected_occurrences(self, batch: Batch) -> list[tuple[date, Occurrence]]:
        """Return them with their dates. A task that has a submission is omitted."""
        from_date = self.payload.from_date
        submitted_ids = {row.task_id for row in batch.list_rows(Submission) if not row.deleted}
        selected = []
        for row in batch.list_rows(self.series_model.occurrence_model):
            row_date = row.occurrence_date
            if row.series_id != self.entity_id or row_date is None:
                continue
            is_later = row.get_period()[0] > batch.write.now and row_date > (from_date or date.min)
            if (row_date == from_date or is_later) and not (row.deleted or row.id in submitted_ids):
                selected.append((row_date, row))
        return selected


class CreateSeries(Operation):
    series_model: ClassVar[type[Series]]
    op: Literal["create"]
    payload: NewSeries

    def list_references(self) -> list[Reference]:
        first_id = self.payload.first_occurrence_id
        return [
            (self.series_model, self.entity_id),
            (Site, self.payload.site_id),
            (Member, self.payload.member_id),
            *([(self.series_model.occurrence_model, first_id)] if first_id else []),
        ]

    def find_first_occurrence(self, batch: Batch) -> Occurrence | None:
        first_id = self.payload.first_occurrence_id
        if first_id is None:
            return None
        occurrence = batch.get_row(self.series_model.occurrence_model, first_id)
        if occurrence.site_id != self.payload.site_id:
            raise NotFoundError(f"first_occurrence_id {first_id} is not at the series' site")
        if occurrence.series_id is not None:
            raise AlreadyRepeatingError(f"first_occurrence_id {first_id} is part of a series")
        return occurrence

    async def apply(self, batch: Batch) -> None:
        site = get_schedulable_site(batch, self.payload.site_id)
        require_assignable(batch.get_row(Member, self.payload.member_id), site.id)
        first_occurrence = self.find_first_occurrence(batch)
        series = self.series_model(
            id=self.entity_id,
            company_id=site.company_id,
            time_zone=site.time_zone,
            **self.payload.model_dump(by_alias=False, exclude={"first_occurrence_id"}),
        )
        batch.add_row(series)
        if first_occurrence:
            first_occurrence.series_id = series.id
            first_occurrence.occurrence_date = series.starts_on
        batch.defer_step(expand_series_by_id, series.id)


class UpdateSeries(SeriesRangeOperation):
    """Occurrences change in place, so that work recorded offline still finds its task."""

    op: Literal["update"]
    payload: SeriesChanges

    def list_references(self) -> list[Reference]:
        member_id = self.payload.member_id
        return [(self.series_model, self.entity_id), *([(Member, member_id)] if member_id else [])]

    def list_row_filters(self, batch: Batch) -> list[RowFilter]:
        return [*super().list_row_filters(batch), ALL_MEMBERS]

    async def apply(self, batch: Batch) -> None:
        write, from_date = batch.write, self.payload.from_date
        series = get_managed_row(batch, self.series_model, self.entity_id)
        if self.payload.member_id:
            require_assignable(batch.get_row(Member, self.payload.member_id), series.site_id)
        changes = self.payload.get_changed_values()
        await merge_schedule_fields(write, series, changes, self.updated_at)

        field_names = [name for key in changes for name in series.derived_fields.get(key, [])]
        for occurrence_date, occurrence in self.list_selected_occurrences(batch):
            if "weekdays" in changes and occurrence_date.isoweekday() not in series.weekdays:
                cancel_occurrence(occurrence)
            else:
                template = series.build_occurrence(occurrence_date)
                values = {name: getattr(template, name) for name in field_names}
                await merge_schedule_fields(write, occurrence, values, self.updated_at)

        # The new rule can match dates that the old one did not.
        if from_date and series.expanded_through:
            series.expanded_through = min(series.expanded_through, from_date - ONE_DAY)
        else:
            series.expanded_through = None
        batch.defer_step(expand_series_by_id, series.id)


class EndSeries(SeriesRangeOperation):
    op: Literal["delete"]

    def list_references(self) -> list[Reference]:
        return [(self.series_model, self.entity_id)]

    async def apply(self, batch: Batch) -> None:
        write, from_date = batch.write, self.payload.from_date
        series = get_managed_row(batch, self.series_model, self.entity_id)
        for _, occurrence in self.list_selected_occurrences(batch):
            cancel_occurrence(occurrence)
        last_date = (from_date or get_local_date(write.now, series.time_zone)) - ONE_DAY
        series.ends_on = min(series.ends_on or date.max, last_date)


class CreateTaskSeries(CreateSeries):
    series_model = TaskSeries
    entity: Literal["taskSeries"]
    payload: NewTaskSeries


class UpdateTaskSeries(UpdateSeries):
    series_model = TaskSeries
    entity: Literal["taskSeries"]
    payload: TaskSeriesChanges


class EndTaskSeries(EndSeries):
    series_model = TaskSeries
    entity: Literal["taskSeries"]


class CreateShiftSeries(CreateSeries):
    series_model = ShiftSeries
    entity: Literal["shiftSeries"]
    payload: NewShiftSeries


class UpdateShiftSeries(UpdateSeries):
    series_model = ShiftSeries
    entity: Literal["shiftSeries"]
    payload: ShiftSeriesChanges


class EndShiftSeries(EndSeries):
    series_model = ShiftSeries
    entity: Literal["shiftSeries"]
