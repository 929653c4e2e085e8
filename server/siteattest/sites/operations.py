from typing import Literal
from uuid import UUID

from siteattest.members.models import Member
from siteattest.schedules.expansion import refresh_site_schedules
from siteattest.sites.models import Site
from siteattest.sites.schemas import NewSite, SiteChanges
from siteattest.sync.batch import Batch, Reference
from siteattest.sync.conflicts import merge_fields
from siteattest.sync.operation import Operation

SCHEDULE_FIELD_NAMES = {"archived", "time_zone", "added_member_ids", "removed_member_ids"}


def get_assignable_members(batch: Batch, member_ids: list[UUID]) -> list[Member]:
    members = [batch.get_row(Member, member_id) for member_id in member_ids]
    if any(member.role in ("manager", "owner") for member in members):
        batch.actor.require_role("owner")
    return members


class CreateSite(Operation):
    entity: Literal["site"]
    op: Literal["create"]
    payload: NewSite

    def list_references(self) -> list[Reference]:
        members = [(Member, member_id) for member_id in self.payload.member_ids]
        return [(Site, self.entity_id), *members]

    def list_indirect_references(self, batch: Batch) -> list[Reference]:
        return [(Member, batch.actor.member_id)]

    async def apply(self, batch: Batch) -> None:
        actor = batch.actor
        actor.require_role("manager")
        members = get_assignable_members(batch, self.payload.member_ids)
        fields = self.payload.model_dump(by_alias=False, exclude={"member_ids"})
        batch.add_row(Site(id=self.entity_id, company_id=actor.company_id, **fields))
        if actor.role == "manager":
            members.append(batch.get_row(Member, actor.member_id))
            # Later operations of this batch may already use the site.
            actor.site_ids.append(self.entity_id)
        for member in members:
            member.set_site_ids({*member.site_ids, self.entity_id})


class UpdateSite(Operation):
    entity: Literal["site"]
    op: Literal["update"]
    payload: SiteChanges

    def list_references(self) -> list[Reference]:
        member_ids = [*self.payload.added_member_ids, *self.payload.removed_member_ids]
        return [(Site, self.entity_id), *((Member, member_id) for member_id in member_ids)]

    async def apply(self, batch: Batch) -> None:
        batch.actor.require_role("manager")
        batch.actor.require_site(self.entity_id)
        site = batch.get_row(Site, self.entity_id)
        added_members = get_assignable_members(batch, self.payload.added_member_ids)
        removed_members = get_assignable_members(batch, self.payload.removed_member_ids)
        fields = self.payload.model_dump(
            by_alias=False, exclude_none=True, exclude={"added_member_ids", "removed_member_ids"}
        )
        merge_fields(site, fields, self.updated_at)
        for member in added_members:
            member.set_site_ids({*member.site_ids, site.id})
        for member in removed_members:
            member.set_site_ids(set(member.site_ids) - {site.id})
        if self.payload.model_fields_set & SCHEDULE_FIELD_NAMES:
            batch.defer_step(refresh_site_schedules, site.id)
