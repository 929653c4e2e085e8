from datetime import date, datetime, time, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from siteattest.schemas import Instant, LocalDate, Name, Schema
from siteattest.tasks.schemas import Instructions, PhotosRequired

# One wall-clock day, on the night that DST ends.
MAX_SHIFT_DURATION = timedelta(hours=25)


def require_naive_time(local_time: time) -> time:
    if local_time.tzinfo is not None:
        raise ValueError("A local time must not have a UTC offset")
    return local_time


def normalize_weekdays(weekdays: list[int]) -> list[int]:
    return sorted(set(weekdays))


LocalTime = Annotated[time, AfterValidator(require_naive_time)]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7),
    AfterValidator(normalize_weekdays),
]


class ShiftRow(Schema):
    id: UUID
    site_id: UUID
    member_id: UUID
    starts_at: datetime
    ends_at: datetime
    series_id: UUID | None
    occurrence_date: date | None
    deleted: bool
    updated_at: datetime


class SeriesRow(Schema):
    id: UUID
    site_id: UUID
    member_id: UUID
    weekdays: list[int]
    starts_on: date
    ends_on: date | None
    updated_at: datetime


class TaskSeriesRow(SeriesRow):
    title: str
    instructions: str
    due_time: time
    photos_required: int


class ShiftSeriesRow(SeriesRow):
    start_time: time
    end_time: time


class ShiftPeriod(Schema):
    starts_at: Instant
    ends_at: Instant

    @model_validator(mode="after")
    def require_valid_duration(self) -> Self:
        if not timedelta(0) < self.ends_at - self.starts_at <= MAX_SHIFT_DURATION:
            raise ValueError(f"ends_at must be after starts_at, by at most {MAX_SHIFT_DURATION}")
        return self


class NewShift(ShiftPeriod):
    site_id: UUID
    member_id: UUID


class ShiftChanges(Schema):
    member_id: UUID | None = None
    # Both ends change together, so that concurrent edits cannot combine into an invalid period.
    period: ShiftPeriod | None = None


class ShiftCover(Schema):
    member_id: UUID


class ShiftTimes(Schema):
    start_time: LocalTime
    end_time: LocalTime

    @model_validator(mode="after")
    def require_distinct_times(self) -> Self:
        if self.start_time == self.end_time:
            raise ValueError("end_time must differ from start_time")
        return self


class NewSeries(Schema):
    site_id: UUID
    member_id: UUID
    weekdays: Weekdays
    starts_on: LocalDate
    # A one-off task or shift that becomes the occurrence of `starts_on`.
    first_occurrence_id: UUID | None = None


class NewTaskSeries(NewSeries):
    title: Name
    instructions: Instructions
    due_time: LocalTime
    photos_required: PhotosRequired


class NewShiftSeries(NewSeries, ShiftTimes):
    pass


class SeriesRange(Schema):
    # The `occurrence_date` of "this and later". Null selects every upcoming occurrence.
    from_date: LocalDate | None


class SeriesChanges(SeriesRange):
    member_id: UUID | None = None
    weekdays: Weekdays | None = None

    def get_changed_values(self) -> dict[str, object]:
        return self.model_dump(by_alias=False, exclude_none=True, exclude={"from_date", "times"})


class TaskSeriesChanges(SeriesChanges):
    title: Name | None = None
    instructions: Instructions | None = None
    due_time: LocalTime | None = None
    photos_required: PhotosRequired | None = None


class ShiftSeriesChanges(SeriesChanges):
    times: ShiftTimes | None = None

    def get_changed_values(self) -> dict[str, object]:
        return super().get_changed_values() | dict(self.times or {})
