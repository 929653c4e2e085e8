import pytest

from siteattest.announcements.models import AnnouncementRead
from tests.announcements.builders import (
    build_announcement_item,
    build_read_item,
    create_announcements,
)


@pytest.mark.parametrize(
    ("role", "expected_outcome"),
    [
        ("owner", "applied"),
        ("manager", "applied"),
        ("supervisor", "forbidden"),
        ("staff", "forbidden"),
    ],
)
async def test_create_requires_manager_role(team, role, expected_outcome):
    outcomes = await getattr(team, role).push_outcomes(build_announcement_item())

    assert outcomes == [expected_outcome]


@pytest.mark.parametrize(
    ("overrides", "expected_outcome"),
    [
        ({"body": "x" * 2000}, "applied"),
        ({"body": "x" * 2001}, "invalid_input"),
        ({"body": " \n"}, "invalid_input"),
        ({"title": "x" * 101}, "invalid_input"),
        ({"title": " "}, "invalid_input"),
    ],
)
async def test_create_validates_text_lengths(team, overrides, expected_outcome):
    outcomes = await team.owner.push_outcomes(build_announcement_item(**overrides))

    assert outcomes == [expected_outcome]


async def test_announcement_reaches_member_without_sites(factory, team):
    member = await factory.create_member(team.company, "staff")
    item = build_announcement_item(body="Line one\nLine two")

    await team.manager.push(item)

    row = (await member.pull_rows("announcements"))[item["entityId"]]
    assert (row["authorId"], row["body"]) == (str(team.manager.id), "Line one\nLine two")


async def test_announcement_does_not_reach_other_company(team, other_team):
    await team.owner.push(build_announcement_item())

    assert await other_team.owner.pull_rows("announcements") == {}


async def test_resent_item_emits_one_event_to_whole_company(team, events):
    item = build_announcement_item()

    await team.owner.push(item)
    await team.owner.push(item)

    phones = [team.owner, team.manager, team.supervisor, team.staff]
    audiences = [session_ids for name, session_ids in events if name == "announcement:new"]
    assert audiences == [{str(phone.session_id) for phone in phones}]


async def test_read_is_returned_to_reader(factory, team):
    [announcement_id] = await create_announcements(factory, team)

    response = await team.staff.push(build_read_item(announcement_id))

    [read] = response["changes"]["announcementReads"]
    assert read["announcementId"] == announcement_id


async def test_read_emits_event_to_reader_only(factory, team, events):
    [announcement_id] = await create_announcements(factory, team)
    events.clear()

    await team.staff.push(build_read_item(announcement_id))

    assert events == [("sync:changed", {str(team.staff.session_id)})]


async def test_read_is_absent_from_other_members_delta(factory, team):
    [announcement_id] = await create_announcements(factory, team)
    await team.staff.pull_page()

    await team.supervisor.push(build_read_item(announcement_id))

    assert (await team.staff.pull_page())["changes"] == {}


async def test_read_is_absent_from_other_members_snapshot(factory, team):
    [announcement_id] = await create_announcements(factory, team)

    await team.supervisor.push(build_read_item(announcement_id))

    assert await team.staff.pull_rows("announcementReads") == {}


async def test_repeated_read_stores_one_row(factory, team):
    [announcement_id] = await create_announcements(factory, team)
    await team.staff.push(build_read_item(announcement_id))

    outcomes = await team.staff.push_outcomes(build_read_item(announcement_id))

    reads = await factory.load_all(AnnouncementRead, AnnouncementRead.member_id == team.staff.id)
    assert (outcomes, len(reads)) == (["applied"], 1)


async def test_read_of_other_company_announcement_is_refused(factory, team, other_team):
    [announcement_id] = await create_announcements(factory, team)

    outcomes = await other_team.staff.push_outcomes(build_read_item(announcement_id))

    assert outcomes == ["not_found"]
