import pytest

from tests.support.phone import build_item, build_task_item


def build_site_item(**overrides):
    payload = {
        "name": "Mill Lane",
        "addressText": "3 Mill Lane",
        "lat": 40.71,
        "lng": -74.0,
        "radiusM": 60,
        "timeZone": "America/New_York",
    }
    return build_item("site", "create", payload=payload | overrides)


async def test_manager_can_use_a_new_site_in_the_same_batch(team):
    site_item = build_site_item(memberIds=[team.staff.id])
    task_item = build_task_item(team, siteId=site_item["entityId"])

    assert await team.manager.push_outcomes(site_item, task_item) == ["applied", "applied"]


async def test_assigned_member_receives_the_new_site(team):
    await team.staff.pull_page()
    item = build_site_item(memberIds=[team.staff.id])

    await team.owner.push(item)

    assert item["entityId"] in await team.staff.pull_rows("sites")


@pytest.mark.parametrize(
    "overrides",
    [{"radiusM": 49}, {"radiusM": 1001}, {"name": "  "}, {"name": "a\0"}, {"timeZone": "Mars"}],
)
async def test_site_with_an_invalid_field_is_refused(team, overrides):
    assert await team.owner.push_outcomes(build_site_item(**overrides)) == ["invalid_input"]


async def test_manager_cannot_change_a_managers_sites(team):
    item = build_item("site", "update", team.site.id, {"removedMemberIds": [team.manager.id]})

    assert await team.manager.push_outcomes(item) == ["forbidden"]


async def test_owner_cannot_edit_another_companys_site(team, other_team):
    item = build_item("site", "update", other_team.site.id, {"name": "Taken"})

    assert await team.owner.push_outcomes(item) == ["not_found"]


async def test_archived_site_takes_no_new_task(team):
    await team.owner.push(build_item("site", "update", team.site.id, {"archived": True}))

    assert await team.owner.push_outcomes(build_task_item(team)) == ["site_archived"]
