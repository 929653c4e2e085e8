from uuid import UUID

from pydantic import Field

from siteattest.invites.models import GrantableRole
from siteattest.invites.schemas import MAX_SITE_COUNT, InviteRow
from siteattest.schemas import Schema


class PeopleResponse(Schema):
    """What People shows beyond the synced member rows."""

    emails_by_member_id: dict[UUID, str]
    invites: list[InviteRow]
    used_seat_count: int
    seat_limit: int


class MemberChanges(Schema):
    """Sites are sent as a difference, so that a stale phone cannot undo another's change."""

    role: GrantableRole | None = None
    added_site_ids: set[UUID] = Field(default_factory=set, max_length=MAX_SITE_COUNT)
    removed_site_ids: set[UUID] = Field(default_factory=set, max_length=MAX_SITE_COUNT)


class WorkSummary(Schema):
    open_task_count: int


class Reassignment(Schema):
    successor_id: UUID


class Deactivation(Schema):
    successor_id: UUID | None = None
