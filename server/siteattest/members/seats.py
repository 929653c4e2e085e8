"""Active members and pending invites each hold one seat."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.companies.models import Company
from siteattest.errors import DomainError
from siteattest.invites.models import Invite, build_pending_invite_filter
from siteattest.members.models import Member
from siteattest.sync.write import CompanyWrite


class SeatLimitReachedError(DomainError):
    code = "seat_limit_reached"


async def count_active_members(session: AsyncSession, company_id: UUID) -> int:
    query = select(func.count()).where(Member.company_id == company_id, Member.active)
    return (await session.scalars(query)).one()


async def count_used_seats(session: AsyncSession, company_id: UUID) -> int:
    query = select(func.count()).where(
        Invite.company_id == company_id, build_pending_invite_filter()
    )
    return (await session.scalars(query)).one() + await count_active_members(session, company_id)


async def require_free_seats(write: CompanyWrite, seat_count: int) -> None:
    """The write holds the company's lock, so the seats stay free until it commits."""
    company = await write.session.get_one(Company, write.company_id)
    used_seat_count = await count_used_seats(write.session, company.id)
    if used_seat_count + seat_count > company.seat_limit:
        raise SeatLimitReachedError(
            f"{used_seat_count} of {company.seat_limit} seats are used, {seat_count} more requested"
        )
