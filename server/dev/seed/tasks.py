from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.series import ISO_WEEKDAYS, Repeat, get_first_date, iterate_elapsed_dates
from dev.seed.submissions import add_submission
from dev.seed.task_plans import TASK_PLANS, TaskPlan
from siteattest.schedules.models import TaskSeries
from siteattest.tasks.models import Task

MISSED_SHARE = 0.02
REJECTED_SHARE = 0.06
AWAY_DISTANCE_M = 640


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
    captured_at = task.due_at - timedelta(minutes=context.random.randint(-1, 20))
    if sample < MISSED_SHARE + REJECTED_SHARE:
        add_submission(context, task, plan, status="rejected", captured_at=captured_at, fix=fix)
        captured_at += timedelta(minutes=30)
    add_submission(context, task, plan, status="approved", captured_at=captured_at, fix=fix)


def add_one_off_task(context: SeedContext, plan: TaskPlan) -> None:
    task = Task(
        company_id=context.company.id,
        site_id=context.sites[plan.site_key].id,
        title=plan.title,
        instructions=plan.room.instructions,
        assignee_id=context.members[plan.assignee_key].id,
        due_at=context.get_time(plan.due_minutes),
        photos_required=plan.photos_required,
    )
    context.rows.append(task)
    add_outcome_for_today(context, task, plan)


def add_task_series(context: SeedContext, plan: TaskPlan, repeat: Repeat) -> None:
    series = TaskSeries(
        company_id=context.company.id,
        site_id=context.sites[plan.site_key].id,
        member_id=context.members[plan.assignee_key].id,
        weekdays=ISO_WEEKDAYS[repeat],
        starts_on=get_first_date(context, plan.due_minutes),
        time_zone=context.company.time_zone,
        title=plan.title,
        instructions=plan.room.instructions,
        due_time=context.get_time(plan.due_minutes).time(),
        photos_required=plan.photos_required,
    )
    context.rows.append(series)
    for days_ago, occurrence_date in iterate_elapsed_dates(context, series, plan.due_minutes):
        task = series.build_occurrence(occurrence_date)
        context.rows.append(task)
        add_outcome = add_outcome_for_today if days_ago == 0 else add_past_outcome
        add_outcome(context, task, plan)


def add_tasks(context: SeedContext) -> None:
    for plan in TASK_PLANS:
        if plan.repeat == "none":
            add_one_off_task(context, plan)
        else:
            add_task_series(context, plan, plan.repeat)
