from datetime import datetime, timedelta
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.database import Audience, CompanyModel, build_foreign_key

SubmissionStatus = Literal["pending", "approved", "rejected"]

HISTORY_KEY = ("site_id", "status", "captured_at", "id")


def build_audience(member_id: UUID, site_id: UUID, is_complete: bool) -> Audience:
    return Audience(member_ids={member_id}, reviewer_site_ids={site_id} if is_complete else set())


class Submission(CompanyModel, kw_only=True):
    __tablename__ = "submissions"
    __table_args__ = (
        Index(None, "company_id", "revision"),
        Index(None, "company_id", "captured_at", "id"),
        Index(None, "member_id", "received_at"),
        Index(None, "reviewer_id", postgresql_where=text("reviewer_id IS NOT NULL")),
        Index("ix_submissions_pending", "company_id", postgresql_where=text("status = 'pending'")),
        Index(
            "ix_submissions_late",
            "company_id",
            "task_due_at",
            postgresql_where=text("captured_at > task_due_at"),
        ),
        # Every filter of the evidence history is a set of ranges in one of these two indexes.
        Index("ix_submissions_site_history", *HISTORY_KEY, postgresql_where=text("is_complete")),
        Index(
            "ix_submissions_member_history",
            "member_id",
            *HISTORY_KEY,
            postgresql_where=text("is_complete"),
        ),
    )

    task_id: Mapped[UUID] = mapped_column(build_foreign_key("tasks.id"), index=True)
    site_id: Mapped[UUID] = mapped_column(build_foreign_key("sites.id"), index=True)
    member_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"))
    # The task as it was on arrival, so that a later edit does not rewrite the evidence.
    task_title: Mapped[str]
    task_due_at: Mapped[datetime]
    note: Mapped[str]
    # The phone's claim, beside the server's own time.
    captured_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # `captured_at` minus its estimate on the server's clock. Zero for a phone with a right clock.
    clock_error: Mapped[timedelta] = mapped_column(default=timedelta(0))
    lat: Mapped[float | None] = mapped_column(default=None)
    lng: Mapped[float | None] = mapped_column(default=None)
    accuracy_m: Mapped[float | None] = mapped_column(default=None)
    distance_m: Mapped[int | None] = mapped_column(default=None)
    flags: Mapped[list[str]] = mapped_column(default_factory=list)
    # `DeclaredPhoto` values. A `Photo` row exists for each one that has arrived.
    photos: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # A submission counts for status, review and reports only once every photo has arrived.
    is_complete: Mapped[bool] = mapped_column(default=False)
    # Set when the member withdraws an incomplete submission.
    deleted: Mapped[bool] = mapped_column(default=False)
    status: Mapped[SubmissionStatus] = mapped_column(Text, default="pending")
    reviewer_id: Mapped[UUID | None] = mapped_column(build_foreign_key("members.id"), default=None)
    reviewed_at: Mapped[datetime | None] = mapped_column(default=None)
    reject_reason: Mapped[str | None] = mapped_column(default=None)

    def get_audience(self) -> Audience:
        return build_audience(self.member_id, self.site_id, self.is_complete)
