from typing import Literal
from uuid import UUID

from siteattest.errors import DomainError
from siteattest.members.models import Member
from siteattest.schedules.models import Shift
from siteattest.schedules.occurrences import ALL_MEMBERS, merge_schedule_fields
from siteattest.schedules.schemas import NewShift, ShiftChanges, ShiftCover
from siteattest.sites.models import Site
from siteattest.sites.operations import get_assignable_members
from siteattest.sites.service import get_schedulable_site
from siteattest.sync.batch import Batch, Reference, RowFilter
from siteattest.sync.operation import Operation
from siteattest.tasks.models import Task
from siteattest.tasks.service import (
    UNFINISHED_STATUSES,
    AssigneeUnavailableError,
    get_managed_row,
    require_assignable,
)


class ShiftDeletedError(DomainError):
    code = "shift_deleted"


def get_editable_shift(batch: Batch, shift_id: UUID) -> Shift:
    shift = get_managed_row(batch, Shift, shift_id)
    if shift.deleted:
        raise ShiftDeletedError(f"shift_id {shift.id} is deleted")
    return shift


def build_shift_task_filter(shift: Shift) -> RowFilter:
    is_due = Task.due_at.between(shift.starts_at, shift.ends_at)
    return Task, (Task.site_id == shift.site_id) & is_due


class CreateShift(Operation):
    entity: Literal["shift"]
    op: Literal["create"]
    payload: NewShift

    def list_references(self) -> list[Reference]:
        payload = self.payload
        return [(Shift, self.entity_id), (Site, payload.site_id), (Member, payload.member_id)]

    async def apply(self, batch: Batch) -> None:
        site = get_schedulable_site(batch, self.payload.site_id)
        require_assignable(batch.get_row(Member, self.payload.member_id), site.id)
        batch.add_row(Shift(id=self.entity_id, company_id=site.company_id, **dict(self.payload)))


class UpdateShift(Operation):
    entity: Literal["shift"]
    op: Literal["update"]
    payload: ShiftChanges

    def list_references(self) -> list[Reference]:
        member_id = self.payload.member_id
        return [(Shift, self.entity_id), *([(Member, member_id)] if member_id else [])]

    def list_row_filters(self, batch: Batch) -> list[RowFilter]:
        return [ALL_MEMBERS]

    async def apply(self, batch: Batch) -> None:
        shift = get_editable_shift(batch, self.entity_id)
        values = dict(self.payload.period or {})
        if self.payload.member_id:
            require_assignable(batch.get_row(Member, self.payload.member_id), shift.site_id)
            values["member_id"] = self.payload.member_id
        await merge_schedule_fields(batch.write, shift, values, self.updated_at)


class DeleteShift(Operation):
    entity: Literal["shift"]
    op: Literal["delete"]

    def list_references(self) -> list[Reference]:
        return [(Shift, self.entity_id)]

    async def apply(self, batch: Batch) -> None:
        get_managed_row(batch, Shift, self.entity_id).mark_deleted()


class CoverShift(Operation):
    """Gives another member the shift, its site and the unfinished tasks due during it."""

    entity: Literal["shiftCover"]
    op: Literal["update"]
    payload: ShiftCover

    def list_references(self) -> list[Reference]:
        return [(Shift, self.entity_id), (Member, self.payload.member_id)]

    def list_row_filters(self, batch: Batch) -> list[RowFilter]:
        shift = batch.find_row(Shift, self.entity_id)
        return [ALL_MEMBERS, *([build_shift_task_filter(shift)] if shift else [])]

    async def apply(self, batch: Batch) -> None:
        write = batch.write
        shift = get_editable_shift(batch, self.entity_id)
        if batch.has_changed(shift):
            await batch.load_matching_rows([build_shift_task_filter(shift)])
        member = batch.get_row(Member, self.payload.member_id)
        if not member.active:
            raise AssigneeUnavailableError(f"member_id {member.id} is deactivated")
        if not member.has_site(shift.site_id):
            [member] = get_assignable_members(batch, [member.id])

        absent_member_id = shift.member_id
        await merge_schedule_fields(write, shift, {"member_id": member.id}, self.updated_at)
        if shift.member_id != member.id:
            # A later edit has already given the shift to someone else.
            return
        if not member.has_site(shift.site_id):
            member.set_site_ids({*member.site_ids, shift.site_id})
        for task in batch.list_rows(Task):
            is_in_shift = (
                task.site_id == shift.site_id and shift.starts_at <= task.due_at <= shift.ends_at
            )
            is_unfinished = task.status in UNFINISHED_STATUSES and not task.deleted
            if task.assignee_id == absent_member_id and is_in_shift and is_unfinished:
                await merge_schedule_fields(
                    write, task, {"assignee_id": member.id}, self.updated_at
                )
