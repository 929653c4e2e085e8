"""Events are hints that carry ids only; a phone that receives one pulls."""

import asyncio
import logging
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, false, or_, select, true

from siteattest.auth.models import AuthSession
from siteattest.database import Audience
from siteattest.members.models import Member
from siteattest.resources import Resources

PUBLISH_TIMEOUT_SECONDS = 1

EventName = Literal[
    "submission:new", "submission:reviewed", "announcement:new", "checkin:flag", "sync:changed"
]

logger = logging.getLogger(__name__)


@dataclass
class Event:
    audience: Audience = field(default_factory=Audience)
    ids: list[UUID] = field(default_factory=list)


def get_room_name(company_id: UUID, session_id: UUID) -> str:
    return f"company:{company_id}:session:{session_id}"


def build_audience_filter(audience: Audience) -> ColumnElement[bool]:
    if audience.is_whole_company:
        return true()
    is_site_reviewer = (Member.role == "owner") | (
        (Member.role != "staff") & Member.site_ids.overlap(list(audience.reviewer_site_ids))
    )
    return or_(
        Member.id.in_(audience.member_ids),
        is_site_reviewer if audience.reviewer_site_ids else false(),
    )


async def emit_event(
    resources: Resources, company_id: UUID, revision: int, name: EventName, event: Event
) -> None:
    # Recipients are resolved per event, so a role change or a sign-out applies to open sockets.
    # A member whom this revision deactivated gets one last hint, whose pull tells their phone.
    is_last_hint = (Member.revision == revision) if name == "sync:changed" else false()
    query = (
        select(AuthSession.id)
        .join(Member)
        .where(Member.company_id == company_id, Member.active | is_last_hint)
        .where(build_audience_filter(event.audience))
    )
    async with resources.autocommit_engine.connect() as connection:
        session_ids = (await connection.scalars(query)).all()
    rooms = [get_room_name(company_id, session_id) for session_id in session_ids]
    if rooms:
        payload = {"ids": [str(row_id) for row_id in event.ids]}
        await resources.socket_server.emit(name, payload, to=rooms)


async def publish_events(
    resources: Resources, company_id: UUID, revision: int, events: dict[EventName, Event]
) -> None:
    """Never raises: the write has committed, and phones also pull on a timer."""
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            for name, event in events.items():
                await emit_event(resources, company_id, revision, name, event)
    except Exception:
        logger.exception("Failed to publish events for company_id %s", company_id)
