from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from siteattest.schemas import LocalDate, Schema
from siteattest.submissions.models import SubmissionStatus
from siteattest.submissions.schemas import SubmissionRow


class EvidenceFilter(Schema):
    site_id: UUID | None = None
    member_id: UUID | None = None
    status: SubmissionStatus | None = None
    start_date: LocalDate | None = Field(None, description="Inclusive, in each site's zone.")
    end_date: LocalDate | None = Field(None, description="Inclusive, in each site's zone.")
    cursor: UUID | None = Field(None, description="The `nextCursor` of the previous page.")
    limit: int = Field(30, ge=1, le=100)

    @model_validator(mode="after")
    def require_ordered_dates(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError("start_date must not be after end_date")
        return self


class EvidenceEntry(SubmissionRow):
    """Carries its site's name and zone, since the member may no longer have that site."""

    received_at: datetime
    site_name: str
    time_zone: str


class EvidencePage(Schema):
    entries: list[EvidenceEntry]
    next_cursor: UUID | None
