from uuid import UUID

from fastapi import APIRouter

from siteattest.auth.dependencies import CurrentWrite
from siteattest.auth.rate_limits import INVITE_MAILS_PER_COMPANY, CurrentRateLimiter
from siteattest.companies.models import Company
from siteattest.invites.redemption import get_pending_invite
from siteattest.invites.schemas import (
    CreatedInvites,
    InviteLookup,
    InvitePreview,
    IssuedInvite,
    NewInvites,
)
from siteattest.invites.service import get_managed_invite, invite_emails, issue_invites
from siteattest.resources import CurrentResources, DatabaseSession

router = APIRouter(tags=["invites"])
public_router = APIRouter(tags=["invites"])


@router.post("/invites", status_code=201)
async def create_invites(
    body: NewInvites, write: CurrentWrite, limiter: CurrentRateLimiter
) -> CreatedInvites:
    """Creates every invite or, when the free seats do not suffice, none."""
    result = await invite_emails(write, body)
    await limiter.consume(INVITE_MAILS_PER_COMPANY, str(write.company_id), len(result.invites))
    return result


@router.post("/invites/{invite_id}/reissue")
async def reissue_invite(
    invite_id: UUID, write: CurrentWrite, limiter: CurrentRateLimiter
) -> IssuedInvite:
    invite = await get_managed_invite(write, invite_id)
    [issued_invite] = await issue_invites(write, [invite.email], invite.role, set(invite.site_ids))
    await limiter.consume(INVITE_MAILS_PER_COMPANY, str(write.company_id))
    return issued_invite


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(invite_id: UUID, write: CurrentWrite) -> None:
    await write.session.delete(await get_managed_invite(write, invite_id))


@public_router.post("/invites/preview")
async def preview_invite(
    body: InviteLookup,
    session: DatabaseSession,
    resources: CurrentResources,
    limiter: CurrentRateLimiter,
) -> InvitePreview:
    await limiter.consume_for_address()
    invite = await get_pending_invite(session, resources.settings, body.code)
    company = await session.get_one(Company, invite.company_id)
    return InvitePreview(company_name=company.name, email=invite.email, role=invite.role)
