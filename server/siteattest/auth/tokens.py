from datetime import timedelta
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


def decode_access_token(token: str, settings: Settings) -> UUID:
    """Return the id of the token's session."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            [ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The access token is invalid or expired") from error
    return UUID(payload["sub"])


def hash_token(token: str) -> str:
    """For high-entropy tokens only; a fast unsalted hash does not protect short secrets."""
    return sha256(token.encode()).hexdigest()
