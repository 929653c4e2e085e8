"""Each limit of docs/limits.md admits its own value and refuses the next."""

from datetime import timedelta
from hashlib import sha256
from uuid import uuid4

import pytest

from tests.announcements.builders import build_read_item
from tests.attendance.builders import build_manual_entry_item
from tests.auth.helpers import create_email
from tests.permissions.attempts import find_error
from tests.schedules.builders import build_shift_item
from tests.support.phone import build_jpeg, build_review_item, build_submission_item
from tests.support.scenario import DAY, HOUR
from tests.support.valid_operations import build_valid_items
from tests.support.valid_requests import build_push_request, build_valid_requests, send_request

MAX_BODY_BYTES = 5 * 2**20


@pytest.fixture
async def scenario(scenario_store):
    return await scenario_store.create_scenario()


async def get_outcome(phone, name, request):
    error = find_error(await send_request(phone.http, phone, name, request))
    return error["code"] if error else "ok"


async def send_changed_request(scenario, name, parameters=None, body=None):
    request = build_valid_requests(scenario)[name]
    request.parameters |= parameters or {}
    request.body = request.body | body if body else request.body
    return await get_outcome(scenario.owner, name, request)


async def push_item(scenario, item):
    phone = scenario.staff if item["payload"].get("photos") else scenario.owner
    return await get_outcome(phone, "push_items", build_push_request(scenario, item))


async def assert_limit(attempt, limit, error_code="invalid_input"):
    assert [await attempt(limit + 1), await attempt(limit)] == [error_code, "ok"]


async def test_body_is_limited_to_5_mib(http, scenario):
    request = build_push_request(scenario)
    content = b'{"sentAt": "2027-01-01T00:00:00Z", "items": []}'
    status_codes = []

    for size in (MAX_BODY_BYTES + 1, MAX_BODY_BYTES):
        request.body = content.ljust(size)
        response = await send_request(http, scenario.owner, "push_items", request)
        status_codes.append(response.status_code)

    assert status_codes == [413, 200]


async def test_body_without_a_declared_length_is_limited_too(http):
    async def generate_chunks():
        while True:
            yield b" " * 2**20

    response = await http.post("/auth/login", content=generate_chunks())

    assert response.status_code == 413


async def test_batch_is_limited_to_100_items(scenario):
    def attempt(item_count):
        items = [build_read_item(scenario.announcement.id) for _ in range(item_count)]
        return get_outcome(scenario.staff, "push_items", build_push_request(scenario, *items))

    await assert_limit(attempt, 100)


async def test_submission_is_limited_to_5_photos(scenario):
    def attempt(photo_count):
        return push_item(scenario, build_submission_item(scenario.task, photo_count))

    await assert_limit(attempt, 5)


async def test_photo_edge_is_limited_to_4096_px(scenario):
    def attempt(edge_px):
        request = build_valid_requests(scenario)["upload_photo"]
        request.file = build_jpeg((8, edge_px))
        request.body["sha256"] = sha256(request.file).hexdigest()
        return get_outcome(scenario.staff, "upload_photo", request)

    await assert_limit(attempt, 4096, "invalid_photo")


@pytest.mark.parametrize(
    ("tag", "field_name", "limit"),
    [
        ("site.create", "name", 100),
        ("site.create", "addressText", 200),
        ("task.create", "title", 100),
        ("task.create", "instructions", 2000),
        ("submission.create", "note", 500),
        ("checkInCorrection.update", "reason", 300),
        ("announcement.create", "title", 100),
        ("announcement.create", "body", 2000),
    ],
)
async def test_text_of_an_operation_is_limited(scenario, tag, field_name, limit):
    def attempt(length):
        item = build_valid_items(scenario)[tag]
        item["payload"][field_name] = "ñ" * length
        return push_item(scenario, item)

    await assert_limit(attempt, limit)


async def test_reject_reason_is_limited_to_300_characters(scenario):
    def attempt(length):
        item = build_review_item(scenario.submission.id, "rejected", "ñ" * length)
        return push_item(scenario, item)

    await assert_limit(attempt, 300)


