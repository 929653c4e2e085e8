"""Creating, reissuing and revoking invites."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.actor import Actor
from siteattest.auth.codes import format_code, generate_code, hash_code
from siteattest.auth.handover import build_handover_url
from siteattest.auth.models import User
from siteattest.companies.models import Company
from siteattest.errors import NotFoundError
from siteattest.invites.mail_copy import INVITE_COPY
from siteattest.invites.models import GrantableRole, Invite, build_pending_invite_filter
from siteattest.invites.schemas import CreatedInvites, IssuedInvite, NewInvites
from siteattest.mail.service import queue_mail
from siteattest.members.models import Member
from siteattest.members.permissions import can_manage, require_company_sites, require_manageable
from siteattest.members.seats import require_free_seats
from siteattest.sync.write import CompanyWrite, MemberWrite

INVITE_LIFETIME = timedelta(days=7)


async def issue_invites(
    write: MemberWrite, emails: list[str], role: GrantableRole, site_ids: set[UUID]
) -> list[IssuedInvite]:
    """Replace the earlier invites of `emails` with new ones, and mail their codes."""
    session = write.session
    await session.execute(
        delete(Invite).where(Invite.company_id == write.company_id, Invite.email.in_(emails))
    )
    await require_free_seats(write, len(emails))
    company = await session.get_one(Company, write.company_id)
    inviter = await session.get_one(Member, write.actor.member_id)
    inviter_user = await session.get_one(User, inviter.user_id)
    users = await session.scalars(select(User).where(User.email.in_(emails)))
    languages = {user.email: user.language for user in users}
    values = {"inviter": inviter.name, "company": company.name, "days": INVITE_LIFETIME.days}
    issued_invites = []
    for email in emails:
        code = generate_code()
        session.add(
            Invite(
                company_id=company.id,
                inviter_id=inviter.id,
                email=email,
                role=role,
                site_ids=sorted(site_ids),
                code_hash=hash_code(code, write.settings),
                expires_at=write.now + INVITE_LIFETIME,
            )
        )
        mail_language = languages.get(email, inviter_user.language)
        mail_url = build_handover_url(write.settings, "invite", mail_language, code=code)
        copy = INVITE_COPY[mail_language]
        queue_mail(session, email, copy, values, code=format_code(code), action_url=mail_url)
        # The recipient's language would tell the inviter that the email has a login.
        url = build_handover_url(write.settings, "invite", inviter_user.language, code=code)
        issued_invites.append(IssuedInvite(email=email, code=format_code(code), url=url))
    return issued_invites


async def list_seat_holder_emails(write: MemberWrite) -> set[str]:
    member_emails = (
        select(User.email).join(Member).where(Member.company_id == write.company_id, Member.active)
    )
    invited_emails = select(Invite.email).where(
        Invite.company_id == write.company_id, build_pending_invite_filter()
    )
    return set(await write.session.scalars(union(member_emails, invited_emails)))


async def invite_emails(write: MemberWrite, request: NewInvites) -> CreatedInvites:
    require_manageable(write.actor, request.role, request.site_ids)
    await require_company_sites(write, request.site_ids)
    seat_holder_emails = await list_seat_holder_emails(write)
    emails = list(dict.fromkeys(request.emails))
    new_emails = [email for email in emails if email not in seat_holder_emails]
    return CreatedInvites(
        invites=await issue_invites(write, new_emails, request.role, request.site_ids),
        skipped_emails=[email for email in emails if email in seat_holder_emails],
    )


async def list_managed_invites(session: AsyncSession, actor: Actor) -> list[Invite]:
    """Return the unused invites, expired ones included, that the actor could have created."""
    invites = await session.scalars(
        select(Invite)
        .where(Invite.company_id == actor.company_id, Invite.used_at.is_(None))
        .order_by(Invite.email)
    )
    return [invite for invite in invites if can_manage(actor, invite.role, invite.site_ids)]


async def get_managed_invite(write: MemberWrite, invite_id: UUID) -> Invite:
    write.actor.require_role("manager")
    invite = await write.session.get(Invite, invite_id)
    if invite is None or invite.company_id != write.company_id or invite.used_at:
        raise NotFoundError(f"invite_id {invite_id} is used, revoked or unknown")
    require_manageable(write.actor, invite.role, invite.site_ids)
    return invite


async def revoke_unauthorized_invites(write: CompanyWrite, inviter: Member) -> None:
    """Revoke the invites that `inviter` could no longer create."""
    invites = await write.session.scalars(
        select(Invite).where(Invite.inviter_id == inviter.id, Invite.used_at.is_(None))
    )
    for invite in invites:
        if not (inviter.active and can_manage(inviter, invite.role, invite.site_ids)):
            await write.session.delete(invite)
