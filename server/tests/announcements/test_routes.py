from datetime import timedelta

import pytest

from siteattest.announcements.service import PAGE_SIZE
from tests.announcements.builders import build_read_item, create_announcements


async def list_older_ids(phone, before_id):
    changes = (await phone.get("/announcements", beforeId=before_id)).json()["changes"]
    return sorted((row["id"] for row in changes["announcements"]), reverse=True)


async def test_snapshot_holds_only_newest_page(factory, team):
    ids = await create_announcements(factory, team, PAGE_SIZE + 2)

    rows = await team.staff.pull_rows("announcements")

    assert set(rows) == set(ids[:PAGE_SIZE])


async def test_older_pages_continue_without_gaps_when_times_are_equal(factory, team):
    ids = await create_announcements(factory, team, PAGE_SIZE + 3, interval=timedelta(0))
    ids.sort(reverse=True)

    first_ids = await list_older_ids(team.staff, ids[0])
    second_ids = await list_older_ids(team.staff, first_ids[-1])

    assert (first_ids, second_ids) == (ids[1 : PAGE_SIZE + 1], ids[PAGE_SIZE + 1 :])


async def test_older_page_lists_only_callers_reads(factory, team):
    ids = await create_announcements(factory, team, 3)
    await team.staff.push(build_read_item(ids[1]))
    await team.supervisor.push(build_read_item(ids[2]))

    response = await team.staff.get("/announcements", beforeId=ids[0])

    reads = response.json()["changes"]["announcementReads"]
    assert [read["announcementId"] for read in reads] == [ids[1]]


async def test_older_page_returns_404_for_other_company(factory, team, other_team):
    ids = await create_announcements(factory, team, 2)

    response = await other_team.owner.get("/announcements", beforeId=ids[0])

    assert response.status_code == 404


async def test_receipts_exclude_author_and_deactivated_members(factory, team):
    [announcement_id] = await create_announcements(factory, team)
    await team.staff.push(build_read_item(announcement_id))
    await factory.update(team.supervisor.member, active=False)

    response = await team.manager.get(f"/announcements/{announcement_id}/reads")

    assert response.json() == {"readBy": [str(team.staff.id)], "unreadBy": [str(team.manager.id)]}


async def test_receipts_return_404_for_other_company(factory, team, other_team):
    [announcement_id] = await create_announcements(factory, team)

    response = await other_team.owner.get(f"/announcements/{announcement_id}/reads")

    assert response.status_code == 404


async def test_read_counts_cover_only_own_company(factory, team, other_team):
    [announcement_id] = await create_announcements(factory, team)
    await create_announcements(factory, other_team)
    await team.staff.push(build_read_item(announcement_id))

    response = await team.manager.get("/announcements/read-counts")

    assert response.json() == [
        {"announcementId": announcement_id, "readCount": 1, "recipientCount": 3}
    ]


@pytest.mark.parametrize("role", ["staff", "supervisor"])
@pytest.mark.parametrize("path", ["/announcements/{}/reads", "/announcements/read-counts"])
async def test_read_routes_return_403_below_manager(factory, team, role, path):
    [announcement_id] = await create_announcements(factory, team)

    response = await getattr(team, role).get(path.format(announcement_id))

    assert response.status_code == 403
