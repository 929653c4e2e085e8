from collections.abc import Mapping
from datetime import datetime

from siteattest.clock import get_now
from siteattest.database import EditableModel


def merge_fields(row: EditableModel, values: Mapping[str, object], updated_at: datetime) -> None:
    """Set each field unless a later edit already set it.

    `updated_at` is clamped to the server's time, so a phone with a fast clock cannot win forever.
    """
    updated_at = min(updated_at, get_now())
    field_updated_at = dict(row.field_updated_at)
    for name, value in values.items():
        previous = field_updated_at.get(name)
        if previous is None or updated_at >= datetime.fromisoformat(previous):
            setattr(row, name, value)
            field_updated_at[name] = updated_at.isoformat()
    row.field_updated_at = field_updated_at
    row.updated_at = max(row.updated_at, updated_at)
