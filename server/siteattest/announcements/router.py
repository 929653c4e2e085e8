from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from siteattest.announcements.schemas import AnnouncementPage, ReadCount, ReadReceipts
from siteattest.announcements.service import (
    count_recent_reads,
    get_announcement,
    load_older_page,
    load_read_receipts,
)
from siteattest.auth.dependencies import CurrentActor
from siteattest.resources import DatabaseSession

router = APIRouter(tags=["announcements"])


@router.get("/announcements")
async def list_older_announcements(
    before_id: Annotated[UUID, Query(alias="beforeId")],
    actor: CurrentActor,
    session: DatabaseSession,
) -> AnnouncementPage:
    """The page that follows the announcement `beforeId`. The recent ones arrive by sync."""
    before = await get_announcement(session, actor.company_id, before_id)
    return await load_older_page(session, actor, before)


@router.get("/announcements/read-counts")
async def list_read_counts(actor: CurrentActor, session: DatabaseSession) -> list[ReadCount]:
    """One count for each announcement that a snapshot holds."""
    actor.require_role("manager")
    return await count_recent_reads(session, actor.company_id)


@router.get("/announcements/{announcement_id}/reads")
async def get_read_receipts(
    announcement_id: UUID, actor: CurrentActor, session: DatabaseSession
) -> ReadReceipts:
    actor.require_role("manager")
    announcement = await get_announcement(session, actor.company_id, announcement_id)
    return await load_read_receipts(session, announcement)
