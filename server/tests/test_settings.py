import pytest
from pydantic import ValidationError

from siteattest.settings import PLACEHOLDER_SECRET_KEY, Settings

PRODUCTION_VALUES = {
    "environment": "production",
    "secret_key": "k" * 32,
    "public_url": "https://api.siteattest.internal",
    "photo_directory": "/var/lib/siteattest/photos",
    "smtp_host": "smtp.siteattest.internal",
    "smtp_password": "smtp-secret",
    "mail_sender": "SiteAttest <no-reply@siteattest.internal>",
    "operator_email": "billing@siteattest.internal",
}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", PLACEHOLDER_SECRET_KEY),
        ("secret_key", "short"),
        ("public_url", "http://api.siteattest.internal"),
        ("public_url", "https://localhost:8000"),
        ("public_url", "https://127.0.0.1"),
        ("public_url", "https://api.example.com"),
        ("public_url", "api.siteattest.internal"),
        ("photo_directory", "var/photos"),
        ("mail_sender", "SiteAttest <no-reply@Example.com>"),
        ("mail_sender", "SiteAttest"),
        ("operator_email", "billing@example.com"),
        ("smtp_security", "none"),
        ("database_pool_size", 0),
    ],
)
def test_production_refuses_a_wrong_value_by_name(name, value):
    with pytest.raises(ValidationError, match=f"(?i){name}"):
        Settings(**PRODUCTION_VALUES | {name: value})


def test_production_reports_every_missing_setting_at_once():
    names = "SECRET_KEY PUBLIC_URL PHOTO_DIRECTORY MAIL_SENDER OPERATOR_EMAIL SMTP_HOST"

    with pytest.raises(ValidationError, match=names.replace(" ", ".*")):
        Settings(environment="production")


def test_error_does_not_hold_a_secret():
    with pytest.raises(ValidationError) as error:
        Settings(**PRODUCTION_VALUES | {"secret_key": "short-secret"})

    assert "-secret" not in str(error.value)


def test_public_url_loses_its_trailing_slash():
    settings = Settings(**PRODUCTION_VALUES | {"public_url": "https://api.siteattest.internal/"})

    assert settings.public_url == "https://api.siteattest.internal"
