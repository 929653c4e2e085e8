from typing import NamedTuple

from dev.seed.check_ins import add_check_in
from dev.seed.context import SeedContext
from dev.seed.series import ISO_WEEKDAYS, Repeat, get_first_date, iterate_elapsed_dates
from siteattest.schedules.models import ShiftSeries


class ShiftPlan(NamedTuple):
    member_key: str
    site_key: str
    # See `SeedContext.get_time`.
    start_minutes: int
    end_minutes: int
    repeat: Repeat = "daily"


SHIFT_PLANS = [
    ShiftPlan("ana", "harbor", 0, 180),
    ShiftPlan("ana", "northgate", 210, 300),
    ShiftPlan("mateo", "harbor", 0, 210),
    ShiftPlan("samuel", "harbor", 0, 210),
    ShiftPlan("dana", "harbor", 0, 240),
    ShiftPlan("lena", "northgate", 0, 180),
    ShiftPlan("rosa", "northgate", 0, 210),
    ShiftPlan("tomas", "elm", 30, 240),
    ShiftPlan("grace", "elm", 240, 360, "weekdays"),
    ShiftPlan("kim", "mill", 0, 180),
    ShiftPlan("marcus", "canal", 0, 240, "weekdays"),
    ShiftPlan("olena", "canal", 0, 180),
    ShiftPlan("jean", "canal", 30, 210),
    ShiftPlan("ibrahim", "canal", 210, 300, "weekdays"),
]


def add_shifts(context: SeedContext) -> None:
    for plan in SHIFT_PLANS:
        series = ShiftSeries(
            company_id=context.company.id,
            site_id=context.sites[plan.site_key].id,
            member_id=context.members[plan.member_key].id,
            weekdays=ISO_WEEKDAYS[plan.repeat],
            starts_on=get_first_date(context, plan.start_minutes),
            time_zone=context.company.time_zone,
            start_time=context.get_time(plan.start_minutes).time(),
            end_time=context.get_time(plan.end_minutes).time(),
        )
        context.rows.append(series)
        for days_ago, occurrence_date in iterate_elapsed_dates(context, series, plan.start_minutes):
            shift = series.build_occurrence(occurrence_date)
            context.rows.append(shift)
            if shift.starts_at < context.now:
                add_check_in(context, shift, plan.member_key, plan.site_key, days_ago)
