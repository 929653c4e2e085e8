"""The short codes that people type: sign-in, email verification and invite codes."""

import hmac
import re
import secrets
from typing import Annotated

from pydantic import AfterValidator, Field

from siteattest.settings import Settings

# Without 0, 1, B, G, I, L, O, S, U and Z, which resemble other characters.
CODE_ALPHABET = "23456789ACDEFHJKMNPQRTVWXY"
CODE_LENGTH = 8


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


Code = Annotated[str, Field(max_length=32), AfterValidator(normalize_code)]


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def format_code(code: str) -> str:
    midpoint = CODE_LENGTH // 2
    return f"{code[:midpoint]}-{code[midpoint:]}"


def hash_code(code: str, settings: Settings) -> str:
    """Keyed, because a plain hash of a short code can be reversed by enumeration."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"code:{code}".encode(), "sha256").hexdigest()
