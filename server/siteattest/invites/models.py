from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Text
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.clock import get_now
from siteattest.database import Base, build_foreign_key

# Ownership is transferred, never granted.
GrantableRole = Literal["manager", "supervisor", "staff"]


class Invite(Base, kw_only=True):
    """Revoking an invite deletes its row."""

    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    company_id: Mapped[UUID] = mapped_column(build_foreign_key("companies.id"), index=True)
    inviter_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"), index=True)
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[GrantableRole] = mapped_column(Text)
    site_ids: Mapped[list[UUID]]
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None] = mapped_column(default=None)


def build_pending_invite_filter() -> ColumnElement[bool]:
    return Invite.used_at.is_(None) & (Invite.expires_at > get_now())
