from datetime import date, datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, Text, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.clock import get_now
from siteattest.database import Audience, EditableModel, build_foreign_key

# Overdue is not stored: it is an open task whose `due_at` has passed.
TaskStatus = Literal["open", "submitted", "approved", "rejected"]


class Task(EditableModel, kw_only=True):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "company_id", "revision"),
        Index(None, "company_id", "due_at"),
        Index(None, "assignee_id", "due_at"),
        Index(
            "uq_tasks_occurrence",
            "series_id",
            "occurrence_date",
            unique=True,
            postgresql_where=text("series_id IS NOT NULL"),
        ),
        CheckConstraint("photos_required BETWEEN 1 AND 5", name="photos_required"),
        # One check per inserted row covers both columns, and that the site is the company's.
        ForeignKeyConstraint(
            ["site_id", "company_id"],
            ["sites.id", "sites.company_id"],
            ondelete="CASCADE",
            deferrable=True,
            initially="DEFERRED",
        ),
    )

    company_id: Mapped[UUID] = mapped_column(sort_order=-1)
    site_id: Mapped[UUID] = mapped_column(index=True)
    title: Mapped[str]
    instructions: Mapped[str]
    assignee_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"))
    # Their offline submissions are still accepted.
    former_assignee_ids: Mapped[list[UUID]] = mapped_column(default_factory=list)
    due_at: Mapped[datetime]
    photos_required: Mapped[int]
    status: Mapped[TaskStatus] = mapped_column(Text, default="open")
    series_id: Mapped[UUID | None] = mapped_column(
        build_foreign_key("task_series.id"), default=None
    )
    occurrence_date: Mapped[date | None] = mapped_column(default=None)
    deleted: Mapped[bool] = mapped_column(default=False)
    deleted_at: Mapped[datetime | None] = mapped_column(default=None)

    @hybrid_property
    def member_id(self) -> UUID:
        """The name that `Shift` uses, for code that handles both kinds of occurrence."""
        return self.assignee_id

    def get_audience(self) -> Audience:
        return Audience(member_ids={self.assignee_id}, reviewer_site_ids={self.site_id})

    def get_period(self) -> tuple[datetime, datetime]:
        return self.due_at, self.due_at

    def move_by(self, offset: timedelta) -> None:
        self.due_at += offset

    def mark_deleted(self) -> None:
        self.deleted = True
        # The server's time, so that a phone's clock cannot hide a missed task.
        self.deleted_at = get_now()
