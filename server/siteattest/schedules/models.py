from datetime import date, datetime, time, timedelta
from typing import ClassVar
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.clock import get_now
from siteattest.database import Audience, EditableModel, build_foreign_key
from siteattest.schedules.recurrence import resolve_instant, resolve_period
from siteattest.tasks.models import Task


class Shift(EditableModel, kw_only=True):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(None, "company_id", "revision"),
        Index(None, "company_id", "starts_at"),
        Index(None, "member_id", "starts_at"),
        Index(None, "starts_at"),
        Index(
            "uq_shifts_occurrence",
            "series_id",
            "occurrence_date",
            unique=True,
            postgresql_where=text("series_id IS NOT NULL"),
        ),
        CheckConstraint("ends_at > starts_at", name="period"),
    )

    site_id: Mapped[UUID] = mapped_column(build_foreign_key("sites.id"), index=True)
    member_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    series_id: Mapped[UUID | None] = mapped_column(
        build_foreign_key("shift_series.id"), default=None
    )
    occurrence_date: Mapped[date | None] = mapped_column(default=None)
    deleted: Mapped[bool] = mapped_column(default=False)

    def get_audience(self) -> Audience:
        return Audience(member_ids={self.member_id}, reviewer_site_ids={self.site_id})

    def get_period(self) -> tuple[datetime, datetime]:
        return self.starts_at, self.ends_at

    def move_by(self, offset: timedelta) -> None:
        self.starts_at += offset
        self.ends_at += offset

    def mark_deleted(self) -> None:
        self.deleted = True


Occurrence = Task | Shift


class Series(EditableModel, kw_only=True):
    """A rule from which the server creates one occurrence per matching date."""

    __abstract__ = True

    occurrence_model: ClassVar[type[Occurrence]]
    # For each editable field of the series, the fields of an occurrence that derive from it.
    derived_fields: ClassVar[dict[str, list[str]]]

    site_id: Mapped[UUID] = mapped_column(build_foreign_key("sites.id"), index=True)
    member_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"), index=True)
    # ISO numbers: Monday is 1. A daily series holds all seven.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    starts_on: Mapped[date]
    # The last date that may have an occurrence. Deleting a series sets it.
    ends_on: Mapped[date | None] = mapped_column(default=None)
    # The site's zone at the last expansion, which the existing occurrences follow.
    time_zone: Mapped[str]
    # Expansion resumes after this date.
    expanded_through: Mapped[date | None] = mapped_column(default=None)
    # When the periodic job is next due for this series. Null after the series has ended.
    next_expansion_at: Mapped[datetime | None] = mapped_column(default_factory=get_now, index=True)

    def get_audience(self) -> Audience:
        return Audience(member_ids={self.member_id}, reviewer_site_ids={self.site_id})

    def build_occurrence(self, occurrence_date: date) -> Occurrence:
        raise NotImplementedError


class TaskSeries(Series, kw_only=True):
    __tablename__ = "task_series"
    __table_args__ = (
        Index(None, "company_id", "revision"),
        CheckConstraint("photos_required BETWEEN 1 AND 5", name="photos_required"),
    )

    occurrence_model: ClassVar[type[Occurrence]] = Task
    derived_fields: ClassVar[dict[str, list[str]]] = {
        "title": ["title"],
        "instructions": ["instructions"],
        "member_id": ["assignee_id"],
        "due_time": ["due_at"],
        "photos_required": ["photos_required"],
    }

    title: Mapped[str]
    instructions: Mapped[str]
    due_time: Mapped[time]
    photos_required: Mapped[int]

    def build_occurrence(self, occurrence_date: date) -> Task:
        return Task(
            company_id=self.company_id,
            site_id=self.site_id,
            title=self.title,
            instructions=self.instructions,
            assignee_id=self.member_id,
            due_at=resolve_instant(occurrence_date, self.due_time, self.time_zone),
            photos_required=self.photos_required,
            series_id=self.id,
            occurrence_date=occurrence_date,
        )


class ShiftSeries(Series, kw_only=True):
    __tablename__ = "shift_series"
    __table_args__ = (Index(None, "company_id", "revision"),)

    occurrence_model: ClassVar[type[Occurrence]] = Shift
    derived_fields: ClassVar[dict[str, list[str]]] = {
        "member_id": ["member_id"],
        "start_time": ["starts_at"],
        "end_time": ["ends_at"],
    }

    start_time: Mapped[time]
    # At or before `start_time`, the shift ends on the next day.
    end_time: Mapped[time]

    def build_occurrence(self, occurrence_date: date) -> Shift:
        starts_at, ends_at = resolve_period(
            occurrence_date, self.start_time, self.end_time, self.time_zone
        )
        return Shift(
            company_id=self.company_id,
            site_id=self.site_id,
            member_id=self.member_id,
            starts_at=starts_at,
            ends_at=ends_at,
            series_id=self.id,
            occurrence_date=occurrence_date,
        )


SERIES_MODELS: list[type[Series]] = [TaskSeries, ShiftSeries]
