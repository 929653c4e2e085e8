from typing import Literal

from siteattest.errors import DomainError
from siteattest.members.models import Member
from siteattest.schedules.occurrences import merge_schedule_fields
from siteattest.sites.models import Site
from siteattest.sites.service import get_schedulable_site
from siteattest.sync.batch import Batch, Reference
from siteattest.sync.bulk_insert import build_row
from siteattest.sync.operation import Operation
from siteattest.tasks.models import Task
from siteattest.tasks.schemas import NewTask, TaskChanges
from siteattest.tasks.service import get_managed_row, require_assignable


class TaskDeletedError(DomainError):
    code = "task_deleted"


class CreateTask(Operation):
    entity: Literal["task"]
    op: Literal["create"]
    payload: NewTask

    def list_references(self) -> list[Reference]:
        payload = self.payload
        return [(Task, self.entity_id), (Site, payload.site_id), (Member, payload.assignee_id)]

    async def apply(self, batch: Batch) -> None:
        site = get_schedulable_site(batch, self.payload.site_id)
        require_assignable(batch.get_row(Member, self.payload.assignee_id), site.id)
        task = build_row(Task, id=self.entity_id, company_id=site.company_id, **vars(self.payload))
        batch.add_row(task)


class UpdateTask(Operation):
    entity: Literal["task"]
    op: Literal["update"]
    payload: TaskChanges

    def list_references(self) -> list[Reference]:
        assignee_id = self.payload.assignee_id
        return [(Task, self.entity_id), *([(Member, assignee_id)] if assignee_id else [])]

    def list_indirect_references(self, batch: Batch) -> list[Reference]:
        task = batch.find_row(Task, self.entity_id)
        return [(Member, task.assignee_id)] if task else []

    async def apply(self, batch: Batch) -> None:
        task = get_managed_row(batch, Task, self.entity_id)
        if task.deleted:
            raise TaskDeletedError(f"task_id {task.id} is deleted")
        if self.payload.assignee_id:
            require_assignable(batch.get_row(Member, self.payload.assignee_id), task.site_id)
        fields = self.payload.model_dump(by_alias=False, exclude_none=True)
        await merge_schedule_fields(batch.write, task, fields, self.updated_at)


class DeleteTask(Operation):
    entity: Literal["task"]
    op: Literal["delete"]

    def list_references(self) -> list[Reference]:
        return [(Task, self.entity_id)]

    async def apply(self, batch: Batch) -> None:
        task = get_managed_row(batch, Task, self.entity_id)
        if not task.deleted:
            task.mark_deleted()
