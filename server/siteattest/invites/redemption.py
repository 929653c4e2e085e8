"""Joining a company with an invite code."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.access import SubscriptionExpiredError
from siteattest.auth.codes import hash_code
from siteattest.companies.models import Company
from siteattest.errors import DomainError
from siteattest.invites.models import Invite, build_pending_invite_filter
from siteattest.members.models import Member
from siteattest.members.permissions import can_manage
from siteattest.members.seats import SeatLimitReachedError, count_active_members
from siteattest.members.service import resume_membership
from siteattest.settings import Settings
from siteattest.sync.write import CompanyWrite


class InvalidInviteError(DomainError):
    code = "invalid_invite"
    status_code = 400


async def get_pending_invite(session: AsyncSession, settings: Settings, code: str) -> Invite:
    invite = await session.scalar(
        select(Invite).where(
            Invite.code_hash == hash_code(code, settings), build_pending_invite_filter()
        )
    )
    if invite is None:
        raise InvalidInviteError("code is incorrect, used, revoked or expired")
    # The site editor can take a site from the inviter without touching their invites.
    inviter = await session.get_one(Member, invite.inviter_id)
    if not can_manage(inviter, invite.role, invite.site_ids):
        raise InvalidInviteError(f"inviter_id {inviter.id} can no longer grant this invite")
    return invite


async def redeem_invite(write: CompanyWrite, code: str, user_id: UUID, name: str) -> Member:
    """Return the member to save. A former member of the company gets their row back."""
    session = write.session
    invite = await get_pending_invite(session, write.settings, code)
    company = await session.get_one(Company, write.company_id)
    if write.now >= company.expires_at:
        raise SubscriptionExpiredError(f"The subscription expired at {company.expires_at}")
    # The invite holds a seat, but a smaller plan may have lowered the limit since.
    if await count_active_members(session, company.id) >= company.seat_limit:
        raise SeatLimitReachedError(f"Active members hold all {company.seat_limit} seats")
    invite.used_at = write.now
    member = await session.scalar(
        select(Member).where(
            Member.company_id == company.id, Member.user_id == user_id, ~Member.active
        )
    ) or Member(company_id=company.id, user_id=user_id, name=name, role=invite.role)
    member.name = name
    member.role = invite.role
    member.set_site_ids(set(invite.site_ids))
    resume_membership(member)
    return member
