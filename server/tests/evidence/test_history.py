from datetime import timedelta
from uuid import uuid4

import pytest

from tests.auth.helpers import build_headers, post_signup
from tests.reports.builders import DUE_AT, create_submission
from tests.support.times import parse_site_time


@pytest.fixture
async def task(factory, team):
    return await factory.create_task(team, due_at=DUE_AT)


@pytest.fixture
async def other_site_task(factory, team):
    return await factory.create_task(team, site_id=team.other_site.id, due_at=DUE_AT)


async def get_page(phone, **params):
    return (await phone.get("/evidence", **params)).raise_for_status().json()


async def list_ids(phone, **params):
    return [entry["id"] for entry in (await get_page(phone, **params))["entries"]]


async def list_ids_of_all_pages(phone, **params):
    page = await get_page(phone, **params)
    ids = [entry["id"] for entry in page["entries"]]
    if page["nextCursor"]:
        ids += await list_ids_of_all_pages(phone, **params | {"cursor": page["nextCursor"]})
    return ids


def get_ids(*submissions):
    return [str(submission.id) for submission in submissions]


async def test_pages_merge_sites_and_statuses_newest_first(factory, team, task, other_site_task):
    submissions = [
        await create_submission(
            factory,
            [task, other_site_task][index % 2],
            ["approved", "rejected", "pending"][index % 3],
            captured_at=DUE_AT - timedelta(days=200 * index),
        )
        for index in range(7)
    ]

    assert await list_ids_of_all_pages(team.owner, limit=2) == get_ids(*submissions)


async def test_paging_returns_each_row_once_when_captured_at_is_equal(factory, team, task):
    submissions = [await create_submission(factory, task) for _ in range(5)]

    ids = await list_ids_of_all_pages(team.supervisor, limit=2)

    assert sorted(ids) == sorted(get_ids(*submissions))


async def test_new_submission_does_not_shift_the_next_page(factory, team, task):
    oldest = await create_submission(factory, task, captured_at=DUE_AT - timedelta(days=1))
    await create_submission(factory, task)
    first_page = await get_page(team.supervisor, limit=1)

    await create_submission(factory, task, captured_at=DUE_AT + timedelta(days=1))

    assert await list_ids(team.supervisor, cursor=first_page["nextCursor"]) == get_ids(oldest)


async def test_full_last_page_has_no_next_cursor(factory, team, task):
    await create_submission(factory, task)

    assert (await get_page(team.supervisor, limit=1))["nextCursor"] is None


async def test_status_filter_returns_only_that_status(factory, team, task):
    await create_submission(factory, task, "approved")
    rejected = await create_submission(factory, task, "rejected")

    assert await list_ids(team.supervisor, status="rejected") == get_ids(rejected)


async def test_site_filter_includes_an_archived_site(factory, team, task, other_site_task):
    await create_submission(factory, task)
    submission = await create_submission(factory, other_site_task)
    await factory.update(team.other_site, archived=True)

    assert await list_ids(team.owner, siteId=team.other_site.id) == get_ids(submission)


async def test_member_filter_includes_a_deactivated_member(factory, team, task):
    await create_submission(factory, task, member_id=team.manager.id)
    submission = await create_submission(factory, task)
    await factory.update(team.staff.member, deactivated_at=DUE_AT)

    assert await list_ids(team.supervisor, memberId=team.staff.id) == get_ids(submission)


@pytest.mark.parametrize(
    ("site_time", "is_listed"),
    [
        ("2025-01-14 23:59", False),
        ("2025-01-15 00:00", True),
        ("2025-01-15 23:59", True),
        ("2025-01-16 00:00", False),
    ],
)
async def test_date_filter_covers_the_whole_local_day(factory, team, task, site_time, is_listed):
    await create_submission(factory, task, captured_at=parse_site_time(site_time))

    ids = await list_ids(team.owner, startDate="2025-01-15", endDate="2025-01-15")

    assert bool(ids) == is_listed


async def test_date_filter_uses_the_zone_of_each_site(factory, team, task, other_site_task):
    await factory.update(team.other_site, time_zone="Asia/Tokyo")
    await create_submission(factory, task, captured_at=DUE_AT)
    in_tokyo = await create_submission(factory, other_site_task, captured_at=DUE_AT)

    assert await list_ids(team.owner, startDate="2025-01-16") == get_ids(in_tokyo)


async def test_staff_see_only_their_own_submissions(factory, team, task):
    await create_submission(factory, task, member_id=team.supervisor.id)
    own = await create_submission(factory, task)

    assert await list_ids(team.staff) == get_ids(own)
    assert await list_ids(team.staff, memberId=team.supervisor.id) == []


async def test_manager_sees_nothing_outside_their_sites(factory, team, other_site_task):
    await create_submission(factory, other_site_task)

    assert await list_ids(team.manager) == []
    assert await list_ids(team.manager, siteId=team.other_site.id) == []


async def test_owner_sees_nothing_of_another_company(factory, team, other_team, task):
    await create_submission(factory, task)

    assert await list_ids(other_team.owner, siteId=team.site.id, memberId=team.staff.id) == []


@pytest.mark.parametrize("role", ["staff", "supervisor"])
async def test_own_entry_at_a_former_site_names_that_site(factory, team, other_site_task, role):
    phone = getattr(team, role)
    await create_submission(factory, other_site_task, member_id=phone.id)

    [entry] = (await get_page(phone))["entries"]

    assert (entry["siteName"], entry["timeZone"]) == ("Northgate Clinic", "America/New_York")


@pytest.mark.parametrize("is_withdrawn", [False, True])
async def test_incomplete_submission_is_left_out(factory, team, task, is_withdrawn):
    await create_submission(factory, task, "pending", is_complete=False, deleted=is_withdrawn)

    assert await list_ids(team.staff) == []


@pytest.mark.parametrize(
    "params",
    [
        {"cursor": str(uuid4())},
        {"limit": 101},
        {"status": "open"},
        {"endDate": "9999-12-31"},
        {"startDate": "2025-01-02", "endDate": "2025-01-01"},
    ],
    ids=lambda params: "-".join(params),
)
async def test_invalid_filter_returns_422(team, params):
    assert (await team.owner.get("/evidence", **params)).status_code == 422


async def test_attempts_of_a_deleted_task_are_listed_newest_first(factory, team, task):
    first = await create_submission(factory, task, "rejected", reject_reason="Bin is full")
    second = await create_submission(factory, task, captured_at=DUE_AT)
    await factory.update(task, deleted=True)

    attempts = (await team.supervisor.get(f"/evidence/tasks/{task.id}")).json()

    assert [attempt["id"] for attempt in attempts] == get_ids(second, first)
    assert attempts[1]["rejectReason"] == "Bin is full"


async def test_attempts_of_other_members_are_hidden_from_staff(factory, team, task):
    await create_submission(factory, task, member_id=team.supervisor.id)
    own = await create_submission(factory, task)

    attempts = (await team.staff.get(f"/evidence/tasks/{task.id}")).json()

    assert [attempt["id"] for attempt in attempts] == get_ids(own)


async def test_attempts_outside_the_managers_sites_return_404(factory, team, other_site_task):
    await create_submission(factory, other_site_task)

    response = await team.manager.get(f"/evidence/tasks/{other_site_task.id}")

    assert response.status_code == 404


async def test_date_filter_of_a_company_without_sites_gives_an_empty_page(http):
    session = (await post_signup(http)).json()

    response = await http.get(
        "/evidence", params={"startDate": "2025-01-15"}, headers=build_headers(session)
    )

    assert response.json() == {"entries": [], "nextCursor": None}
