from uuid import UUID

from siteattest.errors import DomainError
from siteattest.sites.models import Site
from siteattest.sync.batch import Batch


class SiteArchivedError(DomainError):
    code = "site_archived"


def get_schedulable_site(batch: Batch, site_id: UUID) -> Site:
    """Return the site if the actor may add tasks or shifts to it."""
    batch.actor.require_role("manager")
    batch.actor.require_site(site_id)
    site = batch.get_row(Site, site_id)
    if site.archived:
        raise SiteArchivedError(f"site_id {site_id} is archived")
    return site
