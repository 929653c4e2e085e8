from datetime import timedelta
from functools import lru_cache
from hashlib import sha256
from uuid import UUID

import jwt

from siteattest.clock import get_now
from siteattest.errors import UnauthenticatedError
from siteattest.settings import Settings

ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_access_token(session_id: UUID, settings: Settings) -> str:
    payload = {
        "sub": str(session_id),
        "exp": get_now() + timedelta(seconds=settings.access_token_lifetime_seconds),
    }
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


@lru_cache(maxsize=4096)
def verify_access_token(token: str, secret_key: str) -> tuple[UUID, float]:
    """Return the session id and the expiry timestamp. A phone sends one token many times."""
    try:
        key = jwt.Key.load(secret_key, ALGORITHM)
        payload = jwt.decode(token, key, [ALGORITHM], options={"require": ["sub", "exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The access token is invalid or expired") from error
    return UUID(payload["sub"]), payload["exp"]


def decode_access_token(token: str, settings: Settings) -> UUID:
    """Return the id of the token's session."""
    session_id, expiry_timestamp = verify_access_token(
        token, settings.secret_key.get_secret_value()
    )
    if get_now().timestamp() >= expiry_timestamp:
        raise UnauthenticatedError("The access token is expired")
    return session_id


def hash_token(token: str) -> str:
    """For high-entropy tokens only; a fast unsalted hash does not protect short secrets."""
    return sha256(token.encode()).hexdigest()
