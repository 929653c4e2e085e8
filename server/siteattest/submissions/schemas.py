from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from siteattest.geography import LocationFlag
from siteattest.schemas import Instant, LocationFix, Reason, Schema, constrain_text
from siteattest.sites.flags import AccessFlag
from siteattest.submissions.models import SubmissionStatus

MAX_PHOTO_COUNT = 5

SubmissionFlag = Literal[
    LocationFlag,
    "noCheckIn",
    "wrongClock",
    "photoReused",
    "taskDeleted",
    "taskReassigned",
    AccessFlag,
    "fewerPhotos",
]


class DeclaredPhoto(Schema):
    id: UUID
    taken_at: Instant
    width: int = Field(gt=0, le=100_000)
    height: int = Field(gt=0, le=100_000)


class SubmissionRow(Schema):
    id: UUID
    task_id: UUID
    site_id: UUID
    member_id: UUID
    task_title: str
    task_due_at: datetime
    note: str
    captured_at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    distance_m: int | None
    flags: list[SubmissionFlag]
    photos: list[DeclaredPhoto]
    is_complete: bool
    deleted: bool
    status: SubmissionStatus
    reviewer_id: UUID | None
    reviewed_at: datetime | None
    reject_reason: str | None


class NewSubmission(Schema):
    task_id: UUID
    note: Annotated[str, constrain_text(500, min_length=0)]
    captured_at: Instant
    fix: LocationFix | None
    photos: list[DeclaredPhoto] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)

    @model_validator(mode="after")
    def require_distinct_photo_ids(self) -> Self:
        if len({photo.id for photo in self.photos}) != len(self.photos):
            raise ValueError("photos must have distinct ids")
        return self


class Decision(Schema):
    status: Literal["approved", "rejected"]
    reject_reason: Reason | None = None

    @model_validator(mode="after")
    def require_reason_for_rejection(self) -> Self:
        if (self.status == "rejected") != (self.reject_reason is not None):
            raise ValueError("reject_reason must be given exactly when status is rejected")
        return self
