"""Work records in a fixed past month, and readers of the exported files."""

import csv
from datetime import timedelta
from hashlib import sha256
from io import BytesIO, StringIO
from uuid import uuid4

from pypdf import PdfReader

from siteattest.attendance.models import CheckIn
from siteattest.auth.models import User
from siteattest.photos.models import Photo
from siteattest.photos.storage import PhotoStorage
from siteattest.submissions.models import Submission
from tests.support.phone import build_jpeg
from tests.support.times import parse_site_time

MONTH = "2025-01"
TASK_STATUSES = {"approved": "approved", "rejected": "rejected", "pending": "submitted"}


DUE_AT = parse_site_time("2025-01-15 22:00")


async def create_submission(factory, task, status="approved", **overrides):
    values = {
        "company_id": task.company_id,
        "task_id": task.id,
        "site_id": task.site_id,
        "member_id": task.assignee_id,
        "task_title": task.title,
        "task_due_at": task.due_at,
        "note": "",
        "captured_at": task.due_at - timedelta(minutes=30),
        "received_at": task.due_at,
        "photos": [],
        "is_complete": True,
        "status": status,
    }
    return await factory.save(Submission(**values | overrides))


async def create_submitted_task(factory, team, status="approved", **task_values):
    """Return the task's one submission."""
    values = {"due_at": DUE_AT, "status": TASK_STATUSES[status]} | task_values
    return await create_submission(factory, await factory.create_task(team, **values), status)


async def create_photo(factory, submission, content=None):
    content = content or build_jpeg()
    digest = sha256(content).hexdigest()
    storage = PhotoStorage(factory.resources.settings.photo_directory, submission.company_id)
    storage.save_original(digest, content)
    photo = Photo(
        id=uuid4(),
        company_id=submission.company_id,
        submission_id=submission.id,
        sha256=digest,
        taken_at=submission.captured_at,
        received_at=submission.received_at,
    )
    return await factory.save(photo)


async def create_check_in(factory, team, in_at=DUE_AT, duration=timedelta(hours=1), **overrides):
    values = {
        "company_id": team.company.id,
        "member_id": team.staff.id,
        "site_id": team.site.id,
        "in_at": in_at,
        "out_at": in_at + duration,
    }
    return await factory.save(CheckIn(**values | overrides))


async def set_language(factory, phone, language):
    await factory.update_unsynced(User, phone.user.id, language=language)


def build_range(site, **overrides):
    return {"siteId": site.id, "startDate": "2025-01-01", "endDate": "2025-01-31"} | overrides


async def get_summary(phone, month=MONTH, **params):
    return (await phone.get("/reports/summary", month=month, **params)).raise_for_status().json()


async def export_csv(phone, kind="summary_csv"):
    response = (await phone.get("/reports/export", kind=kind, month=MONTH)).raise_for_status()
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


async def export_pdf(phone, kind="summary_pdf", **params):
    response = await phone.get("/reports/export", kind=kind, month=MONTH, **params)
    return PdfReader(BytesIO(response.raise_for_status().content))


def extract_text(pdf):
    return "\n".join(page.extract_text() for page in pdf.pages)
