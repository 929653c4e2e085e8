from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.clock import get_now
from siteattest.database import Base, build_foreign_key
from siteattest.schemas import Language

CodePurpose = Literal["sign_in", "verify_email"]


class User(Base, kw_only=True):
    """A login. Its place in a company is a `Member`."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None] = mapped_column(default=None)
    email_verified_at: Mapped[datetime | None] = mapped_column(default=None)
    language: Mapped[Language] = mapped_column(Text, default="en")


class AuthSession(Base, kw_only=True):
    """One signed-in phone. Deleting the row revokes both of its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    member_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    refreshed_at: Mapped[datetime] = mapped_column(default_factory=get_now)
    # When this phone last pulled, to within `sync.pull.SYNC_TIME_RESOLUTION`.
    synced_at: Mapped[datetime | None] = mapped_column(default=None)
    # Set when a mailed code started the session. See `auth.account.is_password_required`.
    code_redeemed_at: Mapped[datetime | None] = mapped_column(default=None)


class EmailCode(Base, kw_only=True):
    """A mailed single-use code. `email` may not have a login yet."""

    __tablename__ = "email_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[CodePurpose] = mapped_column(Text)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
