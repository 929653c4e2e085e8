"""Events are hints that carry ids only; a phone that receives one pulls."""

import asyncio
import logging
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

from sqlalchemy import Boolean, any_, bindparam, func, or_, select

from siteattest.auth.models import AuthSession
from siteattest.compiled_query import CompiledQuery, open_driver_connection
from siteattest.database import Audience, bind_ids
from siteattest.members.models import Member
from siteattest.resources import Resources

PUBLISH_TIMEOUT_SECONDS = 1

EventName = Literal[
    "submission:new", "submission:reviewed", "announcement:new", "checkin:flag", "sync:changed"
]

# Recipients are resolved per event, so a role change or a sign-out applies to open sockets.
RECIPIENTS_QUERY = CompiledQuery(
    select(AuthSession.id)
    .join(Member)
    .where(
        Member.company_id == bindparam("company_id"),
        Member.active | (Member.revision == bindparam("last_hint_revision")),
        or_(
            bindparam("is_whole_company", type_=Boolean),
            Member.id == any_(bind_ids("member_ids")),
            (Member.role == "owner") & (func.cardinality(bind_ids("site_ids")) > 0),
            (Member.role != "staff") & Member.site_ids.overlap(bind_ids("site_ids")),
        ),
    )
)

logger = logging.getLogger(__name__)


@dataclass
class Event:
    audience: Audience = field(default_factory=Audience)
    ids: list[UUID] = field(default_factory=list)


def get_room_name(company_id: UUID, session_id: UUID) -> str:
    return f"company:{company_id}:session:{session_id}"


async def emit_event(
    resources: Resources, company_id: UUID, revision: int, name: EventName, event: Event
) -> None:
    parameters = {
        "company_id": company_id,
        # A member whom this revision deactivated gets one last hint, whose pull tells their phone.
        "last_hint_revision": revision if name == "sync:changed" else None,
        "is_whole_company": event.audience.is_whole_company,
        "member_ids": list(event.audience.member_ids),
        "site_ids": list(event.audience.reviewer_site_ids),
    }
    async with open_driver_connection(resources.engine) as connection:
        sessions = await RECIPIENTS_QUERY.fetch_rows(connection, parameters)
    rooms = [get_room_name(company_id, session["id"]) for session in sessions]
    if rooms:
        payload = {"ids": [str(row_id) for row_id in event.ids]}
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await resources.socket_server.emit(name, payload, to=rooms)


async def publish_events(
    resources: Resources, company_id: UUID, revision: int, events: dict[EventName, Event]
) -> None:
    """Never raises: the write has committed, and phones also pull on a timer."""
    try:
        for name, event in events.items():
            await emit_event(resources, company_id, revision, name, event)
    except Exception:
        logger.exception("Failed to publish events for company_id %s", company_id)
