import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

import siteattest.models  # noqa: F401
from siteattest.access_log import install_access_log_filter
from siteattest.errors import (
    DomainError,
    ErrorBody,
    handle_domain_error,
    handle_pool_timeout,
    handle_validation_error,
)
from siteattest.realtime.sockets import register_socket_handlers
from siteattest.resources import Resources
from siteattest.routes import include_routers
from siteattest.settings import Settings

MAX_BODY_BYTES = 5 * 1024 * 1024
GC_ALLOCATION_THRESHOLD = 5_000


def tune_garbage_collector() -> None:
    """Skip the objects of start-up, and let a request end before its own objects are scanned."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_app(settings: Settings | None = None) -> FastAPI:
    """The ASGI factory: `uvicorn --factory siteattest.app:create_app`."""
    install_access_log_filter()
    resources = Resources(settings or Settings())

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        tune_garbage_collector()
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
        telemetry={"tracing": False, "metrics": False, "logs": False},
        max_body_size=MAX_BODY_BYTES,
        responses={"4XX": {"model": ErrorBody}},
        exception_handlers={
            DomainError: handle_domain_error,
            RequestValidationError: handle_validation_error,
            PoolTimeoutError: handle_pool_timeout,
        },
    )
    app.state.resources = resources
    include_routers(app)
    register_socket_handlers(resources)
    app.mount("/socket.io", socketio.ASGIApp(resources.socket_server))
    return app
