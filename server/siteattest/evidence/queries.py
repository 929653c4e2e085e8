"""The SQL of the evidence history.

A page merges one index range per site and status, each cut to the page size. Its cost therefore
depends on the number of sites, and not on the table's size, the page's depth or a rare filter.
"""

from collections.abc import Collection
from datetime import date, datetime, timedelta
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    case,
    column,
    select,
    true,
    tuple_,
    union_all,
    values,
)

from siteattest.auth.actor import Actor
from siteattest.evidence.schemas import EvidenceFilter
from siteattest.sites.models import Site
from siteattest.submissions.models import Submission, SubmissionStatus
from siteattest.submissions.scope import build_submission_scope
from siteattest.submissions.sync import SUBMISSION_TABLE
from siteattest.sync.tables import Filter
from siteattest.time_ranges import resolve_midnight

# The `captured_at` and `id` of a submission.
SortKey = tuple[datetime, UUID]

PAGING_FIELDS = {"cursor", "limit"}
NEWEST_FIRST = (Submission.captured_at.desc(), Submission.id.desc())


def select_entries(actor: Actor) -> Select[Any]:
    """Select the fields of `EvidenceEntry` for the complete submissions in the actor's scope."""
    site_columns = (Site.name.label("site_name"), Site.time_zone)
    return (
        select(*SUBMISSION_TABLE.columns, Submission.received_at, *site_columns)
        .join_from(Submission, Site)
        .where(build_submission_scope(actor), Submission.is_complete)
        .order_by(*NEWEST_FIRST)
    )


def build_site_midnight(day: date, time_zones: Collection[str]) -> ColumnElement[datetime]:
    midnights = {time_zone: resolve_midnight(day, time_zone) for time_zone in time_zones}
    return case(midnights, value=Site.time_zone)


def list_range_conditions(
    filters: EvidenceFilter, before: SortKey | None, time_zones: Collection[str]
) -> list[Filter]:
    conditions: list[Filter] = []
    if filters.member_id:
        conditions.append(Submission.member_id == filters.member_id)
    if filters.start_date:
        start = build_site_midnight(filters.start_date, time_zones)
        conditions.append(Submission.captured_at >= start)
    if filters.end_date:
        end = build_site_midnight(filters.end_date + timedelta(days=1), time_zones)
        conditions.append(Submission.captured_at < end)
    if before:
        conditions.append(tuple_(Submission.captured_at, Submission.id) < before)
    return conditions


def select_range_keys(
    filters: EvidenceFilter, site_condition: Filter, conditions: list[Filter]
) -> Select[Any]:
    """Select the newest `limit + 1` sort keys of each matching site and status."""
    status_names = [filters.status] if filters.status else get_args(SubmissionStatus)
    statuses = values(column("status", Text), name="statuses").data(
        [(name,) for name in status_names]
    )
    keys = (
        select(Submission.captured_at, Submission.id)
        .where(Submission.site_id == Site.id, Submission.status == statuses.c.status)
        .where(Submission.is_complete, *conditions)
        .order_by(*NEWEST_FIRST)
        .limit(filters.limit + 1)
        .correlate(Site, statuses)
        .lateral()
    )
    return (
        select(keys)
        .select_from(Site)
        .join(statuses, true())
        .join(keys, true())
        .where(site_condition)
    )


def select_history_page(
    actor: Actor, filters: EvidenceFilter, before: SortKey | None, time_zones: Collection[str]
) -> Select[Any]:
    """Select up to `limit + 1` entries. The extra one shows that another page follows."""
    conditions = list_range_conditions(filters, before, time_zones)
    if actor.role == "owner" and not filters.model_dump(exclude_none=True, exclude=PAGING_FIELDS):
        # The whole company's history is one range of the index on `company_id` and the sort key.
        return select_entries(actor).where(*conditions).limit(filters.limit + 1)

    is_own = Submission.member_id == actor.member_id
    is_selected = Site.company_id == actor.company_id
    if filters.site_id:
        is_selected &= Site.id == filters.site_id

    # These ranges are `build_submission_scope`, split by the index that serves each part.
    if actor.has_role("supervisor"):
        has_site = actor.build_site_filter(Site.id)
        ranges = [
            select_range_keys(filters, is_selected & has_site, conditions),
            select_range_keys(filters, is_selected & ~has_site, [*conditions, is_own]),
        ]
    else:
        ranges = [select_range_keys(filters, is_selected, [*conditions, is_own])]

    keys = union_all(*ranges).subquery()
    page_ids = (
        select(keys.c.id)
        .order_by(keys.c.captured_at.desc(), keys.c.id.desc())
        .limit(filters.limit + 1)
    )
    return select_entries(actor).where(Submission.id.in_(page_ids))
