from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from siteattest.auth.dependencies import CurrentActor
from siteattest.evidence.schemas import EvidenceEntry, EvidenceFilter, EvidencePage
from siteattest.evidence.service import read_attempts, read_history_page
from siteattest.resources import DatabaseSession

router = APIRouter(tags=["evidence"])


@router.get("/evidence")
async def list_evidence(
    filters: Annotated[EvidenceFilter, Query()], actor: CurrentActor, session: DatabaseSession
) -> EvidencePage:
    """One page of the complete submissions in the caller's scope, newest first."""
    return await read_history_page(session, actor, filters)


@router.get("/evidence/tasks/{task_id}")
async def list_task_attempts(
    task_id: UUID, actor: CurrentActor, session: DatabaseSession
) -> list[EvidenceEntry]:
    """Every complete submission of the task in the caller's scope, newest first."""
    return await read_attempts(session, actor, task_id)
