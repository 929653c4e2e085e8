"""All that a client may see of a site. It has no field for names, hours, coordinates or notes."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime
from itertools import groupby
from typing import Literal, get_args
from uuid import UUID

ProofStatus = Literal["approved", "submitted", "rejected", "missed", "scheduled"]


@dataclass(frozen=True)
class ProofPhoto:
    id: UUID
    sha256: str
    taken_at: datetime


@dataclass(frozen=True)
class ProofTask:
    title: str
    due_at: datetime
    status: ProofStatus
    photos: list[ProofPhoto]


@dataclass(frozen=True, kw_only=True)
class Proof:
    """Every datetime is in `time_zone`, and `tasks` is ordered by `due_at`."""

    company_name: str
    site_name: str
    time_zone: str
    start_date: date
    end_date: date
    tasks: list[ProofTask]

    def count_photos(self) -> int:
        return sum(len(task.photos) for task in self.tasks)

    def count_tasks_by_status(self) -> dict[ProofStatus, int]:
        """Approved and missed are always present; another status only if it occurs."""
        counts = Counter(task.status for task in self.tasks)
        return {
            status: counts[status]
            for status in get_args(ProofStatus)
            if counts[status] or status in ("approved", "missed")
        }

    def group_tasks_by_day(self) -> dict[date, list[ProofTask]]:
        groups = groupby(self.tasks, lambda task: task.due_at.date())
        return {day: list(tasks) for day, tasks in groups}
