from datetime import timedelta
from io import BytesIO
from urllib.parse import urlsplit

import pytest
import time_machine
from PIL import ExifTags, Image

from siteattest.auth.tokens import hash_token
from siteattest.clock import get_now
from siteattest.proof_links.models import ProofLink
from tests.reports.builders import (
    DUE_AT,
    build_range,
    create_photo,
    create_submission,
    create_submitted_task,
    set_language,
)
from tests.support.phone import build_jpeg
from tests.support.times import parse_site_time


def request_link(phone, site, **overrides):
    return phone.post("/proof-links", build_range(site, lifetimeDays=3) | overrides)


async def create_link(phone, site):
    """Return the link's id and the path of its page."""
    body = (await request_link(phone, site)).raise_for_status().json()
    return body["link"]["id"], urlsplit(body["url"]).path


async def list_link_ids(phone):
    return [link["id"] for link in (await phone.get("/proof-links")).raise_for_status().json()]


@pytest.fixture
async def page_path(team):
    _, path = await create_link(team.manager, team.site)
    return path


async def test_page_lists_approved_photos_and_missed_work(factory, team, http, page_path):
    photo = await create_photo(factory, await create_submitted_task(factory, team, title="Lobby"))
    await factory.create_task(team, title="Kitchen", due_at=DUE_AT)

    html = (await http.get(page_path)).text

    assert all(text in html for text in ("Lobby", str(photo.id), "15 Jan, 21:30", "Kitchen"))
    assert '<span class="chip">Missed</span>' in html


async def test_page_shows_no_names_notes_coordinates_or_other_sites(factory, team, http, page_path):
    await factory.update(team.staff.member, name="Ana Ruiz")
    task = await factory.create_task(team, due_at=DUE_AT, status="approved", instructions="Alarm")
    await create_submission(factory, task, "rejected", reject_reason="Streaks")
    await create_submission(factory, task, note="Gate code", lat=40.7033)
    await create_submitted_task(factory, team, site_id=team.other_site.id, title="Ward")

    html = (await http.get(page_path)).text

    private_texts = ["Ruiz", "Alarm", "Streaks", "Gate code", "40.70", "Ward", "Northgate"]
    assert task.title in html
    assert [text for text in private_texts if text in html] == []


async def test_page_escapes_a_task_title(factory, team, http, page_path):
    await create_photo(factory, await create_submitted_task(factory, team, title='"><script>'))

    assert "<script" not in (await http.get(page_path)).text


async def test_page_forbids_scripts_referrers_and_indexing(http, page_path):
    headers = (await http.get(page_path)).headers

    assert headers["content-security-policy"].startswith("default-src 'none'; img-src 'self';")
    assert headers["referrer-policy"] == "no-referrer"
    assert "noindex" in headers["x-robots-tag"]


async def test_page_follows_its_creators_language(factory, team, http, page_path):
    await set_language(factory, team.manager, "es")

    assert "Comprobante de servicio" in (await http.get(page_path)).text


async def test_only_the_tokens_hash_is_stored(factory, team):
    link_id, path = await create_link(team.manager, team.site)

    link = await factory.load(ProofLink, link_id)

    assert link.token_hash == hash_token(path.removeprefix("/proof/"))


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_photo_is_served_without_exif(factory, team, http, page_path, size):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    submission = await create_submitted_task(factory, team)
    photo = await create_photo(factory, submission, build_jpeg(exif=exif))

    response = await http.get(f"{page_path}/photos/{photo.id}", params={"size": size})

    assert not Image.open(BytesIO(response.content)).getexif()


@pytest.mark.parametrize("status", ["pending", "rejected"])
async def test_unapproved_photo_returns_404(factory, team, http, page_path, status):
    photo = await create_photo(factory, await create_submitted_task(factory, team, status))

    assert (await http.get(f"{page_path}/photos/{photo.id}")).status_code == 404


async def test_photo_of_another_site_returns_404(factory, team, http, page_path):
    submission = await create_submitted_task(factory, team, site_id=team.other_site.id)
    photo = await create_photo(factory, submission)

    assert (await http.get(f"{page_path}/photos/{photo.id}")).status_code == 404


@pytest.mark.parametrize(
    ("due_at", "status_code"),
    [("2024-12-31 23:59", 404), ("2025-01-31 23:59", 200), ("2025-02-01 00:00", 404)],
)
async def test_photo_is_served_only_within_the_range_at_the_site(
    factory, team, http, page_path, due_at, status_code
):
    submission = await create_submitted_task(factory, team, due_at=parse_site_time(due_at))
    photo = await create_photo(factory, submission)

    assert (await http.get(f"{page_path}/photos/{photo.id}")).status_code == status_code


async def test_revoked_link_serves_neither_page_nor_photo(factory, team, http):
    photo = await create_photo(factory, await create_submitted_task(factory, team))
    link_id, path = await create_link(team.manager, team.site)

    await team.manager.request("DELETE", f"/proof-links/{link_id}")

    assert "no longer available" in (await http.get(path)).text
    assert (await http.get(f"{path}/photos/{photo.id}")).status_code == 404


async def test_expired_link_returns_404_and_is_not_listed(team, http, page_path):
    with time_machine.travel(get_now() + timedelta(days=3, minutes=1)):
        assert (await http.get(page_path)).status_code == 404
        assert await list_link_ids(team.manager) == []


@pytest.mark.parametrize("change", [{"site_ids": []}, {"role": "supervisor"}, {"active": False}])
async def test_link_ends_with_its_creators_access(factory, team, http, page_path, change):
    await factory.update(team.manager.member, **change)

    assert (await http.get(page_path)).status_code == 404


async def test_manager_lists_only_the_links_of_their_sites(team):
    link_id, _ = await create_link(team.owner, team.site)
    await create_link(team.owner, team.other_site)

    assert await list_link_ids(team.manager) == [link_id]


async def test_link_outside_the_callers_sites_cannot_be_revoked(team, other_team, http):
    link_id, path = await create_link(team.owner, team.other_site)

    for phone in (team.manager, other_team.owner):
        assert (await phone.request("DELETE", f"/proof-links/{link_id}")).status_code == 404
    assert (await http.get(path)).status_code == 200


async def test_link_for_a_site_outside_the_callers_sites_returns_404(team, other_team):
    assert (await request_link(team.manager, team.other_site)).status_code == 404
    assert (await request_link(team.owner, other_team.site)).status_code == 404


async def test_supervisor_cannot_create_list_or_revoke_links(team):
    link_id, _ = await create_link(team.manager, team.site)

    responses = [
        await request_link(team.supervisor, team.site),
        await team.supervisor.get("/proof-links"),
        await team.supervisor.request("DELETE", f"/proof-links/{link_id}"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


async def test_expired_company_can_revoke_a_link_but_not_create_one(factory, team):
    link_id, _ = await create_link(team.manager, team.site)
    await factory.update(team.company, expires_at=get_now())

    assert (await request_link(team.manager, team.site)).status_code == 402
    assert (await team.manager.request("DELETE", f"/proof-links/{link_id}")).status_code == 204


@pytest.mark.parametrize("overrides", [{"endDate": "2025-02-01"}, {"lifetimeDays": 91}])
async def test_link_outside_the_limits_returns_422(team, overrides):
    assert (await request_link(team.manager, team.site, **overrides)).status_code == 422