@pytest.mark.parametrize(
    ("name", "field_name", "limit"),
    [("change_name", "name", 100), ("change_password", "newPassword", 128)],
)
async def test_text_of_a_route_is_limited(scenario, name, field_name, limit):
    def attempt(length):
        return send_changed_request(scenario, name, body={field_name: "ñ" * length})

    await assert_limit(attempt, limit)


@pytest.mark.parametrize(
    ("name", "changes"),
    [
        ("change_password", {"body": {"newPassword": "x" * 7}}),
        ("get_report_summary", {"parameters": {"month": "1999-12"}}),
        ("create_proof_link", {"body": {"startDate": "1999-12-31", "endDate": "1999-12-31"}}),
    ],
)
async def test_value_under_its_minimum_is_refused(scenario, name, changes):
    assert await send_changed_request(scenario, name, **changes) == "invalid_input"


async def test_invite_request_is_limited_to_50_emails(factory, scenario):
    await factory.update(scenario.company, seat_limit=100)

    def attempt(email_count):
        emails = [create_email() for _ in range(email_count)]
        return send_changed_request(scenario, "create_invites", body={"emails": emails})

    await assert_limit(attempt, 50)


async def test_id_list_is_limited_to_1000_ids(scenario):
    def attempt(id_count):
        site_ids = [str(uuid4()) for _ in range(id_count)]
        return send_changed_request(scenario, "update_member", body={"removedSiteIds": site_ids})

    await assert_limit(attempt, 1000)


async def test_evidence_page_is_limited_to_100_entries(scenario):
    def attempt(entry_count):
        return send_changed_request(scenario, "list_evidence", {"limit": entry_count})

    await assert_limit(attempt, 100)


@pytest.mark.parametrize(
    ("name", "filters", "limit"),
    [
        ("list_tasks", {}, 8),
        ("list_shifts", {}, 10),
        ("list_check_ins", {}, 8),
        ("list_check_ins", {"memberId": uuid4()}, 36),
    ],
)
async def test_days_of_a_listing_are_limited(scenario, name, filters, limit):
    def attempt(day_count):
        end = scenario.now + day_count * DAY
        period = {"start": scenario.now.isoformat(), "end": end.isoformat()}
        return send_changed_request(scenario, name, period | filters)

    await assert_limit(attempt, limit)


async def test_proof_range_is_limited_to_31_days(scenario):
    def attempt(day_count):
        end_date = str((scenario.now + (day_count - 1) * DAY).date())
        return send_changed_request(scenario, "create_proof_link", body={"endDate": end_date})

    await assert_limit(attempt, 31)


async def test_proof_link_lifetime_is_limited_to_90_days(scenario):
    def attempt(day_count):
        return send_changed_request(scenario, "create_proof_link", body={"lifetimeDays": day_count})

    await assert_limit(attempt, 90)


async def test_shift_is_limited_to_25_hours(scenario):
    def attempt(hour_count):
        ends_at = scenario.now + timedelta(hours=hour_count)
        item = build_shift_item(scenario, startsAt=scenario.now, endsAt=ends_at)
        return push_item(scenario, item)

    await assert_limit(attempt, 25)


async def test_typed_hours_are_limited_to_24(scenario):
    def attempt(hour_count):
        out_at = scenario.now - DAY
        in_at = out_at - hour_count * HOUR
        item = build_manual_entry_item(scenario.staff, scenario.site, in_at, out_at)
        return push_item(scenario, item)

    await assert_limit(attempt, 24)


@pytest.mark.parametrize(
    ("due_at", "expected_outcome"),
    [
        ("1968-12-31T23:59:59Z", "invalid_input"),
        ("1969-01-01T00:00:00Z", "ok"),
        ("2099-12-31T23:59:59Z", "ok"),
        ("2100-01-01T00:00:00Z", "invalid_input"),
    ],
)
async def test_instant_is_limited_to_1969_through_2099(scenario, due_at, expected_outcome):
    item = build_valid_items(scenario)["task.create"]
    item["payload"]["dueAt"] = due_at

    assert await push_item(scenario, item) == expected_outcome


@pytest.mark.parametrize("time_zone", ["localtime", "Factory", "America", "../UTC"])
async def test_time_zone_must_be_a_place_in_the_iana_database(scenario, time_zone):
    item = build_valid_items(scenario)["site.create"]
    item["payload"]["timeZone"] = time_zone

    assert await push_item(scenario, item) == "invalid_input"
