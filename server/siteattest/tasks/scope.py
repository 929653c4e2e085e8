from siteattest.auth.actor import Actor
from siteattest.sync.tables import Filter
from siteattest.tasks.models import Task


def build_task_scope(actor: Actor) -> Filter:
    scope = (Task.company_id == actor.company_id) & actor.build_site_filter(Task.site_id)
    return scope if actor.has_role("supervisor") else scope & (Task.assignee_id == actor.member_id)
