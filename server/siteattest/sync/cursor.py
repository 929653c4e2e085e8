from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field

from siteattest.auth.actor import Actor

Revision = Annotated[int, Field(ge=0, lt=2**63)]


class Position(BaseModel):
    """Where the next page of an unfinished pull starts."""

    # The head revision when the pull began; the pull after this one resumes from it.
    target_revision: Revision
    table_name: str
    last_id: UUID


class Cursor(BaseModel):
    scope_key: str
    # The phone holds every change up to this revision. None while a snapshot is being read.
    revision: Revision | None = None
    position: Position | None = None

    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json(exclude_none=True).encode()).decode()

    @classmethod
    def resume(cls, since: str, actor: Actor, utc_date: date) -> Self:
        """Decode `since`, or start a snapshot when it is empty, unreadable or out of date."""
        scope_key = f"{actor.database_epoch}/{actor.scope_version}/{utc_date}"
        try:
            cursor = cls.model_validate_json(urlsafe_b64decode(since))
        except ValueError:
            return cls(scope_key=scope_key)
        return cursor if cursor.scope_key == scope_key else cls(scope_key=scope_key)
