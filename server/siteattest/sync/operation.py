from abc import abstractmethod
from uuid import UUID

from siteattest.auth.access import require_active_member, require_subscription
from siteattest.schemas import Instant, Schema
from siteattest.sync.batch import Batch, Reference, RowFilter


class Operation(Schema):
    """One item of a phone's queue. A subclass narrows `entity` and `op`, and adds `payload`."""

    id: UUID
    entity: str
    entity_id: UUID
    op: str
    # The phone's time of the action. It decides conflicts between edits.
    updated_at: Instant

    @abstractmethod
    def list_references(self) -> list[Reference]:
        """Return the rows that `apply` reads or creates, starting with the entity itself."""

    def list_indirect_references(self, batch: Batch) -> list[Reference]:
        """Return further rows to load, whose ids are in the rows of `list_references`."""
        return []

    def list_row_filters(self, batch: Batch) -> list[RowFilter]:
        """Return conditions for further rows to load, which `Batch.list_rows` then holds."""
        return []

    def require_access(self, batch: Batch) -> None:
        require_active_member(batch.actor)
        require_subscription(batch.actor)

    @abstractmethod
    async def apply(self, batch: Batch) -> None:
        """Raise any `DomainError` before the first change: a batch has no savepoints."""
