from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from siteattest.schemas import Instant, Name, Schema, constrain_text
from siteattest.tasks.models import TaskStatus

Instructions = Annotated[str, constrain_text(2000, min_length=0)]
PhotosRequired = Annotated[int, Field(ge=1, le=5)]


class TaskRow(Schema):
    id: UUID
    site_id: UUID
    title: str
    instructions: str
    assignee_id: UUID
    due_at: datetime
    photos_required: int
    status: TaskStatus
    series_id: UUID | None
    occurrence_date: date | None
    deleted: bool
    updated_at: datetime


class NewTask(Schema):
    site_id: UUID
    title: Name
    instructions: Instructions
    assignee_id: UUID
    due_at: Instant
    photos_required: PhotosRequired


class TaskChanges(Schema):
    title: Name | None = None
    instructions: Instructions | None = None
    assignee_id: UUID | None = None
    due_at: Instant | None = None
    photos_required: PhotosRequired | None = None
