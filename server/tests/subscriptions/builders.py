from siteattest.clock import get_now
from siteattest.mail.models import OutboxMail
from siteattest.members.models import Member

TEAM_MEMBER_COUNT = 4


async def put_order(phone, plan_id):
    return await phone.request("PUT", "/subscription/order", {"planId": plan_id})


async def create_order(team, plan_id="team"):
    """Return the order's number."""
    response = await put_order(team.owner, plan_id)
    return response.raise_for_status().json()["pendingOrder"]["number"]


async def expire_trial(factory, team, expires_at=None):
    expires_at = expires_at or get_now()
    await factory.update(team.company, trial_ends_at=expires_at, expires_at=expires_at)


async def fill_seats(factory, team, used_seat_count):
    members = [
        Member(company_id=team.company.id, user_id=None, name=f"Cleaner {index}", role="staff")
        for index in range(used_seat_count - TEAM_MEMBER_COUNT)
    ]
    await factory.save(*members)


async def list_mail_subjects(factory, recipient, order_number=""):
    is_match = (OutboxMail.recipient == recipient) & OutboxMail.subject.contains(str(order_number))
    return sorted(mail.subject for mail in await factory.load_all(OutboxMail, is_match))
