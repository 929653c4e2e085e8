from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from siteattest.database import Base, build_foreign_key


class ProofLink(Base, kw_only=True):
    """Read access to one site's proof for a date range. Deleting the row revokes it."""

    __tablename__ = "proof_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    company_id: Mapped[UUID] = mapped_column(build_foreign_key("companies.id"), index=True)
    site_id: Mapped[UUID] = mapped_column(build_foreign_key("sites.id"), index=True)
    creator_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    # Both are inclusive, in the site's time zone.
    start_date: Mapped[date]
    end_date: Mapped[date]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
