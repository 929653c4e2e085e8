"""One valid queue item for every operation, on the rows of a `Scenario`."""

from tests.announcements.builders import build_announcement_item, build_read_item
from tests.attendance.builders import (
    build_check_in_item,
    build_check_out_item,
    build_correction_item,
    build_estimate_item,
    build_manual_entry_item,
)
from tests.factories import TIME_ZONE
from tests.schedules.builders import (
    build_shift_item,
    build_shift_series_item,
    build_task_series_item,
)
from tests.support.phone import (
    build_item,
    build_review_item,
    build_submission_item,
    build_task_item,
)
from tests.support.scenario import DAY, HOUR

NEW_SITE = {
    "name": "Elm Street School",
    "addressText": "",
    "lat": 40.7,
    "lng": -74.0,
    "radiusM": 100,
    "timeZone": TIME_ZONE,
}


def list_schedule_items(scenario):
    today, successor = scenario.now.date(), {"memberId": scenario.colleague.id}
    all_upcoming = {"fromDate": None}
    return [
        build_item("site", "create", payload=NEW_SITE),
        build_item("site", "update", scenario.site.id, {"radiusM": 200}),
        build_task_item(scenario),
        build_item("task", "update", scenario.task.id, {"title": "Stairs"}),
        build_item("task", "delete", scenario.task.id),
        build_task_series_item(scenario, startsOn=today),
        build_item("taskSeries", "update", scenario.task_series.id, all_upcoming | successor),
        build_item("taskSeries", "delete", scenario.task_series.id, all_upcoming),
        build_shift_series_item(scenario, startsOn=today),
        build_item("shiftSeries", "update", scenario.shift_series.id, all_upcoming | successor),
        build_item("shiftSeries", "delete", scenario.shift_series.id, all_upcoming),
        build_shift_item(scenario),
        build_item("shift", "update", scenario.shift.id, successor),
        build_item("shift", "delete", scenario.shift.id),
        build_item("shiftCover", "update", scenario.shift.id, successor),
    ]


def list_work_items(scenario):
    now, check_in = scenario.now, {"entityId": scenario.check_in.id}
    return [
        build_submission_item(scenario.task),
        build_review_item(scenario.submission.id),
        build_item("submission", "delete", scenario.incomplete_submission.id),
        build_check_in_item(scenario.site),
        build_check_out_item(check_in),
        build_estimate_item(check_in, now),
        build_correction_item(check_in, now - 3 * HOUR, now - HOUR),
        build_manual_entry_item(scenario.worker, scenario.site, now - DAY, now - DAY + HOUR),
        build_announcement_item(),
        build_read_item(scenario.announcement.id),
    ]


def build_valid_items(scenario):
    """Return the items by `entity.op`."""
    items = [*list_schedule_items(scenario), *list_work_items(scenario)]
    return {f"{item['entity']}.{item['op']}": item for item in items}
