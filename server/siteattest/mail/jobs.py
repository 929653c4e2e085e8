import logging
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from sqlalchemy import select

from siteattest.clock import get_now
from siteattest.jobs import PeriodicJob
from siteattest.mail.models import OutboxMail
from siteattest.resources import Resources
from siteattest.settings import Settings

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)

logger = logging.getLogger(__name__)


async def send_mail(mail: OutboxMail, settings: Settings) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(mail.text_body)
    message.add_alternative(mail.html_body, subtype="html")
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
    )


def is_recipient_invalid(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= 500 for refusal in error.recipients
    )


async def send_next_mail(resources: Resources) -> bool:
    """Return whether a mail was due. The row lock keeps other workers from sending it too."""
    async with resources.create_session.begin() as session:
        mail = await session.scalar(
            select(OutboxMail)
            .where(OutboxMail.next_attempt_at <= get_now())
            .order_by(OutboxMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is None:
            return False
        try:
            await send_mail(mail, resources.settings)
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            logger.warning("Failed to send mail_id %s: %s", mail.id, type(error).__name__)
            if not is_recipient_invalid(error):
                mail.attempt_count += 1
                delay = min(FIRST_RETRY_DELAY * mail.attempt_count**2, MAX_RETRY_DELAY)
                mail.next_attempt_at = get_now() + delay
                return True
        await session.delete(mail)
        return True


async def send_outbox(resources: Resources) -> None:
    while await send_next_mail(resources):
        pass


JOBS = [PeriodicJob(send_outbox, interval=timedelta(seconds=2))]
