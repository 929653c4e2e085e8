from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from siteattest.clock import get_now
from siteattest.database import Base


class OutboxMail(Base, kw_only=True):
    """An unsent mail. The row is deleted once it is sent, because it can hold a code."""

    __tablename__ = "outbox_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default_factory=get_now, index=True)
