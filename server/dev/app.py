"""The dev entry point: `uvicorn --factory dev.app:create_dev_app`."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev import billing, fixtures, mail
from dev.settings import DevSettings
from siteattest.app import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app() -> ASGIApp:
    settings = DevSettings()
    if settings.environment != "development":
        raise RuntimeError("The dev routes bypass authentication: ENVIRONMENT must be development")
    app = create_app(settings)
    app.include_router(billing.router)
    app.include_router(fixtures.router)
    app.include_router(mail.router)
    # Wrapping the app, unlike `add_middleware`, adds the headers to a 500 response too.
    return CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
