import pytest
import socketio


async def test_reviewers_socket_receives_a_new_submission(server_url, factory, team):
    task = await factory.create_task(team)
    async with socketio.AsyncSimpleClient() as client:
        auth = {"token": team.supervisor.access_token}
        await client.connect(server_url, auth=auth, transports=["websocket"])

        item = await team.staff.submit(task)

        received_events = [await client.receive(timeout=10) for _ in range(2)]
    assert ["submission:new", {"ids": [item["entityId"]]}] in received_events


@pytest.mark.parametrize("auth", [None, {"token": "invalid"}])
async def test_socket_without_a_valid_token_is_refused(server_url, auth):
    async with socketio.AsyncSimpleClient() as client:
        with pytest.raises(socketio.exceptions.ConnectionError):
            await client.connect(server_url, auth=auth, transports=["websocket"])


async def test_new_submission_reaches_only_its_author_and_its_sites_reviewers(
    factory, team, other_team, events
):
    await factory.create_member(team.company, "staff", [team.site])
    await factory.create_member(team.company, "supervisor", [team.other_site])

    await team.staff.submit(await factory.create_task(team))

    expected_phones = [team.staff, team.supervisor, team.manager, team.owner]
    assert dict(events)["submission:new"] == {str(phone.session_id) for phone in expected_phones}
