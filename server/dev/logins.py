from functools import cache

from siteattest.auth.models import User
from siteattest.auth.passwords import password_context
from siteattest.clock import get_now

DEMO_PASSWORD = "brightway-demo"


@cache
def hash_demo_password() -> str:
    return str(password_context.hash(DEMO_PASSWORD))


def build_demo_user(email: str) -> User:
    return User(email=email, password_hash=hash_demo_password(), email_verified_at=get_now())
