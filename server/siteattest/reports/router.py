from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import FileResponse

from siteattest.auth.dependencies import CurrentActor
from siteattest.reports.exports import EXPORTERS
from siteattest.reports.schemas import ExportQuery, ReportSummary, SummaryQuery
from siteattest.reports.scope import load_report_scope
from siteattest.reports.summary import compute_summary
from siteattest.resources import CurrentResources, DatabaseSession

router = APIRouter(tags=["reports"])


def create_output_directory() -> Iterator[Path]:
    """The directory is deleted after the response has been sent."""
    with TemporaryDirectory(prefix="siteattest-export-") as directory:
        yield Path(directory)


@router.get("/reports/summary")
async def get_report_summary(
    query: Annotated[SummaryQuery, Query()], actor: CurrentActor, session: DatabaseSession
) -> ReportSummary:
    scope = await load_report_scope(session, actor, query.month, query.site_id)
    return await compute_summary(session, scope)


@router.get(
    "/reports/export",
    response_class=FileResponse,
    responses={200: {"content": {"text/csv": {}, "application/pdf": {}}}},
)
async def export_report(
    query: Annotated[ExportQuery, Query()],
    actor: CurrentActor,
    resources: CurrentResources,
    output_directory: Annotated[Path, Depends(create_output_directory)],
) -> FileResponse:
    path = await EXPORTERS[query.kind](resources, actor, query, output_directory)
    return FileResponse(path, filename=path.name, headers={"Cache-Control": "no-store"})
