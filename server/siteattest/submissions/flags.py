from siteattest.auth.actor import Actor
from siteattest.sites.models import Site
from siteattest.submissions.schemas import SubmissionFlag
from siteattest.tasks.models import Task


def list_change_flags(
    actor: Actor, task: Task, site: Site, photo_count: int
) -> list[SubmissionFlag]:
    """Return what changed on the server while the member worked offline."""
    conditions: dict[SubmissionFlag, bool] = {
        "taskDeleted": task.deleted,
        "taskReassigned": task.assignee_id != actor.member_id,
        "memberMoved": not actor.has_site(site.id),
        "memberDeactivated": actor.deactivated_at is not None,
        "siteArchived": site.archived,
        "fewerPhotos": photo_count < task.photos_required,
    }
    return [flag for flag, is_raised in conditions.items() if is_raised]
