"""A company with one row of every kind, and a phone for each kind of caller."""

from datetime import time, timedelta
from hashlib import sha256
from secrets import token_urlsafe
from uuid import uuid4

from siteattest.announcements.models import Announcement, AnnouncementRead, derive_read_id
from siteattest.attendance.models import CheckIn, ShiftAlert
from siteattest.auth.codes import generate_code, hash_code
from siteattest.auth.models import AuthSession, EmailCode, User
from siteattest.auth.tokens import hash_token
from siteattest.clock import get_now
from siteattest.companies.service import build_trial_company
from siteattest.database import CompanyModel
from siteattest.invites.models import Invite
from siteattest.members.models import Member
from siteattest.photos.models import Photo
from siteattest.photos.storage import PhotoStorage
from siteattest.proof_links.models import ProofLink
from siteattest.schedules.models import Shift, ShiftSeries, TaskSeries
from siteattest.sites.models import Site
from siteattest.submissions.models import Submission
from siteattest.subscriptions.models import Order
from siteattest.tasks.models import Task
from tests.factories import TIME_ZONE
from tests.support.phone import SITE_FIX, Phone, build_jpeg

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
PHOTO_CONTENT = build_jpeg()
PHOTO_DIGEST = sha256(PHOTO_CONTENT).hexdigest()


