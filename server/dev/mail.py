"""Lists the mail that the aiosmtpd catcher has stored."""

from datetime import UTC, datetime
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

from fastapi import APIRouter

from dev.settings import DevSettings
from siteattest.schemas import Schema

MAX_MAIL_COUNT = 50

router = APIRouter(prefix="/dev")


class CaughtMail(Schema):
    id: str
    to: str
    subject: str
    text: str
    html: str | None
    received_at: datetime


def get_body(message: EmailMessage, subtype: str) -> str | None:
    part = message.get_body(preferencelist=[subtype])
    return part.get_content() if part else None


def read_mail(path: Path) -> CaughtMail:
    message = message_from_bytes(path.read_bytes(), policy=policy.default)
    return CaughtMail(
        id=path.name,
        to=message["X-RcptTo"],
        subject=message["Subject"],
        text=get_body(message, "plain") or "",
        html=get_body(message, "html"),
        received_at=datetime.fromtimestamp(path.stat().st_mtime, UTC),
    )


@router.get("/mail")
def list_caught_mail() -> list[CaughtMail]:
    """Return the latest mail, newest first."""
    paths = DevSettings().mail_directory.glob("new/*")
    newest_paths = sorted(paths, key=lambda path: path.stat().st_mtime_ns, reverse=True)
    return [read_mail(path) for path in newest_paths[:MAX_MAIL_COUNT]]
