from datetime import datetime
from uuid import UUID

from pydantic import Field

from siteattest.auth.codes import Code
from siteattest.invites.models import GrantableRole
from siteattest.schemas import Email, Schema

MAX_EMAIL_COUNT = 50
MAX_SITE_COUNT = 1000


class NewInvites(Schema):
    emails: list[Email] = Field(min_length=1, max_length=MAX_EMAIL_COUNT)
    role: GrantableRole
    site_ids: set[UUID] = Field(max_length=MAX_SITE_COUNT)


class InviteRow(Schema):
    id: UUID
    email: str
    role: GrantableRole
    site_ids: list[UUID]
    expires_at: datetime


class IssuedInvite(Schema):
    """The only response that holds the code; the server keeps its hash."""

    email: str
    code: str
    url: str


class CreatedInvites(Schema):
    invites: list[IssuedInvite]
    # The emails that belong to an active member or already have a pending invite.
    skipped_emails: list[str]


class InviteLookup(Schema):
    code: Code


class InvitePreview(Schema):
    company_name: str
    email: str
    role: GrantableRole
