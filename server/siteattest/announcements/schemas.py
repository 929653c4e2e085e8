from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from siteattest.schemas import Schema, constrain_text


class AnnouncementRow(Schema):
    id: UUID
    author_id: UUID
    title: str
    body: str
    sent_at: datetime


class AnnouncementReadRow(Schema):
    id: UUID
    announcement_id: UUID


class NewAnnouncement(Schema):
    title: Annotated[str, constrain_text(100)]
    body: Annotated[str, constrain_text(2000)]


class ReadMark(Schema):
    is_read: Literal[True]


class ReadReceipts(Schema):
    """The recipients are the active members other than the author."""

    read_by: list[UUID]
    unread_by: list[UUID]


class ReadCount(Schema):
    announcement_id: UUID
    read_count: int
    recipient_count: int
