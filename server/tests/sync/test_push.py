import asyncio
from uuid import uuid4

from siteattest.clock import get_now
from siteattest.photos.models import Photo
from siteattest.submissions.models import Submission
from siteattest.sync.schemas import MAX_BATCH_SIZE
from tests.support.phone import build_item, build_jpeg, build_submission_item, build_task_item


async def test_s1_concurrent_retries_store_one_submission_and_emit_one_event(factory, team, events):
    task = await factory.create_task(team, photos_required=1)
    item, content = build_submission_item(task), build_jpeg()

    async def send_item():
        outcomes = await team.staff.push_outcomes(item)
        return outcomes, (await team.staff.upload_photo(item, content=content)).status_code

    attempts = [*await asyncio.gather(send_item(), send_item(), send_item()), await send_item()]

    assert attempts == [(["applied"], 200)] * 4
    assert len(await factory.load_all(Submission, Submission.task_id == task.id)) == 1
    assert len(await factory.load_all(Photo, Photo.company_id == team.company.id)) == 1
    assert [name for name, _ in events].count("submission:new") == 1


async def test_s4_invalid_item_does_not_block_independent_items(team):
    items = [build_task_item(team) for _ in range(5)]
    items[1]["payload"]["photosRequired"] = 9

    outcomes = await team.manager.push_outcomes(*items)

    assert outcomes == ["applied", "invalid_input", "applied", "applied", "applied"]


async def test_refused_create_blocks_items_that_reference_it(team):
    site_item = build_item("site", "create", payload={})
    task_item = build_task_item(team, siteId=site_item["entityId"])
    task_edit = build_item("task", "update", task_item["entityId"], {"title": "Lobby"})

    outcomes = await team.owner.push_outcomes(site_item, task_item, task_edit)

    assert outcomes == ["invalid_input", "blocked", "blocked"]


async def test_unknown_entity_is_refused_as_invalid(team):
    assert await team.owner.push_outcomes(build_item("unknown", "create")) == ["invalid_input"]


async def test_response_to_a_retry_holds_the_stored_row(team):
    item = build_task_item(team)
    await team.manager.push(item)

    response = await team.manager.push(item)

    assert [task["id"] for task in response["changes"]["tasks"]] == [item["entityId"]]


async def test_response_omits_a_refused_row_outside_the_scope(factory, team):
    task = await factory.create_task(team, site_id=team.other_site.id)

    response = await team.manager.push(build_item("task", "delete", task.id))

    assert response["changes"] == {"tasks": []}


async def test_create_with_the_id_of_another_companys_row_is_refused(factory, team, other_team):
    other_task = await factory.create_task(other_team)
    item = build_task_item(team) | {"entityId": str(other_task.id)}

    assert await team.owner.push_outcomes(item) == ["id_conflict"]


async def test_batch_over_the_limit_returns_422(team):
    items = [build_item("task", "delete", uuid4()) for _ in range(MAX_BATCH_SIZE + 1)]

    response = await team.owner.post("/sync/push", {"sentAt": get_now(), "items": items})

    assert response.status_code == 422


async def test_refused_item_applies_when_it_is_retried_later(factory, team):
    item = build_task_item(team)
    await factory.update(team.site, archived=True)
    await team.manager.push(item)
    await factory.update(team.site, archived=False)

    response = await team.manager.push(item)

    assert [row["id"] for row in response["changes"]["tasks"]] == [str(item["entityId"])]


async def test_item_sent_twice_in_one_batch_applies_once(team):
    item = build_task_item(team)

    assert await team.manager.push_outcomes(item, item) == ["applied", "applied"]
