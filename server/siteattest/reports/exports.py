"""Loads an export's data, releases the database connection, and then writes the file."""

from pathlib import Path

from anyio import CapacityLimiter, to_process
from fastapi.concurrency import run_in_threadpool
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from siteattest.auth.actor import Actor
from siteattest.errors import DomainError, InvalidInputError
from siteattest.photos.storage import PhotoStorage
from siteattest.proof_links.queries import load_proof
from siteattest.proof_links.schemas import ProofRange
from siteattest.reports.csv_files import write_summary_csv, write_timesheet_csv
from siteattest.reports.pdf.evidence import write_evidence_pdf
from siteattest.reports.pdf.summary import write_summary_pdf
from siteattest.reports.schemas import ExportQuery
from siteattest.reports.scope import load_report_scope, load_report_site
from siteattest.reports.summary import compute_summary
from siteattest.reports.timesheet import load_timesheet
from siteattest.reports.translations import load_member_copy
from siteattest.resources import Resources

# Keeps the rendering of uncached thumbnails within the app's 60 s read timeout.
MAX_EVIDENCE_PHOTO_COUNT = 600

# ReportLab holds the GIL, so a PDF is drawn in a worker process. anyio starts one on demand.
PDF_PROCESS_LIMITER = CapacityLimiter(2)


class TooManyPhotosError(DomainError):
    code = "too_many_photos"
    status_code = 422


def require_month(query: ExportQuery) -> str:
    if query.month is None:
        raise InvalidInputError(f"month is required for kind {query.kind}")
    return query.month


async def export_summary(
    resources: Resources, actor: Actor, query: ExportQuery, output_directory: Path
) -> Path:
    async with resources.create_session() as session:
        scope = await load_report_scope(session, actor, require_month(query), query.site_id)
        summary = await compute_summary(session, scope)
        copy = await load_member_copy(session, actor.member_id)
    if query.kind == "summary_csv":
        path = output_directory / f"report-{scope.month}.csv"
        await run_in_threadpool(write_summary_csv, path, summary, copy)
    else:
        path = output_directory / f"report-{scope.month}.pdf"
        await to_process.run_sync(
            write_summary_pdf, path, summary, copy, limiter=PDF_PROCESS_LIMITER
        )
    return path


async def export_timesheet(
    resources: Resources, actor: Actor, query: ExportQuery, output_directory: Path
) -> Path:
    async with resources.create_session() as session:
        scope = await load_report_scope(session, actor, require_month(query), query.site_id)
        entries = await load_timesheet(session, scope)
        copy = await load_member_copy(session, actor.member_id)
    path = output_directory / f"timesheet-{scope.month}.csv"
    await run_in_threadpool(write_timesheet_csv, path, entries, copy)
    return path


async def export_evidence(
    resources: Resources, actor: Actor, query: ExportQuery, output_directory: Path
) -> Path:
    try:
        proof_range = ProofRange.model_validate(query)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    async with resources.create_session() as session:
        site = await load_report_site(session, actor, proof_range.site_id)
        proof = await load_proof(session, site, proof_range)
        copy = await load_member_copy(session, actor.member_id)
    if proof.count_photos() > MAX_EVIDENCE_PHOTO_COUNT:
        raise TooManyPhotosError(
            f"The range must hold at most {MAX_EVIDENCE_PHOTO_COUNT} approved photos,"
            f" got {proof.count_photos()}"
        )
    storage = PhotoStorage(resources.settings.photo_directory, actor.company_id)
    path = output_directory / f"evidence-{proof.start_date}-{proof.end_date}.pdf"
    await to_process.run_sync(
        write_evidence_pdf, path, proof, storage, copy, limiter=PDF_PROCESS_LIMITER
    )
    return path


EXPORTERS = {
    "summary_csv": export_summary,
    "summary_pdf": export_summary,
    "timesheet_csv": export_timesheet,
    "evidence_pdf": export_evidence,
}
