from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from siteattest.database import Base, build_foreign_key


class AppliedOperation(Base, kw_only=True):
    """An idempotency key. It never expires, because a phone can resend an item months later."""

    __tablename__ = "applied_operations"

    member_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"), primary_key=True)
    operation_id: Mapped[UUID] = mapped_column(primary_key=True)
