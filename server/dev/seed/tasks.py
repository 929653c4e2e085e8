from datetime import timedelta

from dev.seed.context import HISTORY_DAY_COUNT, SeedContext
from dev.seed.submissions import add_submission
from dev.seed.task_plans import TASK_PLANS, TaskPlan
from siteattest.tasks.models import Task

MISSED_SHARE = 0.02
REJECTED_SHARE = 0.06
AWAY_DISTANCE_M = 640


def add_task(context: SeedContext, plan: TaskPlan, days_ago: int) -> Task:
    due_at = context.get_time(plan.due_minutes, days_ago)
    task = Task(
        company_id=context.company.id,
        site_id=context.sites[plan.site_key].id,
        title=plan.title,
        instructions=plan.room.instructions,
        assignee_id=context.members[plan.assignee_key].id,
        due_at=due_at,
        photos_required=plan.photos_required,
        updated_at=due_at - timedelta(days=1),
    )
    context.rows.append(task)
    return task


def add_outcome_for_today(context: SeedContext, task: Task, plan: TaskPlan) -> None:
    if plan.outcome_today == "open":
        return
    site = context.sites[plan.site_key]
    fixes = {
        "onSite": context.build_fix(site),
        "away": context.build_fix(site, AWAY_DISTANCE_M),
        "missing": None,
    }
    add_submission(
        context,
        task,
        plan,
        status=plan.outcome_today,
        captured_at=task.due_at - timedelta(minutes=context.random.randint(6, 14)),
        fix=fixes[plan.location_today],
        note=plan.note,
    )


def add_past_outcome(context: SeedContext, task: Task, plan: TaskPlan) -> None:
    """Most tasks are approved. A few are missed, or rejected once and then redone."""
    sample = context.random.random()
    if sample < MISSED_SHARE:
        return
    fix = context.build_fix(context.sites[plan.site_key])
    captured_at = task.due_at - timedelta(minutes=context.random.randint(0, 20))
    if sample < MISSED_SHARE + REJECTED_SHARE:
        add_submission(context, task, plan, status="rejected", captured_at=captured_at, fix=fix)
        captured_at += timedelta(minutes=30)
    add_submission(context, task, plan, status="approved", captured_at=captured_at, fix=fix)


def add_tasks(context: SeedContext) -> None:
    for plan in TASK_PLANS:
        day_count = 1 if plan.repeat == "none" else HISTORY_DAY_COUNT
        for days_ago in range(day_count):
            is_weekend = context.get_time(plan.due_minutes, days_ago).isoweekday() > 5
            if plan.repeat == "weekdays" and is_weekend:
                continue
            task = add_task(context, plan, days_ago)
            add_outcome = add_outcome_for_today if days_ago == 0 else add_past_outcome
            add_outcome(context, task, plan)
