from datetime import timedelta

from siteattest.clock import get_now


async def test_list_tasks_returns_the_ranges_tasks_in_scope(factory, team):
    start = get_now() - timedelta(days=40)
    task = await factory.create_task(team, due_at=start)
    await factory.create_task(team, due_at=start, site_id=team.other_site.id)
    await factory.create_task(team, due_at=start + timedelta(days=1))

    response = await team.manager.get("/tasks", start=start, end=start + timedelta(days=1))

    assert [row["id"] for row in response.json()["changes"]["tasks"]] == [str(task.id)]


async def test_list_tasks_returns_422_for_a_range_over_the_limit(team):
    response = await team.manager.get("/tasks", start=get_now(), end=get_now() + timedelta(days=9))

    assert response.status_code == 422
