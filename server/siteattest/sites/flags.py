"""The flags that submissions and check-ins share."""

from typing import Literal

from siteattest.auth.actor import Actor
from siteattest.sites.models import Site

AccessFlag = Literal["memberMoved", "memberDeactivated", "siteArchived"]


def list_access_flags(actor: Actor, site: Site) -> list[AccessFlag]:
    """Return the ways in which the member lost access to `site` while working offline."""
    conditions: dict[AccessFlag, bool] = {
        "memberMoved": not actor.has_site(site.id),
        "memberDeactivated": actor.deactivated_at is not None,
        "siteArchived": site.archived,
    }
    return [flag for flag, is_raised in conditions.items() if is_raised]
