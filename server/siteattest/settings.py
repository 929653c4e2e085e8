from pathlib import Path
from typing import Literal, Self

from pydantic import EmailStr, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

PLACEHOLDER_SECRET_KEY = "development-only-secret-key-do-not-deploy"
MIN_SECRET_KEY_LENGTH = 32


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    environment: Literal["development", "production"] = "production"
    secret_key: SecretStr = SecretStr(PLACEHOLDER_SECRET_KEY)
    public_url: str = "http://localhost:8000"
    database_url: str = "postgresql://postgres@127.0.0.1:5432/siteattest"
    database_pool_size: int = 10
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_prefix: str = "siteattest"
    photo_directory: Path = Path("var/photos")
    access_token_lifetime_seconds: int = 15 * 60
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "SiteAttest <no-reply@example.com>"
    operator_email: EmailStr = "billing@example.com"

    @model_validator(mode="after")
    def require_secret_key_in_production(self) -> Self:
        secret_key = self.secret_key.get_secret_value()
        is_weak = secret_key == PLACEHOLDER_SECRET_KEY or len(secret_key) < MIN_SECRET_KEY_LENGTH
        if self.environment == "production" and is_weak:
            raise ValueError(
                f"SECRET_KEY must be a random value of at least {MIN_SECRET_KEY_LENGTH} characters"
            )
        return self

    @property
    def asyncpg_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+asyncpg")
