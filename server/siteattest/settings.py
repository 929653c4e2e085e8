import re
from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    EmailStr,
    HttpUrl,
    PositiveInt,
    SecretStr,
    model_validator,
    validate_email,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

PLACEHOLDER_SECRET_KEY = "development-only-secret-key-do-not-deploy"
MIN_SECRET_KEY_LENGTH = 32
# Loopback addresses and the domains reserved for examples.
PLACEHOLDER_HOST_PATTERN = re.compile(
    r"(.+\.)?(localhost|example(\.(com|net|org))?)|127(\.\d+){3}|0\.0\.0\.0|\[::1\]", re.IGNORECASE
)


def normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


def require_sender_address(sender: str) -> str:
    validate_email(parseaddr(sender)[1])
    return sender


def is_placeholder_host(host: str) -> bool:
    return PLACEHOLDER_HOST_PATTERN.fullmatch(host) is not None


def has_placeholder_domain(email: str) -> bool:
    return is_placeholder_host(parseaddr(email)[1].rpartition("@")[2])


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    environment: Literal["development", "production"] = "production"
    secret_key: SecretStr = SecretStr(PLACEHOLDER_SECRET_KEY)
    public_url: Annotated[str, AfterValidator(normalize_base_url)] = "http://localhost:8000"
    database_url: str = "postgresql://postgres@127.0.0.1:5432/siteattest"
    database_pool_size: PositiveInt = 10
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_prefix: str = "siteattest"
    photo_directory: Path = Path("var/photos")
    access_token_lifetime_seconds: PositiveInt = 15 * 60
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: Annotated[str, AfterValidator(require_sender_address)] = (
        "SiteAttest <no-reply@example.com>"
    )
    operator_email: EmailStr = "billing@example.com"

    def list_unmet_production_requirements(self) -> list[str]:
        secret_key, public_url = self.secret_key.get_secret_value(), HttpUrl(self.public_url)
        requirements = {
            f"SECRET_KEY must be a random value of at least {MIN_SECRET_KEY_LENGTH} characters": (
                secret_key != PLACEHOLDER_SECRET_KEY and len(secret_key) >= MIN_SECRET_KEY_LENGTH
            ),
            "PUBLIC_URL must be the https address at which phones reach the server": (
                public_url.scheme == "https" and not is_placeholder_host(public_url.host or "")
            ),
            # A relative path would differ between processes, and move with each release.
            "PHOTO_DIRECTORY must be an absolute path": self.photo_directory.is_absolute(),
            "MAIL_SENDER must be at a real domain": not has_placeholder_domain(self.mail_sender),
            "OPERATOR_EMAIL must be at a real domain": (
                not has_placeholder_domain(self.operator_email)
            ),
            "SMTP_HOST must be set": "smtp_host" in self.model_fields_set,
            "SMTP_SECURITY must be starttls or tls when SMTP_PASSWORD is set": (
                self.smtp_password is None or self.smtp_security != "none"
            ),
        }
        return [requirement for requirement, is_met in requirements.items() if not is_met]

    @model_validator(mode="after")
    def require_production_settings(self) -> Self:
        if self.environment == "production" and (
            requirements := self.list_unmet_production_requirements()
        ):
            raise ValueError("; ".join(requirements))
        return self

    @property
    def asyncpg_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+asyncpg")
