from datetime import timedelta

import pytest

from siteattest.attendance.jobs import update_shift_alerts
from siteattest.attendance.models import ShiftAlert
from siteattest.mail.models import OutboxMail
from tests.attendance.builders import record_check_in
from tests.support.times import get_time_ago


async def create_shift(factory, team, minutes_ago=31):
    return await factory.create_shift(team, get_time_ago(minutes=minutes_ago))


async def load_open_alerts(factory, team):
    is_open = ShiftAlert.resolved_at.is_(None)
    return await factory.load_all(ShiftAlert, ShiftAlert.company_id == team.company.id, is_open)


async def load_mails(factory, *phones):
    recipients = [phone.user.email for phone in phones]
    return await factory.load_all(OutboxMail, OutboxMail.recipient.in_(recipients))


@pytest.mark.parametrize(("minutes_ago", "expected_count"), [(29, 0), (31, 1)])
async def test_alert_is_raised_after_30_minutes(
    factory, resources, team, minutes_ago, expected_count
):
    await create_shift(factory, team, minutes_ago)

    await update_shift_alerts(resources)

    assert len(await load_open_alerts(factory, team)) == expected_count


async def test_each_reviewer_of_the_site_is_mailed_once(factory, resources, team):
    other_supervisor = await factory.create_member(team.company, "supervisor", [team.other_site])
    reviewers = [team.owner, team.manager, team.supervisor]
    await create_shift(factory, team)

    await update_shift_alerts(resources)
    await update_shift_alerts(resources)

    mails = await load_mails(factory, *reviewers, team.staff, other_supervisor)
    assert sorted(mail.recipient for mail in mails) == sorted(r.user.email for r in reviewers)


async def test_mail_names_the_member_and_the_last_sync(factory, resources, team):
    await team.staff.pull_page()
    await create_shift(factory, team)

    await update_shift_alerts(resources)

    [mail] = await load_mails(factory, team.manager)
    assert mail.subject == "No check-in yet: Test Staff at Harbor Point"
    assert "Their phone last synced at" in mail.text_body


async def test_open_alert_follows_the_phones_last_sync(factory, resources, team):
    await create_shift(factory, team)
    await update_shift_alerts(resources)
    await team.staff.pull_page()

    await update_shift_alerts(resources)

    [alert] = await load_open_alerts(factory, team)
    assert alert.phone_synced_at > get_time_ago(minutes=1)


async def test_alert_reaches_reviewers_but_not_staff(factory, resources, team):
    await create_shift(factory, team)

    await update_shift_alerts(resources)

    assert len(await team.supervisor.pull_rows("shiftAlerts")) == 1
    assert await team.staff.pull_rows("shiftAlerts") == {}


async def test_a5_offline_check_in_resolves_the_alert_on_arrival(factory, resources, team):
    shift = await create_shift(factory, team, minutes_ago=250)
    await update_shift_alerts(resources)
    assert len(await load_open_alerts(factory, team)) == 1

    await record_check_in(team.staff, team.site, shift.starts_at - timedelta(minutes=2))

    assert await load_open_alerts(factory, team) == []


async def test_shift_with_a_check_in_gets_no_alert(factory, resources, team):
    shift = await create_shift(factory, team)
    await record_check_in(team.staff, team.site, shift.starts_at + timedelta(minutes=20))

    await update_shift_alerts(resources)

    assert await load_open_alerts(factory, team) == []


async def test_check_in_left_open_since_yesterday_does_not_count(factory, resources, team):
    await create_shift(factory, team)
    await record_check_in(team.staff, team.site, get_time_ago(hours=24))

    await update_shift_alerts(resources)

    assert len(await load_open_alerts(factory, team)) == 1


async def test_covering_the_shift_resolves_the_alert(factory, resources, team):
    shift = await create_shift(factory, team)
    await update_shift_alerts(resources)
    await factory.update(shift, member_id=team.supervisor.id)

    await update_shift_alerts(resources)

    assert await load_open_alerts(factory, team) == []


async def test_deleting_the_shift_resolves_the_alert(factory, resources, team):
    shift = await create_shift(factory, team)
    await update_shift_alerts(resources)
    await factory.update(shift, deleted=True)

    await update_shift_alerts(resources)

    assert await load_open_alerts(factory, team) == []


async def test_expired_company_gets_no_alert(factory, resources, team):
    await create_shift(factory, team)
    await factory.update(team.company, expires_at=get_time_ago(hours=1))

    await update_shift_alerts(resources)

    assert await load_open_alerts(factory, team) == []


async def test_deactivated_members_shift_gets_no_alert(factory, resources, team):
    await create_shift(factory, team)
    await factory.update(team.staff.member, active=False)

    await update_shift_alerts(resources)

    assert await load_open_alerts(factory, team) == []
