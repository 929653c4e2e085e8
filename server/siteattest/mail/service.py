from collections.abc import Mapping
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.mail.models import OutboxMail
from siteattest.templating import render_template


@dataclass(frozen=True, kw_only=True)
class MailCopy:
    """One mail in one language. Each string is a `str.format` template."""

    subject: str
    heading: str
    paragraphs: tuple[str, ...]
    action_label: str = ""
    footnote: str = ""


def queue_mail(
    session: AsyncSession,
    recipient: str,
    copy: MailCopy,
    values: Mapping[str, object],
    *,
    code: str | None = None,
    action_url: str | None = None,
) -> None:
    """Add the mail to the outbox, in the caller's transaction."""
    context = {
        "heading": copy.heading.format_map(values),
        "paragraphs": [paragraph.format_map(values) for paragraph in copy.paragraphs],
        "action_label": copy.action_label.format_map(values),
        "footnote": copy.footnote.format_map(values),
        "code": code,
        "action_url": action_url,
    }
    session.add(
        OutboxMail(
            recipient=recipient,
            # A header cannot hold the line breaks that a name might.
            subject=" ".join(copy.subject.format_map(values).split()),
            text_body=render_template("mail/templates/mail.txt", **context),
            html_body=render_template("mail/templates/mail.html", **context),
        )
    )
