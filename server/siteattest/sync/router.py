from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Request, Response

from siteattest.auth.dependencies import CurrentActor, SessionActor
from siteattest.resources import CurrentResources, get_resources
from siteattest.sync.pull import pull_page
from siteattest.sync.push import apply_items, read_pushed_rows
from siteattest.sync.rows import build_changes_response
from siteattest.sync.schemas import PullResponse, PushRequest, PushResponse
from siteattest.sync.write import open_member_write

upload_router = APIRouter(tags=["sync"])
router = APIRouter(tags=["sync"])


@upload_router.post("/sync/push", response_model=PushResponse)
async def push_items(
    body: PushRequest,
    actor: SessionActor,
    resources: CurrentResources,
    background_tasks: BackgroundTasks,
) -> Response:
    async with open_member_write(resources, actor, background_tasks) as write:
        results = await apply_items(write, body)
        json_by_table = await read_pushed_rows(write, body.items)
    return build_changes_response(json_by_table, results=results)


@router.get("/sync/pull", response_model=PullResponse)
async def pull_changes(
    request: Request,
    actor: CurrentActor,
    since: Annotated[str, Query(max_length=1000)] = "",
) -> Response:
    # As a dependency, `resources` would add a tenth to the time of an idle pull.
    resources = await get_resources(request)
    page = await pull_page(resources, actor, since)
    return build_changes_response(
        page.json_by_table,
        cursor=page.next_cursor.encode(),
        hasMore=page.next_cursor.position is not None,
        startsSnapshot=page.starts_snapshot,
    )
