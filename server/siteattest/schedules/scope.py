from siteattest.auth.actor import Actor
from siteattest.schedules.models import Series, Shift
from siteattest.sync.tables import Filter


def build_schedule_scope(model: type[Shift | Series], actor: Actor) -> Filter:
    scope = (model.company_id == actor.company_id) & actor.build_site_filter(model.site_id)
    return scope if actor.has_role("supervisor") else scope & (model.member_id == actor.member_id)
