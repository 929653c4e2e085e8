from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from siteattest.geography import LocationFlag
from siteattest.schemas import Instant, LocationFix, Reason, Schema
from siteattest.sites.flags import AccessFlag

CheckInFlag = Literal[
    LocationFlag,
    "wrongClock",
    "autoClosed",
    "missedCheckOut",
    "manualEntry",
    "corrected",
    "selfCorrected",
    AccessFlag,
]

# An estimate is the member's own answer to "When did you leave?".
HistoryKind = Literal["estimate", "correction", "confirmation", "manualEntry"]


class HistoryEntry(Schema):
    kind: HistoryKind
    author_id: UUID
    changed_at: datetime
    reason: str | None
    previous_in_at: datetime | None
    previous_out_at: datetime | None
    in_at: datetime
    out_at: datetime


class CheckInRow(Schema):
    id: UUID
    member_id: UUID
    site_id: UUID
    in_at: datetime
    out_at: datetime | None
    claimed_in_at: datetime | None
    claimed_out_at: datetime | None
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    distance_m: int | None
    out_distance_m: int | None
    flags: list[CheckInFlag]
    out_flags: list[LocationFlag]
    confirmed_by_id: UUID | None
    history: list[HistoryEntry]


class ShiftAlertRow(Schema):
    id: UUID
    shift_id: UUID
    member_id: UUID
    site_id: UUID
    starts_at: datetime
    phone_synced_at: datetime | None
    resolved_at: datetime | None


class NewCheckIn(Schema):
    site_id: UUID
    in_at: Instant
    fix: LocationFix | None


class CheckOut(Schema):
    out_at: Instant
    fix: LocationFix | None


class CheckOutEstimate(Schema):
    out_at: Instant


class Correction(Schema):
    """With the check-in's current times, it confirms them."""

    in_at: Instant
    out_at: Instant
    reason: Reason

    @model_validator(mode="after")
    def require_ordered_times(self) -> Self:
        if self.out_at < self.in_at:
            raise ValueError("out_at must not be before in_at")
        return self


class ManualEntry(Correction):
    member_id: UUID
    site_id: UUID
