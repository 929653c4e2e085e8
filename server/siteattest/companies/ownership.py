"""The two ways in which an Owner leaves: transferring the company, and deleting it."""

import shutil
from uuid import UUID

from sqlalchemy import delete, select

from siteattest.auth.account import delete_user, get_user
from siteattest.companies.models import Company
from siteattest.members.models import Member
from siteattest.members.service import (
    MemberUnavailableError,
    get_managed_member,
    propagate_access_change,
    set_role,
)
from siteattest.photos.storage import PhotoStorage
from siteattest.sites.models import Site
from siteattest.sync.idempotency import delete_company_item_ids
from siteattest.sync.write import MemberWrite


async def transfer_ownership(write: MemberWrite, member_id: UUID) -> None:
    """The former Owner becomes a Manager of every site."""
    write.actor.require_role("owner")
    new_owner = await get_managed_member(write, member_id)
    if not new_owner.active:
        raise MemberUnavailableError(f"member_id {member_id} is deactivated")
    former_owner = await write.session.get_one(Member, write.actor.member_id)
    site_ids = await write.session.scalars(
        select(Site.id).where(Site.company_id == write.company_id)
    )
    set_role(new_owner, "owner")
    set_role(former_owner, "manager")
    former_owner.set_site_ids(set(site_ids))
    await propagate_access_change(write, new_owner)
    await propagate_access_change(write, former_owner)


async def delete_company_rows(write: MemberWrite) -> None:
    """The Owner's login goes too. The other logins remain and can join another company."""
    write.actor.require_role("owner")
    user = await get_user(write.session, write.actor)
    await delete_company_item_ids(write)
    await write.session.execute(delete(Company).where(Company.id == write.company_id))
    await delete_user(write.session, user)


def delete_company_photos(storage: PhotoStorage) -> None:
    if storage.company_directory.exists():
        shutil.rmtree(storage.company_directory)
