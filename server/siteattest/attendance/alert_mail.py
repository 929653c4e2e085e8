from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from siteattest.attendance.models import ShiftAlert
from siteattest.auth.models import User
from siteattest.mail.service import MailCopy, queue_mail
from siteattest.members.models import Member
from siteattest.schemas import Language
from siteattest.sites.models import Site
from siteattest.sync.write import CompanyWrite

ALERT_MAIL: dict[Language, MailCopy] = {
    "en": MailCopy(
        subject="No check-in yet: {member} at {site}",
        heading="No check-in yet",
        paragraphs=(
            "{member} was due at {site} at {start}, and no check-in has arrived.",
            "{last_sync}",
            "A phone without signal sends its check-in when it reconnects, and the alert in the "
            "app then clears itself.",
        ),
        footnote="You get this email once per shift because you review the work at {site}.",
    ),
    "es": MailCopy(
        subject="Aún sin entrada: {member} en {site}",
        heading="Aún sin entrada",
        paragraphs=(
            "El turno de {member} en {site} empezaba a las {start} y no ha llegado su entrada.",
            "{last_sync}",
            "Un teléfono sin señal envía la entrada al reconectarse, y entonces la alerta de la "
            "app desaparece sola.",
        ),
        footnote="Recibes este correo una vez por turno porque revisas el trabajo en {site}.",
    ),
}
LAST_SYNC_TEXT: dict[Language, str] = {
    "en": "Their phone last synced at {time}.",
    "es": "Su teléfono se sincronizó por última vez a las {time}.",
}
NO_SYNC_TEXT: dict[Language, str] = {
    "en": "No phone of theirs has synced.",
    "es": "Ningún teléfono suyo se ha sincronizado.",
}


def describe_last_sync(synced_at: datetime | None, starts_at: datetime, language: Language) -> str:
    if synced_at is None:
        return NO_SYNC_TEXT[language]
    synced_at = synced_at.astimezone(starts_at.tzinfo)
    time_format = "%H:%M" if synced_at.date() == starts_at.date() else "%H:%M (%Y-%m-%d)"
    return LAST_SYNC_TEXT[language].format(time=synced_at.strftime(time_format))


async def queue_alert_mails(
    write: CompanyWrite, alerts: list[tuple[ShiftAlert, Site, str]]
) -> None:
    """Each of `alerts` comes with its site and the name of the absent member."""
    query = (
        select(Member, User)
        .join(User, User.id == Member.user_id)
        .where(Member.company_id == write.company_id, Member.active, Member.role != "staff")
    )
    reviewers = (await write.session.execute(query)).all()
    for alert, site, member_name in alerts:
        starts_at = alert.starts_at.astimezone(ZoneInfo(site.time_zone))
        for reviewer, user in reviewers:
            if not reviewer.has_site(site.id) or reviewer.id == alert.member_id:
                continue
            values = {
                "member": member_name,
                "site": site.name,
                "start": starts_at.strftime("%H:%M"),
                "last_sync": describe_last_sync(alert.phone_synced_at, starts_at, user.language),
            }
            queue_mail(write.session, user.email, ALERT_MAIL[user.language], values)
