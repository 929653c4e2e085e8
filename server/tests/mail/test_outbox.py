import asyncio
import socket
from copy import copy
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.smtp import SMTP
from sqlalchemy import delete

from siteattest.clock import get_now
from siteattest.mail.jobs import send_outbox
from siteattest.mail.models import OutboxMail
from siteattest.mail.service import MailCopy, queue_mail

COPY = MailCopy(subject="Join {company}", heading="Welcome", paragraphs=("Join {company}.",))


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_socket():
    """Bound but not listening, so connections are refused until `start_inbox`."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture
async def mail_resources(resources, smtp_socket):
    mail_resources = copy(resources)
    port = smtp_socket.getsockname()[1]
    mail_resources.settings = resources.settings.model_copy(update={"smtp_port": port})
    async with resources.create_session.begin() as session:
        await session.execute(delete(OutboxMail))
        queue_mail(session, "ana@example.com", COPY, {"company": "<b>Bright\nway</b>"})
    return mail_resources


async def send_to_inbox(mail_resources, smtp_socket):
    inbox = Inbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(inbox, hostname="test"), sock=smtp_socket):
        await send_outbox(mail_resources)
    return inbox.messages


async def test_sent_mail_leaves_the_outbox(factory, mail_resources, smtp_socket):
    [message] = await send_to_inbox(mail_resources, smtp_socket)

    assert message["To"] == "ana@example.com"
    assert await factory.load_all(OutboxMail) == []


async def test_user_text_is_escaped_in_the_html_part(mail_resources, smtp_socket):
    [message] = await send_to_inbox(mail_resources, smtp_socket)

    assert "&lt;b&gt;Bright" in message.get_body(("html",)).get_content()


async def test_mail_is_sent_after_an_smtp_outage(mail_resources, smtp_socket):
    await send_outbox(mail_resources)

    with time_machine.travel(get_now() + timedelta(minutes=1)):
        messages = await send_to_inbox(mail_resources, smtp_socket)

    assert len(messages) == 1
