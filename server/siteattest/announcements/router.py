from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from siteattest.announcements.models import Announcement, AnnouncementRead
from siteattest.announcements.schemas import ReadCount, ReadReceipts
from siteattest.announcements.service import (
    count_recent_reads,
    load_read_receipts,
    select_older_ids,
)
from siteattest.announcements.sync import ANNOUNCEMENT_TABLE, READ_TABLE
from siteattest.auth.dependencies import CurrentActor
from siteattest.companies.service import get_company_row
from siteattest.resources import DatabaseSession
from siteattest.sync.rows import build_changes_response, read_visible_rows
from siteattest.sync.schemas import ChangesResponse
from siteattest.sync.tables import Filter, SyncTable, build_id_filter

router = APIRouter(tags=["announcements"])


@router.get("/announcements", response_model=ChangesResponse)
async def list_older_announcements(
    before_id: Annotated[UUID, Query(alias="beforeId")],
    actor: CurrentActor,
    session: DatabaseSession,
) -> Response:
    """The page of announcements sent before `beforeId`, with the caller's own reads."""
    before = await get_company_row(session, actor.company_id, Announcement, before_id)
    older_ids = select_older_ids(before)
    filters_by_table: dict[SyncTable, Filter] = {
        ANNOUNCEMENT_TABLE: build_id_filter(Announcement.id, older_ids),
        READ_TABLE: build_id_filter(AnnouncementRead.announcement_id, older_ids),
    }
    return build_changes_response(await read_visible_rows(session, actor, filters_by_table))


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
    announcement = await get_company_row(session, actor.company_id, Announcement, announcement_id)
    return await load_read_receipts(session, announcement)