class Scenario:
    """All work is at `site` and belongs to `worker`, who is the member named by `worker_name`."""

    def __init__(self, factory, password_hash, worker_name):
        self.factory = factory
        self.settings = factory.resources.settings
        self.password_hash = password_hash
        self.now = get_now()
        self.company = build_trial_company("Brightway Cleaning", TIME_ZONE)
        self.other_company = build_trial_company("Sparkle Co", TIME_ZONE)
        self.rows = [self.company, self.other_company]
        self.code = generate_code()
        self.proof_token = token_urlsafe()
        self.site = self.add_site("Harbor Point")
        self.other_site = self.add_site("Northgate Clinic")
        self.add_members()
        self.worker = getattr(self, worker_name)
        self.add_tasks()
        self.add_schedules()
        self.add_attendance()
        self.add_company_records()

    async def save(self):
        async with self.factory.resources.create_session.begin() as session:
            session.add_all(self.rows)
        storage = PhotoStorage(self.settings.photo_directory, self.company.id)
        storage.save_original(PHOTO_DIGEST, PHOTO_CONTENT)

    def list_ids(self):
        return [str(row.id) for row in self.rows if isinstance(row, CompanyModel | Photo)]

    def add_row(self, model, **values):
        self.rows.append(model(**{"company_id": self.company.id} | values))
        return self.rows[-1]

    def add_site_row(self, model, **values):
        return self.add_row(model, site_id=self.site.id, **values)

    def add_work_row(self, model, **values):
        return self.add_site_row(model, member_id=self.worker.id, **values)

    def add_site(self, name):
        fence = {"lat": SITE_FIX["lat"], "lng": SITE_FIX["lng"], "radius_m": 100}
        return self.add_row(Site, name=name, address_text="", time_zone=TIME_ZONE, **fence)

    def add_member(self, role, sites, **values):
        user = User(email=f"{uuid4().hex}@example.com", password_hash=self.password_hash)
        site_ids = [site.id for site in sites]
        member = self.add_row(
            Member, user_id=user.id, name=f"Test {role}", role=role, site_ids=site_ids, **values
        )
        refresh_token = token_urlsafe()
        session = AuthSession(member_id=member.id, refresh_token_hash=hash_token(refresh_token))
        self.rows += [user, session, self.build_email_code(user, "verify_email")]
        return Phone(self.factory.http, self.settings, member, user, session.id, refresh_token)

    def build_email_code(self, user, purpose):
        code_hash, expires_at = hash_code(self.code, self.settings), self.now + HOUR
        return EmailCode(
            email=user.email, purpose=purpose, code_hash=code_hash, expires_at=expires_at
        )

    def add_members(self):
        deactivation = {"active": False, "deactivated_at": self.now - HOUR}
        self.owner = self.add_member("owner", [])
        self.manager = self.add_member("manager", [self.site])
        self.supervisor = self.add_member("supervisor", [self.site])
        self.staff = self.add_member("staff", [self.site])
        self.colleague = self.add_member("staff", [self.site])
        self.other_manager = self.add_member("manager", [self.other_site])
        self.other_owner = self.add_member("owner", [], company_id=self.other_company.id)
        self.deactivated = self.add_member("manager", [self.site], **deactivation)
        self.former_staff = self.add_member("staff", [self.site], **deactivation)
        self.rows.append(self.build_email_code(self.staff.user, "sign_in"))

    def add_task(self, due_at, status="open"):
        values = {"title": "Lobby", "instructions": "", "photos_required": 1, "status": status}
        return self.add_site_row(Task, assignee_id=self.worker.id, due_at=due_at, **values)

    def add_submission(self, task, **values):
        photo = {"id": str(uuid4()), "takenAt": self.now.isoformat(), "width": 60, "height": 80}
        return self.add_work_row(
            Submission,
            task_id=task.id,
            task_title=task.title,
            task_due_at=task.due_at,
            note="",
            captured_at=self.now,
            received_at=self.now,
            photos=[photo],
            **values,
        )

    def add_photo(self, submission):
        values = {"sha256": PHOTO_DIGEST, "taken_at": self.now, "received_at": self.now}
        photo_id = submission.photos[0]["id"]
        return self.add_row(Photo, id=photo_id, submission_id=submission.id, **values)

    def add_tasks(self):
        self.task = self.add_task(self.now + 2 * HOUR)
        self.incomplete_submission = self.add_submission(self.add_task(self.now))
        submitted_task = self.add_task(self.now, "submitted")
        self.submission = self.add_submission(submitted_task, is_complete=True)
        self.photo = self.add_photo(self.submission)
        review = {"status": "approved", "reviewer_id": self.owner.id, "reviewed_at": self.now}
        approved_task = self.add_task(self.now - HOUR, "approved")
        self.approved_photo = self.add_photo(
            self.add_submission(approved_task, is_complete=True, **review)
        )

    def add_schedules(self):
        rule = {"weekdays": [*range(1, 8)], "starts_on": self.now.date(), "time_zone": TIME_ZONE}
        task_values = {"title": "Bins", "instructions": "", "photos_required": 1}
        self.task_series = self.add_work_row(TaskSeries, due_time=time(22), **rule, **task_values)
        self.shift_series = self.add_work_row(
            ShiftSeries, start_time=time(22), end_time=time(6), **rule
        )
        tomorrow = (self.now + DAY).date()
        self.rows += [
            series.build_occurrence(tomorrow) for series in (self.task_series, self.shift_series)
        ]
        self.shift = self.add_work_row(
            Shift, starts_at=self.now - HOUR, ends_at=self.now + 4 * HOUR
        )

    def add_attendance(self):
        self.check_in = self.add_work_row(CheckIn, in_at=self.now - 3 * HOUR)
        self.shift_alert = self.add_work_row(
            ShiftAlert, shift_id=self.shift.id, starts_at=self.shift.starts_at, phone_synced_at=None
        )

    def add_company_records(self):
        content = {"author_id": self.owner.id, "title": "Gate code", "body": "Ask at reception."}
        self.announcement = self.add_row(Announcement, sent_at=self.now, **content)
        self.older_announcement = self.add_row(Announcement, sent_at=self.now - DAY, **content)
        self.announcement_read = self.add_row(
            AnnouncementRead,
            id=derive_read_id(self.older_announcement.id, self.worker.id),
            announcement_id=self.older_announcement.id,
            member_id=self.worker.id,
        )
        self.invite = self.add_row(
            Invite,
            inviter_id=self.owner.id,
            email=f"{uuid4().hex}@example.com",
            role="staff",
            site_ids=[self.site.id],
            code_hash=hash_code(self.code, self.settings),
            expires_at=self.now + DAY,
        )
        self.proof_link = self.add_site_row(
            ProofLink,
            creator_id=self.owner.id,
            token_hash=hash_token(self.proof_token),
            start_date=(self.now - DAY).date(),
            end_date=self.now.date(),
            created_at=self.now,
            expires_at=self.now + DAY,
        )
        self.add_row(Order, plan_id="business", monthly_price_usd=249)
