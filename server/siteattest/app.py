from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

import siteattest.models  # noqa: F401
from siteattest.access_log import install_access_log_filter
from siteattest.errors import DomainError, handle_domain_error, handle_validation_error
from siteattest.realtime.sockets import register_socket_handlers
from siteattest.resources import Resources
from siteattest.routes import api_router
from siteattest.settings import Settings

MAX_BODY_BYTES = 5 * 1024 * 1024


def create_app(settings: Settings | None = None) -> FastAPI:
    """The ASGI factory: `uvicorn --factory siteattest.app:create_app`."""
    install_access_log_filter()
    resources = Resources(settings or Settings())

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        async with aclosing(resources):
            yield

    app = FastAPI(
        title="SiteAttest",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The documentation pages would load scripts from a third party.
        docs=None,
        exception_handlers={
            DomainError: handle_domain_error,
            RequestValidationError: handle_validation_error,
        },
    )
    app.state.resources = resources
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.include_router(api_router)
    register_socket_handlers(resources)
    app.mount("/socket.io", socketio.ASGIApp(resources.socket_server))
    return app
