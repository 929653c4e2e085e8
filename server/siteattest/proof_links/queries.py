"""The tasks and photos that a `ProofRange` covers."""

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.photos.models import Photo
from siteattest.proof_links.proof import Proof, ProofPhoto, ProofStatus, ProofTask
from siteattest.proof_links.schemas import ProofRange
from siteattest.reports.rules import IS_COUNTED_SUBMISSION, IS_COUNTED_TASK
from siteattest.sites.models import Site
from siteattest.submissions.models import Submission
from siteattest.sync.tables import Filter
from siteattest.tasks.models import Task, TaskStatus
from siteattest.time_ranges import build_range_filter, resolve_midnight

APPROVED_PHOTO_QUERY = (
    select(Photo.sha256, Photo.id, Photo.taken_at, Submission.task_id)
    .select_from(Photo)
    .join(Submission)
    .join(Task)
    .where(IS_COUNTED_SUBMISSION, Submission.status == "approved")
)


def build_task_filter(site: Site, proof_range: ProofRange) -> Filter:
    start = resolve_midnight(proof_range.start_date, site.time_zone)
    end = resolve_midnight(proof_range.end_date + timedelta(days=1), site.time_zone)
    return and_(
        Task.company_id == site.company_id,
        Task.site_id == site.id,
        build_range_filter(Task.due_at, start, end),
        IS_COUNTED_TASK,
    )


def get_proof_status(status: TaskStatus, due_at: datetime) -> ProofStatus:
    if status != "open":
        return status
    return "missed" if due_at <= get_now() else "scheduled"


async def load_proof(session: AsyncSession, site: Site, proof_range: ProofRange) -> Proof:
    zone = ZoneInfo(site.time_zone)
    task_filter = build_task_filter(site, proof_range)
    photos_by_task_id: dict[UUID, list[ProofPhoto]] = defaultdict(list)
    photo_query = APPROVED_PHOTO_QUERY.where(task_filter).order_by(Photo.taken_at, Photo.id)
    for sha256, photo_id, taken_at, task_id in await session.execute(photo_query):
        photos_by_task_id[task_id].append(ProofPhoto(photo_id, sha256, taken_at.astimezone(zone)))
    task_query = (
        select(Task.id, Task.title, Task.due_at, Task.status)
        .where(task_filter)
        .order_by(Task.due_at, Task.title)
    )
    tasks = [
        ProofTask(
            title=task.title,
            due_at=task.due_at.astimezone(zone),
            status=get_proof_status(task.status, task.due_at),
            photos=photos_by_task_id[task.id],
        )
        for task in await session.execute(task_query)
    ]
    return Proof(
        company_name=(await session.get_one(Company, site.company_id)).name,
        site_name=site.name,
        time_zone=site.time_zone,
        start_date=proof_range.start_date,
        end_date=proof_range.end_date,
        tasks=tasks,
    )


async def find_proof_photo_digest(
    session: AsyncSession, site: Site, proof_range: ProofRange, photo_id: UUID
) -> str | None:
    query = APPROVED_PHOTO_QUERY.where(build_task_filter(site, proof_range), Photo.id == photo_id)
    return (await session.scalars(query)).first()
