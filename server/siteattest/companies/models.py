from datetime import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.clock import get_now
from siteattest.database import SyncedModel


class Company(SyncedModel, kw_only=True):
    """The subscription status is derived from the dates, so no job has to run for it to end."""

    __tablename__ = "companies"

    name: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default_factory=get_now)
    trial_ends_at: Mapped[datetime]
    plan_id: Mapped[str | None] = mapped_column(default=None)
    seat_limit: Mapped[int]
    # The end of the paid period. The company is past due from here until `expires_at`.
    paid_until: Mapped[datetime | None] = mapped_column(default=None)
    # The instant at which the company becomes read-only.
    expires_at: Mapped[datetime]
    # The revision of the company's latest write, to any table.
    head_revision: Mapped[int] = mapped_column(BigInteger, default=0)
