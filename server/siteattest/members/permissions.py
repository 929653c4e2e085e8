"""Who may invite and change whom."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from siteattest.auth.actor import ROLE_RANKS, Actor
from siteattest.errors import ForbiddenError, NotFoundError
from siteattest.members.models import Member, Role
from siteattest.sites.models import Site
from siteattest.sync.write import CompanyWrite


def can_manage(manager: Actor | Member, role: Role, site_ids: Collection[UUID]) -> bool:
    """A Manager or Owner manages the roles below their own, within their own sites."""
    rank = ROLE_RANKS[manager.role]
    return (
        rank >= ROLE_RANKS["manager"]
        and rank > ROLE_RANKS[role]
        and all(manager.has_site(site_id) for site_id in site_ids)
    )


def require_manageable(actor: Actor, role: Role, site_ids: Collection[UUID]) -> None:
    if not can_manage(actor, role, site_ids):
        raise ForbiddenError(f"role {actor.role} cannot manage role {role} at these site_ids")


async def require_company_sites(write: CompanyWrite, site_ids: set[UUID]) -> None:
    query = select(Site.id).where(Site.company_id == write.company_id, Site.id.in_(site_ids))
    if unknown_ids := site_ids - set(await write.session.scalars(query)):
        raise NotFoundError(f"site_id {min(unknown_ids)} does not exist")
