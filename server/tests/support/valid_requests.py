"""One valid request for every route, on the rows of a `Scenario`."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote
from zoneinfo import ZoneInfo

from pydantic_core import to_jsonable_python

from tests.announcements.builders import build_read_item
from tests.auth.helpers import PASSWORD, create_email
from tests.factories import TIME_ZONE
from tests.support.api_schema import ROUTES
from tests.support.scenario import DAY, PHOTO_CONTENT, PHOTO_DIGEST


@dataclass
class Request:
    # Path and query parameters.
    parameters: dict = field(default_factory=dict)
    body: object = None
    # With a file, `body` is sent as a multipart form.
    file: bytes | None = None
    # For a read: a pattern that the response matches if it discloses the scenario's data.
    disclosure: object = None

    def __post_init__(self):
        self.parameters = to_jsonable_python(self.parameters)
        self.body = to_jsonable_python(self.body)


def encode_parameter(value):
    """Unlike httpx, this also encodes a lone surrogate."""
    return quote(str(value), safe="", errors="surrogatepass")


def build_url(name, parameters):
    path = ROUTES[name]["path"]
    values = {key: encode_parameter(value) for key, value in parameters.items()}
    query = "&".join(f"{key}={value}" for key, value in values.items() if f"{{{key}}}" not in path)
    return f"{path.format_map(values)}?{query}"


async def send_request(http, phone, name, request):
    """A `phone` of None sends no token. A `body` of bytes is sent as it is."""
    headers = {"Authorization": f"Bearer {phone.access_token}"} if phone else {}
    options = {}
    if request.file is not None:
        options["files"] = {"file": ("photo.jpg", request.file, "image/jpeg")}
        options["data"] = {
            key: str(value).encode(errors="surrogatepass") for key, value in request.body.items()
        }
    elif request.body is not None:
        headers["Content-Type"] = "application/json"
        is_encoded = isinstance(request.body, bytes)
        options["content"] = request.body if is_encoded else json.dumps(request.body)
    url = build_url(name, request.parameters)
    return await http.request(ROUTES[name]["method"], url, headers=headers, **options)


def build_push_request(scenario, *items):
    request = Request(body={"sentAt": scenario.now})
    # Added afterwards, because the conversion to JSON types would reject a malformed item.
    request.body["items"] = list(items)
    return request


def build_work_requests(scenario):
    period = {"start": scenario.now - DAY, "end": scenario.now + DAY}
    month = {"month": f"{scenario.now.astimezone(ZoneInfo(TIME_ZONE)):%Y-%m}"}
    submission, announcement = scenario.submission, scenario.announcement
    upload = {
        "id": scenario.incomplete_submission.photos[0]["id"],
        "submissionId": scenario.incomplete_submission.id,
        "takenAt": scenario.now,
        "sha256": PHOTO_DIGEST,
    }
    today = scenario.now.date()
    proof_range = {"siteId": scenario.site.id, "startDate": today, "endDate": today}
    return {
        "push_items": build_push_request(scenario, build_read_item(announcement.id)),
        "pull_changes": Request(disclosure=scenario.company.id),
        "upload_photo": Request(body=upload, file=PHOTO_CONTENT),
        "download_photo": Request({"photo_id": scenario.photo.id}, disclosure="JFIF"),
        "list_tasks": Request(period, disclosure=scenario.task.id),
        "list_shifts": Request(period, disclosure=scenario.shift.id),
        "list_check_ins": Request(period, disclosure=scenario.check_in.id),
        "list_evidence": Request(disclosure=submission.id),
        "list_task_attempts": Request({"task_id": submission.task_id}, disclosure=submission.id),
        "get_report_summary": Request(month, disclosure=scenario.site.name),
        "export_report": Request(month | {"kind": "summary_csv"}, disclosure=scenario.site.name),
        "list_proof_links": Request(disclosure=scenario.proof_link.id),
        "create_proof_link": Request(body=proof_range | {"lifetimeDays": 7}),
        "revoke_proof_link": Request({"link_id": scenario.proof_link.id}),
        "list_older_announcements": Request(
            {"beforeId": announcement.id}, disclosure=scenario.older_announcement.id
        ),
        "list_read_counts": Request(disclosure=announcement.id),
        "get_read_receipts": Request(
            {"announcement_id": announcement.id}, disclosure=scenario.staff.id
        ),
    }


def build_company_requests(scenario):
    staff, invite = {"member_id": scenario.staff.id}, {"invite_id": scenario.invite.id}
    confirmation = {"currentPassword": PASSWORD}
    new_invites = {"emails": [create_email()], "role": "staff", "siteIds": [scenario.site.id]}
    return {
        "get_account": Request(disclosure="@example.com"),
        "change_name": Request(body={"name": "Ana Ruiz"}),
        "change_language": Request(body={"language": "es"}),
        "change_password": Request(body=confirmation | {"newPassword": "another password"}),
        "send_verification_code": Request(),
        "verify_email": Request(body={"code": scenario.code}),
        "delete_account": Request(body=confirmation),
        "transfer_company": Request(body=confirmation | {"memberId": scenario.staff.id}),
        "delete_company": Request(body=confirmation),
        "get_people": Request(disclosure=f"{scenario.staff.user.email}|{scenario.invite.email}"),
        "update_member": Request(staff, {"role": "supervisor"}),
        "deactivate_member": Request(staff, {}),
        "reactivate_member": Request({"member_id": scenario.former_staff.id}),
        "get_work_summary": Request(staff, disclosure='"openTaskCount":[1-9]'),
        "reassign_work": Request(staff, {"successorId": scenario.colleague.id}),
        "create_invites": Request(body=new_invites),
        "reissue_invite": Request(invite),
        "revoke_invite": Request(invite),
        "list_plans": Request(disclosure="enterprise"),
        "get_subscription": Request(disclosure='"planId":"business"'),
        "submit_order": Request(body={"planId": "enterprise"}),
        "cancel_order": Request(),
    }


def build_public_requests(scenario):
    email, code = {"email": scenario.staff.user.email}, {"code": scenario.code}
    refresh_token = {"refreshToken": scenario.staff.refresh_token}
    signup = {"email": scenario.invite.email, "name": "Ana Ruiz", "password": PASSWORD}
    token, photo_id = {"token": scenario.proof_token}, scenario.approved_photo.id
    return {
        "sign_up": Request(body=signup | {"inviteCode": scenario.code}),
        "sign_in_with_password": Request(body=email | {"password": PASSWORD}),
        "send_magic_link": Request(body=email),
        "sign_in_with_code": Request(body=email | code),
        "refresh_access_token": Request(body=refresh_token),
        "sign_out": Request(body=refresh_token),
        "delete_former_member_account": Request(
            body={"email": scenario.former_staff.user.email, "password": PASSWORD}
        ),
        "preview_invite": Request(body=code, disclosure=scenario.invite.email),
        "render_handover_page": Request(
            {"destination": "sign-in"} | code, disclosure=scenario.code
        ),
        "get_proof_page": Request(token, disclosure=photo_id),
        "download_proof_photo": Request(token | {"photo_id": photo_id}, disclosure="JFIF"),
        "get_health": Request(disclosure="ok"),
    }


def build_valid_requests(scenario):
    """Return the requests by route name."""
    return (
        build_work_requests(scenario)
        | build_company_requests(scenario)
        | build_public_requests(scenario)
    )
