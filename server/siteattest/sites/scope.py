from siteattest.auth.actor import Actor
from siteattest.sites.models import Site
from siteattest.sync.tables import Filter


def build_site_scope(actor: Actor) -> Filter:
    return (Site.company_id == actor.company_id) & actor.build_site_filter(Site.id)
