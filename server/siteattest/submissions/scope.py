from siteattest.auth.actor import Actor
from siteattest.submissions.models import Submission
from siteattest.sync.tables import Filter


def build_submission_scope(actor: Actor) -> Filter:
    is_visible: Filter = Submission.member_id == actor.member_id
    if actor.has_role("supervisor"):
        is_visible |= Submission.is_complete & actor.build_site_filter(Submission.site_id)
    return (Submission.company_id == actor.company_id) & is_visible
