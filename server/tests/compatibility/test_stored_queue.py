"""A phone can stay offline, or on an old version, across any number of server releases."""

from hashlib import sha256

from tests.compatibility.stored_data import STORED_AT, read_queued_operations, read_queued_photo


async def push_operations(http, operations):
    body = {"sentAt": STORED_AT.isoformat(), "items": operations}
    return (await http.post("/sync/push", json=body)).raise_for_status().json()["results"]


async def test_every_stored_operation_is_applied(owner_http):
    operations = read_queued_operations()

    results = await push_operations(owner_http, operations)

    assert results == [
        {"id": item["id"], "status": "applied", "error": None} for item in operations
    ]


async def test_stored_photo_completes_its_submission(owner_http):
    [submission] = [
        item for item in read_queued_operations() if "photos" in item.get("payload", {})
    ]
    [photo] = submission["payload"]["photos"]
    content = read_queued_photo(photo["id"])
    await push_operations(owner_http, [submission])
    form = {
        "id": photo["id"],
        "submissionId": submission["entityId"],
        "takenAt": photo["takenAt"],
        "sha256": sha256(content).hexdigest(),
    }

    await owner_http.post("/photos", data=form, files={"file": ("photo.jpg", content)})

    attempts = await owner_http.get(f"/evidence/tasks/{submission['payload']['taskId']}")
    assert [attempt["id"] for attempt in attempts.json()] == [submission["entityId"]]
