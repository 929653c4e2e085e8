from uuid import UUID

from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.announcements.models import Announcement, AnnouncementRead
from siteattest.announcements.schemas import ReadCount, ReadReceipts
from siteattest.members.models import Member

# The size of a snapshot's feed and of each older page.
PAGE_SIZE = 30

IS_RECIPIENT = (
    (Member.company_id == Announcement.company_id)
    & (Member.id != Announcement.author_id)
    & Member.active
)
IS_RECIPIENT_READ = (AnnouncementRead.announcement_id == Announcement.id) & (
    AnnouncementRead.member_id == Member.id
)


def select_recent_ids(company_id: UUID) -> Select[UUID]:
    return (
        select(Announcement.id)
        .where(Announcement.company_id == company_id)
        .order_by(Announcement.sent_at.desc(), Announcement.id.desc())
        .limit(PAGE_SIZE)
        .correlate(None)
    )


def select_older_ids(before: Announcement) -> Select[UUID]:
    is_older = tuple_(Announcement.sent_at, Announcement.id) < (before.sent_at, before.id)
    return select_recent_ids(before.company_id).where(is_older)


async def load_read_receipts(session: AsyncSession, announcement: Announcement) -> ReadReceipts:
    query = (
        select(Member.id, AnnouncementRead.id.is_not(None))
        .join(Announcement, IS_RECIPIENT)
        .outerjoin(AnnouncementRead, IS_RECIPIENT_READ)
        .where(Announcement.id == announcement.id)
        .order_by(Member.name, Member.id)
    )
    rows = (await session.execute(query)).all()
    return ReadReceipts(
        read_by=[member_id for member_id, is_read in rows if is_read],
        unread_by=[member_id for member_id, is_read in rows if not is_read],
    )


async def count_recent_reads(session: AsyncSession, company_id: UUID) -> list[ReadCount]:
    query = (
        select(
            Announcement.id.label("announcement_id"),
            func.count(AnnouncementRead.id).label("read_count"),
            func.count(Member.id).label("recipient_count"),
        )
        .select_from(Announcement)
        .outerjoin(Member, IS_RECIPIENT)
        .outerjoin(AnnouncementRead, IS_RECIPIENT_READ)
        .where(Announcement.id.in_(select_recent_ids(company_id)))
        .group_by(Announcement.id)
    )
    return [ReadCount.model_validate(row) for row in await session.execute(query)]
