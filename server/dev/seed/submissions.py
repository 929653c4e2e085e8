from datetime import datetime, timedelta
from uuid import uuid4

from dev.seed.context import SeedContext
from dev.seed.directory import REVIEWER_KEYS
from dev.seed.photos import PHOTO_HEIGHT_PX, PHOTO_WIDTH_PX
from dev.seed.task_plans import KITCHEN, TaskPlan
from siteattest.geography import evaluate_fence
from siteattest.photos.models import Photo
from siteattest.schemas import LocationFix
from siteattest.submissions.models import Submission, SubmissionStatus
from siteattest.submissions.schemas import DeclaredPhoto
from siteattest.tasks.models import Task


def add_photos(context: SeedContext, submission: Submission, name: str, count: int) -> None:
    for index in range(count):
        taken_at = submission.captured_at - timedelta(minutes=count - index)
        photo = DeclaredPhoto(
            id=uuid4(), taken_at=taken_at, width=PHOTO_WIDTH_PX, height=PHOTO_HEIGHT_PX
        )
        submission.photos.append(photo.model_dump(mode="json"))
        context.rows.append(
            Photo(
                id=photo.id,
                company_id=context.company.id,
                submission_id=submission.id,
                sha256=context.photo_digests[name][index],
                taken_at=taken_at,
                received_at=submission.received_at,
            )
        )


def record_review(context: SeedContext, submission: Submission, plan: TaskPlan) -> None:
    reviewer_key = REVIEWER_KEYS[plan.site_key]
    if reviewer_key == plan.assignee_key:
        reviewer_key = "priya"
    submission.reviewer_id = context.members[reviewer_key].id
    review_delay = timedelta(minutes=context.random.randint(4, 20))
    submission.reviewed_at = submission.captured_at + review_delay
    if submission.status == "rejected":
        submission.reject_reason = plan.room.reject_reason


def add_submission(
    context: SeedContext,
    task: Task,
    plan: TaskPlan,
    *,
    status: SubmissionStatus,
    captured_at: datetime,
    fix: LocationFix | None,
    note: str = "",
) -> None:
    site = context.sites[plan.site_key]
    fence = evaluate_fence(fix, site, site.radius_m)
    submission = Submission(
        company_id=context.company.id,
        task_id=task.id,
        site_id=site.id,
        member_id=task.assignee_id,
        task_title=task.title,
        task_due_at=task.due_at,
        note=note,
        captured_at=captured_at,
        received_at=captured_at + timedelta(seconds=20),
        lat=fix.lat if fix else None,
        lng=fix.lng if fix else None,
        accuracy_m=fix.accuracy_m if fix else None,
        distance_m=fence.distance_m,
        flags=list(fence.flags),
        photos=[],
        is_complete=True,
        status=status,
    )
    context.rows.append(submission)
    is_unfinished_kitchen = status == "rejected" and plan.room is KITCHEN
    photo_name = "kitchen-unfinished" if is_unfinished_kitchen else plan.room.photo_name
    add_photos(context, submission, photo_name, task.photos_required)
    if status != "pending":
        record_review(context, submission, plan)
    task.status = "submitted" if status == "pending" else status
