from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.actor import Actor
from siteattest.auth.models import User
from siteattest.companies.service import get_company_row
from siteattest.errors import DomainError
from siteattest.invites.models import Invite
from siteattest.invites.service import revoke_unauthorized_invites
from siteattest.members.models import Member, Role
from siteattest.members.permissions import require_company_sites, require_manageable
from siteattest.members.schemas import MemberChanges
from siteattest.members.seats import require_free_seats
from siteattest.schedules.expansion import refresh_member_schedules
from siteattest.sync.write import CompanyWrite, MemberWrite


class MemberUnavailableError(DomainError):
    code = "member_unavailable"


async def get_company_member(session: AsyncSession, actor: Actor, member_id: UUID) -> Member:
    actor.require_role("manager")
    return await get_company_row(session, actor.company_id, Member, member_id)


async def get_managed_member(write: MemberWrite, member_id: UUID) -> Member:
    """For changes that affect every site of the member, all of which the actor must have."""
    member = await get_company_member(write.session, write.actor, member_id)
    require_manageable(write.actor, member.role, member.site_ids)
    return member


async def list_member_emails(session: AsyncSession, actor: Actor) -> dict[UUID, str]:
    """A Manager gets no email of a member who works only at other sites."""
    query = select(Member.id, User.email).join(User).where(Member.company_id == actor.company_id)
    if actor.role != "owner":
        query = query.where(or_(Member.site_ids.overlap(actor.site_ids), Member.site_ids == []))
    return {row.id: row.email for row in await session.execute(query)}


def set_role(member: Member, role: Role) -> None:
    member.role = role
    member.scope_version += 1


async def propagate_access_change(write: CompanyWrite, member: Member) -> None:
    """Call after a change to the member's role, sites or active state."""
    await revoke_unauthorized_invites(write, member)
    await refresh_member_schedules(write, {member.id})


async def change_member(write: MemberWrite, member_id: UUID, changes: MemberChanges) -> None:
    member = await get_company_member(write.session, write.actor, member_id)
    require_manageable(write.actor, member.role, changes.added_site_ids | changes.removed_site_ids)
    await require_company_sites(write, changes.added_site_ids)
    if changes.role and changes.role != member.role:
        require_manageable(write.actor, changes.role, member.site_ids)
        set_role(member, changes.role)
    member.set_site_ids({*member.site_ids, *changes.added_site_ids} - changes.removed_site_ids)
    await propagate_access_change(write, member)


async def end_membership(write: CompanyWrite, member: Member) -> None:
    """The member's sessions remain, to upload recorded work. See `auth.access`."""
    if not member.active:
        return
    member.active = False
    member.deactivated_at = write.now
    await propagate_access_change(write, member)


def resume_membership(member: Member) -> None:
    member.active = True
    member.deactivated_at = None
    member.scope_version += 1


async def restore_member(write: MemberWrite, member: Member) -> None:
    if member.active:
        return
    if member.user_id is None:
        raise MemberUnavailableError(f"member_id {member.id} has deleted their account")
    user_id = member.user_id
    user = await write.session.get_one(User, user_id)
    # An invite to rejoin would hold a second seat.
    await write.session.execute(
        delete(Invite).where(Invite.company_id == write.company_id, Invite.email == user.email)
    )
    await require_free_seats(write, 1)
    resume_membership(member)
    try:
        await write.session.flush()
    except IntegrityError as error:
        raise MemberUnavailableError(f"user_id {user_id} is active in another company") from error
    await propagate_access_change(write, member)
