from typing import Literal

from siteattest.attendance.phone_clock import (
    convert_to_server_time,
    get_earliest_estimate,
    is_clock_wrong,
)
from siteattest.auth.access import require_active_member, require_subscription
from siteattest.errors import DomainError, NotFoundError
from siteattest.geography import evaluate_fence
from siteattest.sites.models import Site
from siteattest.submissions.check_in_flag import flag_submissions_without_check_in
from siteattest.submissions.flags import list_change_flags
from siteattest.submissions.models import Submission
from siteattest.submissions.schemas import Decision, NewSubmission
from siteattest.sync.batch import Batch, Reference
from siteattest.sync.bulk_insert import build_row
from siteattest.sync.operation import Operation
from siteattest.tasks.models import Task
from siteattest.tasks.service import refresh_task_statuses


class PhotosRequiredError(DomainError):
    code = "photos_required"
    status_code = 422


class SelfReviewError(DomainError):
    code = "self_review"
    status_code = 403


class AlreadyReviewedError(DomainError):
    code = "already_reviewed"


class SubmissionCompleteError(DomainError):
    code = "submission_complete"


class CreateSubmission(Operation):
    entity: Literal["submission"]
    op: Literal["create"]
    payload: NewSubmission

    def list_references(self) -> list[Reference]:
        return [(Submission, self.entity_id), (Task, self.payload.task_id)]

    def list_indirect_references(self, batch: Batch) -> list[Reference]:
        task = batch.find_row(Task, self.payload.task_id)
        return [(Site, task.site_id)] if task else []

    def require_access(self, batch: Batch) -> None:
        captured_at = get_earliest_estimate(batch, self.payload.captured_at)
        require_active_member(batch.actor, captured_at)
        require_subscription(batch.actor, captured_at)

    async def apply(self, batch: Batch) -> None:
        actor, payload, fix = batch.actor, self.payload, self.payload.fix
        task = batch.get_row(Task, payload.task_id)
        if actor.member_id not in (task.assignee_id, *task.former_assignee_ids):
            raise NotFoundError(f"task_id {task.id} was never assigned to the member")
        # After an edit of `photos_required`, the phone may have followed the earlier value.
        photo_count = len(payload.photos)
        if photo_count < task.photos_required and "photos_required" not in task.field_updated_at:
            raise PhotosRequiredError(
                f"photos must hold {task.photos_required} photos, got {photo_count}"
            )
        site = batch.get_row(Site, task.site_id)
        fence = evaluate_fence(fix, site, site.radius_m)
        submission = build_row(
            Submission,
            id=self.entity_id,
            company_id=actor.company_id,
            task_id=task.id,
            site_id=site.id,
            member_id=actor.member_id,
            task_title=task.title,
            task_due_at=task.due_at,
            note=payload.note,
            captured_at=payload.captured_at,
            received_at=batch.write.now,
            clock_error=payload.captured_at - convert_to_server_time(batch, payload.captured_at),
            lat=fix.lat if fix else None,
            lng=fix.lng if fix else None,
            accuracy_m=fix.accuracy_m if fix else None,
            distance_m=fence.distance_m,
            flags=[*fence.flags, *list_change_flags(actor, task, site, photo_count)],
            photos=[photo.model_dump(mode="json") for photo in payload.photos],
        )
        if is_clock_wrong(batch, payload.captured_at):
            submission.flags.append("wrongClock")
        batch.add_row(submission)
        batch.defer_step(flag_submissions_without_check_in, submission.id)


class WithdrawSubmission(Operation):
    entity: Literal["submission"]
    op: Literal["delete"]

    def list_references(self) -> list[Reference]:
        return [(Submission, self.entity_id)]

    def require_access(self, batch: Batch) -> None:
        """Always allowed: it only abandons the member's own unfinished upload."""

    async def apply(self, batch: Batch) -> None:
        submission = batch.find_row(Submission, self.entity_id)
        # The phone cannot know whether a create whose response was lost had arrived.
        if submission is None or submission.member_id != batch.actor.member_id:
            return
        if submission.is_complete:
            raise SubmissionCompleteError(f"submission_id {submission.id} has all of its photos")
        submission.deleted = True


class ReviewSubmission(Operation):
    entity: Literal["submission"]
    op: Literal["update"]
    payload: Decision

    def list_references(self) -> list[Reference]:
        return [(Submission, self.entity_id)]

    async def apply(self, batch: Batch) -> None:
        actor = batch.actor
        actor.require_role("supervisor")
        submission = batch.get_row(Submission, self.entity_id)
        actor.require_site(submission.site_id)
        if submission.member_id == actor.member_id:
            raise SelfReviewError(f"submission_id {submission.id} is the reviewer's own")
        if not submission.is_complete:
            raise NotFoundError(f"submission_id {submission.id} is missing photos")
        if submission.status != "pending":
            raise AlreadyReviewedError(f"submission_id {submission.id} is {submission.status}")
        submission.status = self.payload.status
        submission.reject_reason = self.payload.reject_reason
        submission.reviewer_id = actor.member_id
        submission.reviewed_at = batch.write.now
        batch.defer_step(refresh_task_statuses, submission.task_id)
        batch.write.queue_event("submission:reviewed", submission.get_audience(), submission.id)
