from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.database import Audience, CompanyModel, build_foreign_key


class Announcement(CompanyModel, kw_only=True):
    """Immutable once sent."""

    __tablename__ = "announcements"
    __table_args__ = (
        Index(None, "company_id", "revision"),
        Index(None, "company_id", "sent_at", "id"),
    )

    author_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    # The server's time of arrival, so that one composed offline enters the feed at the top.
    sent_at: Mapped[datetime]


class AnnouncementRead(CompanyModel, kw_only=True):
    """A row of its own, so that a read reaches only the phones of the member who read."""

    __tablename__ = "announcement_reads"
    __table_args__ = (
        Index(None, "company_id"),
        Index(None, "member_id", "revision"),
        UniqueConstraint("announcement_id", "member_id"),
    )

    announcement_id: Mapped[UUID] = mapped_column(build_foreign_key("announcements.id"))
    member_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"))

    def get_audience(self) -> Audience:
        return Audience(member_ids={self.member_id})


def derive_read_id(announcement_id: UUID, member_id: UUID) -> UUID:
    """Deterministic, so that two phones of one member address the same row."""
    return uuid5(announcement_id, str(member_id))
