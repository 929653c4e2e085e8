from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from siteattest.schemas import Instant, Schema

PhotoSize = Literal["full", "thumbnail"]


class PhotoUpload(Schema):
    id: UUID
    submission_id: UUID
    taken_at: Instant
    sha256: str = Field(pattern=r"^[0-9a-f]{64}$")
    file: UploadFile


class PhotoReceipt(Schema):
    id: UUID
    remote_url: str
    sha256: str
