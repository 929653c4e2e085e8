from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.database import Base, build_foreign_key


class Photo(Base, kw_only=True):
    """A photo whose file is stored. `sha256` is the digest of the file as it was uploaded."""

    __tablename__ = "photos"
    __table_args__ = (Index(None, "company_id", "sha256"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(build_foreign_key("companies.id"))
    submission_id: Mapped[UUID] = mapped_column(build_foreign_key("submissions.id"), index=True)
    sha256: Mapped[str]
    taken_at: Mapped[datetime]
    received_at: Mapped[datetime]
