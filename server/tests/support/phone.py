"""A signed-in API client, and builders of queue items."""

from hashlib import sha256
from io import BytesIO
from uuid import uuid4

from PIL import Image
from pydantic_core import to_jsonable_python

from siteattest.auth.tokens import encode_access_token
from siteattest.clock import get_now
from siteattest.sync.schemas import PullResponse

SITE_FIX = {"lat": 40.7033, "lng": -74.017, "accuracyM": 10, "isMocked": False}


def build_item(entity, op, entity_id=None, payload=None, updated_at=None):
    item = {
        "id": uuid4(),
        "entity": entity,
        "entityId": entity_id or uuid4(),
        "op": op,
        "updatedAt": updated_at or get_now(),
        "payload": payload,
    }
    return to_jsonable_python(item)


def build_task_item(team, **overrides):
    payload = {
        "siteId": team.site.id,
        "title": "Lobby",
        "instructions": "",
        "assigneeId": team.staff.id,
        "dueAt": get_now(),
        "photosRequired": 1,
    }
    return build_item("task", "create", payload=payload | overrides)


def build_submission_item(task, photo_count=None, **overrides):
    photos = [
        {"id": uuid4(), "takenAt": get_now(), "width": 60, "height": 80}
        for _ in range(photo_count or task.photos_required)
    ]
    payload = {"taskId": task.id, "note": "", "capturedAt": get_now(), "fix": SITE_FIX}
    return build_item("submission", "create", payload=payload | {"photos": photos} | overrides)


def build_review_item(submission_id, status="approved", reject_reason=None):
    payload = {"status": status, "rejectReason": reject_reason}
    return build_item("submission", "update", submission_id, payload)


def build_jpeg(size=(60, 80), **save_options):
    """Each call returns a file with a different digest."""
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, "JPEG", comment=uuid4().hex, **save_options)
    return output.getvalue()


class Phone:
    def __init__(self, http, settings, member, user, session_id, refresh_token):
        self.http = http
        self.settings = settings
        self.member = member
        self.user = user
        self.id = member.id
        self.session_id = session_id
        self.refresh_token = refresh_token
        self.cursor = ""

    @property
    def access_token(self):
        """A new token on each use, so that it stays valid when a test moves the clock."""
        return encode_access_token(self.session_id, self.settings)

    async def request(self, method, path, json=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}"}
        json = to_jsonable_python(json)
        return await self.http.request(method, path, headers=headers, json=json, **options)

    async def get(self, path, **params):
        return await self.request("GET", path, params=to_jsonable_python(params))

    async def post(self, path, json=None):
        return await self.request("POST", path, json)

    async def push(self, *items, sent_at=None):
        response = await self.post("/sync/push", {"sentAt": sent_at or get_now(), "items": items})
        return response.raise_for_status().json()

    async def push_outcomes(self, *items, sent_at=None):
        """Return, per item, `applied`, `blocked` or the error code of its refusal."""
        results = (await self.push(*items, sent_at=sent_at))["results"]
        return [item["error"]["code"] if item["error"] else item["status"] for item in results]

    async def pull_page(self):
        page = (await self.get("/sync/pull", since=self.cursor)).raise_for_status().json()
        PullResponse.model_validate(page)
        self.cursor = page["cursor"]
        return page

    async def pull_rows(self, table_name):
        """Return the table's rows in the next page, by id."""
        return {row["id"]: row for row in (await self.pull_page())["changes"].get(table_name, [])}

    async def upload_photo(self, item, index=0, content=None, **overrides):
        photo = item["payload"]["photos"][index]
        content = content or build_jpeg()
        fields = {
            "id": photo["id"],
            "submissionId": item["entityId"],
            "takenAt": photo["takenAt"],
            "sha256": sha256(content).hexdigest(),
        }
        files = {"file": ("photo.jpg", content, "image/jpeg")}
        return await self.request("POST", "/photos", data=fields | overrides, files=files)

    async def submit(self, task, **overrides):
        """Push a submission, upload all of its photos, and return its queue item."""
        item = build_submission_item(task, **overrides)
        assert await self.push_outcomes(item) == ["applied"]
        for index in range(len(item["payload"]["photos"])):
            (await self.upload_photo(item, index)).raise_for_status()
        return item
