from siteattest.auth.actor import Actor
from siteattest.sites.flags import list_access_flags
from siteattest.sites.models import Site
from siteattest.submissions.schemas import SubmissionFlag
from siteattest.tasks.models import Task


def list_change_flags(
    actor: Actor, task: Task, site: Site, photo_count: int
) -> list[SubmissionFlag]:
    """Return what changed on the server while the member worked offline."""
    flags: list[SubmissionFlag] = []
    if task.deleted:
        flags.append("taskDeleted")
    if task.assignee_id != actor.member_id:
        flags.append("taskReassigned")
    flags += list_access_flags(actor, site)
    if photo_count < task.photos_required:
        flags.append("fewerPhotos")
    return flags
