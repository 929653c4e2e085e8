from datetime import datetime
from itertools import pairwise

import pytest

from dev.seed.demo_company import build_demo_rows
from siteattest.attendance.models import CheckIn
from siteattest.members.models import Member
from siteattest.submissions.models import Submission
from siteattest.tasks.models import Task

SEED_TIMES = {
    "weekday evening": "2027-01-12T21:41:00-05:00",
    "after midnight on a Sunday": "2027-02-07T00:30:00-05:00",
    "morning after clocks go forward": "2027-03-14T09:00:00-04:00",
}


@pytest.fixture(scope="module", params=SEED_TIMES)
def now(request):
    return datetime.fromisoformat(SEED_TIMES[request.param])


@pytest.fixture(scope="module")
def rows(now, tmp_path_factory):
    return build_demo_rows(tmp_path_factory.mktemp("photos"), now)


def filter_rows(rows, model):
    return [row for row in rows if isinstance(row, model)]


def test_seed_records_nothing_in_the_future(rows, now):
    instants = [
        *(row.reviewed_at or row.received_at for row in filter_rows(rows, Submission)),
        *(row.out_at or row.in_at for row in filter_rows(rows, CheckIn)),
    ]

    assert max(instants) <= now


def test_seed_gives_the_demo_cleaner_a_task_in_every_state(rows, now):
    [ana] = [member for member in filter_rows(rows, Member) if member.name == "Ana Ruiz"]

    states = {
        "overdue" if task.status == "open" and task.due_at < now else task.status
        for task in filter_rows(rows, Task)
        if task.assignee_id == ana.id and abs(task.due_at - now).total_seconds() < 12 * 3600
    }

    assert states == {"open", "overdue", "submitted", "approved", "rejected"}


def test_seeded_check_ins_of_a_member_do_not_overlap(rows):
    check_ins = sorted(filter_rows(rows, CheckIn), key=lambda row: (row.member_id, row.in_at))

    overlapping_pairs = [
        (earlier, later)
        for earlier, later in pairwise(check_ins)
        if earlier.member_id == later.member_id and earlier.out_at > later.in_at
    ]

    assert overlapping_pairs == []
