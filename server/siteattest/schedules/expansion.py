"""Keeps the upcoming occurrences of a series consistent with its rule, its site and its member."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date, datetime, timedelta
from typing import cast
from uuid import UUID

from sqlalchemy import Select, select

from siteattest.members.models import Member
from siteattest.schedules.models import SERIES_MODELS, Occurrence, Series
from siteattest.schedules.occurrences import (
    build_changeable_filter,
    build_upcoming_filter,
    cancel_occurrence,
)
from siteattest.schedules.recurrence import (
    ONE_DAY,
    get_local_date,
    get_zone_change_offset,
    list_matching_dates,
)
from siteattest.sites.models import Site
from siteattest.sync.tables import Filter, build_id_filter
from siteattest.sync.write import CompanyWrite
from siteattest.time_ranges import resolve_midnight

HORIZON = timedelta(days=7)


def can_work_at(member: Member, site: Site) -> bool:
    return member.active and member.has_site(site.id) and not site.archived


def adopt_time_zone(series: Series, upcoming: Sequence[Occurrence], time_zone: str) -> None:
    if series.time_zone == time_zone:
        return
    for occurrence in upcoming:
        start, _ = occurrence.get_period()
        occurrence.move_by(get_zone_change_offset(start, series.time_zone, time_zone))
    series.time_zone = time_zone


def build_missing_occurrences(
    series: Series, used_dates: set[date | None], now: datetime
) -> list[Occurrence]:
    """An occurrence that has already ended is omitted, because nobody could have worked it."""
    today = get_local_date(now, series.time_zone)
    # Yesterday's shift can still be running.
    first_date = max(
        series.starts_on, today - ONE_DAY, (series.expanded_through or date.min) + ONE_DAY
    )
    last_date = min(today + HORIZON, series.ends_on or date.max)
    occurrences = [
        series.build_occurrence(occurrence_date)
        for occurrence_date in list_matching_dates(first_date, last_date, series.weekdays)
        if occurrence_date not in used_dates
    ]
    return [occurrence for occurrence in occurrences if occurrence.get_period()[1] > now]


async def load_upcoming_occurrences(
    write: CompanyWrite, model: type[Occurrence], series_ids: Select[UUID]
) -> dict[UUID | None, list[Occurrence]]:
    query = select(model).where(
        build_id_filter(model.series_id, series_ids),
        build_upcoming_filter(model, write.now),
        build_changeable_filter(model),
    )
    occurrences_by_series_id = defaultdict(list)
    for occurrence in cast(Iterable[Occurrence], await write.session.scalars(query)):
        occurrences_by_series_id[occurrence.series_id].append(occurrence)
    return occurrences_by_series_id


async def load_used_dates(
    write: CompanyWrite, model: type[Occurrence], series_ids: Select[UUID]
) -> dict[UUID | None, set[date | None]]:
    query = select(model.series_id, model.occurrence_date).where(
        build_id_filter(model.series_id, series_ids),
        # Covers yesterday in every time zone.
        model.occurrence_date >= write.now.date() - timedelta(days=2),
    )
    dates_by_series_id = defaultdict(set)
    for series_id, occurrence_date in await write.session.execute(query):
        dates_by_series_id[series_id].add(occurrence_date)
    return dates_by_series_id


async def expand_series(write: CompanyWrite, model: type[Series], condition: Filter) -> None:
    """Idempotent. A series is paused while its member cannot work at its site."""
    session, now = write.session, write.now
    is_selected = (model.company_id == write.company_id) & condition
    rows = (await session.execute(select(model, Site).join(Site).where(is_selected))).all()
    if not rows:
        return
    series_ids = select(model.id).where(is_selected)
    upcoming = await load_upcoming_occurrences(write, model.occurrence_model, series_ids)
    used_dates = await load_used_dates(write, model.occurrence_model, series_ids)
    member_query = select(Member).where(Member.company_id == write.company_id)
    members = {member.id: member for member in await session.scalars(member_query)}

    for series, site in rows:
        adopt_time_zone(series, upcoming[series.id], site.time_zone)
        for occurrence in upcoming[series.id]:
            if not can_work_at(members[occurrence.member_id], site):
                used_dates[series.id].discard(occurrence.occurrence_date)
                cancel_occurrence(occurrence)
                series.expanded_through = None
        today = get_local_date(now, site.time_zone)
        if can_work_at(members[series.member_id], site):
            session.add_all(build_missing_occurrences(series, used_dates[series.id], now))
            series.expanded_through = today + HORIZON
        has_ended = series.ends_on is not None and series.ends_on < today
        next_midnight = resolve_midnight(today + ONE_DAY, site.time_zone)
        series.next_expansion_at = None if has_ended else next_midnight


async def expand_series_by_id(write: CompanyWrite, series_ids: set[UUID]) -> None:
    for model in SERIES_MODELS:
        await expand_series(write, model, model.id.in_(series_ids))


async def refresh_site_schedules(write: CompanyWrite, site_ids: set[UUID]) -> None:
    """Call after a change to the sites' members, time zone or archived state."""
    for model in SERIES_MODELS:
        is_running = model.next_expansion_at.is_not(None)
        await expand_series(write, model, model.site_id.in_(site_ids) & is_running)


async def refresh_member_schedules(write: CompanyWrite, member_ids: set[UUID]) -> None:
    """Call after a change to the members' role, sites or active state."""
    for model in SERIES_MODELS:
        occurrence_model = model.occurrence_model
        covered_series_ids = select(occurrence_model.series_id).where(
            occurrence_model.member_id.in_(member_ids),
            build_upcoming_filter(occurrence_model, write.now),
        )
        is_own = model.member_id.in_(member_ids) & model.next_expansion_at.is_not(None)
        await expand_series(write, model, is_own | build_id_filter(model.id, covered_series_ids))
