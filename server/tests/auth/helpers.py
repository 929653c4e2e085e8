import re
from uuid import uuid4

from siteattest.auth.models import User
from siteattest.auth.passwords import hash_password
from siteattest.clock import get_now
from siteattest.mail.models import OutboxMail

PASSWORD = "correct horse battery"
NEW_COMPANY = {"name": "Sparkle Co", "timeZone": "Europe/Madrid"}


def create_email():
    return f"{uuid4().hex}@example.com"


def get_outcome(response):
    """Return `ok` or the error code."""
    return "ok" if response.is_success else response.json()["code"]


def build_headers(session):
    return {"Authorization": f"Bearer {session['accessToken']}"}


async def post_signup(http, email=None, **overrides):
    body = {"email": email or create_email(), "name": "Ana Ruiz", "password": PASSWORD}
    if "inviteCode" not in overrides:
        body["company"] = NEW_COMPANY
    return await http.post("/auth/signup", json=body | overrides)


async def post_login(http, email, password=PASSWORD):
    return await http.post("/auth/login", json={"email": email, "password": password})


async def post_code(http, email, code):
    return await http.post("/auth/magic/verify", json={"email": email, "code": code})


async def post_invites(inviter, *emails, role="staff", sites=()):
    emails = emails or [create_email()]
    body = {"emails": emails, "role": role, "siteIds": [site.id for site in sites]}
    return await inviter.post("/invites", body)


async def create_invite_code(inviter, *emails, **options):
    response = await post_invites(inviter, *emails, **options)
    return response.raise_for_status().json()["invites"][0]["code"]


async def load_latest_mail(factory, email):
    mails = await factory.load_all(OutboxMail, OutboxMail.recipient == email)
    return max(mails, key=lambda mail: mail.next_attempt_at)


async def load_mailed_code(factory, email):
    mail = await load_latest_mail(factory, email)
    return re.search(r"^    (\w{4}-\w{4})$", mail.text_body, re.MULTILINE)[1]


async def request_code(factory, email):
    (await factory.http.post("/auth/magic", json={"email": email})).raise_for_status()
    return await load_mailed_code(factory, email)


async def sign_in_by_code(factory, email):
    response = await post_code(factory.http, email, await request_code(factory, email))
    return response.raise_for_status().json()


async def set_password(factory, phone):
    """Give the phone's login `PASSWORD` and a verified email."""
    values = {"password_hash": await hash_password(PASSWORD), "email_verified_at": get_now()}
    await factory.update_unsynced(User, phone.user.id, **values)
