from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from siteattest.schemas import Schema

MAX_PROOF_DAY_COUNT = 31
MAX_LIFETIME_DAYS = 90

ProofDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]


class ProofRange(Schema):
    """Both dates are inclusive, in the site's time zone."""

    site_id: UUID
    start_date: ProofDate
    end_date: ProofDate

    @model_validator(mode="after")
    def require_valid_day_count(self) -> Self:
        day_count = (self.end_date - self.start_date).days + 1
        if not 1 <= day_count <= MAX_PROOF_DAY_COUNT:
            raise ValueError(
                f"startDate to endDate must span 1 to {MAX_PROOF_DAY_COUNT} days, got {day_count}"
            )
        return self


class ProofLinkRequest(ProofRange):
    lifetime_days: int = Field(ge=1, le=MAX_LIFETIME_DAYS)


class ProofLinkRow(ProofRange):
    id: UUID
    creator_id: UUID
    created_at: datetime
    expires_at: datetime


class CreatedProofLink(Schema):
    link: ProofLinkRow
    # Only the token's hash is stored, so no later response can repeat the URL.
    url: str
