from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from siteattest.database import Base


class AppliedOperation(Base, kw_only=True):
    """An idempotency key. It never expires, because a phone can resend an item months later."""

    __tablename__ = "applied_operations"

    # Not a foreign key, which a push would check per item. `delete_company_item_ids` cascades.
    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    operation_id: Mapped[UUID] = mapped_column(primary_key=True)
