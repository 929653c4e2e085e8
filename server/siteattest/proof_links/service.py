from collections.abc import Sequence
from datetime import timedelta
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import any_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.actor import Actor
from siteattest.auth.tokens import hash_token
from siteattest.clock import get_now
from siteattest.errors import NotFoundError
from siteattest.members.models import Member
from siteattest.proof_links.models import ProofLink
from siteattest.proof_links.schemas import CreatedProofLink, ProofLinkRequest, ProofLinkRow
from siteattest.reports.scope import load_report_site
from siteattest.sync.tables import Filter
from siteattest.sync.write import MemberWrite

TOKEN_BYTE_COUNT = 32


def build_valid_link_filter() -> Filter:
    """A link is valid until it expires, and only while its creator could still create it."""
    creator_has_site = or_(
        Member.role == "owner",
        (Member.role == "manager") & (ProofLink.site_id == any_(Member.site_ids)),
    )
    creator = select(Member.id).where(
        Member.id == ProofLink.creator_id, Member.active, creator_has_site
    )
    return (ProofLink.expires_at > get_now()) & creator.exists()


def build_link_scope(actor: Actor) -> Filter:
    return (ProofLink.company_id == actor.company_id) & actor.build_site_filter(ProofLink.site_id)


async def issue_link(write: MemberWrite, request: ProofLinkRequest) -> CreatedProofLink:
    site = await load_report_site(write.session, write.actor, request.site_id)
    token = token_urlsafe(TOKEN_BYTE_COUNT)
    link = ProofLink(
        company_id=write.company_id,
        site_id=site.id,
        creator_id=write.actor.member_id,
        token_hash=hash_token(token),
        start_date=request.start_date,
        end_date=request.end_date,
        created_at=write.now,
        expires_at=write.now + timedelta(days=request.lifetime_days),
    )
    write.session.add(link)
    url = f"{write.settings.public_url}/proof/{token}"
    return CreatedProofLink(link=ProofLinkRow.model_validate(link), url=url)


async def list_valid_links(session: AsyncSession, actor: Actor) -> Sequence[ProofLink]:
    actor.require_role("manager")
    query = select(ProofLink).where(build_link_scope(actor), build_valid_link_filter())
    return (await session.scalars(query.order_by(ProofLink.created_at.desc()))).all()


async def delete_link(write: MemberWrite, link_id: UUID) -> None:
    write.actor.require_role("manager")
    query = select(ProofLink).where(build_link_scope(write.actor), ProofLink.id == link_id)
    link = await write.session.scalar(query)
    if link is None:
        raise NotFoundError(f"link_id {link_id} does not exist")
    await write.session.delete(link)


async def find_valid_link(session: AsyncSession, token: str) -> ProofLink | None:
    query = select(ProofLink).where(ProofLink.token_hash == hash_token(token))
    return await session.scalar(query.where(build_valid_link_filter()))
