"""What version 1.0 stored, on the server and on its Owner's phone.

Never edit `fixtures/`: every later version must open it. A new format adds a directory.
"""

import json
from datetime import UTC, datetime
from pathlib import Path

DATABASE_DIRECTORY = Path(__file__).parent / "fixtures" / "0001"
PHONE_DIRECTORY = Path(__file__).parent / "fixtures" / "phone-1"
STORED_AT = datetime(2027, 1, 5, 23, 1, tzinfo=UTC)
# The plain values of two hashes in `database.sql`.
TOKENS = json.loads((DATABASE_DIRECTORY / "tokens.json").read_text())


def read_queued_operations():
    newest_path = max(PHONE_DIRECTORY.rglob("queue/*.state"), key=lambda path: int(path.stem))
    _checksum, content = newest_path.read_text("utf-8").split("\n", 1)
    return [item["operation"] for item in json.loads(content)["queue"]["items"]]


def read_queued_photo(photo_id):
    [path] = PHONE_DIRECTORY.rglob(f"{photo_id}.jpg")
    return path.read_bytes()
